import { goalVerdict } from "@fitness/core/calendar/day";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { StepsRing } from "@/components/activity/steps_ring";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { useMember, useToday, useUser } from "@/state/hooks";
import { radius, spacing } from "@/styles/theme";
import { formatNumber } from "@/util/format";
import { openProgress } from "./links";
import { useStreak } from "./use_streak";

export function StepsCard() {
    const { t } = useTranslation(["home", "common"]);
    const { fontScale } = useWindowDimensions();
    const today = useToday();
    const { firstDay } = useUser();
    const goalHistory = useMember((data) => data.goalHistory);
    const activity = useMember((data) => data.tables.days[today]);
    const points = useMember((data) => data.totals.points);
    const streak = useStreak().current;
    const { stepGoal: goal, stepsLeft } = goalVerdict(
        { date: today, activity },
        { today, firstDay, goalHistory },
    );
    const steps = activity?.steps ?? 0;
    const label = t("steps.label", { steps, goal });
    const toKeep = t(streak > 0 ? "keep.grows" : "keep.starts", {
        steps: t("keep.steps", { count: stepsLeft }),
        streak: streak + 1,
    });
    return (
        <Card style={styles.card}>
            <Touchable aria-label={label} onPress={() => openProgress("activity")} style={styles.ring}>
                <StepsRing steps={steps} goal={goal} label={label} />
            </Touchable>
            <View style={{ flexGrow: 1, flexBasis: 150 * fontScale }}>
                <Rows>
                    <Row
                        icon="fire"
                        iconColor="primary"
                        label={t("streak")}
                        value={t("common:days", { count: streak })}
                        onPress={() => openProgress("activity")}
                    />
                    <Row
                        icon="star"
                        iconColor="primary"
                        label={t("points")}
                        value={formatNumber(points)}
                        onPress={() => openProgress("points")}
                    />
                </Rows>
                <Text variant="caption" style={styles.toKeep}>
                    {activity?.goalMet ? t("keep.met") : toKeep}
                </Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.card,
        paddingVertical: spacing.md,
    },
    ring: { borderRadius: radius.round },
    toKeep: { paddingBottom: spacing.xs },
});
