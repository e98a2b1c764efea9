import { expect, test } from "vitest";
import { celebrationOf } from "../../player/celebration";
import { logOf } from "../../player/finish";
import { isPlayable } from "../../player/start";
import { member } from "../support/member";
import { counted, playing, workoutOf } from "../support/player";

function finish(her, player) {
    while (player.active.phase !== "review") player.tap();
    her.at(player.now).write("POST /logs", logOf(player.active));
    return celebrationOf(player.active.logId, her.data, her.today);
}

test("a workout from 23:50 to 00:20 is one log on the day it began, in the zone where it began", () => {
    const her = member({ start: "2027-03-10T08:00Z", timezone: "Europe/London" });
    const [session] = her.schedule();
    const player = playing(counted(1), { her, at: "2027-03-10T23:50Z", sessionId: session.id }).wait(1799);
    her.write("PATCH /me", { timezone: "Europe/Berlin" });
    finish(her, player);
    expect(her.rows("logs")).toMatchObject([{ date: "2027-03-10", endedAt: "2027-03-11T00:20:00.000Z" }]);
    expect(her.session(session)).toMatchObject({ status: "done", date: "2027-03-10" });
    expect(her.day("2027-03-11")).toBeUndefined();
});

test("a session id that is not hers is left out of the log", () => {
    expect(logOf(playing(counted(1), { sessionId: "constructor" }).active).sessionId).toBeNull();
});

test("a workout cannot be played without items, or without one of its exercises", () => {
    const content = { workouts: new Map(), exercises: new Map([["squat", {}]]) };
    const playable = (...names) => isPlayable(workoutOf(names.map((name) => ({ name }))), content);
    expect([playable("squat"), playable(), playable("squat", "row")]).toEqual([true, false, false]);
});

const row = (reps) => ({ name: "row", weighted: true, reps });
const effortsOf = (player) => player.active.items.flatMap((item) => item.efforts);

function afterTwoRounds() {
    const her = member();
    const player = playing([row(10), row(10)], { her });
    player.tap("adjust", { position: 0, set: 0, effort: { reps: 10, weightKg: 6 } }).tap();
    player.tap("adjust", { position: 1, set: 0, effort: { reps: 7, weightKg: 5 } });
    expect(finish(her, player).bests).toEqual([]);
    return her;
}

test("each round is filled in from the same round last time", () => {
    const player = playing([row(10), row(10)], { her: afterTwoRounds(), at: "2027-03-03T09:00Z" });
    expect(effortsOf(player)).toEqual([
        { reps: 10, weightKg: 6 },
        { reps: 7, weightKg: 5 },
    ]);
});

test("when the program asks for fewer reps, they are offered at each round's weight", () => {
    const player = playing([{ ...row(5), sets: 3 }], { her: afterTwoRounds(), at: "2027-03-03T09:00Z" });
    expect(effortsOf(player)).toEqual([6, 5, 5].map((weightKg) => ({ reps: 5, weightKg })));
});
