import { workoutsInWeek } from "@fitness/core/points/goal_days";
import { workoutGoalInWeek } from "@fitness/core/points/goals";
import { startOfWeek } from "@fitness/core/time/dates";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";
import { useMember, useTable, useToday, useUser } from "@/state/hooks";
import { openProgress } from "./links";
import { useStreak } from "./use_streak";

export function WeekCard() {
    const { t } = useTranslation(["home", "activity"]);
    const today = useToday();
    const { activeCalGoal, weekStartsOn } = useUser();
    const weekStart = startOfWeek(today, weekStartsOn);
    const days = useTable("days");
    const goal = useMember((data) => workoutGoalInWeek(data.goalHistory, weekStart));
    const { weeks } = useStreak();
    return (
        <Card title={t("week.title")} onPress={() => openProgress("activity")}>
            <Rows>
                <Row
                    label={t("week.workouts")}
                    value={t("week.of", { value: workoutsInWeek((date) => days[date], weekStart), goal })}
                />
                {weeks > 0 && (
                    <Row
                        label={t("activity:streak.weekly")}
                        value={t("activity:streak.weeks", { count: weeks })}
                    />
                )}
                <Row
                    label={t("week.calories")}
                    value={t("week.of", { value: days[today]?.activeKcal ?? 0, goal: activeCalGoal })}
                />
            </Rows>
        </Card>
    );
}
