import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { isPlayable } from "@fitness/core/player/start";
import { UnreachableError } from "@/api/errors";
import { createAccountStorage } from "@/state/storage";
import { memoryStore } from "../memory_store";
import { fakeServer, launch, newLog, NOW } from "./fake_server";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const offline = { call: () => Promise.reject(new UnreachableError()) };
const stateOf = (account) => account.member.getState();

/** Storage that holds `disk.room` characters, and refuses the keys that `disk.refuses`. */
function limitedDisk(room = 6e6) {
    const store = memoryStore();
    const disk = {
        ...store,
        room,
        refuses: (_key) => false,
        used: () => [...store.values.values()].reduce((sum, value) => sum + value.length, 0),
        async setItem(key, value) {
            const freed = store.values.get(key)?.length ?? 0;
            if (disk.refuses(key) || disk.used() - freed + value.length > disk.room) throw new Error("Full");
            await store.setItem(key, value);
        },
    };
    return disk;
}

async function writeAndSync(account, route, input) {
    await account.write(route, input);
    await account.sync();
}

describe("when the snapshot cannot be stored", () => {
    async function syncedWithoutSnapshot() {
        const [server, disk] = [fakeServer(), limitedDisk()];
        const account = await launch(server, disk);
        disk.refuses = (key) => key.endsWith(":snapshot");
        await writeAndSync(account, "POST /logs", newLog());
        return { server, disk, account };
    }

    test("a relaunch offline still has her synced workout and its points", async () => {
        const { disk } = await syncedWithoutSnapshot();
        expect(stateOf(await launch(offline, disk)).data.totals.points).toBe(15);
    });

    test("writes keep their order across a relaunch", async () => {
        const { disk, account } = await syncedWithoutSnapshot();
        for (const stepGoal of [9000, 7000]) await writeAndSync(account, "PATCH /me", { stepGoal });
        expect(stateOf(await launch(offline, disk)).queue.map((write) => write.sequence)).toEqual([1, 2, 3]);
    });

    test("the next sync stores it though nothing has changed, and lets the writes go", async () => {
        const { disk, account } = await syncedWithoutSnapshot();
        disk.refuses = () => false;
        await account.sync();
        expect(stateOf(await launch(offline, disk))).toMatchObject({
            queue: [],
            data: { totals: { points: 15 } },
        });
    });
});

describe("when storage is full", () => {
    async function filledByRecipes() {
        const [server, disk] = [fakeServer(), limitedDisk()];
        const account = await launch(server, disk);
        await account.storage.cache.write("recipes", "a".repeat(50_000));
        disk.room = disk.used();
        return { server, disk, account };
    }

    test("a write takes the room of other replies, and the app still opens offline", async () => {
        const { server, disk, account } = await filledByRecipes();
        server.before = offline.call;
        await account.write("POST /logs", newLog());
        expect(stateOf(await launch(offline, disk)).data.totals.points).toBe(15);
    });

    test("so does a snapshot that has grown", async () => {
        const { server, disk, account } = await filledByRecipes();
        await writeAndSync(await launch(server), "POST /logs", newLog());
        await account.sync();
        expect(stateOf(await launch(offline, disk)).data.totals.points).toBe(15);
    });

    test("a snapshot that had to give way to work is stored again once there is room", async () => {
        const [server, disk] = [fakeServer(), limitedDisk()];
        const account = await launch(server, disk);
        disk.refuses = () => disk.values.has("her:cache:snapshot");
        await account.storage.work.write("health", { deviceId: "phone" });
        disk.refuses = () => false;
        await account.sync();
        expect(stateOf(await launch(offline, disk)).data).not.toBeNull();
    });

    test("a long snapshot stays until the next one is whole", async () => {
        const disk = limitedDisk(3e6);
        const { cache } = createAccountStorage(disk, "her");
        await cache.write("snapshot", "a".repeat(1.8e6));
        expect(await cache.write("snapshot", "b".repeat(1.8e6))).toBe(false);
        expect((await cache.read("snapshot"))?.length).toBe(1.8e6);
    });
});

describe("with a catalogue of 200 programs", () => {
    const count = (length, make) => Array.from({ length }, (_, place) => make(place));
    const catalogue = {
        version: 1,
        programs: count(200, (place) => ({
            ...{ id: `program ${place}`, title: "Program", weeks: 4, sessionsPerWeek: 3 },
            ...{ forRestDays: place === 199, published: true },
        })),
        workouts: count(2_400, (place) => ({
            ...{ id: `workout ${place}`, programId: `program ${place % 200}`, order: place, published: true },
            items: count(24, () => ({ exerciseId: `exercise ${place % 200}`, block: "x".repeat(100) })),
        })),
        exercises: count(400, (place) => ({
            id: `exercise ${place}`,
            alternatives: place < 200 ? [`exercise ${place + 200}`] : [],
        })),
    };
    const schedule = () => ({
        id: randomUUID(),
        programId: "program 7",
        startDate: NOW.slice(0, 10),
        weekdays: [1, 3, 5],
    });
    const canPlay = ({ content }, workoutId) => isPlayable(content.workouts.get(workoutId), content);

    /** She schedules offline, so that only the write itself can have had its workouts stored. */
    async function scheduled() {
        expect(JSON.stringify(catalogue).length).toBeGreaterThan(7.8e6);
        const [server, disk] = [fakeServer(catalogue), limitedDisk()];
        const account = await launch(server, disk);
        server.before = offline.call;
        await writeAndSync(account, "POST /schedules", schedule());
        account.close();
        server.before = async () => {};
        server.calls.length = 0;
        return { server, disk };
    }

    test("every session that she scheduled plays after a relaunch offline", async () => {
        const state = stateOf(await launch(offline, (await scheduled()).disk));
        const playable = Object.values(state.data.tables.sessions).filter(({ workoutId }) =>
            canPlay(state, workoutId),
        );
        expect(playable).toHaveLength(12);
    });

    test("the alternatives of her exercises are there too", async () => {
        const { content } = stateOf(await launch(offline, (await scheduled()).disk));
        expect(content.exercises.has("exercise 207")).toBe(true);
    });

    test("so is the exercise of a standing swap", async () => {
        const { server, disk } = await scheduled();
        const account = await launch(server, disk);
        await account.fetchWholeCatalogue();
        await writeAndSync(account, "PUT /swaps/:exerciseId", {
            exerciseId: "exercise 7",
            replacementId: "exercise 300",
        });
        expect(stateOf(await launch(offline, disk)).content.exercises.has("exercise 300")).toBe(true);
    });

    test("so are the workouts for rest days", async () => {
        expect(canPlay(stateOf(await launch(offline, (await scheduled()).disk)), "workout 199")).toBe(true);
    });

    test("a launch does not download it again", async () => {
        const { server, disk } = await scheduled();
        await launch(server, disk);
        await launch(server, disk);
        expect(server.calls).not.toContain("GET /catalogue");
    });

    test("the rest is fetched when she looks for it", async () => {
        const { server, disk } = await scheduled();
        const account = await launch(server, disk);
        await account.fetchWholeCatalogue();
        expect(canPlay(stateOf(account), "workout 100")).toBe(true);
    });
});
