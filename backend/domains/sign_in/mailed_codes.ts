import { SIGN_IN_CODE_MINUTES } from "@fitness/core/limits";
import { Refusal } from "@fitness/core/refusal";
import { DAY_MS } from "@fitness/core/time/dates";
import { addMs, msBetween, type Instant } from "@fitness/core/time/instants";
import { and, eq, gt, sql } from "drizzle-orm";
import { randomInt } from "node:crypto";
import type { Context, SignInCodes } from "../context";
import type { Queries } from "../../database/database";
import { signInCodes } from "../../models/sign_in_codes";
import { signature } from "../signatures";

const CODE_LIMITS = { minutes: SIGN_IN_CODE_MINUTES, tries: 5, perHour: 5, perDay: 15 };
const HOUR_MS = 3_600_000;

export const wrongCode = () =>
    new Refusal(401, "wrong_code", "That code is wrong or has expired. Check it, or ask for a new one.");

function requireRoom(sentToday: Instant[], now: Instant): void {
    const lastHour = sentToday.filter((sent) => msBetween(sent, now) < HOUR_MS);
    if (sentToday.length < CODE_LIMITS.perDay && lastHour.length < CODE_LIMITS.perHour) return;
    const when = sentToday.length < CODE_LIMITS.perDay ? "in an hour" : "tomorrow";
    throw new Refusal(429, "too_many_codes", `We've sent that address many codes. Please try again ${when}.`);
}

/** Replaces the address's code, and returns its row as it was. */
async function storeCode(tx: Queries, emailHash: string, codeHash: string, now: Instant) {
    const blank = { emailHash, codeHash: "", expiresAt: now, tries: 0, sentAt: [] };
    // The upsert locks the row, so the limits hold across processes.
    const [before = blank] = await tx
        .insert(signInCodes)
        .values(blank)
        .onConflictDoUpdate({ target: signInCodes.emailHash, set: { emailHash } })
        .returning();
    const sentToday = before.sentAt.filter((sent) => msBetween(sent, now) < DAY_MS);
    requireRoom(sentToday, now);
    await tx
        .update(signInCodes)
        .set({
            codeHash,
            expiresAt: addMs(now, CODE_LIMITS.minutes * 60_000),
            tries: 0,
            sentAt: [...sentToday, now],
        })
        .where(eq(signInCodes.emailHash, emailHash));
    return before;
}

function hashes({ settings }: Context, email: string, code: string) {
    return {
        emailHash: signature(settings, "address", email),
        codeHash: signature(settings, "code", `${email} ${code}`),
    };
}

async function send(context: Context, email: string): Promise<void> {
    const { db, mail, settings } = context;
    const reviewerCode = settings.reviewer?.email === email ? settings.reviewer.code : undefined;
    const code = reviewerCode ?? String(randomInt(1_000_000)).padStart(6, "0");
    const { emailHash, codeHash } = hashes(context, email, code);
    const before = await db.transaction((tx) => storeCode(tx, emailHash, codeHash, context.now()));
    if (reviewerCode) return;
    try {
        await mail.send({
            to: email,
            subject: `Your sign-in code is ${code}`,
            text: `Your sign-in code is ${code}. It works once, for ${CODE_LIMITS.minutes} minutes.\n\nIf you didn't ask for it, you can ignore this message.`,
        });
    } catch (error) {
        // An unsent code neither counts against her nor spoils the one she has, unless it was guessed at.
        await db
            .update(signInCodes)
            .set(before)
            .where(
                and(
                    eq(signInCodes.emailHash, emailHash),
                    eq(signInCodes.codeHash, codeHash),
                    eq(signInCodes.tries, 0),
                ),
            );
        throw error;
    }
}

async function redeem(context: Context, email: string, code: string): Promise<void> {
    const { emailHash, codeHash } = hashes(context, email, code);
    const hers = eq(signInCodes.emailHash, emailHash);
    const [tried] = await context.db
        .update(signInCodes)
        .set({ tries: sql`least(${signInCodes.tries}, ${CODE_LIMITS.tries}) + 1` })
        .where(and(hers, gt(signInCodes.expiresAt, context.now())))
        .returning({ tries: signInCodes.tries });
    if (!tried) throw wrongCode();
    if (tried.tries > CODE_LIMITS.tries) {
        throw new Refusal(429, "too_many_tries", "That was too many tries. Please ask for a new code.");
    }
    const used = await context.db
        .delete(signInCodes)
        .where(and(hers, eq(signInCodes.codeHash, codeHash)))
        .returning({ tries: signInCodes.tries });
    if (used.length === 0) throw wrongCode();
}

/** Neither call looks at accounts, so neither can show whether an address has one. */
export const mailedCodes: SignInCodes = { send, redeem };
