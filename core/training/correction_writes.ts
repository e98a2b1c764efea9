import { dayRunsFrom } from "../contract/tables";
import type { ScheduledSession, WorkoutLog } from "../contract/training";
import { grantAchievements } from "../points/ledger";
import { found } from "../refusal";
import { isSingle } from "../schedule/sessions";
import { deletableSlice, deleteForGood } from "../sync/deletions";
import type { Draft } from "../sync/draft";
import { ownedIfThere } from "../sync/replies";
import { joinSlices } from "../sync/slice";
import { noReply, type Need, type WriteContext, type WriteRule, type WriteRules } from "../sync/write_rule";
import { byTime } from "../time/dates";
import { countsByItself, isDone, judgeLog } from "./completion";
import { entriesOfLog, putSets, setsOf } from "./exercise_logs";
import { finishSession, logsOn, payForLog, recountDay, trainingDaySlice } from "./log_effects";

const CORRECTED_FIELDS = ["sets", "activeSeconds", "note", "feeling"] as const;

const subjectOf = (logId: string, field: string) => `log:${logId}:${field}`;

const theLog = ({ id }: { id: string }): Need[] => [`log:${id}`];

const correctLog: WriteRule<"PATCH /logs/:id"> = {
    lookUp: ({ id }) => ({ logs: [{ where: { id: [id] } }] }),

    slice({ id }, _, lookedUp) {
        const log = lookedUp.get("logs", id);
        return {
            exerciseLogs: [{ where: { date: log ? [log.date] : [] } }],
            lastChanges: [{ where: { subject: CORRECTED_FIELDS.map((field) => subjectOf(id, field)) } }],
        };
    },

    // Each field is settled by itself, so a note from one phone and a set from another both hold.
    apply(draft, input, context) {
        const stored = found(draft.get("logs", input.id), "workout");
        const latest = <Field extends (typeof CORRECTED_FIELDS)[number]>(field: Field) =>
            input[field] !== undefined && draft.claimIfLatest(subjectOf(input.id, field), context)
                ? input[field]
                : undefined;
        const {
            activeSeconds = stored.activeSeconds,
            note = stored.note,
            feeling = stored.feeling,
        } = {
            activeSeconds: latest("activeSeconds"),
            note: latest("note"),
            feeling: latest("feeling"),
        };
        const log = { ...stored, activeSeconds, note: note || null, feeling };
        draft.put("logs", log);

        const sets = latest("sets");
        if (sets) putSets(draft, log, sets, context.content);
        else if (feeling !== stored.feeling)
            for (const entry of entriesOfLog(draft, log.id)) draft.put("exerciseLogs", { ...entry, feeling });
    },

    reply(draft, { id }) {
        const log = draft.get("logs", id);
        return ownedIfThere(draft.head.user.id, log && { ...log, sets: setsOf(entriesOfLog(draft, id)) });
    },
    queue: { needs: theLog },
};

/** Whether the session is done because of this log. A repeat can finish one that was planned by itself. */
function holdsDone(log: WorkoutLog, session: ScheduledSession): boolean {
    if (log.sessionId !== session.id || session.status !== "done") return false;
    return isSingle(session) ? isDone(log) : countsByItself(log);
}

function reopenSession(draft: Draft, deleted: WorkoutLog): void {
    const session = draft.rows("sessions").find((each) => holdsDone(deleted, each));
    if (session && !logsOn(draft, deleted.date).some((log) => holdsDone(log, session)))
        draft.put("sessions", { ...session, status: "planned", completedAt: null });
}

/** The session that an unpaid log could now finish: its own, or the one that the deleted log left open. */
function sessionLeftFor(draft: Draft, log: WorkoutLog, deleted: WorkoutLog): ScheduledSession | undefined {
    const sessions = draft.rows("sessions");
    const own = sessions.find((session) => holdsDone(log, session));
    if (own) return { ...own, status: "planned" };
    return sessions.find(
        ({ id, workoutId, status }) =>
            id === deleted.sessionId &&
            workoutId === log.workoutId &&
            status !== "done" &&
            id === (log.sessionId ?? id),
    );
}

/** Judges again the logs of that day that the deleted one may have kept from paying. */
function payInItsPlace(draft: Draft, deleted: WorkoutLog, context: WriteContext): void {
    const unpaid = logsOn(draft, deleted.date)
        .filter(
            ({ outcome, workoutId }) =>
                outcome === "daily_limit" || (outcome === "repeat" && workoutId === deleted.workoutId),
        )
        .sort(byTime((log) => log.startedAt + log.id));
    for (const log of unpaid) {
        const session = sessionLeftFor(draft, log, deleted);
        // It repeated a session that another log finished, and that one stands.
        if (log.sessionId && !session) continue;
        const { outcome, finishesSession } = judgeLog(
            log,
            session,
            logsOn(draft, log.date).filter(({ id }) => id !== log.id),
            draft.head.user.firstDay,
        );
        const value = context.content.workouts.get(log.workoutId)?.pointsValue ?? deleted.pointsAwarded;
        const judged = {
            ...log,
            outcome,
            sessionId: session?.id ?? null,
            pointsAwarded: outcome === "paid" ? value : 0,
        };
        draft.put("logs", judged);
        if (session && finishesSession) finishSession(draft, session, judged);
        payForLog(draft, context, judged, judged.pointsAwarded);
    }
}

const deleteLog: WriteRule<"DELETE /logs/:id"> = {
    lookUp: ({ id }) => deletableSlice("logs", id),

    slice({ id }, _, lookedUp) {
        const log = lookedUp.get("logs", id);
        return log ? joinSlices(trainingDaySlice(log.date), { dayRuns: dayRunsFrom(log.date) }) : {};
    },

    apply(draft, { id }, context) {
        const log = found(draft.get("logs", id), "workout");
        deleteForGood(draft, "logs", id, context);
        for (const entry of entriesOfLog(draft, id)) draft.remove("exerciseLogs", entry.id);
        payForLog(draft, context, log, -log.pointsAwarded);
        reopenSession(draft, log);
        if (countsByItself(log)) payInItsPlace(draft, log, context);
        recountDay(draft, context, log.date, context.madeAt);
        grantAchievements(draft, context, log.date, log.startedAt);
    },

    reply: noReply,
    queue: { doneIfNotFound: true, needs: theLog },
};

export const correctionWrites = {
    "PATCH /logs/:id": correctLog,
    "DELETE /logs/:id": deleteLog,
} satisfies Partial<WriteRules>;
