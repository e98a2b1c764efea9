import type { EarlierPlan } from "../contract/schedule_writes";
import type { Schedule } from "../contract/training";
import { found } from "../refusal";
import type { Draft } from "../sync/draft";
import { ALL } from "../contract/selector";
import { joinSlices, type Slice } from "../sync/slice";
import { isNewerThanWrite } from "../sync/write_order";
import { noReply, type WriteContext, type WriteRule, type WriteRules } from "../sync/write_rule";
import type { PlainDate, Weekday } from "../time/dates";
import { programRuns } from "./program_runs";
import { schedulesSlice, sessionsReply, theSchedule } from "./schedule_parts";
import { assertPlannable, layOut, remainingSessions } from "./sessions";
import { runsMovedByBreak } from "./shifts";

const subjectOf = (scheduleId: string) => `weekdays:${scheduleId}`;

const claimsSlice = (scheduleIds: string[]): Slice => ({
    lastChanges: [{ where: { subject: scheduleIds.map(subjectOf) } }],
});

/** Gives a schedule its start, weekdays and dates, except where a later change stands. */
function follow(
    draft: Draft,
    schedule: Schedule,
    plan: Omit<EarlierPlan, "id">,
    context: WriteContext,
): void {
    const { startDate, weekdays } = plan;
    const agrees = String(weekdays) === String(schedule.weekdays);
    if (draft.claimIfLatest(subjectOf(schedule.id), context, { agrees }))
        draft.put("schedules", { ...schedule, startDate, weekdays, endedAt: null });
    const dates = new Map(plan.sessions.map(({ id, date }) => [id, date]));
    for (const session of remainingSessions(draft.rows("sessions"), schedule.id)) {
        const date = dates.get(session.id);
        if (!date || draft.givesWayTo(session.changedAt, context, { agrees: session.date === date }))
            continue;
        draft.put("sessions", { ...session, date, changedAt: context.madeAt, previous: null });
    }
}

function shift(
    draft: Draft,
    schedule: Schedule,
    from: PlainDate,
    weekdays: Weekday[],
    context: WriteContext,
): void {
    const remaining = remainingSessions(draft.rows("sessions"), schedule.id);
    const sessions = layOut(remaining, { ...schedule, startDate: from, weekdays }).map(({ entry, date }) => ({
        id: entry.id,
        date,
    }));
    const hasBegun = remaining.length < schedule.totalSessions;
    follow(draft, schedule, { startDate: hasBegun ? schedule.startDate : from, weekdays, sessions }, context);
}

const shiftSchedule: WriteRule<"POST /schedules/:id/shift"> = {
    slice: ({ id }) => joinSlices(schedulesSlice([id]), claimsSlice([id])),

    apply(draft, { id, startDate, weekdays }, context) {
        const schedule = found(draft.get("schedules", id), "schedule");
        assertPlannable(startDate, context.today);
        if (draft.givesWayTo(schedule.endedAt, context)) return;
        shift(draft, schedule, startDate, weekdays ?? schedule.weekdays, context);
    },

    reply: (draft, { id }, today) =>
        sessionsReply(draft, remainingSessions(draft.rows("sessions"), id), today),
    queue: { needs: theSchedule, redate: ({ startDate }, to) => ({ startDate: to.plannedDay(startDate) }) },
};

const takeBreak: WriteRule<"POST /breaks"> = {
    lookUp: () => ({ schedules: ALL }),

    slice(_, __, lookedUp) {
        const ids = lookedUp.rows("schedules").flatMap(({ id, endedAt }) => (endedAt ? [] : [id]));
        return joinSlices(claimsSlice(ids), {
            sessions: [{ where: { scheduleId: ids, status: ["planned", "skipped"] } }],
        });
    },

    apply(draft, { backOn }, context) {
        assertPlannable(backOn, context.today);
        const runs = programRuns(draft.rows("schedules"), draft.rows("sessions"), context.today);
        for (const { schedule } of runsMovedByBreak(runs, backOn)) {
            // A program that she scheduled after taking the break is the later decision.
            if (!isNewerThanWrite(schedule.createdAt, context))
                shift(draft, schedule, backOn, schedule.weekdays, context);
        }
    },

    reply: (draft, _, today) =>
        sessionsReply(
            draft,
            draft.rows("sessions").filter(({ status }) => status === "planned"),
            today,
        ),
    queue: {
        follows: () => ["schedule:any"],
        redate: ({ backOn }, to) => ({ backOn: to.plannedDay(backOn) }),
    },
};

/** It names the dates to go back to, so it means what she saw even if her other phone has shifted them since. */
const undoShift: WriteRule<"POST /shifts/undo"> = {
    slice({ plans }) {
        const ids = plans.map(({ id }) => id);
        return joinSlices(schedulesSlice(ids), claimsSlice(ids));
    },

    apply(draft, { plans }, context) {
        for (const plan of plans) {
            const schedule = draft.get("schedules", plan.id);
            if (schedule && !schedule.endedAt) follow(draft, schedule, plan, context);
        }
    },

    reply: noReply,
    queue: { follows: () => ["schedule:any"] },
};

export const shiftWrites = {
    "POST /schedules/:id/shift": shiftSchedule,
    "POST /breaks": takeBreak,
    "POST /shifts/undo": undoShift,
} satisfies Partial<WriteRules>;
