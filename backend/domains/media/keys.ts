import { DAY_MS } from "@fitness/core/time/dates";
import { timingSafeEqual } from "node:crypto";
import type { Context } from "../context";
import { signature } from "../signatures";

const thisWeek = () => Math.floor(Date.now() / (7 * DAY_MS));

function keyOf({ settings }: Context, userId: string, week: number): string {
    return `${userId}.${signature(settings, "media", `${userId} ${week}`)}`;
}

/** Opens content media, never a photo. It stays the same for a week, so caches hit, and works for one more. */
export function mediaKeyFor(context: Context, userId: string): string {
    return keyOf(context, userId, thisWeek());
}

/** The member whom the key was made for, if it is genuine and still works. */
export function holderOfKey(context: Context, key: string): string | undefined {
    const [userId = ""] = key.split(".");
    const given = Buffer.from(key);
    const works = [thisWeek(), thisWeek() - 1]
        .map((week) => Buffer.from(keyOf(context, userId, week)))
        .some((valid) => valid.length === given.length && timingSafeEqual(valid, given));
    return works ? userId : undefined;
}
