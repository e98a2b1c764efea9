import { endpoints } from "@fitness/core/contract/endpoints";
import { writeHeaders } from "@fitness/core/contract/endpoints/writes";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { derivedId } from "@fitness/core/ids";
import { expect, test } from "vitest";
import { users } from "../models/users";
import { inputFor } from "./support/near_valid";
import { testServer } from "./support/server";

const server = testServer();
const { FUZZ_SEED = 1, FUZZ_RUNS = 60 } = process.env;
const asText = (value) => (typeof value === "string" ? value.toWellFormed() : (JSON.stringify(value) ?? ""));
const fieldsOf = (value) => (value?.constructor === Object ? Object.entries(value) : []);

/** An editor with a subscription and a schedule, so that no gate hides the code behind it. */
async function insider(name: string) {
    await server.setClock("2027-01-06T10:00:00Z");
    const her = await server.signIn({ status: "active" });
    await server.context.db.update(users).set({ role: "editor" }).where(eq(users.id, her.userId));
    await her.ok("PATCH /me", { nickname: her.userId.slice(0, 13) });

    const [scheduleId, collectionId] = [derivedId(name, "schedule"), derivedId(name, "collection")];
    const programId = derivedId("program", "strong-start");
    const {
        sessions: [session],
    } = await her.ok("POST /schedules", {
        id: scheduleId,
        programId,
        startDate: "2027-01-06",
        weekdays: [3],
    });
    await her.ok("POST /collections", { id: collectionId, title: "Mine" });
    const [recipeId] = (await server.context.content.current()).recipes.keys();
    const ids = [scheduleId, session.id, collectionId, derivedId(name, 1), derivedId(name, 2)];
    const known = {
        // Starter content is left out where it could be edited, since the other endpoints need it.
        uuid: name.includes("/admin/") ? ids : [...ids, programId],
        date: ["2026-12-31", "2027-01-06", "2027-01-07"],
        "date-time": ["2027-01-06T09:00:00Z", "2027-01-06T09:30:00+01:00", "2031-01-01T00:00:00Z"],
        programId: [programId],
        workoutId: [session.workoutId],
        sessionId: [session.id],
        exerciseId: [derivedId("exercise", "squat")],
        recipeId: [recipeId],
        email: ["ada@example.com"],
        code: ["123456"],
        refreshToken: [her.refreshToken],
        reminderTime: ["07:30"],
        timezone: ["Pacific/Kiritimati", "UTC"],
        "x-time-zone": ["Pacific/Pago_Pago", "UTC"],
    };
    return { her, known };
}

test.each(Object.entries(endpoints))(
    "%s never answers 5xx, and a refusal changes nothing",
    async (name, endpoint) => {
        const { her, known } = await insider(name);
        const revision = async () =>
            (await server.context.db.select().from(users).where(eq(users.id, her.userId)))[0]?.revision;
        const inputs = [endpoint.params, endpoint.query, endpoint.body, writeHeaders].map((schema) =>
            inputFor(schema, known),
        );

        const property = fc.asyncProperty(...inputs, async (params, query, body, headers) => {
            const path = name.replace(/:(\w+)/g, (_, key) => encodeURIComponent(asText(params?.[key])));
            const search = new URLSearchParams(fieldsOf(query).map(([key, value]) => [key, asText(value)]));
            const before = await revision();
            const reply = await her.call(`${path}?${search}`, JSON.stringify(body), {
                ...Object.fromEntries(fieldsOf(headers).map(([key, value]) => [key, asText(value)])),
                "content-type": "application/json",
            });
            expect(reply.status, JSON.stringify(reply.body)).toBeLessThan(500);
            if (reply.status >= 400) expect(await revision()).toBe(before);
        });
        await fc.assert(property, {
            seed: Number(FUZZ_SEED),
            numRuns: Number(FUZZ_RUNS),
            endOnFailure: true,
        });
    },
);

test.each([
    ["{", "application/json", "The request is not valid JSON."],
    ['{"__proto__":{"email":"a@example.com"}}', "application/json", "The request is not valid JSON."],
    ["[]", "application/json", "The request must be a JSON object."],
    ["{}", "application/json", "email is required."],
    ['{"email":7}', "application/json", "email must be text."],
    ['{"email":"ada"}', "application/json", "email must be an address such as name@example.com."],
    ["email=a@example.com", "application/x-www-form-urlencoded", "Send the request as application/json."],
    ["{}", ";;", "The request is malformed."],
])("the body %s as %s is answered: %s", async (payload, type, message) => {
    const { status, body } = await server.call("POST /auth/otp/request", payload, { "content-type": type });
    expect([status, body.error.message]).toEqual([400, message]);
});

test("every endpoint of the contract is served", () => {
    const unserved = Object.keys(endpoints).filter((name) => {
        const [method, url] = name.split(" ");
        return !server.app.hasRoute({ method, url });
    });
    expect(unserved).toEqual([]);
});
