import type { ReactNode } from "react";
import { View } from "react-native";
import { spacing } from "@/styles/theme";
import { Text } from "./text";

type Props = { label?: string; hint?: string; error?: string; children: ReactNode };

/** Puts a label above a control, and its error or hint beneath. */
export function Field({ label, hint, error, children }: Props) {
    return (
        <View style={{ gap: spacing.xs }}>
            {label ? (
                <Text variant="caption" color="text" bold>
                    {label}
                </Text>
            ) : null}
            {children}
            {error ? (
                <Text variant="caption" color="danger" role="alert" aria-live="polite">
                    {error}
                </Text>
            ) : null}
            {hint && !error ? <Text variant="caption">{hint}</Text> : null}
        </View>
    );
}
