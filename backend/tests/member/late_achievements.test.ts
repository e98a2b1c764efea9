import { derivedId } from "@fitness/core/ids";
import { randomUUID } from "node:crypto";
import { beforeAll, expect, test } from "vitest";
import { testServer } from "../support/server";
import { logOf, onboarded } from "../support/training";

const server = testServer();
const workoutId = derivedId("workout", "strong-start", 0);
let her;
let editor;

beforeAll(async () => {
    await server.setClock("2027-01-04T09:00:00Z");
    const { email } = await onboarded(server);
    await server.setClock("2027-01-20T09:00:00Z");
    her = await server.signIn({ email, status: "active" });
    editor = await server.signIn({ email: "editor@example.com" });
    for (const date of ["2027-01-04", "2027-01-06", "2027-01-07", "2027-01-08"]) {
        await her.ok("POST /logs", logOf({ workoutId }, `${date}T10:00:00Z`));
        await her.ok(`PUT /body-entries/${date}`, { weightKg: 62 });
    }
});

const sync = (last = {}) =>
    her.ok("POST /sync", {
        revision: last.revision ?? null,
        contentVersion: last.contentVersion ?? null,
        writeIds: [],
    });

async function publish(metric, threshold, rewardPoints = 0) {
    const badge = { id: randomUUID(), title: "New", description: "New", iconUrl: null, published: true };
    await editor.ok(`PUT /admin/achievements/${badge.id}`, { ...badge, metric, threshold, rewardPoints });
    return badge.id;
}

test.each([
    ["workouts", 2, "2027-01-06"],
    ["weighIns", 4, "2027-01-08"],
    ["streak", 2, "2027-01-07"],
    ["points", 15, "2027-01-04"],
])(
    "a badge for %s %i, published after she reached it, comes with her next sync, dated %s",
    async (metric, threshold, date) => {
        const before = await sync();
        const achievementId = await publish(metric, threshold);
        expect((await sync(before)).rows.achievements).toMatchObject([
            { achievementId, date, announced: false },
        ]);
    },
);

test("its reward is paid once and today, however many phones sync at once", async () => {
    const before = await sync();
    await publish("workouts", 1, 7);
    await Promise.all([sync(before), sync(before)]);
    expect((await sync(before)).rows.pointsEvents).toMatchObject([{ amount: 7, date: "2027-01-20" }]);
});

test("a published badge that she has not reached stays locked", async () => {
    const before = await sync();
    await publish("workouts", 5);
    expect((await sync(before)).revision).toBe(before.revision);
});
