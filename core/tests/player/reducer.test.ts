import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { logOf } from "../../player/finish";
import { countsOf, isIdle, itemAt, timeLeftMs } from "../../player/active_workout";
import { reduceWorkout } from "../../player/reducer";
import { msBetween } from "../../time/instants";
import { counted, playing } from "../support/player";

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
        const player = resting().tap("extend_rest").wait(-3600).send("tick").watch(4);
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
    expect(countsOf(player.tap().active)).toEqual({ completedItems: 8, totalItems: 10 });
});

test.each([0, 60])("a double tap completes one set and keeps a rest of %i s", (restSeconds) => {
    const player = playing([{ sets: 3, reps: 10, restSeconds }])
        .tap()
        .wait(0.3)
        .send("advance");
    expect(player.setsDone).toEqual([1]);
    expect(player.active.phase).toBe(restSeconds ? "rest" : "work");
});

test("a counted set on both sides takes one tap", () => {
    const player = playing([{ reps: 6, sets: 2, sided: true }]).tap("swap_side");
    expect(player.active.side).toBe("right");
    expect(player.tap().active).toMatchObject({ set: 1, side: "left" });
});

test("a skipped exercise is not complete until she returns to it, and going back loses nothing", () => {
    const player = playing([{ sets: 2, reps: 5 }, ...counted(2)])
        .tap()
        .tap("skip")
        .tap()
        .tap("back");
    expect([player.active.position, player.setsDone]).toEqual([1, [1, 1, 0]]);
    player.tap().tap();
    expect([player.active.phase, countsOf(player.active).completedItems]).toEqual(["review", 2]);
    expect(player.tap("choose", { position: 0 }).active.set).toBe(1);
    expect([player.tap().active.phase, player.setsDone]).toEqual(["review", [2, 1, 1]]);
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

test("after six idle hours it takes no action, and keeps its real start and end", () => {
    const player = playing(counted(3))
        .wait(39)
        .tap()
        .wait(6 * 3600 - 1);
    expect(isIdle(player.active, player.now)).toBe(false);
    player.tap("pause").tap();
    expect(isIdle(player.active, player.now)).toBe(true);
    expect(logOf(player.active)).toMatchObject({
        startedAt: "2027-03-01T09:00:00.000Z",
        endedAt: "2027-03-01T09:00:40.000Z",
        activeSeconds: 40,
        completedItems: 1,
    });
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
            ...["pause", "resume", "extend_rest", "swap_side", "adjust"],
        ),
        position: fc.integer({ min: -1, max: 6 }),
        set: fc.integer({ min: -1, max: 3 }),
        effort: fc.constant({ reps: 7, weightKg: 4 }),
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
            expect(Math.min(...gained)).toBeGreaterThanOrEqual(0);
            if (!couldFinish) expect(sum(gained)).toBe(0);
            expect(sum(gained)).toBeLessThanOrEqual(1);
            expect(active.set).toBeLessThanOrEqual(
                Math.min(itemAt(active).setsDone, itemAt(active).sets - 1),
            );

            const log = logOf(active);
            expect(log.completedItems).toBe(setsDone.filter((count, at) => count === planned[at]).length);
            expect(log.sets).toHaveLength(sum(setsDone));
            expect(log.activeSeconds).toBeGreaterThanOrEqual(0);
            expect(log.activeSeconds).toBeLessThanOrEqual(
                Math.round(msBetween(log.startedAt, log.endedAt) / 1000),
            );
        }
        player.tap("choose", { position: 0 });
        for (let taps = 0; taps < 200 && player.active.phase !== "review"; taps++) player.tap();
        expect([player.active.phase, player.setsDone]).toEqual(["review", planned]);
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
