import { onlineManager, QueryObserver } from "@tanstack/react-query";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createReads } from "@/state/reads/create_reads";
import { createAccountStorage } from "@/state/storage";
import { memoryStore } from "../memory_store";

const ROUTE = "GET /recipes";
const [SOUP, STEW] = [{ items: ["soup"] }, { items: ["stew"] }];

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());
const settle = () => vi.runAllTimersAsync();

function newPhone() {
    const disk = new Map();
    const store = memoryStore(disk);
    vi.spyOn(store, "getItem");
    const call = vi.fn(async () => SOUP);
    function launch(userId = "her") {
        const storage = createAccountStorage(store, userId);
        const reads = createReads({ storage, call });
        const state = () => reads.client.getQueryState([ROUTE, {}]);
        return { ...reads, storage, state, shown: () => state()?.data?.value };
    }
    /** Holds up the next request, and returns the function that answers it. */
    function holdNext() {
        let answer;
        call.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
        return answer;
    }
    return { disk, store, call, launch, holdNext };
}

async function phoneHoldingSoup() {
    const phone = newPhone();
    await phone.launch().load(ROUTE, {}, 1);
    await settle();
    phone.call.mockClear();
    return phone;
}

test("prefetching asks once for each version, and reads nothing when the phone has it", async () => {
    const { store, call, launch } = newPhone();
    call.mockRejectedValueOnce(new Error("Offline"));
    await launch().prefetch(ROUTE, {}, 1);
    const app = launch();
    await Promise.all([app.prefetch(ROUTE, {}, 1), app.load(ROUTE, {}, 1)]);
    await settle();
    expect(call).toHaveBeenCalledTimes(2);

    store.getItem.mockClear();
    await launch().prefetch(ROUTE, {}, 1);
    expect(call).toHaveBeenCalledTimes(2);
    expect(store.getItem.mock.calls).toEqual([[expect.stringContaining("version of")]]);

    await launch().prefetch(ROUTE, {}, 2);
    expect(call).toHaveBeenCalledTimes(3);
});

test("a stored reply of the current version is shown without a request, however old", async () => {
    const { call, launch } = await phoneHoldingSoup();
    vi.setSystemTime(Date.now() + 400 * 86_400_000);
    const app = launch();
    await app.load(ROUTE, {}, 1);
    expect(app.shown()).toEqual(SOUP);
    expect(call).not.toHaveBeenCalled();
});

test("an earlier version is shown, as still being fetched, until the new one comes", async () => {
    const { launch, holdNext } = await phoneHoldingSoup();
    const [app, answer] = [launch(), holdNext()];
    void app.load(ROUTE, {}, 2);
    await settle();
    expect(app.state()).toMatchObject({ data: { value: SOUP }, fetchStatus: "fetching" });
    answer(STEW);
    await settle();
    expect(app.state()).toMatchObject({ data: { value: STEW }, fetchStatus: "idle" });
});

test("an earlier version stays readable when the new one cannot be fetched", async () => {
    const { call, launch } = await phoneHoldingSoup();
    call.mockRejectedValue(new Error("Offline"));
    const app = launch();
    await app.load(ROUTE, {}, 2);
    expect(app.state()).toMatchObject({ data: { value: SOUP }, status: "error" });
});

test("a new version takes the old one's place in storage", async () => {
    const { disk, launch } = await phoneHoldingSoup();
    const keys = [...disk.keys()];
    await launch().load(ROUTE, {}, 2);
    await settle();
    expect([...disk.keys()]).toEqual(keys);
});

test("a version that changes during a request is fetched after it", async () => {
    const { call, launch, holdNext } = newPhone();
    const [app, answer] = [launch(), holdNext()];
    void app.load(ROUTE, {}, 1);
    await settle();
    call.mockResolvedValue(STEW);
    void app.load(ROUTE, {}, 2);
    answer(SOUP);
    await settle();
    expect(app.state().data).toEqual({ value: STEW, version: 2 });
});

test("a reply that was asked for before an edit never replaces the one fetched after it", async () => {
    const { call, launch, holdNext } = newPhone();
    const [app, answer] = [launch(), holdNext()];
    void app.load(ROUTE, {}, 1);
    await settle();
    call.mockResolvedValue(STEW);
    await app.refetch(ROUTE, {}, 1);
    answer(SOUP);
    await settle();
    expect(app.shown()).toEqual(STEW);
    const relaunched = launch();
    await relaunched.load(ROUTE, {}, 1);
    expect(relaunched.shown()).toEqual(STEW);
});

test.each([
    { outcome: "failed", reply: () => Promise.reject(new Error("Offline")), requests: 2 },
    { outcome: "succeeded", reply: async () => SOUP, requests: 1 },
])("a read that $outcome has made $requests requests after a reconnect", async ({ reply, requests }) => {
    const { call, launch } = newPhone();
    call.mockImplementationOnce(reply);
    const { client, optionsFor, shown } = launch();
    client.mount();
    onlineManager.setOnline(false);
    new QueryObserver(client, optionsFor(ROUTE, {})).subscribe(() => {});
    await settle();
    onlineManager.setOnline(true);
    await settle();
    client.unmount();
    expect(call).toHaveBeenCalledTimes(requests);
    expect(shown()).toEqual(SOUP);
});

test("another account sees none of her replies", async () => {
    const { call, launch } = await phoneHoldingSoup();
    call.mockRejectedValue(new Error("Offline"));
    const app = launch("another");
    await app.load(ROUTE, {}, 1);
    expect(app.shown()).toBeUndefined();
});

test("signing out leaves no reply behind, not even one that was on its way", async () => {
    const { disk, launch, holdNext } = await phoneHoldingSoup();
    const [app, answer] = [launch(), holdNext()];
    void app.load(ROUTE, {}, 2);
    await settle();
    await app.storage.erase("cache");
    answer(STEW);
    await settle();
    expect([...disk.keys()]).toEqual([]);
});

test("a reply that 0.1.0 cached is read without a request", async () => {
    const { disk, call, launch } = newPhone();
    disk.set("her:cache:GET /recipes {}", '{"version":1,"value":{"value":{"items":["stew"]},"version":7}}');
    const app = launch();
    await app.load(ROUTE, {}, 7);
    expect(app.shown()).toEqual(STEW);
    expect(call).not.toHaveBeenCalled();
});
