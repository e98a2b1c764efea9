import type { Schedule, ScheduledSession } from "@fitness/core/contract/training";
import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { planOf } from "@fitness/core/schedule/shifts";
import type { MemberData } from "@fitness/core/sync/tables";
import type { PlainDate, Weekday } from "@fitness/core/time/dates";
import type { Action } from "@/components/general/button";
import { i18n } from "@/locales/i18n";
import { ask } from "@/util/ask";
import { formatDate } from "@/util/format";
import { change, undoing } from "./change";

type Tables = MemberData["tables"];
type Place = NonNullable<ScheduledSession["previous"]>;

const t = i18n.getFixedT(null, "calendar");

const isAt =
    (id: string, { date, status }: Place) =>
    ({ sessions }: Tables) =>
        sessions[id]?.date === date && sessions[id].status === status;

/** Takes where the session was before its last move or skip. */
export function undoChange({ id, title }: ScheduledSession, { date, status }: Place): Promise<boolean> {
    const to = { date, status: status === "skipped" ? status : ("planned" as const) };
    return change(
        "POST /sessions/:id/undo",
        { id, to },
        {
            message: t(`session.undone.${to.status}`, { title, date: formatDate(date, "short") }),
            holds: isAt(id, to),
        },
    );
}

export function moveSession(session: ScheduledSession, date: PlainDate): Promise<boolean> {
    const { id, title } = session;
    return change(
        "PATCH /sessions/:id",
        { id, date },
        {
            message: t("session.moved", { title, date: formatDate(date, "short") }),
            holds: isAt(id, { date, status: "planned" }),
            action: undoing(() => undoChange(session, session)),
        },
    );
}

export function skipSession(session: ScheduledSession): Promise<boolean> {
    const { id, title } = session;
    return change(
        "PATCH /sessions/:id",
        { id, status: "skipped" },
        {
            message: t("session.skipped", { title }),
            holds: ({ sessions }) => sessions[id]?.status === "skipped",
            action: undoing(() => undoChange(session, session)),
        },
    );
}

/** Takes the runs as they were before a shift or a break. */
function undoShiftOf(runs: readonly ProgramRun[]): Action {
    const plans = runs.map(planOf);
    const earlier = plans.flatMap((plan) => plan.sessions);
    return undoing(() =>
        change(
            "POST /shifts/undo",
            { plans },
            {
                message: t("shift.undone"),
                holds: ({ sessions }) =>
                    earlier.every(
                        ({ id, date }) => sessions[id]?.date === date || sessions[id]?.status === "done",
                    ),
            },
        ),
    );
}

/** `firstDate` is the day on which the plan puts the first session that is left. */
export function shiftRun(
    run: ProgramRun,
    plan: { startDate: PlainDate; weekdays: Weekday[] },
    firstDate: PlainDate,
): Promise<boolean> {
    const { id, programTitle: title } = run.schedule;
    return change(
        "POST /schedules/:id/shift",
        { id, ...plan },
        {
            message: t("shift.saved", { title, date: formatDate(firstDate, "short") }),
            holds: ({ sessions }) => sessions[run.remaining[0]?.id ?? ""]?.date === firstDate,
            action: undoShiftOf([run]),
        },
    );
}

/** `runs` are those that the break moves. */
export function takeBreak(backOn: PlainDate, runs: readonly ProgramRun[]): Promise<boolean> {
    const moving = runs.flatMap((run) => run.remaining);
    return change(
        "POST /breaks",
        { backOn },
        {
            message: t("break.saved", { date: formatDate(backOn, "short") }),
            holds: ({ sessions }) => moving.every(({ id }) => (sessions[id]?.date ?? backOn) >= backOn),
            action: undoShiftOf(runs),
        },
    );
}

/** Asks first. `name` tells it from another run of the same program. */
export async function endProgram({ id, programTitle }: Schedule, name = programTitle): Promise<boolean> {
    const sure = await ask({
        title: t("end.title", { title: name }),
        message: t("end.message"),
        choices: [{ label: t("end.action"), value: true, variant: "danger" }],
    });
    if (!sure) return false;
    return change(
        "POST /schedules/:id/end",
        { id },
        {
            message: t("end.ended", { title: name }),
            holds: ({ schedules }) => Boolean(schedules[id]?.endedAt),
        },
    );
}
