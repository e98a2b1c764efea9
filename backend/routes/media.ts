import multipart from "@fastify/multipart";
import fastifyStatic from "@fastify/static";
import { writeHeaders } from "@fitness/core/contract/endpoints/writes";
import { found, Refusal } from "@fitness/core/refusal";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { basename, dirname } from "node:path";
import { findMedia } from "../domains/media/files";
import { isMediaKey } from "../domains/media/keys";
import {
    admitUpload,
    fileTooLarge,
    MAX_UPLOAD_BYTES,
    saveUpload,
    type Upload,
} from "../domains/media/uploads";
import { parseInput } from "../middleware/input";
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
        return { mediaId: await saveUpload(context, upload, await readFileField(request, purpose)) };
    });

    route(app, "GET /media/:mediaId", async ({ input: { mediaId, key }, request, reply }) => {
        const byKey = key !== undefined && isMediaKey(context, key);
        const viewerId = byKey && !request.headers.authorization ? undefined : bearerOf(request);
        const { path, contentType, isPhoto } = found(await findMedia(context, mediaId, viewerId), "file");
        return reply
            .type(contentType)
            .header("cache-control", isPhoto ? "private, no-store" : "private, max-age=604800")
            .sendFile(basename(path), dirname(path));
    });
}

/** In a scope of their own, so that no other route accepts multipart. */
export async function mediaRoutes(app: FastifyInstance): Promise<void> {
    await app.register(serveMedia);
}
