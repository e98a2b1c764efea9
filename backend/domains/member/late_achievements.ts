import { isReached } from "@fitness/core/points/achievements";
import { grantLateAchievements, lateAchievementsSlice } from "@fitness/core/points/late_achievements";
import { Draft } from "@fitness/core/sync/draft";
import { ALL } from "@fitness/core/contract/selector";
import { tablesOf } from "@fitness/core/sync/tables";
import { localDate } from "@fitness/core/time/zones";
import { randomUUID } from "node:crypto";
import type { Context } from "../context";
import { transactionInHerTurn } from "../turns";
import { lockMember, readMember, type StoredHead } from "./read";
import { saveLocked } from "./save";

async function isAnyDue(context: Context, { user, totals, contentVersion }: StoredHead): Promise<boolean> {
    const { achievementDefs } = await context.content.at(contentVersion);
    const reached = achievementDefs.filter((definition) => isReached(definition, totals));
    if (reached.length === 0) return false;
    const { rows } = await readMember(context.db, user.id, { achievements: ALL });
    const earned = new Set(rows.achievements?.map((badge) => badge.achievementId));
    return reached.some(({ id }) => !earned.has(id));
}

/** Grants the badges that were published after she had reached them. False if there were none. */
export async function catchUpAchievements(context: Context, lastRead: StoredHead): Promise<boolean> {
    if (!(await isAnyDue(context, lastRead))) return false;
    const userId = lastRead.user.id;
    await transactionInHerTurn(context, userId, async (tx) => {
        const head = await lockMember(tx, userId);
        const { user, totals, goalHistory, entitlement, contentVersion } = head;
        const [now, { timezone }] = [context.now(), head.user];
        const today = localDate(now, timezone);
        const content = await context.content.at(contentVersion, tx);
        const slice = lateAchievementsSlice(today);
        const { rows } = await readMember(tx, userId, slice);
        const draft = new Draft({ user, totals, goalHistory, entitlement, tables: tablesOf(rows) }, slice);
        grantLateAchievements(draft, { writeId: randomUUID(), madeAt: now, now, timezone, today, content });
        const { data, changes } = draft.finish();
        await saveLocked(tx, head, { data, changes, route: "POST /sync" });
    });
    return true;
}
