import { derivedId } from "@fitness/core/ids";
import { instantOf } from "@fitness/core/time/instants";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { START } from "./app";

/** The main button in a rest. */
export const END_REST = /^Start (set \d+|now)$/;

export const workoutPath = (program: string, order = 0) =>
    `/workout?workoutId=${derivedId("workout", program, order)}`;

/** Schedules Strong Start from START's day, and gives its first session: "Legs and glutes", of ten exercises. */
export async function firstSession(her) {
    const { sessions } = await her.call("POST /schedules", {
        id: randomUUID(),
        programId: derivedId("program", "strong-start"),
        startDate: START.slice(0, 10),
        weekdays: [1, 3, 5],
    });
    return { ...sessions[0], path: `${workoutPath("strong-start")}&sessionId=${sessions[0].id}` };
}

/** Drives the player on a phone whose time moves only when told, so a slow machine ends no timer. */
export async function trainingOn(app, phone, from = START) {
    let nowMs = Date.parse(from);
    const { page } = phone;

    async function wait(seconds: number) {
        nowMs += seconds * 1000;
        await app.call("PUT /stand-in/clock", { now: instantOf(nowMs) });
        await page.clock.setFixedTime(nowMs);
    }
    async function press(name: string | RegExp) {
        await wait(1);
        await phone.tap(name);
    }
    const saved = () =>
        page.evaluate(() => {
            const key = Object.keys(localStorage).find((each) => each.endsWith(":work:workout"));
            return key && JSON.parse(localStorage[key]).value;
        });

    /** Lets timers run out and taps once for each counted set, until that many exercises are done. Gives the taps. */
    async function train(exercises = Infinity) {
        await expect.poll(saved).toBeTruthy();
        for (let taps = 0; ;) {
            const { items, phase, timer, paused, steppedAt } = await saved();
            if (phase === "review" || items.filter((item) => item.setsDone === item.sets).length >= exercises)
                return taps;
            if (paused) await press("Resume");
            else if (phase === "ready") await press("Start timer");
            else if (timer) await wait(timer.leftMs / 1000);
            else
                await wait(30)
                    .then(() => phone.tap("Set done"))
                    .then(() => taps++);
            await expect.poll(async () => (await saved()).steppedAt, { interval: 10 }).not.toBe(steppedAt);
        }
    }

    await wait(0);
    return { wait, press, train, saved };
}
