import type { LeaderboardPeriod } from "@fitness/core/content_kinds";
import type { Leaderboard } from "@fitness/core/contract/endpoints/leaderboard";
import {
    ALL_TIME,
    LEADERBOARD_ROWS,
    leaderboardWeek,
    leaderboardWeekEnd,
} from "@fitness/core/points/leaderboard";
import type { Context } from "./context";
import type { Database } from "../database/database";

// Counting everyone ahead of her costs more the more members there are. So her rank is what the nearest
// mark says, plus the moves past that mark since it was laid, plus the scores between it and hers.
// That sum is exact however old the marks are. Laying them again only keeps its last two parts short.

const MARK_EVERY = 250;
export const MAX_MOVES = 2_000;
const MARKING_LOCK = 7_114_002;

/** A member with no score sorts at 0, behind everyone who has a point. */
const BOARD = {
    name: "leaderboard",
    text: `select her.points, her.listed, moved.moves, near.counted,
               coalesce(mark.ahead + moved.past_mark, 0) + near.counted + 1 as rank,
               (select coalesce(json_agg(json_build_object('nickname', nickname, 'points', points)
                                         order by sort_key), '[]')
                from (select (select nickname from users where id = user_id), points, sort_key from scores
                      where period = $2 and listed order by sort_key limit ${LEADERBOARD_ROWS}) top) as top
           from (select coalesce(max(points), 0) as points, coalesce(max(sort_key), 0) as sort_key,
                        coalesce(bool_or(listed), false) as listed
                 from scores where user_id = $1 and period = $2) her
           left join lateral (select sort_key, ahead from rank_marks
                              where period = $2 and sort_key <= her.sort_key
                              order by sort_key desc limit 1) mark on true,
           lateral (select count(*) as moves,
                           coalesce(sum(change) filter (where sort_key < mark.sort_key), 0) as past_mark
                    from rank_moves where period = $2) moved,
           lateral (select count(*) as counted from scores
                    where period = $2 and listed
                      and sort_key >= coalesce(mark.sort_key, '-infinity') and sort_key < her.sort_key) near`,
};

const TAKE_TURN = { name: "marking_turn", text: `select pg_try_advisory_xact_lock(${MARKING_LOCK}) as mine` };

/** The board being marked, and past weeks. A board with neither marks nor moves is counted from its top. */
const FORGOTTEN = `period = $1 or period not in ('${ALL_TIME}', $2)`;

const CLEAR_MARKS = { name: "clear_rank_marks", text: `delete from rank_marks where ${FORGOTTEN}` };

/** One statement, so the moves that it deletes are exactly those that its marks include. */
const LAY_MARKS = {
    name: "lay_rank_marks",
    text: `with included as (delete from rank_moves where ${FORGOTTEN})
           insert into rank_marks (period, sort_key, ahead)
           select $1, sort_key, ahead
           from (select sort_key, row_number() over (order by sort_key rows unbounded preceding) - 1 as ahead
                 from scores where period = $1 and listed) ranked
           where ahead % ${MARK_EVERY} = 0`,
};

type Board = Leaderboard["me"] & {
    top: { nickname: string; points: number }[];
    moves: number;
    counted: number;
};

/** Does nothing while another process is at it. Neither readers nor writers wait for it. */
function layMarks(db: Database, board: string, week: string): Promise<void> {
    return db.transaction(async (tx) => {
        const [turn] = await tx.run<{ mine: boolean }>(TAKE_TURN);
        if (!turn?.mine) return;
        await tx.run(CLEAR_MARKS, [board, week]);
        await tx.run(LAY_MARKS, [board, week]);
    });
}

export async function leaderboardOf(
    context: Context,
    userId: string,
    period: LeaderboardPeriod,
): Promise<Leaderboard> {
    const now = context.now();
    const week = leaderboardWeek(now);
    const board = period === ALL_TIME ? ALL_TIME : week;
    const [{ top, moves, counted, ...me }] = (await context.db.run<Board>(BOARD, [userId, board])) as [Board];
    if (moves > MAX_MOVES || counted > MARK_EVERY + MAX_MOVES) await layMarks(context.db, board, week);
    return {
        items: top.map((row, ahead) => ({ rank: ahead + 1, ...row })),
        me,
        endsAt: period === ALL_TIME ? null : leaderboardWeekEnd(now),
    };
}
