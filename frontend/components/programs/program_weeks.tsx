import type { Program, Workout } from "@fitness/core/contract/content";
import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { runSteps } from "@fitness/core/schedule/run_steps";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";
import { MarkBadge } from "@/components/schedule/mark_badge";
import { useContent, useRows, useToday } from "@/state/hooks";
import { useHistoryRead } from "@/state/reads/use_history_read";
import { formatDate } from "@/util/format";
import { describeLength, factLine } from "./describe";
import { previewWorkout } from "./links";
import { useAsPlayed } from "./use_as_played";

function Weeks({ rows, perWeek }: { rows: readonly ReactNode[]; perWeek: number }) {
    const { t } = useTranslation("programs");
    return Array.from({ length: Math.ceil(rows.length / perWeek) }, (_, week) => (
        <Card key={week} title={t("week", { week: week + 1 })}>
            <Rows>{rows.slice(week * perWeek, (week + 1) * perWeek)}</Rows>
        </Card>
    ));
}

/** The program as the catalogue has it now. */
export function ProgramWeeks({ program, sequence }: { program: Program; sequence: readonly Workout[] }) {
    const rows = sequence.map((workout, position) => (
        <Row
            key={position}
            label={workout.title}
            detail={describeLength(workout)}
            onPress={() => previewWorkout(workout.id)}
        />
    ));
    return <Weeks rows={rows} perWeek={program.sessionsPerWeek} />;
}

/** The program as she scheduled it, each session with its day and its mark. */
export function RunWeeks({ run }: { run: ProgramRun }) {
    const { t } = useTranslation(["programs", "calendar"]);
    const { workouts } = useContent();
    const asPlayed = useAsPlayed();
    const { id, totalSessions, sessionsPerWeek } = run.schedule;
    const held = useRows("sessions").filter(({ scheduleId }) => scheduleId === id);
    const { value } = useHistoryRead("GET /schedules/:id/record", { id }, held.length < totalSessions);
    const rows = runSteps(run, held, value?.logs ?? [], useToday()).map(({ position, status, session }) => {
        const workout = session && workouts.get(session.workoutId);
        return (
            <Row
                key={position}
                left={<MarkBadge mark={status} size={24} />}
                label={session?.title ?? t("calendar:run.session", { number: position + 1 })}
                detail={factLine(
                    t(`calendar:status.${status}`),
                    session && formatDate(session.date, "short"),
                    workout && t("minutes", { count: asPlayed(workout).durationMin }),
                )}
                onPress={workout && (() => previewWorkout(workout.id, session.id))}
            />
        );
    });
    return <Weeks rows={rows} perWeek={sessionsPerWeek} />;
}
