import { derivedId } from "@fitness/core/ids";
import { MAX_JPEG_BYTES, MAX_MP4_BYTES } from "@fitness/core/limits";
import { Refusal } from "@fitness/core/refusal";
import { opensApp } from "@fitness/core/access/entitlement";
import type { Instant } from "@fitness/core/time/instants";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { Context } from "../context";
import { media } from "../../models/media";
import { users } from "../../models/users";
import { acceptsWriteFrom, noAccess, signedOut, readAccess } from "../access";
import { admit } from "../admission";
import { currentEntitlement } from "../billing/renewals";
import { transactionInHerTurn } from "../turns";
import { cleanJpeg, isJpeg, isMp4, isPng } from "./formats";

export const MAX_PHOTOS = 2_000;
export const MAX_UPLOAD_BYTES = { photo: MAX_JPEG_BYTES, content: MAX_MP4_BYTES };

export interface Upload {
    userId: string;
    purpose: "photo" | "content";
    /** With the same key, a repeat gives the same media id and stores nothing more. */
    idempotencyKey?: string;
    madeAt?: Instant;
}

export function fileTooLarge(purpose: Upload["purpose"]): Refusal {
    const video = purpose === "content" ? `, and a video up to ${MAX_MP4_BYTES / 2 ** 20} MB` : "";
    return new Refusal(413, "too_large", `A picture can be up to ${MAX_JPEG_BYTES / 2 ** 20} MB${video}.`);
}

const keyedId = ({ userId, purpose, idempotencyKey }: Upload) =>
    idempotencyKey ? derivedId("upload", userId, purpose, idempotencyKey) : undefined;

/** Content needs an editor. A photo is judged like any queued write. */
export async function admitUpload(context: Context, upload: Upload): Promise<void> {
    const { userId, purpose, madeAt } = upload;
    if (purpose === "content") return void (await admit(context, userId, "editor"));
    const { status } = await currentEntitlement(context, userId, await readAccess(context.db, userId));
    if (opensApp(status)) return;
    const repeated = keyedId(upload);
    if (repeated && (await context.db.$count(media, eq(media.id, repeated)))) return;
    const now = context.now();
    if (!madeAt || madeAt >= now || !(await acceptsWriteFrom(context.db, userId, madeAt, now)))
        throw noAccess();
}

async function prepare(sent: Buffer, purpose: Upload["purpose"]) {
    if (purpose === "content" && isMp4(sent)) return { contentType: "video/mp4", bytes: sent } as const;
    if (!isJpeg(sent) && !(purpose === "content" && isPng(sent))) {
        const kinds = purpose === "content" ? "a JPEG or PNG picture, or an MP4 video" : "a JPEG picture";
        throw new Refusal(400, "wrong_file_type", `The file must be ${kinds}.`);
    }
    if (sent.length > MAX_JPEG_BYTES) throw fileTooLarge(purpose);
    const bytes = await cleanJpeg(sent, purpose === "photo" ? "3:4" : "as it is");
    return { contentType: "image/jpeg", bytes } as const;
}

/** Stores the file and gives its media id. */
export async function saveUpload(context: Context, upload: Upload, sent: Buffer): Promise<string> {
    const { userId, purpose } = upload;
    const { contentType, bytes } = await prepare(sent, purpose);
    const id = keyedId(upload) ?? randomUUID();
    const ownerId = purpose === "photo" ? userId : null;

    await transactionInHerTurn(context, userId, async (tx) => {
        const [locked] = await tx
            .select({ id: users.id })
            .from(users)
            .where(eq(users.id, userId))
            .for("update");
        if (!locked) throw signedOut();
        const added = await tx
            .insert(media)
            .values({ id, userId: ownerId, contentType, bytes: bytes.length })
            .onConflictDoNothing()
            .returning({ id: media.id });
        if (added.length === 0) return;
        if (ownerId && (await tx.$count(media, eq(media.userId, ownerId))) > MAX_PHOTOS) {
            throw new Refusal(
                422,
                "too_many_photos",
                `You can keep ${MAX_PHOTOS} photos. Delete some to add more.`,
            );
        }
        // Last, and before the commit, so that no row ever names a file that is not there.
        await context.media.save(id, bytes);
    });
    return id;
}
