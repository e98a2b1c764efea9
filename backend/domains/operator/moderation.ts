import { eq, sql } from "drizzle-orm";
import { randomInt } from "node:crypto";
import { users } from "../../models/users";
import type { Context } from "../context";
import { performWrite } from "../member/write";

/**
 * Gives her a neutral nickname, since having none would mean Onboarding. It goes in as a write made now, so a
 * change that still waits on a phone gives way to it.
 */
export async function resetNickname(
    context: Context,
    member: { id: string; nickname: string | null },
): Promise<string> {
    if (member.nickname === null) throw new Error("She has not chosen a nickname yet.");
    const nickname = `member${randomInt(10_000_000, 100_000_000)}`;
    await performWrite(context, member.id, { route: "PATCH /me", input: { nickname } });
    return nickname;
}

/** Lifting the bar does not list her: joining is her own choice. */
export async function setLeaderboardBar({ db }: Context, userId: string, barred: boolean): Promise<void> {
    await db
        .update(users)
        .set({
            leaderboardBarred: barred,
            ...(barred && { leaderboardOptIn: false }),
            revision: sql`${users.revision} + 1`,
        })
        .where(eq(users.id, userId));
}
