import type { Celebration } from "@fitness/core/player/finish";
import { itemsNeeded, MAX_PAID_WORKOUTS_A_DAY } from "@fitness/core/training/completion";
import * as Haptics from "expo-haptics";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { Icon } from "@/components/general/icon";
import { Row, Rows } from "@/components/general/row";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { effortText, useWeightUnit } from "@/components/workout/words";
import { usePlayer } from "@/state/workout_under_way";
import { spacing } from "@/styles/theme";
import { Burst } from "./burst";
import { ContinueButton } from "./continue_button";
import { NextSession } from "./next_session";

type Props = { celebration: Celebration; onContinue: () => void };

export function CelebrationView({ celebration, onContinue }: Props) {
    const { t } = useTranslation(["workout", "common"]);
    const player = usePlayer();
    const unit = useWeightUnit();
    const { title, completedItems, totalItems, activeSeconds, outcome, points, streak, badges, bests } =
        celebration;
    const done = outcome !== "partial";
    const minutes = Math.max(1, Math.round(activeSeconds / 60));
    const days = t("common:days", { count: streak.after });

    useEffect(() => {
        if (!player.store.getState().preferences.muted)
            void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    }, [player]);

    return (
        <Screen banner={null} footer={<ContinueButton onPress={onContinue} />}>
            <Burst done={done} />
            <View>
                <Text variant="display" center>
                    {t(done ? "celebration.done" : "celebration.saved")}
                </Text>
                <Text variant="caption" center>
                    {t("celebration.summary", { title, completedItems, totalItems, minutes })}
                </Text>
            </View>
            <Card>
                {outcome !== "paid" && (
                    <Text>
                        {t(`celebration.why.${outcome}`, {
                            needed: itemsNeeded(totalItems),
                            limit: MAX_PAID_WORKOUTS_A_DAY,
                        })}
                    </Text>
                )}
                <Rows>
                    {points.map(({ reason, amount }) => (
                        <Row
                            key={reason}
                            label={t(`celebration.reason.${reason}`, { count: badges.length })}
                            value={`+${amount}`}
                        />
                    ))}
                    {streak.after > 0 && (
                        <Row
                            icon="fire"
                            label={t("celebration.streak")}
                            value={
                                streak.after > streak.before
                                    ? t("celebration.streakRose", { before: streak.before, after: days })
                                    : days
                            }
                        />
                    )}
                </Rows>
            </Card>
            {badges.map((badge) => (
                <Card key={badge.achievementId} style={styles.badge}>
                    <Icon name="medal" size={38} color="medal" />
                    <View style={styles.words}>
                        <Text variant="subheading">{t("celebration.newBadge", { title: badge.title })}</Text>
                        <Text variant="caption">{badge.description}</Text>
                    </View>
                </Card>
            ))}
            {bests.length > 0 && (
                <Card title={t("celebration.bests", { count: bests.length })}>
                    <Rows>
                        {bests.map(({ name, effort }, index) => (
                            <Row
                                key={index}
                                icon="trophy"
                                iconColor="medal"
                                label={name}
                                value={effortText(effort, unit)}
                            />
                        ))}
                    </Rows>
                </Card>
            )}
            <NextSession />
        </Screen>
    );
}

const styles = StyleSheet.create({
    badge: { flexDirection: "row", alignItems: "center", gap: spacing.card },
    words: { flex: 1 },
});
