import type { Input } from "../contract/endpoints";
import type { Effort, PerformedSet, WorkoutLog } from "../contract/training";
import { backdateGoal, blankDay, judgeDay, judgeWeek } from "../points/goal_days";
import { grantAchievements, pay, pointsSlice } from "../points/ledger";
import type { Draft } from "../sync/draft";
import { ownedBy } from "../sync/replies";
import { joinSlices } from "../sync/slice";
import { found } from "../refusal";
import { judgeLog, sessionFor } from "./completion";
import { withWorkout } from "./records";
import { streakSlice } from "../points/streak";
import { addDays, earlier, startOfWeek } from "../time/dates";
import { msBetween } from "../time/instants";
import { localDate } from "../time/zones";
import type { WriteContext, WriteRule, WriteRules } from "../sync/write_rule";

const MAX_ACTIVE_SECONDS = 86_400;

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

function recordSets(draft: Draft, { id, date, startedAt }: WorkoutLog, sets: PerformedSet[]): void {
    if (sets.length > 0) draft.put("logSets", { logId: id, sets });
    const byExercise = new Map<string, Effort[]>();
    for (const { exerciseId, reps, weightKg } of sets) {
        if (reps !== 0)
            byExercise.set(exerciseId, [...(byExercise.get(exerciseId) ?? []), { reps, weightKg }]);
    }
    for (const [exerciseId, efforts] of byExercise) {
        const record = draft.get("records", exerciseId);
        draft.put("records", withWorkout(exerciseId, record, { date, startedAt, sets: efforts }));
    }
}

function countWorkout(draft: Draft, context: WriteContext, { date, endedAt }: WorkoutLog): void {
    const before = draft.get("days", date) ?? blankDay(date);
    const day = { ...before, workouts: before.workouts + 1 };
    draft.put("days", day);
    draft.addToTotal("workouts", 1);
    judgeDay(draft, context, day, endedAt);
    backdateGoal(draft, context, date, endedAt);
    judgeWeek(draft, startOfWeek(date));
}

const logWorkout: WriteRule<"POST /logs"> = {
    accessMoment: (input) => input.startedAt,

    slice(input, context) {
        const { date } = timesOf(input, context);
        const monday = startOfWeek(date);
        const exerciseIds = [...new Set(input.sets?.map((set) => set.exerciseId))];
        return joinSlices(pointsSlice(date), streakSlice(date), {
            logs: [{ where: { id: [input.id] } }, { where: { date: [date] } }],
            sessions: [
                { where: { id: input.sessionId ? [input.sessionId] : [] } },
                { where: { date: [date] } },
            ],
            days: [{ where: { date: { from: monday, to: addDays(monday, 6) } } }],
            ...(exerciseIds.length > 0 && { records: [{ where: { exerciseId: exerciseIds } }] }),
        });
    },

    isRepeat: (draft, { id }) => Boolean(draft.get("logs", id)),

    apply(draft, input, context) {
        const { id, workoutId, completedItems, totalItems } = input;
        const { title, pointsValue } = found(context.content.workouts.get(workoutId), "workout");
        const { startedAt, endedAt, date, timezone } = timesOf(input, context);
        const attempt = { ...input, date };
        const session = sessionFor(attempt, draft.rows("sessions"));
        const logsThatDay = draft.rows("logs").filter((log) => log.date === date);
        const { outcome, finishesSession, counts } = judgeLog(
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
            activeSeconds: Math.min(input.activeSeconds ?? seconds, seconds, MAX_ACTIVE_SECONDS),
            completedItems,
            totalItems,
            pointsAwarded: outcome === "paid" ? pointsValue : 0,
            outcome,
        };

        draft.put("logs", log);
        recordSets(draft, log, input.sets ?? []);
        if (session && finishesSession) {
            draft.put("sessions", { ...session, date, status: "done", completedAt: endedAt, previous: null });
        }
        const amount = log.pointsAwarded;
        pay(draft, context, { reason: "workout", amount, refId: id, title, date, createdAt: startedAt });
        if (counts) countWorkout(draft, { ...context, timezone }, log);
        if (counts || amount > 0) grantAchievements(draft, context, date, startedAt);
    },

    reply: (draft, { id }) => ownedBy(draft.head.user.id, found(draft.get("logs", id), "workout log")),
    queue: {
        // The catalogue on this phone may have lost the workout, and her work must not go with it.
        queuedIfRefused: true,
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
