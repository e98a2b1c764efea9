import type { ScheduledSession } from "../contract/training";
import type { Draft, DraftReader } from "../sync/draft";
import { ownedIfThere } from "../sync/replies";
import type { Slice } from "../sync/slice";
import { found, Refusal } from "../refusal";
import { assertPlannable, sessionOn } from "./sessions";
import type { PlainDate } from "../time/dates";
import type { Need, WriteRule, WriteRules } from "../sync/write_rule";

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
            previous: { date: session.date, status: session.status },
        });
    },
    reply,
    queue,
};

/** A write of its own, because a move back to a past date would be refused. */
const undoSessionChange: WriteRule<"POST /sessions/:id/undo"> = {
    slice,
    apply(draft, { id }, context) {
        const session = unfinishedSession(draft, id);
        if (draft.givesWayTo(session.changedAt, context) || !session.previous) return;
        draft.put("sessions", { ...session, ...session.previous, changedAt: context.madeAt, previous: null });
    },
    reply,
    queue,
};

export const sessionWrites = {
    "PATCH /sessions/:id": changeSession,
    "POST /sessions/:id/undo": undoSessionChange,
} satisfies Partial<WriteRules>;
