import type { PointsEvent } from "../contract/activity";
import { derivedId } from "../ids";
import type { Draft } from "../sync/draft";
import { ALL, type Slice } from "../sync/slice";
import { isReached } from "./achievements";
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

/** The only way that points change, so the total is always the sum of the events. */
export function pay(draft: Draft, { writeId }: WriteContext, event: Omit<PointsEvent, "id">): void {
    if (event.amount === 0) return;
    // The totals keep ids apart even if a client reuses a write's id long after the server forgot it.
    const id = derivedId(writeId, event.reason, event.refId, draft.head.totals.points);
    draft.put("pointsEvents", { id, ...event });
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

/** Goes round until none is due, since one badge's reward can earn the next. */
export function grantAchievements(
    draft: Draft,
    context: WriteContext,
    date: PlainDate,
    earnedAt: Instant,
): void {
    const nextDue = () =>
        context.content.achievementDefs.find(
            (definition) =>
                isReached(definition, draft.head.totals) && !draft.get("achievements", definition.id),
        );
    for (let due = nextDue(); due; due = nextDue()) {
        const { id: achievementId, title, description, rewardPoints } = due;
        draft.put("achievements", {
            achievementId,
            title,
            description,
            rewardPoints,
            date,
            earnedAt,
            announced: false,
        });
        pay(draft, context, {
            reason: "achievement",
            amount: rewardPoints,
            refId: achievementId,
            title,
            date,
            createdAt: earnedAt,
        });
    }
}
