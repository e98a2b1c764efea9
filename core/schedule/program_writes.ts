import type { Input } from "../contract/endpoints";
import { derivedId } from "../ids";
import { MAX_SESSIONS_PER_PROGRAM } from "../limits";
import type { Draft, DraftReader } from "../sync/draft";
import { found, Refusal } from "../refusal";
import { schedulesSlice, sessionsReply, theSchedule } from "./schedule_parts";
import {
    assertPlannable,
    assertRoomFor,
    clashingScheduleIds,
    isOpenAhead,
    isUpcoming,
    layOut,
    newSession,
    workoutSequence,
} from "./sessions";
import { isNewerThanWrite } from "../sync/write_order";
import { earlier, later } from "../time/dates";
import { localDate } from "../time/zones";
import {
    noReply,
    type Need,
    type WriteContent,
    type WriteContext,
    type WriteRule,
    type WriteRules,
} from "../sync/write_rule";

const sessionsOf = (draft: DraftReader, scheduleId: string) =>
    draft.rows("sessions").filter((session) => session.scheduleId === scheduleId);

/** What is done or past stays as her history, and so do the sessions that she moved afterwards. */
function end(draft: Draft, scheduleId: string, context: WriteContext): void {
    const { today, madeAt } = context;
    const schedule = found(draft.get("schedules", scheduleId), "schedule");
    const sessions = sessionsOf(draft, scheduleId);
    const removed = sessions.filter(
        (session) =>
            isOpenAhead(session, today) &&
            (session.status === "skipped" || !draft.givesWayTo(session.changedAt, context)),
    );
    const changedSince = sessions.some((session) => isNewerThanWrite(session.changedAt, context));
    // She has shifted all that was left since, so the program goes on.
    if (changedSince && !removed.some((session) => isUpcoming(session, today))) return;
    for (const session of removed) draft.remove("sessions", session.id);
    draft.put("schedules", {
        ...schedule,
        totalSessions: schedule.totalSessions - removed.length,
        removedSessions: schedule.removedSessions + removed.length,
        endedAt: later(schedule.endedAt ?? madeAt, madeAt),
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
        "schedule:any",
        `plannedProgram:${programId}`,
        ...Array.from({ length }, (_, position) => `session:${derivedId(id, position)}` as const),
        ...(shown?.workoutIds ?? []).map((workoutId) => `plannedWorkout:${workoutId}` as const),
    ];
}

/** Ends the runs that she had when she chose Replace, which may be well after she made the write. */
function replaceRuns(draft: Draft, { programId, answeredAt }: NewSchedule, context: WriteContext): void {
    const { madeAt, now, today } = context;
    const decision = { ...context, madeAt: later(madeAt, earlier(answeredAt ?? madeAt, now)) };
    const subject = `replace:${programId}`;
    // The record keeps the write's own time, so a Replace that waited behind this one is still the later.
    if (!draft.givesWayTo(draft.get("lastChanges", subject)?.madeAt, decision))
        draft.put("lastChanges", { subject, madeAt });
    for (const id of clashingScheduleIds(draft.rows("sessions"), programId, today))
        if (!draft.givesWayTo(draft.get("schedules", id)?.createdAt, decision)) end(draft, id, decision);
}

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

        if (replace === undefined && clashingScheduleIds(draft.rows("sessions"), programId, today).size > 0) {
            const message = `${program.title} is already on your calendar. Replace its planned sessions, or keep both?`;
            throw new Refusal(409, "already_scheduled", message);
        }
        if (replace) replaceRuns(draft, input, context);
        assertRoomFor(workouts.length, draft.rows("sessions"), today);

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
                draft.put(
                    "sessions",
                    newSession(workout, { id: derivedId(id, position), scheduleId: id, position, date }),
                ),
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
        redate: ({ startDate }, to) => ({ startDate: to.plannedDay(startDate) }),
        workoutIds: ({ shown }) => shown?.workoutIds ?? [],
        makes: madeBy,
        // Replace and Keep both were her answers to what she had scheduled before.
        follows: ({ programId }) => [`plannedProgram:${programId}`],
    },
};

const endSchedule: WriteRule<"POST /schedules/:id/end"> = {
    slice: ({ id }) => schedulesSlice([id]),
    apply: (draft, { id }, context) => end(draft, id, context),
    reply: noReply,
    queue: { needs: theSchedule },
};

export const programWrites = {
    "POST /schedules": scheduleProgram,
    "POST /schedules/:id/end": endSchedule,
} satisfies Partial<WriteRules>;
