import { TRIAL_REMINDER_DAYS } from "@fitness/core/access/plans";
import { DAY_MS } from "@fitness/core/time/dates";
import { addMs, type Instant } from "@fitness/core/time/instants";
import { and, eq, gt, isNull, lte, or, sql } from "drizzle-orm";
import { setTimeout as wait } from "node:timers/promises";
import { entitlements } from "../../models/entitlements";
import { users } from "../../models/users";
import type { Context } from "../context";
import { trialMail } from "./trial_mail";

const LOOK_EVERY_MS = 60_000;
/** Far longer than a mail can take. If a process dies while it holds one, another sends it after this. */
const HOLD_MS = 10 * 60_000;

const { userId, status, willRenew, expiresAt, remindedAt, reminderHeldUntil } = entitlements;

/** Takes one reminder that is due, so that no other process sends it. Those that have failed come last. */
async function holdNext({ db }: Context, now: Instant) {
    const isDue = and(
        sql`${status} = 'trial'`,
        eq(willRenew, true),
        gt(expiresAt, now),
        lte(expiresAt, addMs(now, TRIAL_REMINDER_DAYS * DAY_MS)),
        isNull(remindedAt),
        or(isNull(reminderHeldUntil), lte(reminderHeldUntil, now)),
    );
    return db.transaction(async (tx) => {
        const [due] = await tx
            .select({ userId, endsAt: expiresAt, email: users.email, timezone: users.timezone })
            .from(entitlements)
            .innerJoin(users, eq(users.id, userId))
            .where(isDue)
            .orderBy(sql`${reminderHeldUntil} nulls first`, expiresAt)
            .limit(1)
            .for("no key update", { of: entitlements, skipLocked: true });
        if (!due?.endsAt) return undefined;
        await tx
            .update(entitlements)
            .set({ reminderHeldUntil: addMs(now, HOLD_MS) })
            .where(eq(userId, due.userId));
        return { ...due, endsAt: due.endsAt };
    });
}

/** Mails each member whose trial will renew within two days. It rejects at the first mail that does not go. */
export async function remindOfTrials(context: Context, stop?: AbortSignal): Promise<void> {
    const { db, mail, now } = context;
    while (!stop?.aborted) {
        const trial = await holdNext(context, now());
        if (!trial) return;
        const hers = eq(userId, trial.userId);
        try {
            await mail.send(trialMail(trial, now()));
        } catch (error) {
            await db.update(entitlements).set({ reminderHeldUntil: now() }).where(hers);
            throw error;
        }
        await db.update(entitlements).set({ remindedAt: now() }).where(hers);
    }
}

/** Looks now and then every minute. Stopping waits for a mail under way to be recorded, so that it goes once. */
export function keepRemindingOfTrials(context: Context, onFailure: (error: unknown) => void) {
    const stopper = new AbortController();
    const { signal } = stopper;
    async function run(): Promise<void> {
        while (!signal.aborted) {
            await remindOfTrials(context, signal).catch(onFailure);
            await wait(LOOK_EVERY_MS, undefined, { signal }).catch(() => undefined);
        }
    }
    const running = run();
    return function stop(): Promise<void> {
        stopper.abort();
        return running;
    };
}
