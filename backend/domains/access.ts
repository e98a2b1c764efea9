import { entitlement as entitlementSchema, type Entitlement } from "@fitness/core/contract/entitlement";
import type { User } from "@fitness/core/contract/user";
import { Refusal } from "@fitness/core/refusal";
import { hasAccess, LATE_WRITE_DAYS } from "@fitness/core/access/entitlement";
import { DAY_MS, earlier } from "@fitness/core/time/dates";
import { addMs, type Instant } from "@fitness/core/time/instants";
import { and, eq, gt, gte, isNull, lte, or, sql } from "drizzle-orm";
import { columnsFor } from "../database/columns";
import type { Queries } from "../database/database";
import { prepared } from "../database/prepared";
import { accessPeriods } from "../models/access_periods";
import { entitlements } from "../models/entitlements";
import { users } from "../models/users";
import { currentContentVersion } from "./content/version";

export const signedOut = () => new Refusal(401, "signed_out", "Please sign in again.");
export const noAccess = () => new Refusal(402, "no_access", "This needs a subscription or a free trial.");

/** What the gate reads. The content's version comes along, which saves content routes a query. */
export type MemberAccess = Entitlement & { role: User["role"]; contentVersion: number };

const accessQuery = prepared((db) =>
    db
        .select({
            ...columnsFor(entitlements, entitlementSchema),
            role: users.role,
            contentVersion: currentContentVersion,
        })
        .from(users)
        .innerJoin(entitlements, eq(entitlements.userId, users.id))
        .where(eq(users.id, sql.placeholder("userId"))),
);

export async function readAccess(db: Queries, userId: string): Promise<MemberAccess> {
    const [memberAccess] = await accessQuery(db).execute({ userId });
    if (!memberAccess) throw signedOut();
    return memberAccess;
}

export async function hadAccessAt(db: Queries, userId: string, instant: Instant): Promise<boolean> {
    const { startsAt, endsAt } = accessPeriods;
    const running = and(lte(startsAt, instant), or(isNull(endsAt), gt(endsAt, instant)));
    return (await db.$count(accessPeriods, and(eq(accessPeriods.userId, userId), running))) > 0;
}

/** A write from a time when she had access is accepted until 30 days after her access ended. */
export async function acceptsWriteFrom(
    db: Queries,
    userId: string,
    madeAt: Instant,
    now: Instant,
): Promise<boolean> {
    const { endsAt } = accessPeriods;
    const recent = or(isNull(endsAt), gte(endsAt, addMs(now, -LATE_WRITE_DAYS * DAY_MS)));
    const hadAccessLately =
        (await db.$count(accessPeriods, and(eq(accessPeriods.userId, userId), recent))) > 0;
    return hadAccessLately && hadAccessAt(db, userId, madeAt);
}

/** Records a stretch of access. Periods may overlap. */
export async function addAccessPeriod(tx: Queries, userId: string, startsAt: Instant, endsAt: Instant) {
    if (startsAt >= endsAt) return;
    await tx
        .insert(accessPeriods)
        .values({ userId, startsAt, endsAt })
        .onConflictDoUpdate({
            target: [accessPeriods.userId, accessPeriods.startsAt],
            set: { endsAt: sql`greatest(${accessPeriods.endsAt}, excluded.ends_at)` },
        });
}

/**
 * Locks her row and stores the entitlement. The past keeps its periods; from `now` on, this one decides.
 * `since` is when it really began, if the store told us late.
 */
export async function saveEntitlement(
    tx: Queries,
    userId: string,
    entitlement: Entitlement,
    now: Instant,
    since = now,
): Promise<void> {
    const locked = await tx
        .update(users)
        .set({ revision: sql`${users.revision} + 1` })
        .where(eq(users.id, userId))
        .returning({ id: users.id });
    if (locked.length === 0) throw signedOut();

    const { status, expiresAt, trialUsed, willRenew, updatedAt } = entitlement;
    await tx
        .update(entitlements)
        .set({ status, expiresAt, trialUsed, willRenew, updatedAt })
        .where(eq(entitlements.userId, userId));

    const { startsAt, endsAt } = accessPeriods;
    const hers = eq(accessPeriods.userId, userId);
    await tx.delete(accessPeriods).where(and(hers, gte(startsAt, now)));
    // A store may report late that the running period has ended.
    const reportedEnd = sql`case when ${startsAt} < ${expiresAt} then ${expiresAt}::timestamptz end`;
    await tx
        .update(accessPeriods)
        .set({ endsAt: sql`least(${now}::timestamptz, ${reportedEnd})` })
        .where(and(hers, or(isNull(endsAt), gt(endsAt, now))));
    await addAccessPeriod(tx, userId, since, earlier(expiresAt ?? now, now));
    if (hasAccess(entitlement, now)) {
        await tx.insert(accessPeriods).values({ userId, startsAt: now, endsAt: expiresAt });
    }
}
