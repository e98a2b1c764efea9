import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { mediaKeyFor } from "../../domains/media/keys";
import { mailedCodes } from "../../domains/sign_in/mailed_codes";
import { environment } from "../../settings/environment";
import { testServer } from "../support/server";

const { SIGN_IN_REQUESTS_PER_MINUTE, TRUSTED_PROXIES } = environment.shape;
const CALLS_A_MINUTE = 3;
const codes = new Map();
const server = testServer({
    context: {
        codes: mailedCodes,
        mail: { send: async ({ to, text }) => void codes.set(to, text.match(/\d{6}/)[0]) },
    },
    settings: {
        rateLimits: { signIn: SIGN_IN_REQUESTS_PER_MINUTE.parse(undefined), other: CALLS_A_MINUTE },
        trustedProxies: TRUSTED_PROXIES.parse(undefined),
    },
});

let networks = 0;
const newNetwork = () => ({ "x-forwarded-for": `192.0.2.${++networks}` });
const newEmail = () => `${randomUUID()}@example.com`;
const bearing = (userId) => ({ authorization: `Bearer ${server.app.jwt.sign({ sub: userId })}` });

/** How many calls, made one after another, are served before the first is refused as too frequent. */
async function servedOf(count, call) {
    for (let served = 0; served < count; served++) {
        if ((await call(served)).body.error?.code === "too_often") return served;
    }
    return count;
}

test("200 members behind one address ask for codes and sign in", async () => {
    const gym = newNetwork();
    const emails = Array.from({ length: 200 }, newEmail);
    for (const email of emails) await server.ok("POST /auth/otp/request", { email }, gym);
    for (const email of emails) {
        const tokens = await server.ok("POST /auth/otp/verify", { email, code: codes.get(email) }, gym);
        expect(tokens).toHaveProperty("token");
    }
});

test.each(["otp/request", "otp/verify", "passkeys/sign-in/options", "passkeys/sign-in"])(
    "one address gets 300 calls of /auth/%s, whatever tokens it shows",
    async (step) => {
        const network = newNetwork();
        const body = () => ({ email: newEmail(), code: "000000" });
        const call = () =>
            server.call(`POST /auth/${step}`, body(), { ...network, ...bearing(randomUUID()) });
        expect(await servedOf(301, call)).toBe(300);
    },
);

test("an address that has used up its tries is told how long to wait, and then gets more", async ({
    onTestFinished,
}) => {
    const network = newNetwork();
    const call = () => server.call("POST /auth/otp/verify", {}, network);
    const start = Date.now();
    const clock = vi.spyOn(Date, "now").mockReturnValue(start);
    onTestFinished(() => clock.mockRestore());
    await servedOf(300, call);
    clock.mockReturnValue(start + 60_000);
    expect(await call()).toMatchObject({
        headers: { "retry-after": "540" },
        body: { error: { message: expect.stringContaining("in 9 minutes") } },
    });
    clock.mockReturnValue(start + 600_000);
    expect(await servedOf(1, call)).toBe(1);
});

test("members behind one address are counted apart, by token or by media key", async () => {
    const gym = newNetwork();
    const byToken = () => server.call("GET /me", undefined, { ...gym, ...bearing(randomUUID()) });
    const byKey = () =>
        server.call(
            `GET /media/${randomUUID()}?key=${mediaKeyFor(server.context, randomUUID())}`,
            undefined,
            gym,
        );
    expect(await servedOf(10, byToken)).toBe(10);
    expect(await servedOf(10, byKey)).toBe(10);
});

test("a member has one count, wherever she calls from", async () => {
    const her = bearing(randomUUID());
    const call = () => server.call("GET /me", undefined, { ...newNetwork(), ...her });
    expect(await servedOf(10, call)).toBe(CALLS_A_MINUTE);
});

test("made-up tokens and keys count against the address", async () => {
    const network = newNetwork();
    const call = (index) =>
        server.call(`GET /media/${randomUUID()}?key=${randomUUID()}.x`, undefined, {
            ...network,
            authorization: `Bearer ${index}`,
        });
    expect(await servedOf(10, call)).toBe(CALLS_A_MINUTE);
});

test("/health is never counted", async () => {
    expect(await servedOf(10, () => server.call("GET /health"))).toBe(10);
});

// The requests are injected, so the addresses are only labels.
test.each([
    ["127.0.0.1", 10],
    ["::1", 10],
    ["10.1.2.3", 10],
    ["::ffff:172.18.0.1", 10],
    ["192.168.1.1", 10],
    ["fd00::1", 10],
    ["203.0.113.9", CALLS_A_MINUTE],
])("of 10 calls that %s forwards for different addresses, %i are served", async (remoteAddress, served) => {
    async function call() {
        const reply = await server.app.inject({ url: "/me", remoteAddress, headers: newNetwork() });
        return { body: reply.json() };
    }
    expect(await servedOf(10, call)).toBe(served);
});

test("an address that the caller puts before the proxy's own entry is not believed", async () => {
    const call = (index) =>
        server.call("GET /me", undefined, { "x-forwarded-for": `198.51.100.${index}, 203.0.113.77` });
    expect(await servedOf(10, call)).toBe(CALLS_A_MINUTE);
});
