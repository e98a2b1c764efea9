import { beforeAll, describe, expect, test } from "vitest";
import { mediaKeyFor } from "../../domains/media/keys";
import { testServer } from "../support/server";

const server = testServer();
const addresses = {};

beforeAll(async () => {
    const content = await server.context.content.current();
    const first = (items, field) => [...items.values()].find((item) => item[field])[field];
    Object.assign(addresses, {
        clip: first(content.exercises, "videoUrl"),
        "Library video": first(content.articles, "videoUrl"),
        thumbnail: first(content.exercises, "thumbnailUrl"),
        cover: first(content.programs, "coverUrl"),
        badge: first(content.achievementDefs, "iconUrl"),
    });
});

const byToken = (her, name, headers?) => her.call(`GET ${addresses[name]}`, undefined, headers);
const byKey = (her, name, headers?) =>
    server.call(`GET ${addresses[name]}?key=${mediaKeyFor(server.context, her.userId)}`, undefined, headers);
const byKeyHeader = (her, name, headers?) =>
    server.call(`GET ${addresses[name]}`, undefined, {
        ...headers,
        "X-Media-Key": mediaKeyFor(server.context, her.userId),
    });

describe.each([
    ["token", byToken],
    ["key", byKey],
    ["key in a header", byKeyHeader],
])("by %s", (_, open) => {
    test.each([
        ["clip", 402],
        ["Library video", 402],
        ["thumbnail", 200],
        ["cover", 200],
        ["badge", 200],
    ])("a member who never paid asks for a %s and gets %i", async (name, status) => {
        expect((await open(await server.signIn(), name)).status).toBe(status);
    });

    test("an editor needs no subscription for a clip", async () => {
        expect((await open(await server.signIn({ email: "editor@example.com" }), "clip")).status).toBe(200);
    });

    test("a clip is kept for a day, privately, and is not renewed after a lapse", async () => {
        const her = await server.signIn({ status: "trial" });
        const { headers } = await open(her, "clip");
        expect(headers["cache-control"]).toBe("private, max-age=86400");
        await her.setEntitlement("expired");
        expect(await open(her, "clip", { "if-none-match": headers.etag })).toMatchObject({
            status: 402,
            headers: { "cache-control": "no-store" },
        });
    });

    test("a deleted account opens no clip", async () => {
        const her = await server.signIn({ status: "active" });
        await her.ok("DELETE /me");
        expect((await open(her, "clip")).status).toBe(401);
    });
});
