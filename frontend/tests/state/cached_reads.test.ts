import { expect, test, vi } from "vitest";
import { createAccountStorage } from "@/state/storage";

/** As on Android: rows are UTF-8, none over 2 MB can be read, and all hold 6 MB. */
function phoneStore() {
    const rows = new Map<string, Buffer>();
    const size = () => [...rows.values()].reduce((sum, row) => sum + row.length, 0);
    return {
        rows,
        getItem: vi.fn(async (key) => {
            if (rows.get(key)?.length > 2e6) throw new Error("Row too big");
            return rows.get(key)?.toString() ?? null;
        }),
        setItem: vi.fn(async (key, value) => {
            if (size() + Buffer.byteLength(value) > 6e6) throw new Error("Full");
            rows.set(key, Buffer.from(value));
        }),
        getAllKeys: async () => [...rows.keys()],
        multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    };
}

test("a long value is read back whole, is replaced in the room of the old, and is erased", async () => {
    const store = phoneStore();
    const { cache, erase } = createAccountStorage(store, "her");
    const values = ["a".repeat(3_400_000), "🥕".repeat(800_000), `b${"🥕".repeat(800_000)}`];
    for (const value of values) {
        expect(await cache.write("recipes", value)).toBe(true);
        expect((await cache.read("recipes")) === value).toBe(true);
    }
    await Promise.all(values.map((value) => cache.write("recipes", value)));
    expect((await cache.read("recipes")) === values.at(-1)).toBe(true);
    expect(await cache.write("recipes", "a".repeat(3_600_000))).toBe(false);
    await erase("cache");
    expect(store.rows.size).toBe(0);
});

test("a long value that is cut short reads as none, never as a mixture", async () => {
    const store = phoneStore();
    const { cache } = createAccountStorage(store, "her");
    await cache.write("recipes", "a".repeat(2e6));
    store.setItem.mockImplementationOnce(store.setItem.getMockImplementation());
    store.setItem.mockRejectedValueOnce(new Error("Killed"));
    expect(await cache.write("recipes", "b".repeat(2e6))).toBe(false);
    expect(await cache.read("recipes")).toBeUndefined();
});
