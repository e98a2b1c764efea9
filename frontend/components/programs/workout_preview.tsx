import { sessionToFill } from "@fitness/core/schedule/program_runs";
import type { Workout } from "@fitness/core/contract/content";
import { blocksOf } from "@fitness/core/content/programs";
import { useTranslation } from "react-i18next";
import { useProgramRuns } from "@/components/schedule/use_program_runs";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Rows } from "@/components/general/row";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { useContent, useRows, useToday } from "@/state/hooks";
import { formatDate } from "@/util/format";
import { describeWorkout } from "./describe";
import { ExerciseRow } from "./exercise_row";
import { startWorkout } from "./links";

export function WorkoutPreview({ workout, sessionId }: { workout: Workout; sessionId?: string }) {
    const { t } = useTranslation("programs");
    const { exercises } = useContent();
    const sessions = useRows("sessions");
    const runs = useProgramRuns();
    const today = useToday();
    const named =
        sessions.find(({ id }) => id === sessionId) ?? sessionToFill(workout.id, runs, sessions, today);
    // A session pays once, so on a later day its workout is better done outside the calendar, where it pays.
    const session = named?.status === "done" && named.date !== today ? undefined : named;
    const done = session?.status === "done";
    return (
        <Screen
            back="/train"
            title={workout.title}
            subtitle={describeWorkout(workout, exercises)}
            footer={
                <>
                    {session && (
                        <Text variant="caption" center>
                            {done
                                ? t("workout.alreadyDone")
                                : t("workout.counts", { date: formatDate(session.date, "long") })}
                        </Text>
                    )}
                    <Button
                        label={t(done ? "workout.again" : "workout.start")}
                        onPress={() => startWorkout(workout.id, session?.id)}
                    />
                </>
            }
        >
            {blocksOf(workout).map(({ label, items }, place) => (
                <Card key={place} title={label ?? undefined}>
                    <Rows>
                        {items.map((item, line) => {
                            const exercise = exercises.get(item.exerciseId);
                            return exercise && <ExerciseRow key={line} item={item} exercise={exercise} />;
                        })}
                    </Rows>
                </Card>
            ))}
        </Screen>
    );
}
