import type { PointsEvent } from "../contract/activity";
import type { AchievementDef } from "../contract/content";
import { derivedId } from "../ids";
import type { Draft } from "../sync/draft";
import { ALL } from "../contract/selector";
import type { Slice } from "../sync/slice";
import { dayStreakReached, isReached } from "./achievements";
import { ALL_TIME, leaderboardWeek } from "./leaderboard";
import { addDays, later, MONDAY, startOfWeek, type PlainDate } from "../time/dates";
import type { Instant } from "../time/instants";
import type { WriteContext } from "../sync/write_rule";

/** The rows that paying needs, for points earned on `date` or later. */
export function pointsSlice(date: PlainDate): Slice {
    // Two days cover the gap between any local date and UTC's.
    const weeks = { period: { from: startOfWeek(addDays(date, -2), MONDAY), to: "2999" } };
    return { scores: [{ where: { period: [ALL_TIME] } }, { where: weeks }], achievements: ALL };
}

type Payment = Omit<PointsEvent, "id" | "sequence" | "cause" | "steps"> &
    Partial<Pick<PointsEvent, "cause" | "steps">>;

/** The only way that points change, so the total is always the sum of the events. */
export function pay(draft: Draft, { writeId }: WriteContext, event: Payment): void {
    if (event.amount === 0) return;
    // The totals keep ids apart even if a client reuses a write's id long after the server forgot it.
    const id = derivedId(writeId, event.reason, event.refId, draft.head.totals.points);
    draft.addToTotal("pointsEvents", 1);
    const sequence = draft.head.totals.pointsEvents;
    draft.put("pointsEvents", { id, sequence, cause: null, steps: null, ...event });
    draft.addToTotal("points", event.amount);
    for (const period of [ALL_TIME, leaderboardWeek(event.createdAt)]) {
        const score = draft.get("scores", period);
        draft.put("scores", {
            period,
            points: (score?.points ?? 0) + event.amount,
            reachedAt: later(score?.reachedAt ?? event.createdAt, event.createdAt),
        });
    }
}

/** The badges that she has reached and does not have. */
export function dueAchievements(draft: Draft, { content }: WriteContext): AchievementDef[] {
    return content.achievementDefs.filter(
        (definition) => isReached(definition, draft.head.totals) && !draft.get("achievements", definition.id),
    );
}

type Moment = { date: PlainDate; at: Instant };

export function grant(
    draft: Draft,
    context: WriteContext,
    { id: achievementId, title, description, rewardPoints }: AchievementDef,
    earned: Moment,
    paid = earned,
): void {
    draft.put("achievements", {
        achievementId,
        title,
        description,
        rewardPoints,
        date: earned.date,
        earnedAt: earned.at,
        announced: false,
    });
    pay(draft, context, {
        reason: "achievement",
        amount: rewardPoints,
        refId: achievementId,
        title,
        date: paid.date,
        createdAt: paid.at,
    });
}

/**
 * Goes round until none is due, since one badge's reward can earn the next. `date` is the day that earned
 * them. A streak badge takes its day from her runs, since a late day can join two of them.
 */
export function grantAchievements(draft: Draft, context: WriteContext, date: PlainDate, at: Instant): void {
    for (let due; (due = dueAchievements(draft, context)[0]);) {
        const streakDay = due.metric === "streak" && dayStreakReached(draft.rows("dayRuns"), due.threshold);
        grant(draft, context, due, { date: streakDay || date, at });
    }
}
