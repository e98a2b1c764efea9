import { workoutsInWeek } from "@fitness/core/points/goal_days";
import { workoutGoalInWeek } from "@fitness/core/points/goals";
import { streakOn } from "@fitness/core/points/streak";
import { addDays, startOfWeek, weekdayOf } from "@fitness/core/time/dates";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { useMember, useToday } from "@/state/hooks";
import { weekdayName } from "@/util/format";

export function StreakCard() {
    const { t } = useTranslation(["activity", "common"]);
    const data = useMember((all) => all);
    const today = useToday();
    const { weekStartsOn } = data.user;
    const weekStart = startOfWeek(today, weekStartsOn);
    const { current, longest, weeks } = streakOn(data, today);
    const thisWeek = {
        value: workoutsInWeek((date) => data.tables.days[date], weekStart),
        goal: workoutGoalInWeek(data.goalHistory, weekStart),
    };
    return (
        <Card>
            <Rows>
                <Row
                    icon="fire"
                    label={t("streak.current")}
                    value={t("common:days", { count: current })}
                    testID="current-streak"
                />
                <Row
                    icon="trophy"
                    label={t("streak.longest")}
                    value={t("common:days", { count: longest })}
                    testID="longest-streak"
                />
                <Row
                    icon="calendar-check"
                    label={t("streak.weekly")}
                    value={t("streak.weeks", { count: weeks })}
                />
                <Row icon="dumbbell" label={t("streak.thisWeek")} value={t("outOf", thisWeek)} />
            </Rows>
            <Text variant="caption">
                {t("streak.explained", {
                    first: weekdayName(weekStartsOn),
                    last: weekdayName(weekdayOf(addDays(weekStart, 6))),
                })}
            </Text>
        </Card>
    );
}
