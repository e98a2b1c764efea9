import { expect, test } from "vitest";
import { planAfter } from "../../schedule/follow_on";
import { programRuns, weekOf } from "../../schedule/program_runs";
import { member } from "../support/member";

const runOf = (her) => programRuns(her.rows("schedules"), her.rows("sessions"), her.today)[0];

/** Of twelve sessions she skips the first ones, and does the rest on their days. */
function afterDoing(count) {
    const her = member();
    her.schedule().forEach((session, position) => {
        her.at(`${session.date}T09:00Z`);
        if (position >= 12 - count) her.train({ session });
        else her.write("PATCH /sessions/:id", { id: session.id, status: "skipped" });
    });
    return her;
}

test.each([
    [1, "ended"],
    [5, "ended"],
    [6, "finished"],
    [12, "finished"],
])("with %i of 12 done and the rest skipped, a program is %s", (count, state) => {
    expect(runOf(afterDoing(count))).toMatchObject({ state, done: count, total: 12 });
});

test("1 of 12 stays 1 of 12 when she ends the program, however often that is sent", () => {
    const her = member();
    const [session] = her.schedule();
    her.train({ session });
    her.write("POST /schedules/:id/end", { id: session.scheduleId });
    her.write("POST /schedules/:id/end", { id: session.scheduleId });
    expect(runOf(her)).toMatchObject({ state: "ended", done: 1, total: 12 });
    expect(weekOf(session, runOf(her).schedule)).toEqual({ week: 1, weeks: 4 });
});

test("a program that she finished on a Friday is followed from Monday, on the same weekdays", () => {
    const her = afterDoing(12);
    expect(planAfter(runOf(her), { sessionsPerWeek: 3 }, [2, 4, 6], her.today)).toEqual({
        startDate: "2027-03-29",
        weekdays: [1, 3, 5],
    });
});

test("the next program takes her usual weekdays when it needs more than she trained on", () => {
    const her = afterDoing(12);
    expect(planAfter(runOf(her), { sessionsPerWeek: 4 }, [1, 2, 4, 6], her.today)).toEqual({
        startDate: "2027-03-27",
        weekdays: [1, 2, 4, 6],
    });
});
