import { describe, expect, test } from "vitest";
import { redated } from "../../apply_write";
import { calendarDay, goalVerdict, groupByDate, marksOf } from "../../calendar/day";
import { workoutsInAll } from "../../points/goal_days";
import { didThisLog, offersDidThis } from "../../training/late_records";
import { contentWith, member, refusal } from "../support/member";

const add = (her, id, date = her.today) =>
    her.write("POST /outside-workouts", { id, date, kind: "class", minutes: 40 });
const remove = (her, id) => her.write("DELETE /outside-workouts/:id", { id });

describe("an outside workout", () => {
    test("added for Tuesday joins Monday and Wednesday into a streak of 3, and pays the day's 5", () => {
        const her = member();
        her.walk({ "2027-03-01": 9000 });
        her.at("2027-03-03T18:00Z").walk({ "2027-03-03": 9000 });
        add(her, "class", "2027-03-02");
        expect(her.streak.current).toBe(3);
        expect(her.points).toBe(15);
    });

    test("counts once a day towards the weekly goal", () => {
        const her = member({ workoutGoalPerWeek: 2 });
        add(her, "first");
        add(her, "second");
        expect(her.streak.weeks).toBe(0);
        add(her.at("2027-03-02T08:00Z"), "third");
        expect(her.streak.weeks).toBe(1);
    });

    test("counts once a day in her total of workouts, until the day's last is deleted", () => {
        const her = member();
        her.train();
        add(her, "first");
        add(her, "second");
        expect(workoutsInAll(her.data.totals)).toBe(2);
        remove(her, "first");
        expect(workoutsInAll(her.data.totals)).toBe(2);
        remove(her, "second");
        expect(workoutsInAll(her.data.totals)).toBe(1);
    });

    test("counts for no workout badge", () => {
        const badges = [{ id: "first", metric: "workouts", threshold: 1, rewardPoints: 20 }];
        const her = member({ content: contentWith({ badges }) });
        add(her, "class");
        expect(her.rows("achievements")).toEqual([]);
    });

    test("keeps its day's goal when steps or another workout are taken back", () => {
        const her = member();
        add(her, "class");
        her.write("DELETE /logs/:id", { id: her.train().id });
        her.walk({ "2027-03-01": 100 });
        expect(her.points).toBe(5);
    });

    test("deleted, takes back its day and its week, and cannot be sent again", () => {
        const her = member({ workoutGoalPerWeek: 1 });
        add(her, "class");
        remove(her, "class");
        expect(add(her, "class")).toBeNull();
        expect(her.points).toBe(0);
        expect(her.streak).toEqual({ current: 0, longest: 0, weeks: 0 });
    });

    test("goes on today or the 7 days before", () => {
        const her = member().at("2027-03-10T08:00Z");
        expect(add(her, "week ago", "2027-03-03").date).toBe("2027-03-03");
        expect(() => add(her, "older", "2027-03-02")).toThrow(refusal("too_long_ago"));
        expect(() => add(her, "tomorrow", "2027-03-11")).toThrow(refusal("future_date"));
    });

    test("is refused as the sixth of a day", () => {
        const her = member();
        for (const id of "abcde") add(her, id);
        expect(() => add(her, "f")).toThrow(refusal("too_many_outside_workouts"));
    });

    test("earns nothing before her first day", () => {
        const her = member({ start: "2027-03-03T08:00Z", workoutGoalPerWeek: 1 });
        add(her, "class", "2027-03-02");
        expect(her.streak).toEqual({ current: 0, longest: 0, weeks: 0 });
    });

    test("has its own mark, and is why the day's goal was met", () => {
        const her = member();
        add(her, "class");
        const outsideWorkouts = groupByDate(her.rows("outsideWorkouts"));
        const held = { sessions: new Map(), logs: new Map(), outsideWorkouts, days: her.data.tables.days };
        const day = calendarDay(her.today, her.today, held);
        expect(marksOf(day)).toEqual(["outside"]);
        expect(goalVerdict(day, { ...her.data, ...her.data.user, today: her.today }).reason).toBe("workout");
    });
});

describe("I did this", () => {
    const logFor = (session, now) =>
        didThisLog(session, { durationMin: 30, items: [{}, {}] }, { id: "log", now, timezone: "UTC" });

    test("on Tuesday, makes Monday's session done on Monday, with its points and streak", () => {
        const her = member();
        const [monday] = her.schedule();
        const log = her
            .at("2027-03-02T08:00Z")
            .write("POST /logs", logFor(monday, "2027-03-02T08:00:00.000Z"));
        expect(log).toMatchObject({ startedAt: "2027-03-01T12:00:00.000Z", activeSeconds: 1800 });
        expect(her.session(monday)).toMatchObject({ status: "done", date: "2027-03-01" });
        expect(her.points).toBe(15);
        expect(her.streak.current).toBe(1);
    });

    test("before noon today, starts now and still lasts the stated time", () => {
        const her = member();
        const log = her.write("POST /logs", logFor(her.schedule()[0], "2027-03-01T08:00:00.000Z"));
        expect(log).toMatchObject({ startedAt: "2027-03-01T08:00:00.000Z", activeSeconds: 1800 });
    });

    test.each([
        ["2027-02-28", false],
        ["2027-03-01", true],
        ["2027-03-08", true],
        ["2027-03-09", false],
    ])("for a session of 1 March, is offered on %s: %s", (today, offered) => {
        expect(offersDidThis(member().schedule()[0], [], today)).toBe(offered);
    });

    test("is offered beside a partial workout, and not beside a done one", () => {
        const her = member();
        const [session] = her.schedule();
        her.train({ workoutId: "workout-1", completedItems: 2 });
        expect(offersDidThis(session, her.rows("logs"), her.today)).toBe(true);
        her.train({ workoutId: "workout-1" });
        expect(offersDidThis(session, her.rows("logs"), her.today)).toBe(false);
    });

    test("stays on its session's day when the phone's clock turns out to have been wrong", () => {
        const madeAt = "2027-03-03T08:00:00.000Z";
        const input = logFor(member().schedule()[0], madeAt);
        const correction = { trueTime: "2027-03-04T08:00:00.000Z", rightUntil: null };
        expect(redated({ route: "POST /logs", input, madeAt, timezone: "UTC" }, correction).input).toEqual(
            input,
        );
    });
});
