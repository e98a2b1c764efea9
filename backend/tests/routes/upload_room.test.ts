import { MAX_JPEG_BYTES } from "@fitness/core/limits";
import { request } from "node:http";
import sharp from "sharp";
import { afterEach, beforeAll, expect, test, vi } from "vitest";
import { cleanJpeg } from "../../domains/media/formats";
import { MAX_UPLOADS_AT_ONCE, UPLOAD_ROOM_BYTES, withUploadRoom } from "../../domains/media/upload_room";
import { testServer } from "../support/server";
import { formWith, picture } from "../support/uploads";

const server = testServer({ settings: { logLevel: "silent" } });
const member = () => server.signIn({ status: "active" });
const jpeg = await picture(30, 40).jpeg().toBuffer();
const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });
const stalled = [];

/** Begins uploads of 10 MB that never end. The list that it gives fills with the refusals' statuses and codes. */
function stall(senders) {
    const refusals = [];
    for (const { token } of senders) {
        const headers = {
            authorization: `Bearer ${token}`,
            "content-type": "multipart/form-data; boundary=x",
            "content-length": MAX_JPEG_BYTES,
        };
        const call = request(`${server.app.listeningOrigin}/media`, { method: "POST", headers });
        call.on("error", () => undefined).on("response", async (response) => {
            const { error } = JSON.parse(Buffer.concat(await response.toArray()).toString());
            refusals.push(`${response.statusCode} ${error.code}`);
        });
        call.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc');
        stalled.push(call);
    }
    return refusals;
}

async function hangUp() {
    for (const call of stalled.splice(0)) call.destroy();
    await eventually(() => withUploadRoom("nobody", UPLOAD_ROOM_BYTES, async () => undefined));
}

beforeAll(() => server.app.listen({ host: "127.0.0.1", port: 0 }));
afterEach(hangUp);

test("one member's stalled uploads take three places, and another member still uploads", async () => {
    const refusals = stall(Array(12).fill(await member()));
    await eventually(() =>
        expect(refusals).toEqual(Array(12 - MAX_UPLOADS_AT_ONCE).fill("429 too_many_at_once")),
    );
    expect((await (await member()).call("POST /media", formWith(jpeg))).status).toBe(200);
});

test("uploads past the room of the process are refused before they are read", async () => {
    const refusals = stall(await Promise.all(Array.from({ length: 15 }, member)));
    const fitting = Math.floor(UPLOAD_ROOM_BYTES / MAX_JPEG_BYTES);
    await eventually(() => expect(refusals).toEqual(Array(15 - fitting).fill("503 uploads_busy")));
});

test("hanging up frees her places", async () => {
    const her = await member();
    const refusals = stall(Array(MAX_UPLOADS_AT_ONCE + 1).fill(her));
    await eventually(() => expect(refusals).toHaveLength(1));
    await hangUp();
    expect((await her.call("POST /media", formWith(jpeg))).status).toBe(200);
});

test("a progressive CMYK picture may have only 50 megapixels", async () => {
    const cmyk = await picture(30, 40).toColourspace("cmyk").jpeg({ progressive: true }).toBuffer();
    const heightAt = cmyk.indexOf(Buffer.from([0xff, 0xc2])) + 5;
    cmyk.writeUInt16BE(5_001, heightAt);
    cmyk.writeUInt16BE(10_000, heightAt + 2);
    await expect(cleanJpeg(cmyk, "3:4")).rejects.toThrow("up to 50 megapixels");
});

test("pictures are decoded one at a time", async ({ onTestFinished }) => {
    const { toBuffer } = sharp.prototype;
    let [running, most] = [0, 0];
    const decode = vi.spyOn(sharp.prototype, "toBuffer").mockImplementation(function () {
        most = Math.max(most, ++running);
        return toBuffer.call(this).finally(() => running--);
    });
    onTestFinished(() => decode.mockRestore());
    await Promise.all(Array.from({ length: 12 }, () => cleanJpeg(jpeg, "3:4")));
    expect(most).toBe(1);
});
