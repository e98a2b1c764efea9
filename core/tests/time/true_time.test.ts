import { expect, test } from "vitest";
import { z } from "zod";
import { redated, WRITE_RULES } from "../../apply_write";
import { writeEndpoints } from "../../contract/endpoints/writes";
import { logOf } from "../../player/finish";
import { onTrueClock } from "../../player/active_workout";
import { DAY_MS } from "../../time/dates";
import { addMs } from "../../time/instants";
import { offsetOf, readingFromServer, trueTimesOf } from "../../time/true_time";

const START = "2027-03-01T08:00:00.000Z";
const hour = (hours) => addMs(START, hours * 3_600_000);
const reading = (phoneHours, trueHours = phoneHours) => ({
    phoneTime: hour(phoneHours),
    trueTime: hour(trueHours),
});

test("a slow reply does not make a right clock look wrong", () => {
    const trip = { askedAt: START, answeredAt: addMs(START, 15_000) };
    expect(offsetOf(readingFromServer(addMs(START, 4_000), trip, null))).toBe(0);
});

test("a clock that is even a second slow is put right", () => {
    const trip = { askedAt: START, answeredAt: START };
    expect(offsetOf(readingFromServer(addMs(START, 1_000), trip, null))).toBe(1_000);
});

test.each([
    ["stayed right", [reading(5), reading(30)], reading(50), [5, 30]],
    ["jumped a day ahead between them", [reading(5), reading(54)], reading(56, 32), [5, 30]],
    ["was seen to run a day back between them", [reading(20), reading(6, 20)], reading(8, 32), [20, 30]],
    [
        "went a day back unseen, with the app closed for a day",
        [reading(2), reading(30)],
        reading(31, 55),
        [2, 54],
    ],
    ["went a year back and was put right unseen", [reading(-8700, 1)], reading(70), [1]],
    [
        "went a year ahead and was put right between them",
        [reading(8770), reading(20, 8770)],
        reading(30),
        [20, 20],
    ],
])("the times of two unsent writes, when the clock %s", (_, estimates, after, hours) => {
    expect(trueTimesOf(estimates, reading(0), after)).toEqual(hours.map(hour));
});

const movedBy = (days, route, input) =>
    redated(
        { route, input, madeAt: START, timezone: "UTC" },
        { trueTime: addMs(START, days * DAY_MS), rightUntil: hour(-48) },
    ).input;

test.each([
    [1, "2027-03-01", "2027-03-02"],
    [3, "2027-03-02", "2027-03-04"],
    [1, "2027-03-05", "2027-03-05"],
    [-1, "2027-03-01", "2027-02-28"],
    [-1, "2027-03-05", "2027-03-05"],
])("with her time put on by %i days, a move to %s goes to %s", (days, chosen, expected) => {
    expect(movedBy(days, "PATCH /sessions/:id", { id: "session", date: chosen }).date).toBe(expected);
});

test("every write that takes a date or a time says how it is dated again", () => {
    // An undo names dates that she was shown, and photos wait in a line of their own.
    const exempt = ["POST /shifts/undo", "POST /sessions/:id/undo", "POST /photos"];
    const holdsDate = (schema) =>
        schema && /"format":"date/.test(JSON.stringify(z.toJSONSchema(schema, { io: "input" })));
    const dated = Object.entries(writeEndpoints)
        .filter(([, { params, body }]) => holdsDate(params) || holdsDate(body))
        .map(([route]) => route);
    expect(new Set(dated.filter((route) => !WRITE_RULES[route].queue?.redate))).toEqual(new Set(exempt));
});

test("a workout from before the clock jumped ahead keeps its time, though it was saved after", () => {
    const log = { startedAt: hour(-50), endedAt: hour(-49) };
    expect(movedBy(-1, "POST /logs", log)).toEqual(log);
});

test.each([
    ["was known when she began", DAY_MS, 0],
    ["was learned later", undefined, DAY_MS],
])("a log has true times when the clock's error %s", (_, clockOffsetMs, offsetNowMs) => {
    const active = { startedAt: hour(0), lastSetAt: hour(1), activeMs: 60_000, items: [], clockOffsetMs };
    expect(logOf(onTrueClock(active, offsetNowMs))).toMatchObject({
        startedAt: hour(24),
        endedAt: hour(25),
        activeSeconds: 60,
    });
});
