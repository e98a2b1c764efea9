import { Refusal } from "@fitness/core/refusal";
import { addMs } from "@fitness/core/time/instants";
import { randomUUID } from "node:crypto";
import { beforeEach, expect, test, vi } from "vitest";
import { mailedCodes } from "../../domains/sign_in/mailed_codes";
import { signInCodes } from "../../models/sign_in_codes";
import { testServer } from "../support/server";

const send = vi.fn();
const reviewer = { email: "review@example.com", code: "740291" };
const server = testServer({
    context: { codes: mailedCodes, mail: { send } },
    settings: { reviewer, logLevel: "silent" },
});

let email: string;
const request = () => server.call("POST /auth/otp/request", { email });
const verify = async (code) => (await server.call("POST /auth/otp/verify", { email, code })).status;
const minutesPass = (minutes) => server.setClock(addMs(server.context.now(), minutes * 60_000));
const times = (count, call) => Promise.all(Array.from({ length: count }, call));

async function newCode() {
    expect((await request()).status).toBe(200);
    return send.mock.lastCall[0].text.match(/\d{6}/)[0];
}

beforeEach(async () => {
    email = `${randomUUID()}@example.com`;
    send.mockReset();
    await server.setClock("2027-01-06T10:00:00Z");
});

test("a code works once, even when it is sent several times at once", async () => {
    const code = await newCode();
    expect((await times(4, () => verify(code))).sort()).toEqual([200, 401, 401, 401]);
});

test("a code opens only its own address", async () => {
    const code = await newCode();
    email = "someone.else@example.com";
    expect(await verify(code)).toBe(401);
});

test("neither the address nor the code is stored", async () => {
    const code = await newCode();
    const stored = JSON.stringify(await server.context.db.select().from(signInCodes));
    for (const secret of [code, email]) expect(stored).not.toContain(secret);
});

test("a code lasts ten minutes", async () => {
    const late = await newCode();
    await minutesPass(10);
    expect(await verify(late)).toBe(401);
    const timely = await newCode();
    await minutesPass(9);
    expect(await verify(timely)).toBe(200);
});

test("five tries spend a code, however fast they come", async () => {
    const code = await newCode();
    const statuses = await times(12, () => verify("wrong"));
    expect(statuses.filter((status) => status === 401)).toHaveLength(5);
    expect(await verify(code)).toBe(429);
    expect(await verify(await newCode())).toBe(200);
});

test("an address gets five codes an hour and fifteen a day", async () => {
    for (const sentSoFar of [5, 10, 15, 15]) {
        expect((await times(7, request)).map(({ status }) => status)).toContain(429);
        expect(send).toHaveBeenCalledTimes(sentSoFar);
        await minutesPass(60);
    }
    await minutesPass(20 * 60);
    expect((await request()).status).toBe(200);
});

test("the replies do not show whether an address has an account", async () => {
    const replies = async () => [
        (await request()).body,
        (await server.call("POST /auth/otp/verify", { email, code: "x" })).body,
    ];
    const before = await replies();
    expect(await verify(await newCode())).toBe(200);
    expect(await replies()).toEqual(before);
});

test("a code that could not be mailed does not count, and leaves the last one working", async () => {
    const code = await newCode();
    send.mockRejectedValue(new Refusal(503, "mail_unavailable", "No mail."));
    for (let attempt = 0; attempt < 7; attempt++) expect((await request()).status).toBe(503);
    expect(await verify(code)).toBe(200);
});

test("the reviewer's code is not mailed, opens no other address, and has the same few tries", async () => {
    expect(await verify(reviewer.code)).toBe(401);
    email = reviewer.email;
    await request();
    await times(5, () => verify("wrong"));
    expect(await verify(reviewer.code)).toBe(429);
    await request();
    expect(await verify(reviewer.code)).toBe(200);
    expect(send).not.toHaveBeenCalled();
});
