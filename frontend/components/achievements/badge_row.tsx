import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { useMediaSource } from "@/state/hooks";
import { radius, spacing, useTheme } from "@/styles/theme";

type Props = {
    badge: { title: string; description: string; rewardPoints: number };
    iconUrl: string | null | undefined;
    locked?: boolean;
    children: ReactNode;
};

const SIZE = 56;

export function BadgeRow({ badge, iconUrl, locked, children }: Props) {
    const { t } = useTranslation("activity");
    const { colors } = useTheme();
    const source = useMediaSource(iconUrl);
    return (
        <View accessible style={styles.row}>
            <View aria-hidden>
                <View style={[styles.picture, { backgroundColor: colors.tint }, locked && styles.faded]}>
                    {/* Shows when the picture cannot be fetched. */}
                    <Icon name="medal" size={24} color="medal" />
                    {source && (
                        <Image source={source} accessibilityLabel="" style={StyleSheet.absoluteFill} />
                    )}
                </View>
                {locked && (
                    <View style={[styles.lock, { backgroundColor: colors.card }]}>
                        <Icon name="lock" size={11} color="muted" />
                    </View>
                )}
            </View>
            <View style={styles.words}>
                <View style={styles.title}>
                    <Text variant="strong">{badge.title}</Text>
                    {badge.rewardPoints > 0 && (
                        <Text variant="caption" color="medal" bold>
                            {t("achievements.reward", { count: badge.rewardPoints })}
                        </Text>
                    )}
                </View>
                <Text variant="caption">{badge.description}</Text>
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: spacing.md },
    picture: {
        width: SIZE,
        height: SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
        overflow: "hidden",
    },
    faded: { opacity: 0.4 },
    lock: { position: "absolute", right: -2, bottom: -2, padding: spacing.xs, borderRadius: radius.round },
    words: { flex: 1, gap: 2 },
    title: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.sm,
    },
});
