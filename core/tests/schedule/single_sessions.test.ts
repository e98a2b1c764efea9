import { expect, test } from "vitest";
import { programRuns } from "../../schedule/program_runs";
import { contentWith, member, refusal } from "../support/member";

const plan = (her, id, date = her.today, workoutId = "workout-0") =>
    her.write("POST /sessions", { id, workoutId, date });
const takeOff = (her, { id }, options) => her.write("DELETE /sessions/:id", { id }, options);
const deleteLog = (her, { id }) => her.write("DELETE /logs/:id", { id });

test("a single session names its program and no schedule", () => {
    expect(plan(member(), "single")).toMatchObject({
        scheduleId: null,
        programId: "program",
        status: "planned",
    });
});

test("a single session cannot be planned for a day that has passed", () => {
    expect(() => plan(member(), "single", "2027-02-28")).toThrow(refusal("past_date"));
});

test("a single session moves and skips like any other", () => {
    const her = member();
    const { id } = plan(her, "single");
    her.write("PATCH /sessions/:id", { id, date: "2027-03-04" });
    her.write("PATCH /sessions/:id", { id, status: "skipped" });
    expect(her.session({ id })).toMatchObject({ date: "2027-03-04", status: "skipped" });
});

test("a single session is no clash with its program, and neither Replace nor its count touches it", () => {
    const her = member();
    const [done, ahead] = [plan(her, "done"), plan(her, "ahead", "2027-03-09")];
    her.schedule({ startDate: "2027-03-08" });
    her.schedule({ startDate: "2027-03-08", replace: true });
    her.train({ session: done });
    expect(her.session(ahead).status).toBe("planned");
    expect(programRuns(her.rows("schedules"), her.sessions, her.today).map((run) => run.done)).toEqual([
        0, 0,
    ]);
});

test("a session that was taken off cannot be sent again", () => {
    const her = member();
    takeOff(her, plan(her, "single"));
    expect(plan(her, "single")).toBeNull();
});

test("only an open single session can be taken off", () => {
    const her = member();
    const single = plan(her, "single");
    her.train({ session: single });
    expect(() => takeOff(her, single)).toThrow(refusal("session_done"));
    expect(() => takeOff(her, her.schedule()[0])).toThrow(refusal("part_of_program"));
});

test("a later move from her other phone stands against taking it off", () => {
    const her = member();
    const single = plan(her, "single");
    her.at("2027-03-01T10:00Z").write("PATCH /sessions/:id", { id: single.id, date: "2027-03-04" });
    takeOff(her, single, { madeAt: "2027-03-01T09:00Z" });
    expect(her.session(single).date).toBe("2027-03-04");
});

test("a workout that has paid today finishes a single session, and pays and counts no more", () => {
    const her = member();
    her.train();
    const single = plan(her, "single");
    expect(her.train({ session: single }).pointsAwarded).toBe(0);
    expect(her.session(single).status).toBe("done");
    expect(her.data.totals.workouts).toBe(1);
});

test("past the daily limit, planning one workout again and again counts it once", () => {
    const her = member({ content: contentWith({ workouts: 6 }) });
    for (const order of [1, 2, 3, 4, 5]) her.train({ workoutId: `workout-${order}` });
    for (const id of "abc") her.train({ session: plan(her, id) });
    expect(her.data.totals.workouts).toBe(6);
});

test("a workout begun outside the calendar fills the program's session before a single one", () => {
    const her = member();
    plan(her, "0");
    const [ofProgram] = her.schedule();
    expect(her.train().sessionId).toBe(ofProgram.id);
});

test("deleting an unpaid log opens the single session that it finished", () => {
    const her = member();
    her.train();
    const single = plan(her, "single");
    deleteLog(her, her.train({ session: single }));
    expect(her.session(single).status).toBe("planned");
    expect(her.points).toBe(15);
});

test("deleting the paid log pays the one that finished a single session", () => {
    const her = member();
    const paid = her.train();
    const single = plan(her, "single");
    const { id } = her.train({ session: single });
    deleteLog(her, paid);
    expect(her.data.tables.logs[id]).toMatchObject({ sessionId: single.id, pointsAwarded: 10 });
    expect(her.session(single).status).toBe("done");
});

test.each([0, 1])("a single session done twice stays done and paid without log %i", (place) => {
    const her = member();
    const single = plan(her, "single");
    deleteLog(her, [her.train({ session: single }), her.train({ session: single })][place]);
    expect(her.session(single).status).toBe("done");
    expect(her.points).toBe(15);
});
