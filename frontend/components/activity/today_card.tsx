import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { ProgressBar } from "@/components/general/progress_bar";
import { Text } from "@/components/general/text";
import { useTable, useToday, useUser } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { StepsRing } from "./steps_ring";
import { useActivityFigures, type ActivityFigure } from "./use_activity_figures";

export function TodayCard() {
    const { t } = useTranslation("activity");
    const today = useToday();
    const day = useTable("days")[today];
    const { stepGoal } = useUser();
    const figures = useActivityFigures();
    const [steps, goal] = [day?.steps ?? 0, figures.steps.goalOn(today)];
    return (
        <Card>
            <View style={styles.figures}>
                <StepsRing steps={steps} goal={goal} label={t("today.ring", { steps, goal })} />
                <View style={styles.bars}>
                    <GoalBar figure={figures.distanceM} value={day?.distanceM} />
                    <GoalBar figure={figures.activeKcal} value={day?.activeKcal} />
                </View>
            </View>
            <Text variant="caption">{t(`today.source.${day?.source ?? "none"}`)}</Text>
            {stepGoal > goal && <Text variant="caption">{t("today.raised", { goal: stepGoal })}</Text>}
        </Card>
    );
}

function GoalBar({ figure, value = 0 }: { figure: ActivityFigure; value?: number }) {
    const { t } = useTranslation("activity");
    const goal = figure.goalOn(useToday());
    return (
        <View style={styles.bar}>
            <Text>{figure.label}</Text>
            <ProgressBar progress={value / goal} label={figure.label} />
            <Text variant="caption">
                <Text variant="strong">{value > 0 ? figure.format(value) : t("noData")}</Text>
                {` ${t(value > 0 ? "today.ofGoal" : "today.goal", { goal: figure.format(goal) })}`}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    figures: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.lg,
    },
    bars: { flexGrow: 1, flexBasis: 150, gap: spacing.md },
    bar: { gap: 3 },
});
