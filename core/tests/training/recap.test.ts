import { expect, test } from "vitest";
import { programRuns } from "../../schedule/program_runs";
import { horizonOn, phoneSlice, selectRows } from "../../sync/slice";
import { recapOf, withOlderRows } from "../../training/recap";
import { contentWith, member } from "../support/member";

const set = (exerciseId, reps, weightKg) => ({ exerciseId, reps, weightKg });
const allRows = (her) => ({ logs: her.rows("logs"), exercises: her.rows("exerciseLogs") });
const runOf = (her) => programRuns(her.rows("schedules"), her.rows("sessions"), her.today)[0];

function onPhone(her) {
    const { logs, exerciseLogs } = selectRows(her.data.tables, phoneSlice(horizonOn(her.today)));
    return { logs, exercises: exerciseLogs };
}

/** Twenty minutes a session. Her squat starts at 6 kg and rises by 1 kg a week, and her row stays at 5 kg. */
function throughProgram(weeks, before = (_her) => {}) {
    const her = member({ content: contentWith({ weeks }) });
    before(her);
    for (const session of her.schedule()) {
        her.at(`${session.date}T09:20Z`).train({
            session,
            startedAt: `${session.date}T09:00Z`,
            endedAt: `${session.date}T09:20Z`,
            sets: [set("squat", 10, 6 + Math.floor(session.position / 3)), set("row", 10, 5)],
        });
    }
    return her;
}

test("a recap has the program's dates, time, new bests and each lift before and after", () => {
    const her = throughProgram(4);
    expect(recapOf(runOf(her), onPhone(her))).toMatchObject({
        firstDate: "2027-03-01",
        lastDate: "2027-03-26",
        activeSeconds: 12 * 20 * 60,
        newBests: 3,
        risen: [{ latest: { name: "squat" }, rise: { from: 6, to: 9 } }],
        steady: [{ latest: { name: "row" }, weightKg: 5 }],
    });
});

test("a workout outside the program adds nothing, and a best must beat it", () => {
    const her = throughProgram(4, (she) =>
        she.train({ workoutId: "workout-1", sets: [set("squat", 10, 8)] }),
    );
    expect(recapOf(runOf(her), onPhone(her))).toMatchObject({
        activeSeconds: 12 * 20 * 60,
        newBests: 1,
        risen: [{ rise: { from: 6, to: 9 } }],
    });
});

test("a program that began before the phone's horizon has no recap from the phone's rows alone", () => {
    const her = throughProgram(12);
    expect(recapOf(runOf(her), onPhone(her))).toBeUndefined();
});

test("with the server's older rows it is whole, and follows a correction that the server has not seen", () => {
    const her = throughProgram(12);
    const fetched = allRows(her);
    const last = her.rows("logs").find(({ date }) => date === her.today);
    her.write("PATCH /logs/:id", { id: last.id, sets: [set("squat", 10, 20)] });
    expect(recapOf(runOf(her), withOlderRows(onPhone(her), fetched, horizonOn(her.today)))).toMatchObject({
        firstDate: "2027-03-01",
        activeSeconds: 36 * 20 * 60,
        newBests: 12,
        risen: [{ rise: { from: 6, to: 20 } }],
    });
});
