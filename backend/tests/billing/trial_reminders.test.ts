import { beforeEach, expect, test, vi } from "vitest";
import { remindOfTrials } from "../../domains/billing/trial_reminders";
import { entitlements } from "../../models/entitlements";
import { testServer } from "../support/server";

const send = vi.fn();
const server = testServer({ context: { mail: { send } } });

const ENDS = "2027-01-13T20:00:00.000Z";
const DUE = "2027-01-11T20:00:00.000Z";

async function inTrial(changes = {}) {
    const her = await server.signIn();
    await her.ok("PUT /stand-in/entitlement", {
        status: "trial",
        expiresAt: ENDS,
        willRenew: true,
        ...changes,
    });
    return her;
}

async function lookAt(now) {
    await server.setClock(now);
    await remindOfTrials(server.context);
}

beforeEach(async () => {
    send.mockReset();
    await server.context.db.update(entitlements).set({ status: "expired" });
    await server.setClock("2027-01-06T20:00:00.000Z");
});

test("nothing goes until two days before the end", async () => {
    await inTrial();
    await lookAt("2027-01-11T19:59:59.000Z");
    expect(send).not.toHaveBeenCalled();
});

test("it goes once, however often we look", async () => {
    await inTrial();
    await lookAt(DUE);
    await lookAt("2027-01-12T20:00:00.000Z");
    expect(send).toHaveBeenCalledOnce();
});

test("it gives the dates in her zone, and how to cancel", async () => {
    const her = await inTrial();
    await her.ok("PATCH /me", { timezone: "Pacific/Auckland" });
    await lookAt(DUE);
    expect(send).toHaveBeenCalledWith({
        to: her.email,
        subject: "Your free trial ends on Thursday 14 January",
        text: expect.stringMatching(/cancel before 09:00 on Wednesday 13 January.*Settings.*Google Play/s),
    });
});

test("one that goes on the last day does not promise that she can still avoid the charge", async () => {
    await inTrial();
    await lookAt("2027-01-13T08:00:00.000Z");
    expect(send.mock.lastCall[0].text).toContain("cancel now. The store can take the payment");
});

test.each([
    ["she has cancelled", { willRenew: false }, DUE],
    ["she already pays", { status: "active" }, DUE],
    ["the trial has ended", {}, ENDS],
])("nothing goes when %s", async (_, changes, now) => {
    await inTrial(changes);
    await lookAt(now);
    expect(send).not.toHaveBeenCalled();
});

test("an address that refuses mail does not hold up the others", async () => {
    const [refusing, other] = [await inTrial({ expiresAt: "2027-01-13T19:00:00.000Z" }), await inTrial()];
    send.mockImplementation(async ({ to }) => to === refusing.email && Promise.reject(new Error("Refused")));
    await expect(lookAt(DUE)).rejects.toThrow("Refused");
    await expect(lookAt(DUE)).rejects.toThrow("Refused");
    expect(send).toHaveBeenCalledWith(expect.objectContaining({ to: other.email }));
});

test("a mail that a dead process held is sent by another, ten minutes later", async () => {
    await inTrial();
    send.mockReturnValueOnce(new Promise(() => {}));
    void lookAt(DUE);
    await vi.waitUntil(() => send.mock.calls.length === 1, { timeout: 30_000 });
    await lookAt("2027-01-11T20:09:00.000Z");
    expect(send).toHaveBeenCalledTimes(1);
    await lookAt("2027-01-11T20:10:00.000Z");
    expect(send).toHaveBeenCalledTimes(2);
});
