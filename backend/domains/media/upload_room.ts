import { Refusal } from "@fitness/core/refusal";
import { placesPerMember } from "../../services/places";

export const MAX_UPLOADS_AT_ONCE = 3;
export const UPLOAD_ROOM_BYTES = 128 * 2 ** 20;
/** Counting a small file as this much also bounds how many wait to be decoded. */
const LEAST_BYTES = 2 * 2 ** 20;

const takePlace = placesPerMember(MAX_UPLOADS_AT_ONCE, "uploads");
let reservedBytes = 0;

/** Reserves this process's memory for a file from before it is read until it is stored, or refuses at once. */
export async function withUploadRoom<Result>(
    userId: string,
    bytes: number,
    work: () => Promise<Result>,
): Promise<Result> {
    const needed = Math.max(bytes, LEAST_BYTES);
    if (reservedBytes + needed > UPLOAD_ROOM_BYTES) {
        throw new Refusal(503, "uploads_busy", "We're receiving many uploads. Please try again shortly.");
    }
    const free = takePlace(userId);
    reservedBytes += needed;
    try {
        return await work();
    } finally {
        reservedBytes -= needed;
        free();
    }
}
