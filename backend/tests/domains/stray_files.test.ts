import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { existsSync, utimesSync, writeFileSync } from "node:fs";
import { afterEach, expect, test, vi } from "vitest";
import { deleteStrayFiles } from "../../domains/media/stray_files";
import { media } from "../../models/media";
import { testServer } from "../support/server";
import { formWith, picture } from "../support/uploads";

const server = testServer();
const jpeg = await picture(30, 40).jpeg().toBuffer();
const sweep = () => deleteStrayFiles(server.context);
const pathOf = (id) => server.context.media.pathOf(id);

/** A photo as a restored backup leaves it: the file is there, and its row is not. */
async function strayPhoto() {
    const her = await server.signIn({ status: "active" });
    const key = { "idempotency-key": randomUUID() };
    const upload = () => her.ok("POST /media", formWith(jpeg), key);
    const { mediaId } = await upload();
    await server.context.db.delete(media).where(eq(media.id, mediaId));
    return { mediaId, upload };
}

afterEach(() => vi.restoreAllMocks());

test("a file that no row names is removed, by two sweeps at once too, and leaves no row", async () => {
    const { mediaId } = await strayPhoto();
    await Promise.all([sweep(), sweep()]);
    expect(existsSync(pathOf(mediaId))).toBe(false);
    expect(await server.context.db.$count(media, eq(media.id, mediaId))).toBe(0);
});

test("a file that is uploaded again while the sweep looks at it stays", async () => {
    const { mediaId, upload } = await strayPhoto();
    const { savedAt } = server.context.media;
    const look = vi.spyOn(server.context.media, "savedAt");
    look.mockImplementationOnce((id) => savedAt(id).finally(upload));
    await sweep();
    expect(look).toHaveBeenCalledWith(mediaId);
    expect(existsSync(pathOf(mediaId))).toBe(true);
});

test("a file that is written but not yet committed stays", async () => {
    const { mediaId, upload } = await strayPhoto();
    const { save } = server.context.media;
    let sweeping;
    vi.spyOn(server.context.media, "save").mockImplementationOnce(async (id, bytes) => {
        await save(id, bytes);
        sweeping = sweep();
    });
    await upload();
    await sweeping;
    expect(existsSync(pathOf(mediaId))).toBe(true);
});

test("a file from before this database began stays", async () => {
    const { mediaId } = await strayPhoto();
    utimesSync(pathOf(mediaId), 0, 0);
    await sweep();
    expect(existsSync(pathOf(mediaId))).toBe(true);
});

test("a file that the server did not write stays", async () => {
    const notes = `${pathOf((await strayPhoto()).mediaId)}.txt`;
    writeFileSync(notes, "");
    await sweep();
    expect(existsSync(notes)).toBe(true);
});
