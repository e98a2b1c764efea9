import { expect, test, vi } from "vitest";
import { ApiError, SignedOutError, UnreachableError } from "@/api/errors";
import { createTransport } from "@/api/transport";
import { createSession } from "@/auth/session";

const tokens = (token, userId = "her") => ({
    token,
    refreshToken: `refresh ${token}`,
    expiresIn: 900,
    userId,
});
const unauthorised = () => new ApiError(401, "signed_out", "Please sign in again.");

async function signedIn(refresh) {
    const state = { refreshes: 0, saved: null };
    const transport = async (route, input, options) => {
        if (route === "POST /auth/refresh") return refresh(state.refreshes++, input);
        if (options?.headers.Authorization === "Bearer old") throw unauthorised();
        return options?.headers.Authorization;
    };
    const vault = { read: async () => state.saved, write: async (saved) => void (state.saved = saved) };
    const session = createSession(transport, vault);
    await session.begin(tokens("old"));
    return { session, state, vault, call: () => session.callsFor("her")("GET /me", {}) };
}

test("many calls that meet a 401 share one refresh", async () => {
    const { call, state } = await signedIn(async () => tokens("new"));
    expect(await Promise.all([call(), call(), call()])).toEqual(Array(3).fill("Bearer new"));
    expect([state.refreshes, state.saved.refreshToken]).toEqual([1, "refresh new"]);
});

test("a refused refresh signs her out", async () => {
    const { call, session, state } = await signedIn(() => Promise.reject(unauthorised()));
    await expect(call()).rejects.toThrow(SignedOutError);
    expect([session.store.getState().userId, state.saved]).toEqual([null, null]);
});

test.each([
    new UnreachableError(),
    new ApiError(503, "unavailable", "Later."),
    new ApiError(429, "too_often", "Wait."),
])("a refresh that fails with %s leaves her signed in", async (failure) => {
    const { call } = await signedIn(async (attempt) =>
        attempt === 0 ? Promise.reject(failure) : tokens("new"),
    );
    await expect(call()).rejects.toBe(failure);
    expect(await call()).toBe("Bearer new");
});

test("her call never goes out under the token of an account that signed in meanwhile", async () => {
    const { call, session } = await signedIn(async () => {
        await session.begin(tokens("theirs", "other"));
        return tokens("new");
    });
    await expect(call()).rejects.toThrow(SignedOutError);
    expect(session.store.getState().userId).toBe("other");
});

test.each([200, 401, 404])("a hotel's sign-in page with status %i counts as no answer", async (status) => {
    const call = createTransport({
        adapter: async () => ({ status, data: "<html>Log in</html>", headers: {} }),
    });
    await expect(call("GET /me", {})).rejects.toThrow(UnreachableError);
});

test("a 401 that outlasts a refresh is handed on after one more try, and leaves her signed in", async () => {
    const { call, session, state } = await signedIn(async () => tokens("old"));
    await expect(call()).rejects.toMatchObject({ status: 401 });
    expect([state.refreshes, session.store.getState().userId]).toEqual([1, "her"]);
});

const locked = () => Promise.reject(new Error("The keychain is locked."));

test("with a failing keychain her calls go on, and the saved refresh token is never used up", async () => {
    const presented = [];
    const { call, vault } = await signedIn(async (_attempt, { refreshToken }) => {
        presented.push(refreshToken);
        return { ...tokens("new"), expiresIn: 0 };
    });
    Object.assign(vault, { read: locked, write: locked });
    expect([await call(), await call()]).toEqual(["Bearer new", "Bearer new"]);
    expect(presented).toEqual(["refresh old", "refresh old"]);
});

test("signing out while new tokens are being saved does not sign her back in", async () => {
    const { call, session, state, vault } = await signedIn(async () => tokens("new"));
    vault.write = async (saved) => {
        state.saved = saved;
        if (saved) await session.signOut();
    };
    await expect(call()).rejects.toThrow(SignedOutError);
    expect([session.store.getState().userId, state.saved]).toEqual([null, null]);
});

test("a sign-out that the keychain fails to record still ends the sign-in on the server", async () => {
    const transport = vi.fn(async () => ({}));
    const session = createSession(transport, { read: locked, write: async (saved) => saved ?? locked() });
    await session.begin(tokens("old"));
    using warn = vi.spyOn(console, "warn").mockImplementation(() => {});
    await session.signOut();
    expect(transport).toHaveBeenCalledWith("POST /auth/sign-out", { refreshToken: "refresh old" });
    expect(warn).toHaveBeenCalledExactlyOnceWith(new Error("The keychain is locked."));
});

test.each([
    ["opens", async () => ({ userId: "her" }), "her"],
    ["still fails", locked, null],
])("a launch with a locked keychain waits for her, and goes on when it %s", async (_, read, userId) => {
    const vault = { read: locked };
    const session = createSession(vi.fn(), vault);
    await session.restoreOrWelcome(async () => {
        vault.read = session.store.getState().restored ? locked : read;
    });
    expect(session.store.getState()).toEqual({ restored: true, userId });
});
