import type { LeaderboardPeriod } from "@fitness/core/content_kinds";
import type { Leaderboard } from "@fitness/core/contract/endpoints/leaderboard";
import {
    ALL_TIME,
    LEADERBOARD_ROWS,
    leaderboardWeek,
    leaderboardWeekEnd,
} from "@fitness/core/points/leaderboard";
import { and, eq, lt, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { jsonFields, jsonList } from "../database/json";
import { prepared } from "../database/prepared";
import { scores } from "../models/scores";
import { users } from "../models/users";
import { signedOut } from "./access";
import type { Context } from "./context";

const boardQuery = prepared((db) => {
    const board = sql.placeholder("board");
    // `listed` stands alone, as it does in the index, or PostgreSQL would not use that index.
    const onBoard = and(eq(scores.period, board), sql`${scores.listed}`);
    const top = db
        .select(jsonFields({ nickname: users.nickname, points: scores.points }))
        .from(scores)
        .innerJoin(users, eq(users.id, scores.userId))
        .where(onBoard)
        .orderBy(scores.sortKey)
        .limit(LEADERBOARD_ROWS);

    const hers = alias(scores, "hers");
    // A member with no score sorts at 0, behind everyone who has a point.
    const aheadOfHer = lt(scores.sortKey, sql`coalesce(${hers.sortKey}, 0)`);
    return db
        .select({
            top: jsonList<{ nickname: string; points: number }>(top),
            membersAhead: db.$count(scores, and(onBoard, aheadOfHer)),
            points: hers.points,
            listed: hers.listed,
        })
        .from(users)
        .leftJoin(hers, and(eq(hers.userId, users.id), eq(hers.period, board)))
        .where(eq(users.id, sql.placeholder("userId")));
});

export async function leaderboardOf(
    context: Context,
    userId: string,
    period: LeaderboardPeriod,
): Promise<Leaderboard> {
    const now = context.now();
    const board = period === ALL_TIME ? ALL_TIME : leaderboardWeek(now);
    const [found] = await boardQuery(context.db).execute({ userId, board });
    if (!found) throw signedOut();
    return {
        items: found.top.map((row, ahead) => ({ rank: ahead + 1, ...row })),
        me: { rank: found.membersAhead + 1, points: found.points ?? 0, listed: found.listed ?? false },
        endsAt: period === ALL_TIME ? null : leaderboardWeekEnd(now),
    };
}
