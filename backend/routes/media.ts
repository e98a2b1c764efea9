import multipart from "@fastify/multipart";
import fastifyStatic from "@fastify/static";
import { writeHeaders } from "@fitness/core/contract/endpoints/writes";
import { found, Refusal } from "@fitness/core/refusal";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { basename, dirname } from "node:path";
import { admitToVideo } from "../domains/admission";
import { findMedia, type MediaFile } from "../domains/media/files";
import { withUploadRoom } from "../domains/media/upload_room";
import {
    admitUpload,
    fileTooLarge,
    MAX_UPLOAD_BYTES,
    saveUpload,
    type Upload,
} from "../domains/media/uploads";
import { parseInput } from "../middleware/input";
import { findKeyHolder } from "../middleware/media_key";
import { bearerOf } from "../middleware/sign_in";
import { route } from "./route";

async function readFileField(request: FastifyRequest, purpose: Upload["purpose"]): Promise<Buffer> {
    try {
        const limits = { fileSize: MAX_UPLOAD_BYTES[purpose], files: 1, parts: 10, fieldSize: 1_000 };
        const part = await request.file({ limits });
        if (part?.fieldname === "file") {
            // Without this, the refusal would wait for the end of a file of any size.
            part.file.once("limit", () => part.file.destroy());
            const bytes = await part
                .toBuffer()
                .catch((error) => (part.file.truncated ? undefined : Promise.reject(error)));
            if (bytes && !part.file.truncated) return bytes;
            throw fileTooLarge(purpose);
        }
    } catch (error) {
        if (error instanceof Refusal) throw error;
    } finally {
        // What is left unread would stall the sender, and the next call on this connection.
        request.raw.unpipe().resume();
    }
    throw new Refusal(400, "invalid", "Send one file as the multipart field named file.");
}

const isVideo = (file: MediaFile) => file.contentType === "video/mp4";

/** A video is kept for a day, which sees a workout through a lapse and no further. */
function cachingOf(file: MediaFile): string {
    if (file.isPhoto) return "private, no-store";
    return `private, max-age=${(isVideo(file) ? 1 : 7) * 86_400}`;
}

async function serveMedia(app: FastifyInstance): Promise<void> {
    const { context } = app;
    await app.register(multipart);
    await app.register(fastifyStatic, { serve: false, contentType: false, cacheControl: false });

    route(app, "POST /media", async ({ input: { purpose }, userId, request }) => {
        const headers = parseInput(writeHeaders, request.headers);
        const upload = {
            userId,
            purpose,
            idempotencyKey: headers["idempotency-key"],
            madeAt: headers["x-made-at"],
        };
        await admitUpload(context, upload);
        const bytes = Math.min(
            Number(request.headers["content-length"] ?? Infinity),
            MAX_UPLOAD_BYTES[purpose],
        );
        const save = async () => saveUpload(context, upload, await readFileField(request, purpose));
        return { mediaId: await withUploadRoom(userId, bytes, save) };
    });

    route(app, "GET /media/:mediaId", async ({ input: { mediaId }, request, reply }) => {
        const keyHolder = request.headers.authorization ? undefined : findKeyHolder(request);
        const viewerId = keyHolder ?? bearerOf(request);
        // A key never opens a photo, not even its holder's.
        const file = found(await findMedia(context, mediaId, keyHolder ? undefined : viewerId), "file");
        if (isVideo(file)) await admitToVideo(context, viewerId);
        return reply
            .type(file.contentType)
            .header("cache-control", cachingOf(file))
            .sendFile(basename(file.path), dirname(file.path));
    });
}

/** In a scope of their own, so that no other route accepts multipart. */
export async function mediaRoutes(app: FastifyInstance): Promise<void> {
    await app.register(serveMedia);
}
