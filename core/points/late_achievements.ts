// For a badge that an editor publishes, or makes easier, after she has reached it.
import type { AchievementDef } from "../contract/content";
import type { Draft } from "../sync/draft";
import { ALL } from "../contract/selector";
import { joinSlices, type Slice } from "../sync/slice";
import type { WriteContext } from "../sync/write_rule";
import { byTime, later, type PlainDate } from "../time/dates";
import { byEndOfDay } from "../time/zones";
import { dayStreakReached } from "./achievements";
import { dueAchievements, grant, grantAchievements, pointsSlice } from "./ledger";

/** It takes her whole history, so only the server runs this, and only when a badge is due. */
export function lateAchievementsSlice(today: PlainDate): Slice {
    return joinSlices(pointsSlice(today), { days: ALL, dayRuns: ALL, bodyEntries: ALL, pointsEvents: ALL });
}

type Gain = { date: PlainDate; amount: number };

function gainsOf(draft: Draft, metric: Exclude<AchievementDef["metric"], "streak">): Gain[] {
    switch (metric) {
        case "workouts":
            return draft.rows("days").map(({ date, workouts }) => ({ date, amount: workouts }));
        case "weighIns":
            return draft
                .rows("bodyEntries")
                .map(({ date, weightKg }) => ({ date, amount: weightKg ? 1 : 0 }));
        case "points":
            // What was taken back goes first, so that it never counts towards its day.
            return draft.rows("pointsEvents").sort((a, b) => a.amount - b.amount);
    }
}

function dayReached(draft: Draft, { metric, threshold }: AchievementDef): PlainDate | undefined {
    if (metric === "streak") return dayStreakReached(draft.rows("dayRuns"), threshold);
    let total = 0;
    return gainsOf(draft, metric)
        .sort(byTime((gain) => gain.date))
        .find(({ amount }) => (total += amount) >= threshold)?.date;
}

/** Each is dated by the day that reached it. Its reward is paid today, so a past week's ranks stay as they were. */
export function grantLateAchievements(draft: Draft, context: WriteContext): void {
    const { today, now, timezone } = context;
    for (const due of dueAchievements(draft, context)) {
        const date = later(dayReached(draft, due) ?? today, draft.head.user.firstDay);
        const earned = { date, at: byEndOfDay(now, date, timezone) };
        grant(draft, context, due, earned, { date: today, at: now });
    }
    grantAchievements(draft, context, today, now);
}
