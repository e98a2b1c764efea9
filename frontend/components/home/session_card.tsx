import { weekOf } from "@fitness/core/schedule/program_runs";
import type { ScheduledSession } from "@fitness/core/contract/training";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { previewWorkout, startWorkout } from "@/components/programs/links";
import { ShortVersionButton } from "@/components/programs/short_version_button";
import { WorkoutFacts } from "@/components/programs/workout_facts";
import { useContent, useTable } from "@/state/hooks";
import { spacing } from "@/styles/theme";

export function SessionCard({ session }: { session: ScheduledSession }) {
    const { t } = useTranslation("home");
    const { workouts } = useContent();
    const { id, workoutId, scheduleId, title } = session;
    const schedule = useTable("schedules")[scheduleId ?? ""];
    const workout = workouts.get(workoutId);
    return (
        <Card testID="todays-session" style={{ gap: spacing.md }}>
            <Touchable onPress={() => previewWorkout(workoutId, id)}>
                {schedule && (
                    <Text variant="caption">
                        {t("session.place", { program: schedule.programTitle, ...weekOf(session, schedule) })}
                    </Text>
                )}
                <Text variant="heading" role="none">
                    {title}
                </Text>
                {workout && <WorkoutFacts workout={workout} />}
            </Touchable>
            <Button label={t("session.start")} onPress={() => startWorkout(workoutId, id)} />
            {workout && <ShortVersionButton workout={workout} sessionId={id} />}
        </Card>
    );
}
