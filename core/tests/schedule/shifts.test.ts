import { describe, expect, test } from "vitest";
import { keptByReplace } from "../../schedule/preview";
import { needsCarryingOn, programRuns } from "../../schedule/program_runs";
import { planOf, previewOfBreak, shiftStart } from "../../schedule/shifts";
import { member, refusal } from "../support/member";

const runsOf = (her) => programRuns(her.rows("schedules"), her.rows("sessions"), her.today);
const datesOf = (her, id) =>
    her.sessions.filter(({ scheduleId }) => scheduleId === id).map(({ date }) => date);
const skip = (her, { id }, options) => her.write("PATCH /sessions/:id", { id, status: "skipped" }, options);

function withTwoPrograms() {
    const her = member();
    her.train({ session: her.schedule({ id: "first" })[0] });
    her.schedule({ id: "second", weekdays: [2, 4, 6], replace: false });
    return her.at("2027-03-04T08:00Z");
}

describe("a break", () => {
    test("lays out every running program, misses included, as its preview says", () => {
        const her = withTwoPrograms();
        const { moved } = previewOfBreak(runsOf(her), her.sessions, "2027-03-15", her.today);
        her.write("POST /breaks", { backOn: "2027-03-15" });
        expect(datesOf(her, "first").slice(0, 3)).toEqual(["2027-03-01", "2027-03-15", "2027-03-17"]);
        expect(datesOf(her, "second").slice(0, 2)).toEqual(["2027-03-16", "2027-03-18"]);
        expect(runsOf(her).map((run) => run.remaining.map(({ date }) => date))).toEqual(
            moved.map(({ dates }) => dates),
        );
    });

    test("leaves a program that starts after it, one that she ended, and single sessions", () => {
        const her = member();
        her.schedule({ id: "ended" });
        her.at("2027-03-04T08:00Z").write("POST /schedules/:id/end", { id: "ended" });
        her.schedule({ startDate: "2027-04-05" });
        const single = her.write("POST /sessions", {
            id: "single",
            workoutId: "workout-0",
            date: "2027-03-09",
        });
        const before = her.sessions;
        expect(previewOfBreak(runsOf(her), before, "2027-03-15", her.today)).toMatchObject({
            moved: [],
            staying: [{ id: single.id }],
        });
        her.write("POST /breaks", { backOn: "2027-03-15" });
        expect(her.sessions).toEqual(before);
    });

    test("that syncs late leaves a program that she scheduled after it", () => {
        const her = member().at("2027-03-01T10:00Z");
        her.schedule({ id: "later" });
        her.write("POST /breaks", { backOn: "2027-03-15" }, { madeAt: "2027-03-01T09:00Z" });
        expect(datesOf(her, "later")[0]).toBe("2027-03-01");
    });

    test("cannot end on a day that has passed", () => {
        expect(() => member().write("POST /breaks", { backOn: "2027-02-28" })).toThrow(refusal("past_date"));
    });
});

describe("Undo of a shift or a break", () => {
    test("puts every session back, on past dates too, though her other phone also took the break", () => {
        const her = withTwoPrograms();
        const plans = runsOf(her).map(planOf);
        her.write("POST /breaks", { backOn: "2027-03-15" });
        her.at("2027-03-04T08:01Z").write("POST /breaks", { backOn: "2027-03-22" });
        her.at("2027-03-04T08:02Z").write("POST /shifts/undo", { plans });
        expect(runsOf(her).map(planOf)).toEqual(plans);
    });

    test("that syncs late leaves what she moved after it", () => {
        const her = member();
        const [first, second] = her.schedule({ id: "run" });
        const plans = runsOf(her).map(planOf);
        her.write("POST /schedules/:id/shift", { id: "run", startDate: "2027-03-15", weekdays: [2, 4] });
        her.at("2027-03-01T10:00Z").write("PATCH /sessions/:id", { id: second.id, date: "2027-03-20" });
        her.write("POST /shifts/undo", { plans }, { madeAt: "2027-03-01T09:00Z" });
        expect(her.data.tables.schedules.run).toMatchObject({ startDate: "2027-03-01", weekdays: [1, 3, 5] });
        expect(her.session(first).date).toBe("2027-03-01");
        expect(her.session(second).date).toBe("2027-03-20");
    });

    test("does not bring back a program that she has ended", () => {
        const her = withTwoPrograms();
        const plans = runsOf(her).map(planOf);
        her.write("POST /breaks", { backOn: "2027-03-15" });
        her.write("POST /schedules/:id/end", { id: "first" });
        her.write("POST /shifts/undo", { plans });
        expect(runsOf(her).map(({ state }) => state)).toEqual(["running", "ended"]);
    });
});

describe("the date that a shift starts from", () => {
    const startOf = (her) => shiftStart(runsOf(her)[0], her.today);

    test("stays for a program that starts next month, through any change of weekdays", () => {
        const her = member();
        her.schedule({ id: "run", startDate: "2027-04-05" });
        for (const weekdays of [
            [2, 4, 6],
            [1, 3, 5],
        ])
            her.write("POST /schedules/:id/shift", { id: "run", startDate: startOf(her), weekdays });
        expect(datesOf(her, "run")[0]).toBe("2027-04-05");
    });

    test("is the day that she is back, during a break", () => {
        const her = member();
        her.train({ session: her.schedule()[0] });
        her.write("POST /breaks", { backOn: "2027-03-22" });
        expect(startOf(her)).toBe("2027-03-22");
    });

    test("is today after a miss", () => {
        const her = member();
        her.schedule();
        expect(startOf(her.at("2027-03-02T08:00Z"))).toBe("2027-03-02");
    });
});

describe("the offer to carry on", () => {
    test("stays when she misses four and then does today's", () => {
        const her = member();
        const sessions = her.schedule();
        her.at("2027-03-10T08:00Z").train({ session: sessions[4] });
        expect(needsCarryingOn(runsOf(her)[0])).toBe(true);
        expect(runsOf(her)[0].missedInARow).toHaveLength(4);
    });

    test("is not made for lone misses with a workout between them", () => {
        const her = member();
        const sessions = her.schedule();
        her.at("2027-03-03T08:00Z").train({ session: sessions[1] });
        expect(needsCarryingOn(runsOf(her.at("2027-03-06T08:00Z"))[0])).toBe(false);
    });
});

describe("Undo skip", () => {
    test("plans a session that she skipped on two phones", () => {
        const her = member();
        const [session] = her.schedule();
        skip(her, session);
        skip(her.at("2027-03-01T09:00Z"), session);
        expect(her.write("POST /sessions/:id/undo", { id: session.id }).status).toBe("planned");
    });

    test("goes to the place that she was shown, though her other phone has moved it since", () => {
        const her = member();
        const [{ id, date, status }] = her.schedule();
        skip(her, { id });
        her.write("PATCH /sessions/:id", { id, date: "2027-03-02" });
        expect(her.write("POST /sessions/:id/undo", { id, to: { date, status } })).toMatchObject({
            date,
            status,
        });
    });
});

describe("End and Replace", () => {
    test("End removes skipped sessions from today on, keeps earlier ones, and keeps the full length", () => {
        const her = member();
        const sessions = her.schedule({ id: "run" });
        skip(her, sessions[0]);
        skip(her, sessions[5]);
        her.at("2027-03-02T08:00Z").write("POST /schedules/:id/end", { id: "run" });
        expect(her.sessions.map(({ id }) => id)).toEqual([sessions[0].id]);
        expect(runsOf(her)[0]).toMatchObject({ done: 0, total: 12 });
    });

    test("the preview of Schedule again leaves out just what Replace removes", () => {
        const her = member();
        const sessions = her.schedule();
        her.train({ session: sessions[0] });
        skip(her, sessions[3]);
        her.write("POST /sessions", { id: "single", workoutId: "workout-0", date: "2027-03-09" });
        const kept = keptByReplace(her.sessions, "program", her.today);
        her.schedule({ id: "again", replace: true });
        expect(kept).toEqual(her.sessions.filter(({ scheduleId }) => scheduleId !== "again"));
    });

    function answeredLate(otherPhone) {
        const her = member().at("2027-03-01T10:00Z");
        her.schedule({ id: "other", replace: otherPhone });
        const replace = (id, madeAt, answeredAt) => {
            const input = {
                id,
                programId: "program",
                startDate: "2027-03-01",
                weekdays: [2, 4],
                replace: true,
                answeredAt,
            };
            her.write("POST /schedules", input, { madeAt });
        };
        her.at("2027-03-01T11:00Z");
        replace("offline", "2027-03-01T09:00Z", "2027-03-01T11:00:00.000Z");
        return { replace, onCalendar: () => [...new Set(her.sessions.map(({ scheduleId }) => scheduleId))] };
    }

    test.each([undefined, true])(
        "a late answer of Replace ends a run that was scheduled meanwhile (with replace: %s)",
        (otherPhone) => {
            expect(answeredLate(otherPhone).onCalendar()).toEqual(["offline"]);
        },
    );

    test("a second Replace that waited behind that answer still stands", () => {
        const { replace, onCalendar } = answeredLate(true);
        replace("second", "2027-03-01T09:30Z");
        expect(onCalendar()).toEqual(["second"]);
    });
});
