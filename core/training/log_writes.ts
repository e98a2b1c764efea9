import type { Input } from "../contract/endpoints";
import type { WorkoutLog } from "../contract/training";
import { MAX_LOGS_A_DAY, TRAINING_SECONDS } from "../limits";
import { backdateGoal } from "../points/goal_days";
import { grantAchievements } from "../points/ledger";
import { found, Refusal } from "../refusal";
import { deletableSlice, wasCreated } from "../sync/deletions";
import { ownedIfThere } from "../sync/replies";
import { joinSlices } from "../sync/slice";
import type { WriteContext, WriteRule, WriteRules } from "../sync/write_rule";
import { earlier, later } from "../time/dates";
import { msBetween } from "../time/instants";
import { localDate } from "../time/zones";
import { judgeLog, sessionFor } from "./completion";
import { putSets } from "./exercise_logs";
import { finishSession, logsOn, payForLog, recountDay, trainingDaySlice } from "./log_effects";

/** A workout belongs to the local date on which it started. */
function timesOf(input: Input<"POST /logs">, context: WriteContext) {
    const startedAt = earlier(input.startedAt, context.now);
    const timezone = input.timezone ?? context.timezone;
    return {
        startedAt,
        endedAt: earlier(input.endedAt, context.now),
        timezone,
        date: localDate(startedAt, timezone),
    };
}

const logWorkout: WriteRule<"POST /logs"> = {
    accessMoment: (input) => input.startedAt,

    slice: (input, context) =>
        joinSlices(trainingDaySlice(timesOf(input, context).date), deletableSlice("logs", input.id), {
            sessions: [{ where: { id: input.sessionId ? [input.sessionId] : [] } }],
        }),

    isRepeat: (draft, { id }) => wasCreated(draft, "logs", id),

    apply(draft, input, context) {
        const { id, workoutId, completedItems, totalItems } = input;
        const { title, pointsValue } = found(context.content.workouts.get(workoutId), "workout");
        const { startedAt, endedAt, date, timezone } = timesOf(input, context);
        const attempt = { ...input, date };
        const session = sessionFor(attempt, draft.rows("sessions"));
        const logsThatDay = logsOn(draft, date);
        if (logsThatDay.length >= MAX_LOGS_A_DAY)
            throw new Refusal(422, "too_many_logs", `One day holds up to ${MAX_LOGS_A_DAY} workouts.`);
        const { outcome, finishesSession } = judgeLog(
            attempt,
            session,
            logsThatDay,
            draft.head.user.firstDay,
        );
        const seconds = Math.round(msBetween(input.startedAt, input.endedAt) / 1000);
        const log: WorkoutLog = {
            id,
            sessionId: session?.id ?? null,
            workoutId,
            title,
            date,
            startedAt,
            endedAt,
            activeSeconds: Math.min(input.activeSeconds ?? seconds, seconds, TRAINING_SECONDS.max),
            completedItems,
            totalItems,
            pointsAwarded: outcome === "paid" ? pointsValue : 0,
            outcome,
            note: input.note || null,
            feeling: input.feeling ?? null,
        };

        draft.put("logs", log);
        putSets(draft, log, input.sets ?? [], context.content);
        if (session && finishesSession) finishSession(draft, session, log);
        payForLog(draft, context, log, log.pointsAwarded);
        const whereSheTrained = { ...context, timezone };
        const counted = recountDay(draft, whereSheTrained, date, endedAt);
        if (counted) backdateGoal(draft, whereSheTrained, date, endedAt);
        if (counted || log.pointsAwarded > 0) grantAchievements(draft, context, date, startedAt);
    },

    reply: (draft, { id }) => ownedIfThere(draft.head.user.id, draft.get("logs", id)),
    queue: {
        // The catalogue on this phone may have lost the workout, and her work must not go with it.
        queuedIfRefused: true,
        redate({ startedAt, endedAt, sets }, to) {
            // "I did this" gives no sets, and for an earlier day its times come from that day's name.
            if (!sets && !to.wasShownToday(startedAt)) return {};
            return {
                startedAt: to.instant(startedAt),
                endedAt: later(to.instant(startedAt), to.instant(endedAt)),
            };
        },
        workoutIds: ({ workoutId }) => [workoutId],
        makes: ({ id }) => [`log:${id}`, "badge:any"],
        // One begun outside the calendar fills that day's session of its workout.
        follows: ({ sessionId, workoutId }) => [
            sessionId ? `session:${sessionId}` : `plannedWorkout:${workoutId}`,
        ],
    },
};

export const logWrites = {
    "POST /logs": logWorkout,
} satisfies Partial<WriteRules>;
