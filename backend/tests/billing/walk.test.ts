import { endpoints } from "@fitness/core/contract/endpoints";
import { entitlementStatus } from "@fitness/core/contract/entitlement";
import { randomUUID } from "node:crypto";
import { subscribe } from "node:diagnostics_channel";
import { expect, test } from "vitest";
import { testServer } from "../support/server";
import { logOf, scheduleFrom } from "../support/training";

const ID = "00000000-0000-4000-8000-000000000000";
const DATE = "2027-01-06";
const ADMIN = ["programs", "workouts", "exercises", "recipes", "collections", "articles", "achievements"];

/** Written out apart from the contract, so that opening a route takes two edits. */
const WHO_MAY_CALL = {
    anyone: [
        "GET /health",
        "POST /auth/otp/request",
        "POST /auth/otp/verify",
        "POST /auth/refresh",
        "POST /auth/sign-out",
        "POST /auth/was-deleted",
        "GET /auth/passkeys/domain",
        "POST /auth/passkeys/sign-in/options",
        "POST /auth/passkeys/sign-in",
        "POST /stores/apple/notifications",
        "POST /stores/google/notifications",
    ],
    member: [
        "GET /me",
        "PATCH /me",
        "GET /me/summary",
        "GET /me/plan",
        "GET /schedules/:id/record",
        "GET /me/export",
        "GET /me/export/sets",
        "GET /calendar",
        "GET /logs",
        "GET /logs/:id",
        "DELETE /logs/:id",
        "DELETE /outside-workouts/:id",
        "GET /exercises/:id/history",
        "GET /points",
        "GET /years/:year",
        "GET /body-entries",
        "DELETE /body-entries/:date",
        "DELETE /photos/:id",
        "GET /media/:mediaId",
        "POST /achievements/announced",
        "POST /sync",
        "POST /entitlements/verify",
        "GET /auth/passkeys",
        "POST /auth/passkeys",
        "POST /auth/passkeys/options",
        "DELETE /auth/passkeys/:id",
        "DELETE /me",
    ],
    subscriber: [
        "GET /catalogue",
        "GET /programs",
        "GET /programs/:id",
        "GET /recipes",
        "GET /editorial-collections",
        "GET /articles",
        "GET /leaderboard",
        "POST /media",
        "POST /schedules",
        "POST /schedules/:id/shift",
        "POST /schedules/:id/end",
        "POST /breaks",
        "POST /shifts/undo",
        "POST /sessions",
        "DELETE /sessions/:id",
        "PATCH /sessions/:id",
        "POST /sessions/:id/undo",
        "POST /logs",
        "PATCH /logs/:id",
        "POST /outside-workouts",
        "PUT /swaps/:exerciseId",
        "DELETE /swaps/:exerciseId",
        "PUT /activity",
        "PUT /body-entries/:date",
        "POST /photos",
        "PUT /favourites/:recipeId",
        "POST /collections",
        "PATCH /collections/:id",
        "DELETE /collections/:id",
        "PUT /collections/:id/recipes/:recipeId",
    ],
    editor: ADMIN.flatMap((kind) => [
        `GET /admin/${kind}`,
        `PUT /admin/${kind}/:id`,
        `DELETE /admin/${kind}/:id`,
    ]),
};

/** A queued write is checked for its shape before its access, so this fits every one of them. */
const BODY = {
    ...scheduleFrom(DATE),
    ...logOf({ id: ID, workoutId: ID }, `${DATE}T09:00:00Z`),
    ...{ date: DATE, days: [], weightKg: 62.5, mediaId: ID, pose: "front", saved: true, title: "Quick" },
    ...{ kind: "run", minutes: 30, backOn: DATE, plans: [{ ...scheduleFrom(DATE), sessions: [] }] },
    replacementId: ID,
};
const PAGES = /^GET \/($|app|docs|legal)|\/stand-in\//;

const registered = new Set<string>();
subscribe("fastify.initialization", ({ fastify }) =>
    fastify.addHook("onRoute", ({ method, url }) => {
        for (const each of [method].flat()) if (each !== "HEAD") registered.add(`${each} ${url}`);
    }),
);
const server = testServer();

async function refusalAt(caller, name: string) {
    const line = name.replace(":date", DATE).replace(/:\w+/g, ID);
    // A repeated id would succeed without access.
    const body = /^(GET|DELETE)/.test(name) ? undefined : { ...BODY, id: randomUUID() };
    const { status } = await caller.call(line, body);
    expect(status, name).toBeLessThan(500);
    return [401, 402, 403].includes(status) ? status : "let in";
}

test("the walk knows every endpoint of the contract, and every route that the server has", () => {
    const all = new Set([...Object.keys(endpoints), ...registered].filter((name) => !PAGES.test(name)));
    expect(registered).toContain("GET /programs");
    expect([...all].sort()).toEqual(Object.values(WHO_MAY_CALL).flat().sort());
});

test.each(entitlementStatus.options)(
    "every endpoint lets in or refuses a member whose status is %s",
    async (status) => {
        await server.setClock(`${DATE}T09:00:00Z`);
        const her = await server.signIn({ status });
        const editor = await server.signIn({ email: "editor@example.com", status });
        const paying = ["trial", "active", "grace"].includes(status);
        const walks = [
            [editor, "editor", "let in"],
            [her, "editor", 403],
            [editor, "subscriber", paying ? "let in" : 402],
            [her, "subscriber", paying ? "let in" : 402],
            [server, "anyone", "let in"],
            [her, "member", "let in"],
        ];
        for (const [caller, level, expected] of walks) {
            for (const name of WHO_MAY_CALL[level])
                expect.soft(await refusalAt(caller, name), name).toBe(expected);
        }
    },
);
