import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { spacing, useTheme } from "@/styles/theme";
import { Text } from "./text";

export function Loading({ label }: { label?: string }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    return (
        <View style={{ flexGrow: 1, justifyContent: "center", gap: spacing.md, padding: spacing.xl }}>
            <ActivityIndicator size="large" color={colors.primary} aria-label={label ?? t("loading")} />
            {label ? (
                <Text color="muted" center>
                    {label}
                </Text>
            ) : null}
        </View>
    );
}
