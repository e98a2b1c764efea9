import { describe, expect, test } from "vitest";
import { workoutsOf } from "../../training/exercise_logs";
import { risenMost, riseOf, shownWeeks, topSetSeries, trainingWeek } from "../../training/progress";
import { historyOf } from "../../training/records";
import { member } from "../support/member";

const squat = (reps, weightKg = null, rest = {}) => ({ exerciseId: "squat", reps, weightKg, ...rest });
const row = (reps, weightKg) => ({ exerciseId: "row", reps, weightKg });

/** One workout a day from 1 March, each with the sets given. */
function afterWorkouts(...workouts) {
    const her = member();
    workouts.forEach((sets, day) => her.at(`2027-03-0${day + 1}T09:00Z`).train({ sets }));
    return her;
}
const squats = (...workouts) => historyOf(afterWorkouts(...workouts).rows("exerciseLogs"), "squat");

describe("weeks against her goal", () => {
    test("a long-standing member's ten weeks end with this one", () => {
        const weeks = shownWeeks("2020-01-01", "2027-03-10", 1);
        expect(weeks).toHaveLength(10);
        expect(weeks.at(-1)).toBe("2027-03-08");
    });

    test("a new member's ten weeks begin with her first", () => {
        expect(shownWeeks("2027-03-03", "2027-03-10", 1)[0]).toBe("2027-03-01");
    });

    test("a week keeps the goal that it was judged by", () => {
        const her = afterWorkouts([], []);
        her.at("2027-03-09T09:00Z").write("PATCH /me", { workoutGoalPerWeek: 1 });
        expect(trainingWeek("2027-03-01", her.data.tables.days, her.data.goalHistory)).toEqual({
            start: "2027-03-01",
            workouts: 2,
            goal: 3,
        });
    });
});

describe("a lift's rise", () => {
    test("runs from her first weight to her best, though a lighter day followed", () => {
        expect(riseOf(squats([squat(10, 6)], [squat(8, 10)], [squat(10, 8)]))).toEqual({
            of: "weightKg",
            from: 6,
            to: 10,
            since: "2027-03-01",
        });
    });

    test("is in reps when the weight is the same dumbbell", () => {
        const history = squats([squat(8, 10)], [squat(12, 10.002)]);
        expect(riseOf(history)).toMatchObject({ of: "reps", from: 8, to: 12 });
    });

    test("is none while her first workout is her best", () => {
        expect(riseOf(squats([squat(10, 8)], [squat(10, 8)], [squat(10, 6)]))).toBeUndefined();
    });

    test("the greatest share leads, not the most kilograms", () => {
        const her = afterWorkouts([squat(10, 40), row(10, 4)], [squat(10, 50), row(10, 8)]);
        const lifts = risenMost(her.rows("exerciseLogs"));
        expect(lifts.map(({ latest }) => latest.exerciseId)).toEqual(["row", "squat"]);
    });
});

describe("an exercise's chart", () => {
    const seriesOf = (...workouts) => topSetSeries(workoutsOf(squats(...workouts)));

    test("shows each day's heaviest counted set, oldest first", () => {
        expect(seriesOf([squat(10, 6), squat(8, 7)], [squat(10, 8), squat(null, 20)])).toEqual({
            of: "weightKg",
            points: [
                { date: "2027-03-01", value: 7 },
                { date: "2027-03-02", value: 8 },
            ],
        });
    });

    test("shows reps when she used no weight", () => {
        expect(seriesOf([squat(8), squat(11)])).toMatchObject({ of: "reps", points: [{ value: 11 }] });
    });

    test("shows seconds when every set was timed", () => {
        const series = seriesOf([squat(null, 4, { seconds: 40 })]);
        expect(series).toMatchObject({ of: "seconds", points: [{ value: 40 }] });
    });
});
