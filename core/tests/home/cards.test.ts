import { describe, expect, test } from "vitest";
import { homeCards } from "../../home/cards";
import { contentWith, member } from "../support/member";

// She joins on Monday 1 March 2027, and trains on Mondays, Wednesdays and Fridays.
const on = (her, day) => her.at(`2027-03-${day}T12:00Z`);
const cardsOf = (her, phone = {}) =>
    homeCards(her.data.tables, her.today, { active: null, dismissed: [], ...phone });
const kindsOf = (her, phone = {}) => cardsOf(her, phone).map(({ kind }) => kind);

/** She has done Monday's session. */
function begun(options = {}) {
    const her = member(options);
    her.train({ session: her.schedule()[0] });
    return her;
}

describe("a newcomer", () => {
    test("is offered her plan and nothing else", () => {
        expect(kindsOf(member())).toEqual(["firstPlan"]);
    });

    test.each(["01", "02", "03", "04", "05", "06", "07"])(
        "can start her first session at once on %s March",
        (day) => {
            const her = on(member(), day);
            const [first] = her.schedule();
            expect(cardsOf(her)).toMatchObject([{ kind: "session", session: { id: first.id } }]);
        },
    );

    test("is not pressed to start before a date that she chose", () => {
        const her = member();
        her.schedule({ startDate: "2027-03-15" });
        expect(cardsOf(her)).toMatchObject([{ kind: "rest", next: { date: "2027-03-15" } }]);
    });

    test("is not pressed to do a first session that she moved", () => {
        const her = member();
        her.write("PATCH /sessions/:id", { id: her.schedule()[0].id, date: "2027-03-02" });
        expect(kindsOf(her)).toEqual(["rest"]);
    });
});

describe("a training day", () => {
    test("keeps its session after a partial workout", () => {
        const her = member();
        her.train({ session: her.schedule()[0], completedItems: 3 });
        expect(kindsOf(her)).toEqual(["session"]);
    });

    test("is done after its session, and names the next that is not skipped", () => {
        const her = begun();
        her.write("PATCH /sessions/:id", { id: her.sessions[1].id, status: "skipped" });
        expect(cardsOf(her)).toMatchObject([{ kind: "done", next: { date: "2027-03-05" } }]);
    });

    test("puts the workout under way first, in place of its own session alone", () => {
        const her = member();
        const [first, second] = her.schedule();
        her.write("PATCH /sessions/:id", { id: second.id, date: her.today });
        const active = { workoutId: second.workoutId, sessionId: second.id };
        expect(cardsOf(her, { active })).toMatchObject([{ kind: "underWay" }, { session: { id: first.id } }]);
    });
});

describe("a day with no session", () => {
    test("is a rest day", () => {
        expect(kindsOf(on(begun(), "02"))).toEqual(["rest"]);
    });

    test("is done once she has logged a run", () => {
        const her = on(begun(), "02");
        her.write("POST /outside-workouts", { id: "run", date: her.today, kind: "run", minutes: 30 });
        expect(kindsOf(her)).toEqual(["done"]);
    });

    test("is part of a break up to the day before she is back", () => {
        const her = begun();
        her.write("POST /breaks", { backOn: "2027-03-15" });
        expect(["02", "14", "15"].flatMap((day) => kindsOf(on(her, day)))).toEqual([
            "break",
            "break",
            "session",
        ]);
    });

    test("is no break for a member who trains once a week", () => {
        const her = member();
        her.train({ session: her.schedule({ weekdays: [1] })[0] });
        expect(kindsOf(on(her, "02"))).toEqual(["rest"]);
    });
});

describe("misses", () => {
    test("one is only mentioned", () => {
        expect(cardsOf(on(begun(), "04"))).toMatchObject([{ kind: "rest", missed: { date: "2027-03-03" } }]);
    });

    test("two bring the offer to carry on, ahead of the rest day", () => {
        expect(kindsOf(on(begun(), "06"))).toEqual(["carryOn", "rest"]);
    });

    test("today's session comes before that offer", () => {
        expect(kindsOf(on(begun(), "08"))).toEqual(["session", "carryOn"]);
    });

    test("a dismissed offer returns after a further miss", () => {
        const her = on(begun(), "06");
        const dismissed = [cardsOf(her)[0].key];
        expect(kindsOf(on(her, "07"), { dismissed })).toEqual(["rest"]);
        expect(kindsOf(on(her, "09"), { dismissed })).toEqual(["carryOn", "rest"]);
    });
});

test("a finished program leads for two weeks, and then she is asked to choose another", () => {
    const her = begun({ content: contentWith({ weeks: 1, sessionsPerWeek: 1 }) });
    expect(kindsOf(on(her, "15"))).toEqual(["finished", "rest"]);
    expect(kindsOf(on(her, "16"))).toEqual(["noPlan", "rest"]);
});
