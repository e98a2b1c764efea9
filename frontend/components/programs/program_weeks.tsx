import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import type { Program, Workout } from "@fitness/core/contract/content";
import { sessionStatus } from "@fitness/core/schedule/sessions";
import { useTranslation } from "react-i18next";
import { MarkBadge } from "@/components/schedule/mark_badge";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";
import { useRows, useToday } from "@/state/hooks";
import { formatDate } from "@/util/format";
import { describeLength, factLine } from "./describe";
import { previewWorkout } from "./links";

type Props = { program: Program; sequence: readonly Workout[]; run?: ProgramRun };

/** Every session of the program by week, each with its day and status while she is following it. */
export function ProgramWeeks({ program, sequence, run }: Props) {
    const { t } = useTranslation(["programs", "calendar"]);
    const today = useToday();
    const hers = useRows("sessions").filter((session) => session.scheduleId === run?.schedule.id);

    function rowOf(workout: Workout, position: number) {
        const atPosition = hers.find((each) => each.position === position);
        const session = atPosition?.workoutId === workout.id ? atPosition : undefined;
        // Only a done session ever leaves the phone.
        const doneLongAgo = run && !atPosition && position < run.schedule.totalSessions;
        const status = session ? sessionStatus(session, today) : doneLongAgo ? "done" : undefined;
        return (
            <Row
                key={position}
                label={workout.title}
                detail={factLine(
                    status && t(`calendar:status.${status}`),
                    session && formatDate(session.date, "short"),
                    status ? t("minutes", { count: workout.durationMin }) : describeLength(workout),
                )}
                right={status && <MarkBadge mark={status} />}
                onPress={() => previewWorkout(workout.id, session?.id)}
            />
        );
    }

    const { sessionsPerWeek } = program;
    const rows = sequence.map(rowOf);
    return Array.from({ length: Math.ceil(rows.length / sessionsPerWeek) }, (_, week) => (
        <Card key={week} title={t("week", { week: week + 1 })}>
            <Rows>{rows.slice(week * sessionsPerWeek, (week + 1) * sessionsPerWeek)}</Rows>
        </Card>
    ));
}
