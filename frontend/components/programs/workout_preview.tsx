import { sessionToFill } from "@fitness/core/schedule/program_runs";
import type { Workout } from "@fitness/core/contract/content";
import type { StandingSwaps } from "@fitness/core/content/fitting";
import { asPlayed } from "@fitness/core/training/her_version";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useProgramRuns } from "@/components/schedule/use_program_runs";
import { Button } from "@/components/general/button";
import { Screen } from "@/components/general/screen";
import { Segments } from "@/components/general/segments";
import { Text } from "@/components/general/text";
import { useHerVersion } from "@/components/workout/use_her_version";
import { useContent, useRows, useToday } from "@/state/hooks";
import { formatDate } from "@/util/format";
import { describeWorkout } from "./describe";
import { FitSummary } from "./fit_summary";
import { startWorkout } from "./links";
import { PreviewExercises } from "./preview_exercises";

export function WorkoutPreview({ workout, sessionId }: { workout: Workout; sessionId?: string }) {
    const { t } = useTranslation("programs");
    const { exercises } = useContent();
    const sessions = useRows("sessions");
    const runs = useProgramRuns();
    const today = useToday();
    const [swaps, setSwaps] = useState<StandingSwaps>({});
    const [length, setLength] = useState<"full" | "short">("full");
    const full = useHerVersion(workout, { short: false, swaps });
    const short = length === "short" && full.shortMinutes !== null;
    const version = useHerVersion(workout, { short, swaps });
    const named =
        sessions.find(({ id }) => id === sessionId) ?? sessionToFill(workout.id, runs, sessions, today);
    // A session pays once, so on a later day its workout is better done outside the calendar, where it pays.
    const session = named?.status === "done" && named.date !== today ? undefined : named;
    const done = session?.status === "done";
    return (
        <Screen
            back="/train"
            title={workout.title}
            subtitle={describeWorkout(asPlayed(workout, version), exercises)}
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
                        onPress={() => startWorkout(workout.id, session?.id, { short, swaps })}
                    />
                </>
            }
        >
            {full.shortMinutes !== null && (
                <Segments
                    label={t("short.label")}
                    options={[
                        { value: "full", label: t("short.full", { minutes: full.minutes }) },
                        { value: "short", label: t("short.short", { minutes: full.shortMinutes }) },
                    ]}
                    value={length}
                    onChange={setLength}
                />
            )}
            {short && <Text variant="caption">{t("short.explained")}</Text>}
            <FitSummary workout={workout} version={version} />
            <PreviewExercises version={version} todaysSwaps={swaps} onChange={setSwaps} />
        </Screen>
    );
}
