import { agendaOn } from "@fitness/core/calendar/agenda";
import { runToCelebrate } from "@fitness/core/schedule/program_runs";
import { isSameWorkout } from "@fitness/core/player/active_workout";
import { addDays } from "@fitness/core/time/dates";
import { useTranslation } from "react-i18next";
import { useProgramRuns } from "@/components/schedule/use_program_runs";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { openPrograms, previewWorkout } from "@/components/programs/links";
import { useRows, useToday } from "@/state/hooks";
import { usePlayerState } from "@/state/workout_under_way";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { useOpenCalendar } from "./links";
import { SessionCard } from "./session_card";

/** Today's sessions or, on a day without any, what comes next. */
export function TrainingToday() {
    const { t } = useTranslation(["home", "calendar"]);
    const today = useToday();
    const openCalendar = useOpenCalendar();
    const runs = useProgramRuns();
    const { due, next, trainedTitles } = agendaOn(useRows("sessions"), useRows("logs"), today);
    const active = usePlayerState((state) => state.active);
    if (due.length > 0) {
        // The one under way has a card of its own, to resume it.
        return due.map(
            (session) =>
                !(active && isSameWorkout(active, session.workoutId, session.id)) && (
                    <SessionCard key={session.id} session={session} />
                ),
        );
    }

    const missed = runs.find((run) => run.state === "running" && run.missedInARow.length > 0)
        ?.missedInARow[0];
    const planned = next !== undefined || missed !== undefined;
    const day = trainedTitles.length > 0 ? "trained" : planned ? "rest" : "unplanned";
    return (
        <Card>
            <Text variant="heading">{t(`${day}.title`)}</Text>
            <Text variant="caption">{t(`${day}.message`, { titles: trainedTitles.join(", ") })}</Text>
            {planned ? (
                <Rows>
                    {missed && (
                        <Row
                            label={t("catchUp", { title: missed.title })}
                            detail={formatDate(missed.date, "long")}
                            onPress={() => openCalendar({ date: missed.date })}
                        />
                    )}
                    {next && (
                        <Row
                            label={t("next", { title: next.title })}
                            value={
                                next.date === addDays(today, 1)
                                    ? t("tomorrow")
                                    : formatDate(next.date, "short")
                            }
                            onPress={() => previewWorkout(next.workoutId, next.id)}
                        />
                    )}
                </Rows>
            ) : (
                <Button
                    variant={runToCelebrate(runs, today) ? "outline" : "primary"}
                    label={t("calendar:empty.action")}
                    onPress={openPrograms}
                    style={{ marginTop: spacing.xs }}
                />
            )}
        </Card>
    );
}
