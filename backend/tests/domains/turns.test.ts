import { setImmediate as nextTick } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { inHerTurn, MAX_CALLS_AT_ONCE } from "../../domains/turns";

function hold(userId) {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    void inHerTurn(userId, () => held);
    return release;
}

test("her work waits for her earlier work, and another member's does not", async () => {
    const release = hold("ada");
    const next = vi.fn(async () => "done");
    const waiting = inHerTurn("ada", next);
    expect(await inHerTurn("bea", async () => "done")).toBe("done");
    await nextTick();
    expect(next).not.toHaveBeenCalled();
    release();
    expect(await waiting).toBe("done");
});

test("a full line refuses more, until it has moved", async () => {
    const release = hold("cat");
    const join = () => inHerTurn("cat", async () => "done");
    const waiting = Array.from({ length: MAX_CALLS_AT_ONCE - 1 }, join);
    await expect(join()).rejects.toMatchObject({ status: 429, code: "too_many_at_once" });
    release();
    await Promise.all(waiting);
    expect(await join()).toBe("done");
});

test("work that fails gives up its turn", async () => {
    await expect(inHerTurn("dee", () => Promise.reject(new Error("no")))).rejects.toThrow("no");
    expect(await inHerTurn("dee", async () => "done")).toBe("done");
});
