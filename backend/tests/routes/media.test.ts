import { clipAddress } from "@fitness/core/content/media_address";
import { MAX_JPEG_BYTES, MAX_MP4_BYTES } from "@fitness/core/limits";
import { DAY_MS } from "@fitness/core/time/dates";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { Agent, request } from "node:http";
import sharp from "sharp";
import { afterEach, expect, test, vi } from "vitest";
import { digestOf } from "../../domains/content/starter_media";
import { mediaKeyFor } from "../../domains/media/keys";
import { deleteUnattachedPhotos } from "../../domains/media/unattached";
import { MAX_PHOTOS } from "../../domains/media/uploads";
import { media } from "../../models/media";
import { testServer } from "../support/server";
import { formWith, picture } from "../support/uploads";

const server = testServer();
const member = () => server.signIn({ status: "active" });
const editor = () => server.signIn({ email: "editor@example.com" });
const jpeg = await picture(90, 60).jpeg().toBuffer();
const photosOf = (her) => server.context.db.$count(media, eq(media.userId, her.userId));

function box(type: string, content: Buffer) {
    const head = Buffer.from(`....${type}`);
    head.writeUInt32BE(8 + content.length);
    return Buffer.concat([head, content]);
}
const mp4Of = (bytes: number) =>
    Buffer.concat([
        box("ftyp", Buffer.from("isom")),
        box("moov", Buffer.alloc(0)),
        box("mdat", Buffer.alloc(bytes - 28, 7)),
    ]);

afterEach(async () => {
    vi.restoreAllMocks();
    await server.setClock(null);
});

test("a photo is turned upright, cropped to 3:4 and stripped of its metadata", async () => {
    const her = await member();
    const sideways = await picture(800, 400)
        .withExif({ IFD0: { Make: "Phone" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();
    const { mediaId } = await her.ok("POST /media", formWith(sideways));
    const { body, headers } = await her.call(`GET /media/${mediaId}`);
    const { width, height, exif, orientation } = await sharp(body).metadata();
    expect({ width, height, exif, orientation }).toEqual({ width: 399, height: 532 });
    expect(headers).toMatchObject({ "content-type": "image/jpeg", "cache-control": "private, no-store" });
});

test("a photo is its owner's alone, and no key opens it", async () => {
    const her = await member();
    const path = `GET /media/${(await her.ok("POST /media", formWith(jpeg))).mediaId}`;
    expect((await (await member()).call(path)).status).toBe(404);
    expect((await (await editor()).call(path)).status).toBe(404);
    expect((await server.call(`${path}?key=${mediaKeyFor(server.context, her.userId)}`)).status).toBe(404);
    expect((await server.call(path)).status).toBe(401);
    await her.setEntitlement("expired");
    expect((await her.call(path)).status).toBe(200);
});

test("a photo needs access now or when it was made, and content needs an editor", async () => {
    await server.setClock("2027-03-01T10:00:00Z");
    const her = await server.signIn({ status: "trial" });
    await server.setClock("2027-04-01T10:00:00Z");
    const madeAt = async (time) =>
        (await her.call("POST /media", formWith(jpeg), { "x-made-at": time })).status;
    expect(await madeAt("2027-03-02T10:00:00Z")).toBe(200);
    expect(await madeAt("2027-03-20T10:00:00Z")).toBe(402);
    expect((await her.call("POST /media", formWith(jpeg))).status).toBe(402);
    expect((await (await member()).call("POST /media?purpose=content", formWith(jpeg))).status).toBe(403);
});

test("an upload that succeeded can be repeated after a lapse", async () => {
    const [her, key] = [await member(), { "idempotency-key": randomUUID() }];
    const first = await her.ok("POST /media", formWith(jpeg), key);
    await her.setEntitlement("expired");
    expect(await her.ok("POST /media", formWith(jpeg), key)).toEqual(first);
    expect((await her.call("POST /media", formWith(jpeg), { "idempotency-key": randomUUID() })).status).toBe(
        402,
    );
});

test("a repeated upload stores one file, and one member's key never names another's", async () => {
    const [her, other] = [await member(), await member()];
    const headers = { "idempotency-key": randomUUID() };
    const replies = await Promise.all(
        [her, her, her, other].map((who) => who.ok("POST /media", formWith(jpeg), headers)),
    );
    expect(new Set(replies.map((reply) => reply.mediaId)).size).toBe(2);
    expect(await photosOf(her)).toBe(1);
});

test("an editor's video is served in ranges, by token or by key", async () => {
    const video = mp4Of(5_000);
    const { mediaId } = await (await editor()).ok("POST /media?purpose=content", formWith(video));
    const her = await member();
    expect(await her.ok(`GET /media/${mediaId}`)).toEqual(video);

    const path = `GET /media/${mediaId}?key=${mediaKeyFor(server.context, her.userId)}`;
    const part = await server.call(path, undefined, { range: "bytes=4-11" });
    expect([part.status, String(part.body)]).toEqual([206, "ftypisom"]);
    expect(part.headers).toMatchObject({ "content-range": "bytes 4-11/5000", "content-type": "video/mp4" });
    expect((await server.call(path, undefined, { range: "bytes=9000-" })).status).toBe(416);
    expect((await server.call(path, undefined, { "if-none-match": part.headers.etag })).status).toBe(304);
});

test("a starter clip's address names its bytes and ends in .mp4, and its older addresses still open", async () => {
    const her = await member();
    const { videoUrl } = (await her.ok("GET /catalogue")).exercises[0];
    const clip = await her.ok(`GET ${videoUrl}`);
    const [plain] = videoUrl.split(".");
    expect(videoUrl).toBe(`${plain}.${digestOf(clip)}.mp4`);
    for (const older of [plain, clipAddress(plain), `${plain}.${digestOf("an older clip")}.mp4`])
        expect(clip.equals(await her.ok(`GET ${older}`)), older).toBe(true);
});

test("a key is the same for a week, works for one more, and cannot be made up", async () => {
    const { mediaId } = await (await editor()).ok("POST /media?purpose=content", formWith(jpeg));
    const onDay = (day) => vi.spyOn(Date, "now").mockReturnValue((3_000 * 7 + day) * DAY_MS);
    const statusWith = async (key) => (await server.call(`GET /media/${mediaId}?key=${key}`)).status;
    const userId = randomUUID();
    onDay(0);
    const key = mediaKeyFor(server.context, userId);
    expect(await statusWith(key.replace(userId, randomUUID()))).toBe(401);
    onDay(6.9);
    expect(mediaKeyFor(server.context, userId)).toBe(key);
    onDay(13.9);
    expect(await statusWith(key)).toBe(200);
    onDay(14);
    expect(await statusWith(key)).toBe(401);
});

test("what is not a whole JPEG is refused, whatever it is called", async () => {
    const her = await member();
    const large = await picture(900, 900).jpeg().toBuffer();
    const files = [
        await picture(9, 9).png().toBuffer(),
        mp4Of(100),
        Buffer.alloc(0),
        jpeg.subarray(0, 20),
        large.subarray(0, large.length / 2),
    ];
    for (const file of files) expect((await her.call("POST /media", formWith(file))).status).toBe(400);
    for (const body of [formWith(jpeg, "photo"), new FormData(), { file: "x" }, undefined]) {
        expect((await her.call("POST /media", body)).status).toBe(400);
    }
    for (const type of ["multipart/form-data", "multipart/form-data; boundary=x"]) {
        const cut = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
        expect((await her.call("POST /media", cut, { "content-type": type })).status).toBe(400);
    }
    expect(await photosOf(her)).toBe(0);
});

test("a video that is cut short is refused", async () => {
    const { status } = await (
        await editor()
    ).call("POST /media?purpose=content", formWith(mp4Of(500).subarray(0, 400)));
    expect(status).toBe(400);
});

test("a JPEG may have 10 MB and an MP4 50 MB, and not a byte more", async () => {
    const [her, staff] = [await member(), await editor()];
    const jpegOf = (bytes) => formWith(Buffer.concat([jpeg], bytes));
    expect((await her.call("POST /media", jpegOf(MAX_JPEG_BYTES))).status).toBe(200);
    const refused = await her.call("POST /media", jpegOf(MAX_JPEG_BYTES + 1));
    expect([refused.status, refused.body.error.message]).toEqual([413, "A picture can be up to 10 MB."]);

    const asContent = async (form) => (await staff.call("POST /media?purpose=content", form)).status;
    expect(await asContent(jpegOf(MAX_JPEG_BYTES + 1))).toBe(413);
    expect(await asContent(formWith(mp4Of(MAX_MP4_BYTES)))).toBe(200);
    expect(await asContent(formWith(mp4Of(MAX_MP4_BYTES + 1)))).toBe(413);
});

test("a small file that claims absurd dimensions is refused unread", async () => {
    const bomb = Buffer.from(jpeg);
    bomb.writeUInt32BE(0xea60_ea60, bomb.indexOf(Buffer.from([0xff, 0xc0])) + 5);
    const { status, body } = await (await member()).call("POST /media", formWith(bomb));
    expect([status, body.error.message]).toEqual([413, "A picture can have up to 70 megapixels."]);
});

test("a member can keep 2,000 photos", async () => {
    const her = await member();
    const row = () => ({ id: randomUUID(), userId: her.userId, contentType: "image/jpeg", bytes: 1 });
    await server.context.db.insert(media).values(Array.from({ length: MAX_PHOTOS - 1 }, row));
    expect((await her.call("POST /media", formWith(jpeg))).status).toBe(200);
    expect((await her.call("POST /media", formWith(jpeg))).status).toBe(422);
    expect(await photosOf(her)).toBe(MAX_PHOTOS);
});

test("a photo that is on no timeline after a day is removed, and can be uploaded again", async () => {
    const [her, staff] = [await member(), await editor()];
    const key = { "idempotency-key": randomUUID() };
    const upload = async (who, query = "", headers = {}) =>
        (await who.ok(`POST /media${query}`, formWith(jpeg), headers)).mediaId;
    const ids = [await upload(her, "", key), await upload(her), await upload(staff, "?purpose=content")];
    await her.ok("POST /photos", { id: randomUUID(), date: "2020-01-01", pose: "front", mediaId: ids[1] });
    const filesAfter = async (days: number) => {
        await server.setClock(new Date(Date.now() + days * DAY_MS).toISOString());
        await deleteUnattachedPhotos(server.context);
        return ids.map((id) => existsSync(server.context.media.pathOf(id)));
    };
    expect(await filesAfter(0.9)).toEqual([true, true, true]);
    expect(await filesAfter(1.1)).toEqual([false, true, true]);
    expect(await photosOf(her)).toBe(1);
    expect((await her.call(`GET /media/${await upload(her, "", key)}`)).status).toBe(200);
});

test.each([
    ["too large", "file", 413],
    ["under another name", "photo", 400],
])("after a file that is %s, its connection serves the next call", async (_, field, status) => {
    if (!server.app.server.listening) await server.app.listen({ host: "127.0.0.1", port: 0 });
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    const { token } = await member();
    async function send(method: string, path: string, form?: Response) {
        const headers = { authorization: `Bearer ${token}`, ...Object.fromEntries(form?.headers ?? []) };
        const call = request(server.app.listeningOrigin + path, { method, agent, headers });
        call.end(form && Buffer.from(await form.arrayBuffer()));
        // Some clients read the answer only once they have sent everything.
        const [[response]] = await Promise.all([once(call, "response"), once(call, "finish")]);
        return response.resume().statusCode;
    }
    const form = new Response(formWith(Buffer.alloc(2 * MAX_JPEG_BYTES), field));
    expect([await send("POST", "/media", form), await send("GET", "/me")]).toEqual([status, 200]);
    agent.destroy();
});
