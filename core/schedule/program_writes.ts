import type { Input } from "../contract/endpoints";
import type { ScheduledSession } from "../contract/training";
import { derivedId } from "../ids";
import { MAX_SESSIONS_PER_PROGRAM, MAX_UPCOMING_SESSIONS } from "../limits";
import type { Draft, DraftReader } from "../sync/draft";
import { ownedBy } from "../sync/replies";
import { joinSlices, type Slice } from "../sync/slice";
import { found, Refusal } from "../refusal";
import {
    assertPlannable,
    inDateOrder,
    isUpcoming,
    layOut,
    remainingSessions,
    sessionOn,
    workoutSequence,
} from "./sessions";
import { isNewerThanWrite } from "../sync/write_order";
import { later, type PlainDate } from "../time/dates";
import { instantOf } from "../time/instants";
import { localDate } from "../time/zones";
import {
    noReply,
    type Need,
    type WriteContent,
    type WriteContext,
    type WriteRule,
    type WriteRules,
} from "../sync/write_rule";

/** Laying a session out is no change to it, so a move from a phone whose clock is behind still counts. */
const NEVER_CHANGED = instantOf(0);

const scheduleSlice = ({ id }: { id: string }): Slice => ({
    schedules: [{ where: { id: [id] } }],
    sessions: [{ where: { scheduleId: [id] } }],
});

function sessionsReply({ head: { user } }: DraftReader, sessions: ScheduledSession[], today: PlainDate) {
    return {
        sessions: sessions.map((session) => ownedBy(user.id, sessionOn(session, today))).sort(inDateOrder),
    };
}

const sessionsOf = (draft: DraftReader, scheduleId: string) =>
    draft.rows("sessions").filter((session) => session.scheduleId === scheduleId);

/** Done, missed and skipped sessions stay as her history, and so do those that she moved afterwards. */
function end(draft: Draft, scheduleId: string, context: WriteContext): void {
    const schedule = found(draft.get("schedules", scheduleId), "schedule");
    const sessions = sessionsOf(draft, scheduleId);
    const changedSince = (session: ScheduledSession) => isNewerThanWrite(session.changedAt, context);
    const upcoming = sessions.filter(
        (session) => isUpcoming(session, context.today) && !draft.givesWayTo(session.changedAt, context),
    );
    // She has shifted all that was left since, so the program goes on.
    if (upcoming.length === 0 && sessions.some(changedSince)) return;
    for (const session of upcoming) draft.remove("sessions", session.id);
    draft.put("schedules", {
        ...schedule,
        totalSessions: schedule.totalSessions - upcoming.length,
        removedSessions: schedule.removedSessions + upcoming.length,
        endedAt: later(schedule.endedAt ?? context.madeAt, context.madeAt),
    });
}

type NewSchedule = Input<"POST /schedules">;

function asShown(
    input: NewSchedule,
    content: WriteContent,
): Required<Pick<NewSchedule, "shown">> & NewSchedule {
    if (input.shown) return { ...input, shown: input.shown };
    const listed = content.programs.get(input.programId);
    const program = found(listed?.published ? listed : undefined, "program");
    const workoutIds = workoutSequence(program, content.workouts.values()).map((workout) => workout.id);
    if (workoutIds.length === 0) throw new Refusal(422, "no_workouts", "This program has no workouts yet.");
    return { ...input, shown: { sessionsPerWeek: program.sessionsPerWeek, workoutIds } };
}

function madeBy({ id, programId, shown }: NewSchedule): Need[] {
    const length = shown?.workoutIds.length ?? MAX_SESSIONS_PER_PROGRAM;
    return [
        `schedule:${id}`,
        `plannedProgram:${programId}`,
        ...Array.from({ length }, (_, position) => `session:${derivedId(id, position)}` as const),
        ...(shown?.workoutIds ?? []).map((workoutId) => `plannedWorkout:${workoutId}` as const),
    ];
}

const needsSchedule = { needs: ({ id }: { id: string }): Need[] => [`schedule:${id}`] };

const scheduleProgram: WriteRule<"POST /schedules"> = {
    slice: ({ id, programId }, { today }) => ({
        schedules: [{ where: { id: [id] } }, { where: { programId: [programId] } }],
        sessions: [{ where: { scheduleId: [id] } }, { where: { date: { from: today } } }],
        lastChanges: [{ where: { subject: [`replace:${programId}`] } }],
    }),

    isRepeat: (draft, { id }) => Boolean(draft.get("schedules", id)),

    apply(draft, input, context) {
        const { today, madeAt, content } = context;
        const { id, programId, startDate, weekdays, replace, shown } = asShown(input, content);
        const program = found(content.programs.get(programId), "program");
        assertPlannable(startDate, today);
        const workouts = shown.workoutIds.map((workoutId) => {
            const workout = content.workouts.get(workoutId);
            return found(workout?.programId === programId ? workout : undefined, "workout");
        });

        const upcoming = () => draft.rows("sessions").filter((session) => isUpcoming(session, today));
        const clashing = upcoming().filter((session) => session.programId === programId);
        if (clashing.length > 0 && replace === undefined) {
            const message = `${program.title} is already on your calendar. Replace its planned sessions, or keep both?`;
            throw new Refusal(409, "already_scheduled", message);
        }
        if (replace) {
            draft.claimIfLatest(`replace:${programId}`, context);
            for (const old of new Set(clashing.map((session) => session.scheduleId))) {
                if (!draft.givesWayTo(draft.get("schedules", old)?.createdAt, context))
                    end(draft, old, context);
            }
        }
        if (upcoming().length + workouts.length > MAX_UPCOMING_SESSIONS) {
            throw new Refusal(422, "calendar_full", "Your calendar is full. End a program to make room.");
        }

        const { sessionsPerWeek } = shown;
        draft.put("schedules", {
            id,
            programId,
            programTitle: program.title,
            startDate,
            weekdays,
            sessionsPerWeek,
            totalSessions: workouts.length,
            removedSessions: 0,
            createdAt: madeAt,
            endedAt: null,
        });
        layOut(workouts, { startDate, weekdays, sessionsPerWeek }).forEach(
            ({ entry: workout, date }, position) =>
                draft.put("sessions", {
                    id: derivedId(id, position),
                    scheduleId: id,
                    programId,
                    workoutId: workout.id,
                    title: workout.title,
                    position,
                    date,
                    status: "planned",
                    completedAt: null,
                    changedAt: NEVER_CHANGED,
                    previous: null,
                }),
        );

        // A Replace that was made later and got here first takes this schedule's place too.
        const replacedAt = draft.get("lastChanges", `replace:${programId}`)?.madeAt;
        if (replace && replacedAt && isNewerThanWrite(replacedAt, context))
            end(draft, id, {
                ...context,
                madeAt: replacedAt,
                today: localDate(replacedAt, context.timezone),
            });
    },

    reply: (draft, { id }, today) => sessionsReply(draft, sessionsOf(draft, id), today),
    queue: {
        // Its start date was still ahead when she chose it.
        answerKeepsTime: true,
        asShown,
        workoutIds: ({ shown }) => shown?.workoutIds ?? [],
        makes: madeBy,
        // Replace and Keep both were her answers to what she had scheduled before.
        follows: ({ programId }) => [`plannedProgram:${programId}`],
    },
};

const shiftSchedule: WriteRule<"POST /schedules/:id/shift"> = {
    slice: (input) =>
        joinSlices(scheduleSlice(input), {
            lastChanges: [{ where: { subject: [`weekdays:${input.id}`] } }],
        }),

    apply(draft, { id, startDate, weekdays: chosen }, context) {
        const { today, madeAt } = context;
        const schedule = found(draft.get("schedules", id), "schedule");
        assertPlannable(startDate, today);
        if (draft.givesWayTo(schedule.endedAt, context)) return;
        const weekdays = chosen ?? schedule.weekdays;
        if (
            draft.claimIfLatest(`weekdays:${id}`, context, {
                agrees: String(weekdays) === String(schedule.weekdays),
            })
        )
            draft.put("schedules", { ...schedule, weekdays, endedAt: null });
        const remaining = remainingSessions(draft.rows("sessions"), id);
        for (const { entry: session, date } of layOut(remaining, { ...schedule, startDate, weekdays })) {
            if (draft.givesWayTo(session.changedAt, context, { agrees: session.date === date })) continue;
            draft.put("sessions", { ...session, date, changedAt: madeAt, previous: null });
        }
    },

    reply: (draft, { id }, today) =>
        sessionsReply(draft, remainingSessions(draft.rows("sessions"), id), today),
    queue: needsSchedule,
};

const endSchedule: WriteRule<"POST /schedules/:id/end"> = {
    slice: scheduleSlice,
    apply: (draft, { id }, context) => end(draft, id, context),
    reply: noReply,
    queue: needsSchedule,
};

export const programWrites = {
    "POST /schedules": scheduleProgram,
    "POST /schedules/:id/shift": shiftSchedule,
    "POST /schedules/:id/end": endSchedule,
} satisfies Partial<WriteRules>;
