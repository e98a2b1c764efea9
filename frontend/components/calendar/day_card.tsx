import {
    finishingLog,
    goalVerdict,
    looseLogs,
    markOfLog,
    marksOf,
    type CalendarDay,
} from "@fitness/core/calendar/day";
import { pointsByReason } from "@fitness/core/points/by_reason";
import type { ActivityDay, PointsEvent } from "@fitness/core/contract/activity";
import type { ScheduledSession, WorkoutLog } from "@fitness/core/contract/training";
import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { trainedMinutes } from "@fitness/core/training/sets";
import { unitOf, type UnitSystem } from "@fitness/core/units";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/general/card";
import { IconButton } from "@/components/general/icon_button";
import { Row, Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { factLine } from "@/components/programs/describe";
import { previewWorkout } from "@/components/programs/links";
import { openLog } from "@/components/record/links";
import { deleteOutsideWorkout } from "@/components/schedule/day_actions";
import { runName } from "@/components/schedule/describe_run";
import { MarkBadge } from "@/components/schedule/mark_badge";
import { i18n } from "@/locales/i18n";
import { useHasAccess, useMember, useTable, useToday, useUser } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatDate, formatNumber, formatQuantity } from "@/util/format";
import { AddToDay } from "./add_to_day";
import { SessionMenu, type SessionMoves } from "./session_menu";

function describeLog({ completedItems, totalItems, activeSeconds }: WorkoutLog): string {
    return factLine(
        i18n.t("calendar:day.log", { completedItems, totalItems }),
        i18n.t("programs:minutes", { count: trainedMinutes(activeSeconds) }),
    );
}

/** Steps that she typed in come with no distance or calories, which is not the same as none. */
function describeMovement({ steps, distanceM, activeKcal }: ActivityDay, units: UnitSystem): string {
    return factLine(
        formatNumber(steps),
        distanceM > 0 && formatQuantity(distanceM, unitOf("distance", units), 1),
        activeKcal > 0 && i18n.t("calendar:day.kcal", { count: activeKcal }),
    );
}

const BADGE = 26;

type Props = SessionMoves & {
    day: CalendarDay;
    pointsEvents: readonly PointsEvent[];
    runs: readonly ProgramRun[];
    /** False while an older month's rows have not arrived, when nothing can be said of its goal. */
    complete: boolean;
};

export function DayCard({ day, pointsEvents, runs, complete, ...moves }: Props) {
    const { t } = useTranslation(["calendar", "programs"]);
    const { firstDay, unitSystem, weekStartsOn } = useUser();
    const goalHistory = useMember((data) => data.goalHistory);
    const schedules = useTable("schedules");
    const hasAccess = useHasAccess();
    const today = useToday();
    const points = pointsByReason(pointsEvents.filter(({ date }) => date === day.date));
    const { reason, stepGoal, stepsLeft } = goalVerdict(day, { today, firstDay, goalHistory });
    // Without access she can add nothing that would meet a goal.
    const showsGoal = complete && (hasAccess || (reason !== "open" && reason !== "ahead"));

    function describeSource({ scheduleId }: ScheduledSession): string {
        const schedule = scheduleId && schedules[scheduleId];
        return schedule ? runName(schedule, runs, weekStartsOn) : t("single.source");
    }

    return (
        <Card title={formatDate(day.date, "long")} testID="day-card">
            <Rows>
                {day.sessions.map((session) => {
                    const log = finishingLog(day, session);
                    const preview = hasAccess
                        ? () => previewWorkout(session.workoutId, session.id)
                        : undefined;
                    return (
                        <View key={session.id}>
                            <Row
                                left={<MarkBadge mark={session.status} size={BADGE} />}
                                label={session.title}
                                detail={log ? describeLog(log) : describeSource(session)}
                                value={t(`status.${session.status}`)}
                                onPress={log ? () => openLog(log.id) : preview}
                            />
                            {hasAccess && session.status !== "done" && (
                                <SessionMenu session={session} logs={day.logs} {...moves} />
                            )}
                        </View>
                    );
                })}
                {looseLogs(day).map((log) => (
                    <Row
                        key={log.id}
                        left={<MarkBadge mark={markOfLog(log)} size={BADGE} />}
                        label={log.title}
                        detail={describeLog(log)}
                        value={t(`status.${markOfLog(log)}`)}
                        onPress={() => openLog(log.id)}
                    />
                ))}
                {day.outsideWorkouts.map((workout) => (
                    <Row
                        key={workout.id}
                        left={<MarkBadge mark="outside" size={BADGE} />}
                        label={t(`outsideKind.${workout.kind}`)}
                        value={t("programs:minutes", { count: workout.minutes })}
                        right={
                            <View style={{ margin: -spacing.sm, marginRight: -spacing.card }}>
                                <IconButton
                                    icon="trash-can"
                                    size={14}
                                    color="muted"
                                    label={t("outside.delete", {
                                        kind: t(`outsideKind.${workout.kind}`),
                                        minutes: workout.minutes,
                                    })}
                                    onPress={() => deleteOutsideWorkout(workout)}
                                />
                            </View>
                        }
                    />
                ))}
                {day.date >= today && marksOf(day).length === 0 && (
                    <Row label={t("day.nothing")} color="muted" />
                )}
                {day.activity?.source && (
                    <Row label={t("day.steps")} value={describeMovement(day.activity, unitSystem)} />
                )}
                {points.length > 0 && (
                    <Row
                        label={t("day.points")}
                        detail={factLine(
                            ...points.map(({ reason: why, amount }) => t(`day.earned.${why}`, { amount })),
                        )}
                        value={formatNumber(points.reduce((sum, { amount }) => sum + amount, 0))}
                    />
                )}
            </Rows>
            {showsGoal && (
                <Text variant="caption">{t(`goal.${reason}`, { stepGoal, count: stepsLeft })}</Text>
            )}
            {hasAccess && <AddToDay date={day.date} />}
        </Card>
    );
}
