import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { logOf } from "../../player/finish";
import {
    countsOf,
    hasProgress,
    isExpired,
    isFinished,
    itemAt,
    timeLeftMs,
} from "../../player/active_workout";
import { pastOf } from "../../player/prefill";
import { backStepOf, reduceWorkout, restAfterSet } from "../../player/reducer";
import { addMs, instantOf, msBetween } from "../../time/instants";
import { member } from "../support/member";
import { counted, exerciseOf, playing } from "../support/player";

const secondsLeft = ({ active, now }) => timeLeftMs(active, now) / 1000;

describe("a locked phone, ten seconds into a 60 s rest", () => {
    const resting = () =>
        playing([{ reps: 10, restSeconds: 60 }, { seconds: 30 }, { seconds: 30 }])
            .tap()
            .watch(10);

    test("has 20 s left after 30 s", () => {
        expect(secondsLeft(resting().wait(30).send("tick"))).toBe(20);
    });

    test("ends the rest after ten minutes, and completes nothing for her", () => {
        const player = resting().wait(600).send("tick").watch(120);
        expect(player.active).toMatchObject({ phase: "ready", position: 1, activeMs: 61_000 });
        expect(player.setsDone).toEqual([1, 0, 0]);
    });

    test("keeps 50 s while paused", () => {
        expect(secondsLeft(resting().send("pause").wait(600).send("tick").send("resume"))).toBe(50);
    });

    test("takes no tap that was aimed at the stale screen", () => {
        const player = playing([{ sets: 2, reps: 10, restSeconds: 60 }])
            .tap()
            .wait(600)
            .tap();
        expect(player.setsDone).toEqual([1]);
    });

    test("carries on from where it was if the clock is set back", () => {
        const player = resting().tap("change_rest", { bySeconds: 15 }).wait(-3600).send("tick").watch(4);
        expect(secondsLeft(player)).toBe(60);
        expect(player.tap().active.phase).toBe("countdown");
    });
});

describe("timed sets", () => {
    const holds = [{ seconds: 20, sets: 2, sided: true, restSeconds: 10 }, { seconds: 30 }];

    test("run through sides, sets and rests with no touch", () => {
        const player = playing(holds);
        const steps = [5, 20, 5, 20, 10, 20, 5, 20, 10, 30].map((seconds) => {
            const { phase, side, set, position } = player.active;
            player.watch(seconds);
            return `${position}.${set} ${side} ${phase}`;
        });
        expect(steps).toEqual([
            ...["0.0 left countdown", "0.0 left work", "0.0 right countdown", "0.0 right work"],
            ...["0.1 left rest", "0.1 left work", "0.1 right countdown", "0.1 right work"],
            ...["1.0 left rest", "1.0 left work"],
        ]);
        expect(player.active.phase).toBe("review");
        expect(logOf(player.active)).toMatchObject({ completedItems: 2, activeSeconds: 145 });
    });

    test("finish behind a locked screen, but only the one that was running", () => {
        const player = playing([{ seconds: 30, sets: 3, restSeconds: 10 }])
            .watch(10)
            .wait(900)
            .send("tick");
        expect(player.active).toMatchObject({ phase: "ready", set: 1 });
        expect(player.setsDone).toEqual([1]);
    });

    test("are offered again after a kill, or paused if time is left", () => {
        const late = playing(holds).watch(10).wait(900).send("restore").send("tick");
        expect(late.active).toMatchObject({ phase: "ready", set: 0, side: "left" });
        const soon = playing(holds).watch(10).wait(5).send("restore").watch(60);
        expect([soon.active.paused, secondsLeft(soon)]).toEqual([true, 10]);
    });
});

test("a kill after seven of ten resumes at the eighth", () => {
    const player = playing(counted(10));
    for (let item = 0; item < 7; item++) player.tap();
    expect(player.wait(600).send("restore").active.position).toBe(7);
    expect(countsOf(player.send("resume").tap().active)).toEqual({ completedItems: 8, totalItems: 10 });
});

test.each([0, 60])("a double tap completes one set and keeps a rest of %i s", (restSeconds) => {
    const player = playing([{ sets: 3, reps: 10, restSeconds }])
        .tap()
        .wait(0.3)
        .send("advance");
    expect(player.setsDone).toEqual([1]);
    expect(player.active.phase).toBe(restSeconds ? "rest" : "work");
});

test("the rest that is drawn ahead is the one that her tap leads to", () => {
    const player = playing([{ sets: 3, reps: 10, restSeconds: 60 }]);
    const { phase, set, timer, justDone, items } = restAfterSet(player.active);
    expect(player.tap().active).toMatchObject({ phase, set, timer, justDone, items });
});

test("no rest is drawn ahead of her last set", () => {
    expect(restAfterSet(playing([{ sets: 1, reps: 10, restSeconds: 60 }]).active)).toBeUndefined();
});

test("a counted set on both sides takes one tap", () => {
    const player = playing([{ reps: 6, sets: 2, sided: true }]).tap("switch_side");
    expect(player.active.side).toBe("right");
    expect(player.tap().active).toMatchObject({ set: 1, side: "left" });
});

test("a skipped exercise is not complete until she returns to it", () => {
    const player = playing([{ sets: 2, reps: 5 }, ...counted(1)])
        .tap()
        .tap("skip")
        .tap();
    expect(countsOf(player.active).completedItems).toBe(1);
    expect(player.tap("choose", { position: 0 }).active.set).toBe(1);
    expect(isFinished(player.tap().active)).toBe(true);
});

describe("Back", () => {
    const two = () => playing([{ sets: 2, reps: 5, restSeconds: 60 }, ...counted(2)]);

    test("undoes the set just done, so that nothing is left to save", () => {
        const player = two().tap().tap("back");
        expect(player.active).toMatchObject({ phase: "work", position: 0, set: 0 });
        expect(hasProgress(player.active)).toBe(false);
    });

    test("undoes one set a tap, across exercises", () => {
        expect(two().tap().tap().tap().tap("back").tap("back").setsDone).toEqual([0, 0, 0]);
    });

    test("after a skip returns to the exercise, and undoes nothing", () => {
        const player = two().tap().tap("skip").tap("back");
        expect(player.active).toMatchObject({ position: 0, set: 1 });
        expect(player.setsDone).toEqual([1, 0, 0]);
    });
});

describe("in a rest", () => {
    const resting = (sets = 2) =>
        playing([{ sets, reps: 10, restSeconds: 60 }, ...counted(1)])
            .tap()
            .watch(10);

    test("changing the set just done leaves the timer running", () => {
        const player = resting().send("adjust", { position: 0, set: 0, effort: { reps: 8, weightKg: 9 } });
        expect(secondsLeft(player)).toBe(50);
        expect(logOf(player.active).sets).toMatchObject([{ reps: 8, weightKg: 9, targetReps: 10 }]);
    });

    test("a skip that she undoes leaves the rest as it would have been", () => {
        const player = resting();
        const before = player.active;
        player.tap("skip").tap("undo_skip", { before });
        expect(player.active).toMatchObject({ phase: "rest", position: 0, set: 1, justDone: 0 });
        expect(secondsLeft(player)).toBe(48);
    });

    test("taking off more than is left ends it", () => {
        expect(resting().watch(40).send("change_rest", { bySeconds: -15 }).active.phase).toBe("work");
    });

    test("a set added after an exercise's last comes next, and the timer runs on", () => {
        const player = resting(1).send("add_set");
        expect(player.active).toMatchObject({ phase: "rest", position: 0, set: 1 });
        expect(secondsLeft(player)).toBe(50);
        expect(logOf(player.tap().tap().active).sets).toHaveLength(2);
    });

    test("an added set that she leaves undone does not hold the item open", () => {
        expect(isFinished(resting(1).send("add_set").tap("skip").tap().active)).toBe(true);
    });
});

describe("a set of 0 reps", () => {
    const leftOut = () =>
        playing([{ sets: 2, reps: 10, restSeconds: 60 }])
            .tap("adjust", { position: 0, set: 0, effort: { reps: 0, weightKg: null } })
            .tap();

    test("is not done", () => {
        expect(countsOf(leftOut().tap().active).completedItems).toBe(0);
    });

    test("needs no rest, and leaves the next set at its target", () => {
        expect(leftOut().active).toMatchObject({
            phase: "work",
            items: [{ efforts: [{ reps: 0 }, { reps: 10 }] }],
        });
    });

    test("is to do again when she returns to the exercise", () => {
        const log = logOf(leftOut().tap().tap("choose", { position: 0 }).tap().active);
        expect(log).toMatchObject({ completedItems: 1, sets: [{ reps: 10 }, { reps: 10 }] });
    });
});

describe("a swap", () => {
    const hold = exerciseOf("plank", { usualReps: null, usualSeconds: 30 });
    const squats = { name: "squat", sets: 2, reps: 8 };

    test("leaves the sets done with the exercise that she did, and counts in full", () => {
        const player = playing([squats]).tap().swap("squat", hold).watch(35);
        expect(logOf(player.active)).toMatchObject({ completedItems: 1 });
        expect(logOf(player.active).sets).toEqual([
            { exerciseId: "squat", reps: 8, weightKg: null, targetReps: 8 },
            { exerciseId: "plank", reps: null, weightKg: null, seconds: 30, inPlaceOf: "squat" },
        ]);
    });

    test("holds for the exercise's later rounds", () => {
        const { items } = playing([squats, ...counted(1), squats]).swap("squat", hold).active;
        expect(items.map((item) => item.exercise.id)).toEqual(["plank", "exercise-1", "plank"]);
    });

    test("back to the workout's own exercise brings back its reps", () => {
        const player = playing([squats]).swap("squat", hold).swap("squat", exerciseOf("squat")).tap();
        expect(logOf(player.active).sets).toEqual([
            { exerciseId: "squat", reps: 8, weightKg: null, targetReps: 8 },
        ]);
    });

    test("in a rest leaves the timer running", () => {
        expect(
            secondsLeft(
                playing([{ ...squats, restSeconds: 60 }])
                    .tap()
                    .swap("squat", hold),
            ),
        ).toBe(59);
    });
});

test("a change holds for later sets, and a weight for later rounds, but never for sets done", () => {
    const row = { name: "row", weighted: true };
    const player = playing([{ ...row, sets: 3, reps: 10 }, { reps: 5 }, { ...row, reps: 8 }]).tap();
    player
        .tap("adjust", { position: 0, set: 1, effort: { reps: 9, weightKg: 6 } })
        .tap()
        .tap()
        .tap()
        .tap();
    expect(logOf(player.active).sets.map(({ reps, weightKg }) => [reps, weightKg])).toEqual([
        [10, null],
        [9, 6],
        [9, 6],
        [5, null],
        [8, 6],
    ]);
});

describe("finishing later", () => {
    const stoppedAt = (at) => playing(counted(3), { at }).wait(39).tap().send("pause");
    const expiresAt = (player, at) => {
        expect(isExpired(player.active, addMs(instantOf(at), -1))).toBe(false);
        expect(isExpired(player.active, instantOf(at))).toBe(true);
    };

    test("a workout stopped at 07:15 resumes at 13:30", () => {
        expect(
            stoppedAt("2027-03-01T07:15Z")
                .wait(6.25 * 3600)
                .tap()
                .tap().setsDone,
        ).toEqual([1, 1, 0]);
    });

    test("it can be resumed all through its date", () => {
        expiresAt(stoppedAt("2027-03-01T07:15Z"), "2027-03-02T00:00Z");
    });

    test("it can be resumed for six hours past midnight, and opening the app adds none", () => {
        expiresAt(
            stoppedAt("2027-03-01T23:00Z").wait(3600).send("restore").send("pause"),
            "2027-03-02T05:00:40Z",
        );
    });

    test("its date is the true one, whatever the phone's clock says", () => {
        const { active } = stoppedAt("2027-03-01T07:15Z");
        expiresAt({ active: { ...active, clockOffsetMs: 2 * 3_600_000 } }, "2027-03-01T22:00Z");
    });

    test("once expired it takes no action, and keeps its real start and end", () => {
        expect(logOf(stoppedAt("2027-03-01T09:00Z").wait(86_400).tap().tap().active)).toMatchObject({
            startedAt: "2027-03-01T09:00:00.000Z",
            endedAt: "2027-03-01T09:00:40.000Z",
            activeSeconds: 40,
            completedItems: 1,
        });
    });
});

test.each([
    ["a set", 0, 0],
    ["a rest that has ended", 60, 0],
    ["a rest that has not", 600, 1],
])("time while the app is dead in %s is not training", (_, restSeconds, taps) => {
    const player = playing([{ sets: 2, reps: 5, restSeconds }])
        .wait(19)
        .tap()
        .wait(240)
        .send("restore");
    player.wait(100).send("resume");
    for (let tap = 0; tap <= taps; tap++) player.tap();
    expect(logOf(player.active).activeSeconds).toBe(21 + taps);
});

test("training time leaves out pauses, and all but five minutes of an hour away", () => {
    const player = playing(counted(3)).wait(20).send("pause").wait(600).send("resume").wait(9).tap();
    expect(logOf(player.active).activeSeconds).toBe(30);
    expect(logOf(player.wait(3600).tap().active).activeSeconds).toBe(330);
});

test("a tick that ends nothing returns the same state", () => {
    const { active, now } = playing([{ seconds: 30 }]).wait(2);
    expect(reduceWorkout(active, { type: "tick" }, now)).toBe(active);
});

test("no order of actions miscounts, or leaves a state that she cannot finish", () => {
    const item = fc.record({
        name: fc.constantFrom("a", "b", "c", undefined),
        sets: fc.option(fc.integer({ min: 1, max: 3 })),
        reps: fc.option(fc.constant(10)),
        seconds: fc.option(fc.constantFrom(1, 2, 30), { freq: 2 }),
        restSeconds: fc.constantFrom(0, 1, 45),
        sided: fc.boolean(),
    });
    const event = fc.record({
        after: fc.constantFrom(0, 0.2, 1, 1, 5, 30, 45, 200, -90),
        type: fc.constantFrom(
            ...["tick", "tick", "restore", "advance", "advance", "advance", "skip", "back", "choose"],
            ...["pause", "resume", "change_rest", "switch_side", "adjust", "add_set", "swap"],
        ),
        position: fc.integer({ min: -1, max: 6 }),
        set: fc.integer({ min: -1, max: 3 }),
        effort: fc.constant({ reps: 7, weightKg: 4 }),
        bySeconds: fc.constantFrom(-15, 15),
        writtenId: fc.constantFrom("a", "b"),
        to: fc.constantFrom(exerciseOf("a"), exerciseOf("hold", { usualReps: null, usualSeconds: 2 })),
        past: fc.constant(pastOf(member().data, "2027-03-01")),
    });
    const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

    const holds = (items, events) => {
        const player = playing(items);
        const planned = items.map(({ sets }) => sets ?? 1);
        for (const { after, type, ...rest } of events) {
            const [before, doneBefore] = [player.active, player.setsDone];
            const { active, setsDone } = player.wait(after).send(type, rest);
            const gained = setsDone.map((count, position) => count - doneBefore[position]);
            // Only the set that was on the screen can be done, and only by her tap or its own timer.
            const couldFinish = !before.paused && (before.timer ? type !== "restore" : type === "advance");
            const couldUndo = type === "back" && backStepOf(before)?.undoesSet;
            expect(Math.min(...gained)).toBeGreaterThanOrEqual(couldUndo ? -1 : 0);
            if (!couldFinish) expect(Math.max(...gained)).toBeLessThanOrEqual(0);
            expect(sum(gained)).toBeLessThanOrEqual(1);
            expect(active.set).toBeLessThanOrEqual(
                Math.min(itemAt(active).setsDone, itemAt(active).sets - 1),
            );

            const log = logOf(active);
            expect(log.completedItems).toBe(setsDone.filter((count, at) => count >= planned[at]).length);
            expect(log.sets).toHaveLength(sum(setsDone));
            for (const item of active.items) expect(item.efforts).toHaveLength(item.sets);
            expect(log.activeSeconds).toBeGreaterThanOrEqual(0);
            expect(log.activeSeconds).toBeLessThanOrEqual(
                Math.round(msBetween(log.startedAt, log.endedAt) / 1000),
            );
        }
        player.tap("choose", { position: 0 });
        for (let taps = 0; taps < 200 && player.active.phase !== "review"; taps++) player.tap();
        expect(isFinished(player.active)).toBe(true);
    };
    fc.assert(
        fc.property(
            fc.array(item, { minLength: 1, maxLength: 6 }),
            fc.array(event, { maxLength: 60, size: "max" }),
            holds,
        ),
        { seed: 2027, numRuns: 300 },
    );
});
