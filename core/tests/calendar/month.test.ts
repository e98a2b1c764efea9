import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { calendarDay, goalVerdict, groupByDate, liftableSession, marksOf } from "../../calendar/day";
import { linkedDate, monthSlots, monthTotals, weeksUsed } from "../../calendar/month";
import { pointsByReason } from "../../points/by_reason";
import { previewOf } from "../../schedule/preview";
import { datesBetween, shiftMonth, WEEKDAYS } from "../../time/dates";
import { member } from "../support/member";

const heldBy = (her) => ({
    sessions: groupByDate(her.rows("sessions")),
    logs: groupByDate(her.rows("logs")),
    outsideWorkouts: groupByDate(her.rows("outsideWorkouts")),
    days: her.data.tables.days,
});
const dayOf = (her, date) => calendarDay(date, her.today, heldBy(her));

describe("the month grid", () => {
    test.each([
        ["2027-08", 1, 6, 31, 6],
        ["2027-02", 1, 0, 28, 4],
        ["2028-02", 1, 1, 29, 5],
        ["2027-08", 7, 0, 31, 5],
        ["2027-02", 7, 1, 28, 5],
        ["2028-02", 7, 2, 29, 5],
    ])(
        "%s with weeks from day %i starts in column %i, with %i days in %i rows",
        (month, first, column, length, rows) => {
            const slots = monthSlots(`${month}-15`, first);
            expect(slots.indexOf(`${month}-01`)).toBe(column);
            expect(slots.filter(Boolean)).toEqual(datesBetween(`${month}-01`, `${month}-${length}`));
            expect(weeksUsed(slots)).toBe(rows);
        },
    );

    test("any month has every date once, under its weekday, whichever day the week starts on", () => {
        const property = fc.property(fc.nat(1200), fc.constantFrom(...WEEKDAYS), (months, first) => {
            const slots = monthSlots(shiftMonth("2020-01-01", months), first);
            const length = new Date(Date.UTC(2020, months + 1, 0)).getUTCDate();
            expect(slots.filter(Boolean).map((date) => Number(date.slice(8)))).toEqual(
                Array.from({ length }, (_, index) => index + 1),
            );
            expect(
                slots.every((date, slot) => !date || new Date(date).getUTCDay() === (first + slot) % 7),
            ).toBe(true);
        });
        fc.assert(property, { seed: 5, numRuns: 200 });
    });

    test("a link's date is taken only when it is a real one", () => {
        expect(linkedDate("2028-02-29")).toBe("2028-02-29");
        for (const text of [
            "2027-02-29",
            "2027-13-01",
            "9999-12-31",
            "2027-1-6",
            "soon",
            "",
            undefined,
            ["2027-01-06"],
        ])
            expect(linkedDate(text)).toBeUndefined();
    });
});

describe("a day", () => {
    test("marks each session once, and each log that finished none", () => {
        const her = member();
        const [first, second, third] = her.schedule();
        her.train({ session: first, completedItems: 3 });
        expect(marksOf(dayOf(her, first.date))).toEqual(["planned", "partial"]);
        her.train({ session: first });
        her.train({ workoutId: "workout-2" });
        her.write("PATCH /sessions/:id", { id: third.id, status: "skipped" });
        her.at("2027-03-06T08:00Z");
        expect([first, second, third].map(({ date }) => marksOf(dayOf(her, date)))).toEqual([
            ["done", "extra", "partial"],
            ["missed"],
            ["skipped"],
        ]);
    });

    test("a long press lifts a planned session before a skipped one, and never a done one", () => {
        const her = member();
        const [first, second, third] = her.schedule();
        her.train({ session: first });
        her.write("PATCH /sessions/:id", { id: second.id, status: "skipped" });
        expect(liftableSession(dayOf(her, first.date))).toBeUndefined();
        expect(liftableSession(dayOf(her, second.date)).id).toBe(second.id);
        her.write("PATCH /sessions/:id", { id: third.id, date: second.date });
        expect(liftableSession(dayOf(her, second.date)).id).toBe(third.id);
    });

    test("in a month fetched earlier, a session that she has since moved shows only where it is now", () => {
        const her = member();
        const [first, second] = her.schedule();
        her.train({ session: first });
        her.at("2027-06-01T08:00Z");
        const fetched = { sessions: her.sessions, logs: her.rows("logs"), days: her.rows("days") };
        her.write("PATCH /sessions/:id", { id: second.id, date: "2027-06-02" });
        const held = {
            sessions: groupByDate(her.rows("sessions").filter(({ status }) => status !== "done")),
            logs: new Map(),
            outsideWorkouts: new Map(),
            days: {},
        };
        const [done, vacated] = [first, second].map(({ date }) =>
            calendarDay(date, her.today, held, fetched),
        );
        expect([marksOf(done), done.activity.goalMet, marksOf(vacated)]).toEqual([["done"], true, []]);
    });

    test("says why its goal was or was not met, by the goal in force then", () => {
        const her = member().at("2027-03-03T08:00Z");
        her.train();
        her.at("2027-03-04T08:00Z").train();
        her.at("2027-03-06T08:00Z").walk({
            "2027-02-28": 9000,
            "2027-03-01": 8000,
            "2027-03-02": 7999,
            "2027-03-04": 8000,
            "2027-03-06": 5310,
        });
        her.write("PATCH /me", { stepGoal: 12_000 });
        const { goalHistory, user } = her.data;
        const verdicts = datesBetween("2027-02-28", "2027-03-07").map((date) =>
            goalVerdict(dayOf(her, date), { today: her.today, firstDay: user.firstDay, goalHistory }),
        );
        expect(verdicts.map(({ reason }) => reason)).toEqual([
            "beforeFirstDay",
            "steps",
            "short",
            "workout",
            "both",
            "noData",
            "open",
            "ahead",
        ]);
        expect([2, 6, 7].map((index) => verdicts[index].stepsLeft)).toEqual([1, 2690, 12_000]);
    });

    test("its points leave out a goal that was paid and taken back", () => {
        const her = member();
        her.walk({ [her.today]: 9000 });
        her.walk({ [her.today]: 100 });
        expect(pointsByReason(her.rows("pointsEvents"))).toEqual([]);
        her.train();
        expect(pointsByReason(her.rows("pointsEvents"))).toEqual([
            { reason: "workout", amount: 10 },
            { reason: "goal", amount: 5 },
        ]);
    });
});

test("a month's totals count a repeat and a partial workout as minutes only", () => {
    const her = member().at("2027-03-02T12:00Z");
    const span = { startedAt: "2027-03-02T08:00Z", endedAt: "2027-03-02T08:20:20Z" };
    for (const completedItems of [10, 10, 2]) her.train({ ...span, completedItems });
    her.walk({ "2027-03-01": 9000 });
    her.schedule();
    const days = datesBetween("2027-03-01", "2027-03-31").map((date) => dayOf(her, date));
    expect(monthTotals(days)).toEqual({ workouts: 1, minutes: 61, goalDays: 2, planned: 12 });
});

describe("the preview", () => {
    const entries = (length) => Array.from({ length }, () => ({ title: "New" }));
    const from = (weekdays, sessionsPerWeek) => ({ startDate: "2027-01-04", weekdays, sessionsPerWeek });

    test("says when too few weekdays stretch the program, and when some stay free", () => {
        expect(previewOf(entries(6), from([2, 4], 3), [])).toMatchObject({
            stretches: true,
            weeks: 3,
            spareDays: 0,
            lastDate: "2027-01-21",
        });
        expect(previewOf(entries(4), from([1, 3, 5], 2), [])).toMatchObject({
            stretches: false,
            spareDays: 1,
            lastDate: "2027-01-13",
        });
    });

    test("notes the days that hold a session, unless it is skipped", () => {
        const others = [
            { date: "2027-01-04", title: "Yoga", status: "planned" },
            { date: "2027-01-06", title: "Circuit", status: "skipped" },
        ];
        const { sessions, sharedDays } = previewOf(entries(2), from([1, 3], 2), others);
        expect([sharedDays, sessions.map(({ sharesWith }) => sharesWith)]).toEqual([1, [["Yoga"], []]]);
    });

    test("is nothing without a weekday", () => {
        expect(previewOf(entries(3), from([], 3), [])).toBeUndefined();
    });
});
