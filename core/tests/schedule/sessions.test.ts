import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addDays } from "../../time/dates";
import { addMs } from "../../time/instants";
import { member, refusal } from "../support/member";

const NOW = "2027-01-07T08:00:00.000Z";

/** On Thursday 7 January, with Monday's and Wednesday's sessions missed and Friday's planned. */
function thursday() {
    const her = member({ start: "2027-01-04T08:00Z" });
    const [missed, , planned, monday] = her.schedule();
    her.at(NOW);
    return {
        her,
        missed,
        planned,
        monday,
        move: ({ id }, date, options?) => her.write("PATCH /sessions/:id", { id, date }, options),
        skip: ({ id }, options?) => her.write("PATCH /sessions/:id", { id, status: "skipped" }, options),
        undo: ({ id }, options?) => her.write("POST /sessions/:id/undo", { id }, options),
    };
}

describe("moving a session", () => {
    test("a planned, missed or skipped one moves to today or later and is then planned", () => {
        const { her, missed, planned, monday, move, skip } = thursday();
        skip(monday);
        for (const session of [missed, planned, monday]) move(session, "2027-01-07");
        expect(her.sessions.filter(({ date }) => date === "2027-01-07").map(({ status }) => status)).toEqual([
            "planned",
            "planned",
            "planned",
        ]);
    });

    test("a past date is refused, by her zone and not by UTC", () => {
        const { planned, move } = thursday();
        expect(() => move(planned, "2027-01-06")).toThrow(refusal("past_date"));
        expect(move(planned, "2027-01-06", { zone: "Pacific/Honolulu" }).date).toBe("2027-01-06");
    });

    test("a move made offline is judged as of then, and is missed if that day has since passed", () => {
        const { planned, move } = thursday();
        expect(move(planned, "2027-01-06", { madeAt: "2027-01-05T08:00Z" })).toMatchObject({
            date: "2027-01-06",
            status: "missed",
        });
    });

    test("a done one stands against a move, a skip and an undo, whenever they were made", () => {
        const { her, planned, move, skip, undo } = thursday();
        move(planned, "2027-01-09");
        her.at("2027-01-07T10:00Z").train({ session: planned });
        for (const options of [{ madeAt: NOW }, {}]) {
            expect(() => move(planned, "2027-01-10", options)).toThrow(refusal("session_done"));
            expect(() => skip(planned, options)).toThrow(refusal("session_done"));
            expect(() => undo(planned, options)).toThrow(refusal("session_done"));
        }
        expect(her.session(planned)).toMatchObject({ date: "2027-01-07", status: "done" });
    });

    test("the move made last stands, in whatever order they arrive", () => {
        const arrivals = fc.shuffledSubarray([1, 2, 3, 4, 5], { minLength: 1 });
        const property = fc.property(arrivals, (minutes) => {
            const { her, planned, move } = thursday();
            her.at("2027-01-07T12:00Z");
            for (const minute of minutes)
                move(planned, addDays("2027-02-01", minute), { madeAt: addMs(NOW, minute * 60_000) });
            expect(her.session(planned).date).toBe(addDays("2027-02-01", Math.max(...minutes)));
        });
        fc.assert(property, { seed: 3, numRuns: 50 });
    });

    test("of two made at the same instant, the later arrival stands", () => {
        const { planned, move } = thursday();
        move(planned, "2027-01-20");
        expect(move(planned, "2027-01-09").date).toBe("2027-01-09");
    });

    test("a skip and a move settle by which was made later", () => {
        const { planned, monday, move, skip } = thursday();
        const earlier = { madeAt: "2027-01-07T07:00Z" };
        skip(planned);
        expect(move(planned, "2027-01-09", earlier).status).toBe("skipped");
        move(monday, "2027-01-12");
        expect(skip(monday, earlier)).toMatchObject({ date: "2027-01-12", status: "planned" });
    });
});

describe("undo", () => {
    test("puts a missed session back on its past day", () => {
        const { missed, move, undo } = thursday();
        move(missed, "2027-01-09");
        expect(undo(missed)).toMatchObject({ date: "2027-01-04", status: "missed" });
    });

    test("takes back a skip, and the move of a skipped session", () => {
        const { planned, move, skip, undo } = thursday();
        skip(planned);
        expect(undo(planned).status).toBe("planned");
        skip(planned);
        move(planned, "2027-01-09");
        expect(undo(planned)).toMatchObject({ date: "2027-01-08", status: "skipped" });
    });

    test("goes back one step, however often it is sent", () => {
        const { planned, move, undo } = thursday();
        move(planned, "2027-01-09");
        move(planned, "2027-01-10");
        expect([undo(planned).date, undo(planned).date]).toEqual(["2027-01-09", "2027-01-09"]);
    });

    test("does not take back a move that another phone made later", () => {
        const { planned, move, undo } = thursday();
        move(planned, "2027-01-10");
        expect(undo(planned, { madeAt: "2027-01-07T07:00Z" }).date).toBe("2027-01-10");
    });
});
