import { DAY_MS } from "@fitness/core/time/dates";
import { instantOf } from "@fitness/core/time/instants";
import { and, desc, eq, gt, inArray, or } from "drizzle-orm";
import { createHash, randomBytes } from "node:crypto";
import type { Context } from "../context";
import { signIns } from "../../models/sign_ins";
import { signedOut } from "../access";
import { signature } from "../signatures";

const UNUSED_DAYS = 180;
/** One more ends the one that has gone unused the longest. */
export const MAX_SIGN_INS = 50;

export interface SignIn {
    userId: string;
    refreshToken: string;
}

const hashOf = (token: string) => createHash("sha256").update(token).digest("base64url");
const nextExpiry = () => instantOf(Date.now() + UNUSED_DAYS * DAY_MS);
const holding = (token: string) =>
    or(eq(signIns.tokenHash, hashOf(token)), eq(signIns.previousHash, hashOf(token)));

export async function startSignIn({ db }: Context, userId: string): Promise<SignIn> {
    const refreshToken = randomBytes(32).toString("base64url");
    await db.insert(signIns).values({ userId, tokenHash: hashOf(refreshToken), expiresAt: nextExpiry() });
    const hers = db.select({ id: signIns.id }).from(signIns).where(eq(signIns.userId, userId));
    await db
        .delete(signIns)
        .where(inArray(signIns.id, hers.orderBy(desc(signIns.expiresAt)).offset(MAX_SIGN_INS)));
    return { userId, refreshToken };
}

/** A token always has the same successor, so repeats agree whichever reply the phone keeps. */
export async function renewSignIn({ db, settings }: Context, presented: string): Promise<SignIn> {
    const refreshToken = signature(settings, "refresh", presented);
    const [renewed] = await db
        .update(signIns)
        .set({ tokenHash: hashOf(refreshToken), previousHash: hashOf(presented), expiresAt: nextExpiry() })
        .where(and(holding(presented), gt(signIns.expiresAt, instantOf(Date.now()))))
        .returning({ userId: signIns.userId });
    if (!renewed) throw signedOut();
    return { userId: renewed.userId, refreshToken };
}

export async function endSignIn({ db }: Context, refreshToken: string): Promise<void> {
    await db.delete(signIns).where(holding(refreshToken));
}
