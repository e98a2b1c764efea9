import { StyleSheet, useWindowDimensions, View } from "react-native";
import { radius, sizes, spacing, useTheme } from "@/styles/theme";
import type { Action } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = { message: string; tone?: "info" | "danger"; icon?: IconName; action?: Action; testID?: string };

const TONES = {
    info: { ground: "tint", ink: "onTint", icon: "circle-info", role: "status" },
    danger: { ground: "dangerTint", ink: "danger", icon: "triangle-exclamation", role: "alert" },
} as const;

/** In text of the usual size. With less room, the action goes below the message. */
const LEAST_WORDS_WIDTH = 140;

export function Banner({ message, tone = "info", icon, action, testID }: Props) {
    const { colors } = useTheme();
    const { fontScale } = useWindowDimensions();
    const look = TONES[tone];
    return (
        <View
            role={look.role}
            aria-live="polite"
            testID={testID}
            style={[styles.banner, { backgroundColor: colors[look.ground] }]}
        >
            <View style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * fontScale }]}>
                <Icon name={icon ?? look.icon} color={look.ink} />
                <Text variant="caption" color="text" style={styles.message}>
                    {message}
                </Text>
            </View>
            {action && (
                <Touchable onPress={action.onPress} style={styles.action}>
                    <Text variant="strong" color={look.ink} center>
                        {action.label}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        minHeight: sizes.control,
        flexDirection: "row",
        flexWrap: "wrap",
        alignContent: "center",
        alignItems: "center",
        justifyContent: "flex-end",
        columnGap: spacing.sm,
        paddingHorizontal: 12,
        borderRadius: radius.card,
    },
    words: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
    message: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
    action: {
        flexShrink: 1,
        justifyContent: "center",
        paddingHorizontal: spacing.xs,
        borderRadius: radius.card,
    },
});
