import type { ScheduledSession } from "../contract/training";
import { deletableSlice, deleteForGood, wasCreated } from "../sync/deletions";
import type { Draft, DraftReader } from "../sync/draft";
import { ownedIfThere } from "../sync/replies";
import { joinSlices, type Slice } from "../sync/slice";
import { found, Refusal } from "../refusal";
import { assertPlannable, assertRoomFor, isSingle, newSession, sessionOn } from "./sessions";
import type { PlainDate } from "../time/dates";
import { noReply, type Need, type WriteRule, type WriteRules } from "../sync/write_rule";

const slice = ({ id }: { id: string }): Slice => ({ sessions: [{ where: { id: [id] } }] });

const queue = { needs: ({ id }: { id: string }): Need[] => [`session:${id}`] };

function reply(draft: DraftReader, { id }: { id: string }, today: PlainDate) {
    const session = draft.get("sessions", id);
    return ownedIfThere(draft.head.user.id, session && sessionOn(session, today));
}

function unfinishedSession(draft: Draft, id: string): ScheduledSession {
    const session = found(draft.get("sessions", id), "session");
    if (session.status === "done") {
        throw new Refusal(422, "session_done", `${session.title} is already done, so it stays where it is.`);
    }
    return session;
}

const planSingleSession: WriteRule<"POST /sessions"> = {
    slice: ({ id }, { today }) =>
        joinSlices(deletableSlice("sessions", id), { sessions: [{ where: { date: { from: today } } }] }),
    isRepeat: (draft, { id }) => wasCreated(draft, "sessions", id),
    apply(draft, { id, workoutId, date }, { today, content }) {
        const workout = found(content.workouts.get(workoutId), "workout");
        assertPlannable(date, today);
        assertRoomFor(1, draft.rows("sessions"), today);
        draft.put("sessions", newSession(workout, { id, scheduleId: null, position: 0, date }));
    },
    reply,
    queue: {
        redate: ({ date }, to) => ({ date: to.plannedDay(date) }),
        workoutIds: ({ workoutId }) => [workoutId],
        makes: ({ id, workoutId }) => [`session:${id}`, `plannedWorkout:${workoutId}`],
    },
};

const removeSingleSession: WriteRule<"DELETE /sessions/:id"> = {
    slice: ({ id }) => deletableSlice("sessions", id),
    apply(draft, { id }, context) {
        const session = unfinishedSession(draft, id);
        if (!isSingle(session)) {
            const message = `${session.title} is part of a program. Skip it, or end the program.`;
            throw new Refusal(422, "part_of_program", message);
        }
        if (!draft.givesWayTo(session.changedAt, context)) deleteForGood(draft, "sessions", id, context);
    },
    reply: noReply,
    queue: { ...queue, doneIfNotFound: true },
};

const changeSession: WriteRule<"PATCH /sessions/:id"> = {
    slice,
    apply(draft, { id, date }, context) {
        const { today, madeAt } = context;
        const session = unfinishedSession(draft, id);
        if (date) assertPlannable(date, today);
        const agrees = date
            ? session.date === date && session.status === "planned"
            : session.status === "skipped";
        if (draft.givesWayTo(session.changedAt, context, { agrees })) return;
        draft.put("sessions", {
            ...session,
            date: date ?? session.date,
            status: date ? "planned" : "skipped",
            changedAt: madeAt,
            // Her other phone made the same change, and Undo must go back to before that.
            previous: agrees ? session.previous : { date: session.date, status: session.status },
        });
    },
    reply,
    queue: { ...queue, redate: ({ date }, to) => (date ? { date: to.plannedDay(date) } : {}) },
};

/** A write of its own, because a move back to a past date would be refused. */
const undoSessionChange: WriteRule<"POST /sessions/:id/undo"> = {
    slice,
    apply(draft, { id, to }, context) {
        const session = unfinishedSession(draft, id);
        const place = to ?? session.previous;
        const agrees = place?.date === session.date && place.status === session.status;
        if (draft.givesWayTo(session.changedAt, context, { agrees }) || !place) return;
        draft.put("sessions", { ...session, ...place, changedAt: context.madeAt, previous: null });
    },
    reply,
    queue,
};

export const sessionWrites = {
    "POST /sessions": planSingleSession,
    "DELETE /sessions/:id": removeSingleSession,
    "PATCH /sessions/:id": changeSession,
    "POST /sessions/:id/undo": undoSessionChange,
} satisfies Partial<WriteRules>;
