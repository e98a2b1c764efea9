import type { ScheduledSession } from "../contract/training";
import type { Draft } from "../member/draft";
import { ownedIfThere } from "../member/replies";
import type { Slice } from "../member/slice";
import type { MemberData } from "../member/tables";
import { found, Refusal } from "../refusal";
import { assertPlannable, sessionOn } from "../rules/scheduling";
import { standsAgainst } from "../rules/write_order";
import type { PlainDate } from "../time/dates";
import type { WriteRule } from "./write_rule";

const slice = ({ id }: { id: string }): Slice => ({ sessions: [{ where: { id: [id] } }] });

function reply({ user, tables }: MemberData, { id }: { id: string }, today: PlainDate) {
    const session = tables.sessions[id];
    return ownedIfThere(user.id, session && sessionOn(session, today));
}

function unfinishedSession(draft: Draft, id: string): ScheduledSession {
    const session = found(draft.get("sessions", id), "session");
    if (session.status === "done") {
        throw new Refusal(422, "session_done", `${session.title} is already done, so it stays where it is.`);
    }
    return session;
}

export const changeSession: WriteRule<"PATCH /sessions/:id"> = {
    slice,
    apply(draft, { id, date }, context) {
        const { today, madeAt } = context;
        const session = unfinishedSession(draft, id);
        if (date) assertPlannable(date, today);
        if (standsAgainst(session.changedAt, context)) return;
        draft.put("sessions", {
            ...session,
            date: date ?? session.date,
            status: date ? "planned" : "skipped",
            changedAt: madeAt,
            previous: { date: session.date, status: session.status },
        });
    },
    reply,
};

/** A write of its own, because a move back to a past date would be refused. */
export const undoSessionChange: WriteRule<"POST /sessions/:id/undo"> = {
    slice,
    apply(draft, { id }, context) {
        const session = unfinishedSession(draft, id);
        if (!session.previous || standsAgainst(session.changedAt, context)) return;
        draft.put("sessions", { ...session, ...session.previous, changedAt: context.madeAt, previous: null });
    },
    reply,
};
