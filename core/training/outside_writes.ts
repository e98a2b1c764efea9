import { dayRunsFrom } from "../contract/tables";
import { DAYS_TO_RECORD_LATE, MAX_OUTSIDE_WORKOUTS_A_DAY } from "../limits";
import { backdateGoal, blankDay, judgeDay, judgedDaySlice, judgeWeek, workoutsOn } from "../points/goal_days";
import { grantAchievements } from "../points/ledger";
import { found, Refusal } from "../refusal";
import { deletableSlice, deleteForGood, wasCreated } from "../sync/deletions";
import type { Draft } from "../sync/draft";
import { ownedIfThere } from "../sync/replies";
import { joinSlices, type Slice } from "../sync/slice";
import { noReply, type WriteContext, type WriteRule, type WriteRules } from "../sync/write_rule";
import type { PlainDate } from "../time/dates";
import { isRecordable } from "./late_records";

function daySlice(date: PlainDate): Slice {
    return joinSlices(judgedDaySlice(date), { outsideWorkouts: [{ where: { date: [date] } }] });
}

const countOn = (draft: Draft, date: PlainDate) =>
    draft.rows("outsideWorkouts").filter((workout) => workout.date === date).length;

function recountDay(draft: Draft, context: WriteContext, date: PlainDate): void {
    const before = draft.get("days", date) ?? blankDay(date);
    const day = { ...before, outsideWorkouts: date < draft.head.user.firstDay ? 0 : countOn(draft, date) };
    if (day.outsideWorkouts === before.outsideWorkouts) return;
    draft.put("days", day);
    draft.addToTotal("outsideDays", workoutsOn(day) - workoutsOn(before));
    judgeDay(draft, context, day, context.madeAt, "outside_workout_deleted");
    judgeWeek(draft, date);
}

const addOutsideWorkout: WriteRule<"POST /outside-workouts"> = {
    slice: ({ id, date }) => joinSlices(daySlice(date), deletableSlice("outsideWorkouts", id)),

    isRepeat: (draft, { id }) => wasCreated(draft, "outsideWorkouts", id),

    apply(draft, { id, date, kind, minutes }, context) {
        const { today, madeAt } = context;
        if (!isRecordable(date, today)) {
            const message = `Choose today or one of the ${DAYS_TO_RECORD_LATE} days before it.`;
            throw new Refusal(422, date > today ? "future_date" : "too_long_ago", message);
        }
        if (countOn(draft, date) >= MAX_OUTSIDE_WORKOUTS_A_DAY) {
            const message = `One day holds up to ${MAX_OUTSIDE_WORKOUTS_A_DAY} outside workouts.`;
            throw new Refusal(422, "too_many_outside_workouts", message);
        }
        draft.put("outsideWorkouts", { id, date, kind, minutes, createdAt: madeAt });
        recountDay(draft, context, date);
        backdateGoal(draft, context, date, madeAt);
        grantAchievements(draft, context, date, madeAt);
    },

    reply: (draft, { id }) => ownedIfThere(draft.head.user.id, draft.get("outsideWorkouts", id)),
    queue: {
        redate: ({ date }, to) => ({ date: to.day(date) }),
        makes: ({ id }) => [`outsideWorkout:${id}`, "badge:any"],
    },
};

const deleteOutsideWorkout: WriteRule<"DELETE /outside-workouts/:id"> = {
    lookUp: ({ id }) => deletableSlice("outsideWorkouts", id),

    slice({ id }, _, lookedUp) {
        const date = lookedUp.get("outsideWorkouts", id)?.date;
        return date ? joinSlices(daySlice(date), { dayRuns: dayRunsFrom(date) }) : {};
    },

    apply(draft, { id }, context) {
        const { date } = found(draft.get("outsideWorkouts", id), "workout");
        deleteForGood(draft, "outsideWorkouts", id, context);
        recountDay(draft, context, date);
    },

    reply: noReply,
    queue: { doneIfNotFound: true, needs: ({ id }) => [`outsideWorkout:${id}`] },
};

export const outsideWorkoutWrites = {
    "POST /outside-workouts": addOutsideWorkout,
    "DELETE /outside-workouts/:id": deleteOutsideWorkout,
} satisfies Partial<WriteRules>;
