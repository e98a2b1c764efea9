import type { UserAchievement } from "@fitness/core/contract/activity";
import type { AchievementProgress } from "@fitness/core/points/achievement_progress";
import { byTime } from "@fitness/core/time/dates";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { ProgressBar } from "@/components/general/progress_bar";
import { Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { useContent } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { BadgeRow } from "./badge_row";

export function EarnedBadges({ badges }: { badges: UserAchievement[] }) {
    const { t } = useTranslation("activity");
    const { achievementDefs } = useContent();
    if (badges.length === 0) return null;
    const newestFirst = [...badges].sort(byTime((badge) => badge.earnedAt)).reverse();
    return (
        <Card title={t("achievements.earned")}>
            <Rows>
                {newestFirst.map((badge) => (
                    <BadgeRow
                        key={badge.achievementId}
                        badge={badge}
                        iconUrl={achievementDefs.find(({ id }) => id === badge.achievementId)?.iconUrl}
                    >
                        <Text variant="caption" color="primary">
                            {t("achievements.earnedOn", { date: formatDate(badge.date, "withYear") })}
                        </Text>
                    </BadgeRow>
                ))}
            </Rows>
        </Card>
    );
}

export function LockedBadges({ title, badges }: { title: string; badges: AchievementProgress[] }) {
    const { t } = useTranslation("activity");
    if (badges.length === 0) return null;
    return (
        <Card title={title}>
            <Rows>
                {badges.map(({ definition, progress, share }) => (
                    <BadgeRow key={definition.id} badge={definition} iconUrl={definition.iconUrl} locked>
                        <View style={styles.progress}>
                            <View style={styles.bar}>
                                <ProgressBar
                                    progress={share}
                                    label={t("achievements.towards", { title: definition.title })}
                                />
                            </View>
                            <Text variant="caption" color="text" bold>
                                {t("achievements.progress", { progress, threshold: definition.threshold })}
                            </Text>
                        </View>
                    </BadgeRow>
                ))}
            </Rows>
        </Card>
    );
}

const styles = StyleSheet.create({
    progress: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    bar: { flex: 1 },
});
