import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { previewOf } from "../../schedule/preview";
import { remainingSessions, workoutSequence } from "../../schedule/sessions";
import { addDays, WEEKDAYS } from "../../time/dates";
import { localInstant } from "../../time/zones";
import { contentWith, member, refusal } from "../support/member";

const days = (sessions) => sessions.map(({ date }) => date.slice(5)).join(" ");
const withStatus = (her, status) => her.sessions.filter((session) => session.status === status);
const shift = (her, { scheduleId }, input, options?) =>
    her.write("POST /schedules/:id/shift", { id: scheduleId, ...input }, options).sessions;
const end = (her, { scheduleId }, options?) =>
    her.write("POST /schedules/:id/end", { id: scheduleId }, options);

/** On Thursday 14 January, with the 4th done, the 6th skipped, three missed and seven to come. */
function partWay() {
    const her = member({ start: "2027-01-04T08:00Z" });
    const sessions = her.schedule();
    her.train({ session: sessions[0] });
    her.write("PATCH /sessions/:id", { id: sessions[1].id, status: "skipped" });
    return { her: her.at("2027-01-14T08:00Z"), sessions };
}

describe("scheduling a program", () => {
    test.each([
        [
            4,
            3,
            [1, 3, 5],
            "2027-01-06",
            "01-06 01-08 01-11 01-13 01-15 01-18 01-20 01-22 01-25 01-27 01-29 02-01",
        ],
        [2, 3, [2, 4], "2027-01-04", "01-05 01-07 01-12 01-14 01-19 01-21"],
        [2, 2, [1, 3, 5], "2027-01-04", "01-04 01-06 01-11 01-13"],
        [1, 3, [1, 2, 3], "2028-02-28", "02-28 02-29 03-01"],
    ])("%i × %i on %j from %s", (weeks, sessionsPerWeek, weekdays, startDate, dates) => {
        const her = member({ start: "2027-01-04T08:00Z", content: contentWith({ weeks, sessionsPerWeek }) });
        expect(days(her.schedule({ startDate, weekdays }))).toBe(dates);
    });

    test("its workouts repeat in order", () => {
        const her = member({ content: contentWith({ weeks: 2, workouts: 4 }) });
        expect(
            her
                .schedule()
                .map(({ title }) => title.at(-1))
                .join(""),
        ).toBe("012301");
    });

    test("a start in the past, or over two years ahead, is refused and saves nothing", () => {
        const her = member();
        expect(() => her.schedule({ startDate: addDays(her.today, -1) })).toThrow(refusal("past_date"));
        expect(() => her.schedule({ startDate: addDays(her.today, 731) })).toThrow(refusal("too_far_ahead"));
        expect(her.rows("schedules")).toEqual([]);
    });

    test("a planned session is missed once its day has ended in her zone", () => {
        const her = member({ start: "2027-01-05T20:00Z", timezone: "Pacific/Auckland" });
        const [session] = her.schedule();
        expect(her.at("2027-01-06T10:59:59Z").session(session).status).toBe("planned");
        expect(her.at("2027-01-06T11:00:00Z").session(session).status).toBe("missed");
    });

    test("again, it asks first", () => {
        const { her } = partWay();
        expect(() => her.schedule()).toThrow(refusal("already_scheduled"));
        expect(her.sessions).toHaveLength(12);
    });

    test("Replace removes the planned sessions and keeps the done, missed and skipped", () => {
        const { her } = partWay();
        const fresh = her.schedule({ weekdays: [2, 4, 6], replace: true });
        expect(fresh).toMatchObject(withStatus(her, "planned"));
        expect(["done", "skipped", "missed"].map((status) => days(withStatus(her, status)))).toEqual([
            "01-04",
            "01-06",
            "01-08 01-11 01-13",
        ]);
    });

    test("Keep both adds the new sessions, also on days that have one", () => {
        const { her } = partWay();
        her.schedule({ replace: false });
        expect(withStatus(her, "planned")).toHaveLength(7 + 12);
        expect(her.sessions.filter(({ date }) => date === "2027-01-15")).toHaveLength(2);
    });

    test("with nothing planned left, it does not ask", () => {
        const { her } = partWay();
        expect(her.at("2027-02-01T08:00Z").schedule()).toHaveLength(12);
    });
});

describe("shifting the rest", () => {
    test("four sessions left, from Thursday 14 January, keep their ids and order", () => {
        const her = member({ start: "2027-01-04T08:00Z", content: contentWith({ weeks: 2 }) });
        const [first, second, ...rest] = her.schedule();
        for (const session of [first, second]) her.at(`${session.date}T09:00Z`).train({ session });
        const shifted = shift(her.at("2027-01-14T08:00Z"), first, { startDate: "2027-01-14" });
        expect(days(shifted)).toBe("01-15 01-18 01-20 01-22");
        expect(shifted.map(({ id }) => id)).toEqual(rest.map(({ id }) => id));
        expect(days(withStatus(her, "done"))).toBe("01-04 01-06");
    });

    test("new weekdays are kept for the next shift, and a skipped session stays", () => {
        const { her, sessions } = partWay();
        shift(her, sessions[0], { startDate: "2027-01-14", weekdays: [2, 4, 6] });
        expect(days(shift(her, sessions[0], { startDate: "2027-01-18" }))).toMatch(
            /^01-19 01-21 01-23 01-26/,
        );
        expect(days(withStatus(her, "skipped"))).toBe("01-06");
    });

    test("a past date is refused", () => {
        const { her, sessions } = partWay();
        expect(() => shift(her, sessions[0], { startDate: "2027-01-13" })).toThrow(refusal("past_date"));
    });

    test("a move made after it stands, though the shift arrives last", () => {
        const { her, sessions } = partWay();
        her.write("PATCH /sessions/:id", { id: sessions[2].id, date: "2027-01-16" });
        shift(her, sessions[0], { startDate: "2027-01-14" }, { madeAt: "2027-01-14T07:00Z" });
        expect([2, 3].map((position) => her.session(sessions[position]).date)).toEqual([
            "2027-01-16",
            "2027-01-18",
        ]);
    });
});

describe("ending a program", () => {
    test("removes what is planned and keeps her history and points", () => {
        const { her, sessions } = partWay();
        end(her, sessions[0]);
        expect(her.sessions.map(({ status }) => status)).toEqual([
            "done",
            "skipped",
            "missed",
            "missed",
            "missed",
        ]);
        expect(her.points).toBe(15);
    });

    test("stands against a shift that was made before it and arrives after", () => {
        const { her, sessions } = partWay();
        end(her, sessions[0]);
        shift(her, sessions[0], { startDate: "2027-01-14" }, { madeAt: "2027-01-14T07:00Z" });
        expect(withStatus(her, "planned")).toEqual([]);
        expect(her.rows("schedules")[0].endedAt).not.toBeNull();
    });
});

describe("a write that arrives after a later one", () => {
    const early = { madeAt: "2027-01-14T07:00Z" };

    test("End gives way to a shift", () => {
        const { her, sessions } = partWay();
        const shifted = shift(her, sessions[0], { startDate: "2027-01-14" });
        end(her, sessions[0], early);
        expect(shifted).toMatchObject(withStatus(her, "planned"));
        expect(her.rows("schedules")).toMatchObject([{ endedAt: null, totalSessions: 12 }]);
    });

    test("End spares the one session that was moved", () => {
        const { her, sessions } = partWay();
        her.write("PATCH /sessions/:id", { id: sessions[6].id, date: "2027-01-19" });
        end(her, sessions[0], early);
        expect(days(withStatus(her, "planned"))).toBe("01-19");
    });

    test.each([
        [[0, 1], "in order"],
        [[1, 0], "reversed"],
    ])("of two Replaces arriving as %j, %s, only the later one's sessions are planned", (order) => {
        const { her } = partWay();
        const replaces = [
            [{ id: "first", weekdays: [2] }, early],
            [{ id: "second", weekdays: [4, 5, 6] }, {}],
        ];
        for (const [input, options] of order.map((place) => replaces[place])) {
            const rest = { programId: "program", startDate: "2027-01-14", replace: true };
            her.write("POST /schedules", { ...input, ...rest }, options);
        }
        expect(withStatus(her, "planned").map(({ scheduleId }) => scheduleId)).toEqual(
            Array(12).fill("second"),
        );
    });

    test("a move counts, though her other phone's clock dates it before the schedule", () => {
        const her = member({ start: "2027-01-14T07:02Z" });
        const [{ id }] = her.schedule();
        expect(her.write("PATCH /sessions/:id", { id, date: "2027-01-16" }, early).date).toBe("2027-01-16");
    });
});

describe("in any zone, over clock changes and leap days", () => {
    /** The rule read literally, a day at a time, with none of core's date arithmetic. */
    function walked(count, perWeek, weekdays, start) {
        const [year, month, day] = start.split("-").map(Number);
        const dates = [];
        for (let offset = 0; dates.length < count; offset++) {
            const date = new Date(Date.UTC(year, month - 1, day + offset));
            if (weekdays.includes(date.getUTCDay() || 7) && offset >= 7 * Math.floor(dates.length / perWeek))
                dates.push(date.toISOString().slice(0, 10));
        }
        return dates;
    }

    const everySet = Array.from({ length: 127 }, (_, bits) =>
        WEEKDAYS.filter((day) => (bits + 1) & (1 << (day - 1))),
    );
    const zones = [
        "Europe/London",
        "America/New_York",
        "America/Santiago",
        "Australia/Lord_Howe",
        "Asia/Kathmandu",
        "Pacific/Kiritimati",
        "Pacific/Pago_Pago",
    ];
    const turningPoints = [
        "2027-03-14",
        "2027-03-28",
        "2027-04-04",
        "2027-09-05",
        "2027-10-31",
        "2027-11-07",
        "2027-12-31",
        "2028-02-29",
    ];
    const cases = fc.record({
        timezone: fc.constantFrom(...zones),
        today: fc
            .tuple(fc.constantFrom(...turningPoints), fc.integer({ min: -10, max: 1 }))
            .map(([date, offset]) => addDays(date, offset)),
        time: fc.constantFrom("00:00", "01:30", "12:00", "23:59"),
        weeks: fc.integer({ min: 1, max: 6 }),
        sessionsPerWeek: fc.integer({ min: 1, max: 7 }),
    });

    function begin({ timezone, today, time, ...shape }) {
        const content = contentWith(shape);
        return { content, her: member({ start: localInstant(today, time, timezone), timezone, content }) };
    }

    test("every set of weekdays gives the rule's dates, and the preview shows the same", () => {
        everySet.forEach((weekdays, seed) => {
            const property = fc.property(cases, (given) => {
                const { her, content } = begin(given);
                const { today: startDate, weeks, sessionsPerWeek } = given;
                const sequence = workoutSequence(content.programs.get("program"), content.workouts.values());
                const preview = previewOf(sequence, { startDate, weekdays, sessionsPerWeek }, []);
                const sessions = her.schedule({ weekdays });
                expect(sessions.map(({ date }) => date)).toEqual(
                    walked(weeks * sessionsPerWeek, sessionsPerWeek, weekdays, startDate),
                );
                expect(sessions.every(({ status }) => status === "planned")).toBe(true);
                expect(sessions).toMatchObject(preview.sessions.map(({ date, title }) => ({ date, title })));
                expect(preview.stretches).toBe(weekdays.length < sessionsPerWeek);
            });
            fc.assert(property, { seed, numRuns: 4 });
        });
    });

    test("a shift to every set of weekdays leaves none missed, loses none and moves no history", () => {
        const fates = fc.array(fc.constantFrom("done", "skipped", "left"), { maxLength: 6 });
        everySet.forEach((weekdays, seed) => {
            const property = fc.property(cases, fates, fc.nat(30), (given, fate, daysOn) => {
                const { her } = begin(given);
                const sessions = her.schedule();
                sessions.forEach((session, position) => {
                    if (fate[position] === "done") her.train({ session });
                    if (fate[position] === "skipped")
                        her.write("PATCH /sessions/:id", { id: session.id, status: "skipped" });
                });
                const startDate = addDays(given.today, daysOn);
                her.at(localInstant(startDate, given.time, given.timezone));
                const history = () => [...withStatus(her, "done"), ...withStatus(her, "skipped")];
                const [kept, left] = [
                    history(),
                    remainingSessions(her.rows("sessions"), sessions[0].scheduleId),
                ];

                const shifted = shift(her, sessions[0], { startDate, weekdays });
                expect(shifted.map(({ id }) => id)).toEqual(left.map(({ id }) => id));
                expect(shifted.map(({ date }) => date)).toEqual(
                    walked(left.length, given.sessionsPerWeek, weekdays, startDate),
                );
                expect(withStatus(her, "missed")).toEqual([]);
                expect(history()).toEqual(kept);
            });
            fc.assert(property, { seed, numRuns: 3 });
        });
    });
});
