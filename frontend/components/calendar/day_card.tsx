import {
    finishingLog,
    goalVerdict,
    looseLogs,
    markOfLog,
    type CalendarDay,
} from "@fitness/core/calendar/day";
import { pointsByReason } from "@fitness/core/points/by_reason";
import type { ActivityDay } from "@fitness/core/contract/activity";
import type { WorkoutLog } from "@fitness/core/contract/training";
import { trainedMinutes } from "@fitness/core/training/sets";
import { unitOf, type UnitSystem } from "@fitness/core/units";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { factLine } from "@/components/programs/describe";
import { previewWorkout } from "@/components/programs/links";
import { openLog } from "@/components/record/links";
import { i18n } from "@/locales/i18n";
import { useHasAccess, useMember, useTable, useToday, useUser } from "@/state/hooks";
import { formatDate, formatNumber, formatQuantity } from "@/util/format";
import { SessionMenu, type SessionMoves } from "./session_menu";
import { usePointsOn } from "./use_month";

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

/** `complete` is false while an older month's rows have not arrived, when nothing can be said of its goal. */
export function DayCard({ day, complete, ...moves }: SessionMoves & { day: CalendarDay; complete: boolean }) {
    const { t } = useTranslation("calendar");
    const { firstDay, unitSystem } = useUser();
    const goalHistory = useMember((data) => data.goalHistory);
    const schedules = useTable("schedules");
    const hasAccess = useHasAccess();
    const today = useToday();
    const points = pointsByReason(usePointsOn(day.date));
    const { reason, stepGoal, stepsLeft } = goalVerdict(day, { today, firstDay, goalHistory });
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
                                label={session.title}
                                detail={
                                    log ? describeLog(log) : schedules[session.scheduleId ?? ""]?.programTitle
                                }
                                value={t(`status.${session.status}`)}
                                onPress={log ? () => openLog(log.id) : preview}
                            />
                            {hasAccess && session.status !== "done" && (
                                <SessionMenu session={session} {...moves} />
                            )}
                        </View>
                    );
                })}
                {looseLogs(day).map((log) => (
                    <Row
                        key={log.id}
                        label={log.title}
                        detail={describeLog(log)}
                        value={t(`status.${markOfLog(log)}`)}
                        onPress={() => openLog(log.id)}
                    />
                ))}
                {day.date >= today && day.sessions.length + day.logs.length === 0 && (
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
            {complete && <Text variant="caption">{t(`goal.${reason}`, { stepGoal, count: stepsLeft })}</Text>}
        </Card>
    );
}
