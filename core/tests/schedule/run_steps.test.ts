import { expect, test } from "vitest";
import { programRuns } from "../../schedule/program_runs";
import { runSteps } from "../../schedule/run_steps";
import { member } from "../support/member";

/** Her steps on a phone that no longer holds her first session, which she has done. */
function stepsWithoutTheFirst({ fetched }) {
    const her = member();
    const [first] = her.schedule();
    her.train({ session: first });
    const held = her.rows("sessions").filter(({ id }) => id !== first.id);
    const [run] = programRuns(her.rows("schedules"), held, her.today);
    return { first, steps: runSteps(run, held, fetched ? her.rows("logs") : [], her.today) };
}

test("a session that has left the phone keeps its place, as done", () => {
    const { steps } = stepsWithoutTheFirst({ fetched: false });
    expect(steps.map(({ status }) => status)).toEqual(["done", ...Array(11).fill("planned")]);
});

test("its log gives it back its title and date", () => {
    const { first, steps } = stepsWithoutTheFirst({ fetched: true });
    expect(steps[0].session).toMatchObject({ id: first.id, title: first.title, date: first.date });
});
