import { describe, expect, test } from "vitest";
import {
    earliestRestart,
    needsCarryingOn,
    programRuns,
    runToCelebrate,
    sessionToFill,
    weekOf,
} from "../../schedule/program_runs";
import { horizonOn, phoneSlice, selectRows } from "../../sync/slice";
import { listPrograms } from "../../content/programs";
import { contentWith, member } from "../support/member";

/** From the rows that her phone would hold today. */
function runsOf(her) {
    const { schedules, sessions } = selectRows(her.data.tables, phoneSlice(horizonOn(her.today)));
    return programRuns(schedules, sessions, her.today);
}

/** Six sessions, on 1, 3, 5, 8, 10 and 12 March. Each letter is one: done, skipped or missed. It is then the next day. */
function after(story) {
    const her = member({ content: contentWith({ weeks: 2 }) });
    const sessions = her.schedule();
    [...story].forEach((fate, position) => {
        const session = sessions[position];
        her.at(`${session.date}T09:00Z`);
        if (fate === "d") her.train({ session });
        if (fate === "s") her.write("PATCH /sessions/:id", { id: session.id, status: "skipped" });
        her.at(Date.parse(session.date) + 33 * 3_600_000);
    });
    return { her, sessions, run: runsOf(her)[0] };
}

describe("the offer to carry on", () => {
    test.each([
        ["dm", false],
        ["dmm", true],
        ["mdm", false],
        ["mmd", true],
        ["mdm", false],
        ["msm", true],
        ["ss", false],
        ["ddddmm", true],
    ])("after %s: %s", (story, offered) => {
        expect(needsCarryingOn(after(story).run)).toBe(offered);
    });

    test("comes after one miss when a lapse caused it, and not for a lapse before it", () => {
        const { run } = after("dm");
        expect(needsCarryingOn(run, "2027-03-04")).toBe(true);
        expect(needsCarryingOn(run, "2027-03-02")).toBe(false);
        expect(needsCarryingOn(after("dd").run, "2027-03-04")).toBe(false);
    });

    test.each([
        ["shifted", (her, id) => her.write("POST /schedules/:id/shift", { id, startDate: her.today })],
        ["ended", (her, id) => her.write("POST /schedules/:id/end", { id })],
        ["scheduled afresh", (her) => her.schedule()],
    ])("goes once the program is %s", (_, act) => {
        const { her, run } = after("dmmmmm");
        act(her, run.schedule.id);
        expect(runsOf(her).some((each) => needsCarryingOn(each))).toBe(false);
    });

    test("starts tomorrow when she has trained from it today", () => {
        const { her, sessions, run } = after("dmm");
        expect(earliestRestart(run, her.today)).toBe("2027-03-06");
        her.train({ session: sessions[1] });
        expect(earliestRestart(runsOf(her)[0], her.today)).toBe("2027-03-07");
    });
});

describe("finishing", () => {
    test.each([
        ["dddddd", "finished", 6],
        ["dmdddd", "finished", 5],
        ["ddddds", "finished", 5],
        ["dddddm", "running", 5],
        ["ddddms", "running", 4],
        ["mmmmmd", "running", 1],
        ["ssssss", "ended", 0],
    ])("%s is %s with %i done, also months later", (story, state, done) => {
        const { her, run } = after(story);
        expect(run).toMatchObject({ state, done });
        expect(runsOf(her.at("2027-09-01T08:00Z"))[0]).toMatchObject({ state, done });
    });

    test("is celebrated for two weeks, or until she schedules the next", () => {
        const { her } = after("dddddd");
        const celebrated = (time) => runToCelebrate(runsOf(her.at(time)), her.today) !== undefined;
        expect(["2027-03-27T08:00Z", "2027-03-26T08:00Z"].map(celebrated)).toEqual([false, true]);
        her.schedule();
        expect(celebrated("2027-03-26T09:00Z")).toBe(false);
    });

    test("programs are listed gentlest first, without the unpublished", () => {
        const programs = [
            "strength advanced",
            "yoga beginner",
            "strength intermediate",
            "strength beginner",
            "yoga advanced",
        ].map((id) => {
            const [type, level] = id.split(" ");
            return { id, title: id, type, level, published: id !== "yoga advanced" };
        });
        const [advanced, yoga, intermediate, beginner] = programs;
        expect(listPrograms(programs)).toEqual([beginner, yoga, intermediate, advanced]);
        expect(listPrograms(programs, { type: "strength", level: "advanced" })).toEqual([advanced]);
    });
});

test("a session keeps its program week when it is moved", () => {
    const { her, sessions, run } = after("");
    const moved = her.write("PATCH /sessions/:id", { id: sessions[3].id, date: "2027-03-02" });
    expect(weekOf(moved, run.schedule)).toEqual({ week: 2, weeks: 2 });
});

test("a workout started from its program fills its first open session, and not a second one that day", () => {
    const { her, sessions } = after("dm");
    const fills = () => sessionToFill("workout-1", runsOf(her), her.rows("sessions"), her.today).id;
    expect(fills()).toBe(sessions[1].id);
    her.train({ session: sessions[1] });
    expect(fills()).toBe(sessions[1].id);
    her.at("2027-03-05T08:00Z");
    expect(fills()).toBe(sessions[4].id);
});
