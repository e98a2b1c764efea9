import { expect, test } from "vitest";
import { weekSoFar } from "../../home/week";
import { member } from "../support/member";

const weekOf = (her, horizon = "2027-02-01") => weekSoFar(her.data, her.today, horizon);

function trainedOn(...days) {
    const her = member({ workoutGoalPerWeek: 1 });
    for (const day of days) her.at(`2027-03-${day}T12:00Z`).train();
    return her;
}

test("each day shows what she can still do or, failing that, the most that she did", () => {
    const her = member();
    const sessions = her.schedule({ weekdays: [1, 3, 6] });
    her.train({ session: sessions[0] });
    her.at("2027-03-06T12:00Z").walk({ "2027-03-01": 9000, "2027-03-02": 9000, "2027-03-06": 9000 });
    her.write("POST /outside-workouts", { id: "run", date: "2027-03-04", kind: "run", minutes: 30 });
    expect(weekOf(her).days.map(({ mark }) => mark)).toEqual([
        "done",
        "goal",
        "missed",
        "outside",
        undefined,
        "planned",
        undefined,
    ]);
});

test("the seven days begin on her first day of the week", () => {
    expect(weekOf(member({ weekStartsOn: 6 })).days[0].date).toBe("2027-02-27");
});

test("the open week is not yet part of her weekly streak", () => {
    expect(weekOf(trainedOn("01", "08").at("2027-03-15T12:00Z"))).toMatchObject({
        workouts: 0,
        weeksInARow: 2,
    });
});

test("a full week is her first when there was none before", () => {
    expect(weekOf(trainedOn("08")).isFirstFull).toBe(true);
});

test("a full week after a gap is not her first", () => {
    expect(weekOf(trainedOn("01", "15"))).toMatchObject({ weeksInARow: 1, isFirstFull: false });
});

test("no week is called her first when the phone lacks her earliest ones", () => {
    expect(weekOf(trainedOn("15"), "2027-03-08").isFirstFull).toBe(false);
});
