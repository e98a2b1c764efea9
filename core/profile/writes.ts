import { dayRunsFrom } from "../contract/tables";
import type { Settings } from "../contract/user";
import { judgeDay, judgeWeek } from "../points/goal_days";
import { grantAchievements, pointsSlice } from "../points/ledger";
import type { Draft } from "../sync/draft";
import { profileReply } from "../sync/replies";
import { joinSlices } from "../sync/slice";
import { Refusal } from "../refusal";
import { freshGoalHistory, JUDGED_GOALS, withGoalChange } from "../points/goals";
import { streakSlice } from "../points/streak";
import { earlier, later, startOfWeek } from "../time/dates";
import { localDate } from "../time/zones";
import { NO_METRICS, putBodyEntry } from "../body/writes";
import type { WriteContext, WriteRule, WriteRules } from "../sync/write_rule";

/** A change of zone moves the write into that zone. */
function inNewZone(context: WriteContext, timezone = context.timezone): WriteContext {
    return { ...context, timezone, today: localDate(context.madeAt, timezone) };
}

function applyLatest(draft: Draft, settings: Partial<Settings>, context: WriteContext): void {
    const latest = Object.entries(settings).filter(([field, value]) => {
        const agrees = JSON.stringify(value) === JSON.stringify(draft.head.user[field as keyof Settings]);
        return value !== undefined && draft.claimIfLatest(`user:${field}`, context, { agrees });
    });
    draft.head = { ...draft.head, user: { ...draft.head.user, ...Object.fromEntries(latest) } };
}

/** A change that arrives late was in force from when it was made, so the days since are judged by it. */
function changeGoals(draft: Draft, settings: Partial<Settings>, context: WriteContext): void {
    const { today, madeAt } = context;
    const goalHistory = { ...draft.head.goalHistory };
    for (const goal of JUDGED_GOALS) {
        const value = settings[goal];
        if (value) goalHistory[goal] = withGoalChange(goalHistory[goal], { date: today, at: madeAt, value });
    }
    draft.head = { ...draft.head, goalHistory };

    const totalsBefore = draft.head.totals;
    const days = draft.rows("days").filter((day) => day.date >= startOfWeek(today));
    for (const day of days.filter(({ date }) => date >= today)) {
        judgeDay(draft, context, day, later(madeAt, day.syncedAt ?? madeAt));
    }
    for (const monday of new Set(days.map((day) => startOfWeek(day.date)))) judgeWeek(draft, monday);
    if (draft.head.totals !== totalsBefore) grantAchievements(draft, context, today, madeAt);
}

function setFirstDay(draft: Draft, firstDay: WriteContext["today"]): void {
    draft.head = { ...draft.head, user: { ...draft.head.user, firstDay } };
}

/** Until Onboarding sets her first day, it is the day she signed up, and never one still to come. */
export function openDaysBeforeOnboarding(draft: Draft, { now, timezone }: WriteContext): void {
    const { nickname, firstDay } = draft.head.user;
    if (nickname !== null) return;
    const today = localDate(now, timezone);
    if (today < firstDay) setFirstDay(draft, today);
}

function onboard(draft: Draft, startWeightKg: number | null | undefined, context: WriteContext): void {
    // Only a client that skips the app's order has earned anything by now, and it keeps those days.
    if (draft.head.totals.points === 0) {
        setFirstDay(draft, context.today);
        draft.head = { ...draft.head, goalHistory: freshGoalHistory(draft.head.user, context.madeAt) };
    }
    if (startWeightKg && !draft.get("bodyEntries", context.today)) {
        putBodyEntry(draft, context, context.today, { ...NO_METRICS, weightKg: startWeightKg });
    }
}

const changeSettings: WriteRule<"PATCH /me"> = {
    slice(input, context) {
        const { today } = inNewZone(context, input.timezone);
        return joinSlices(pointsSlice(today), streakSlice(today), {
            dayRuns: dayRunsFrom(today),
            days: [{ where: { date: { from: startOfWeek(today) } } }],
            bodyEntries: [{ where: { date: [today] } }],
            lastChanges: [{ where: { subject: Object.keys(input).map((field) => `user:${field}`) } }],
        });
    },

    apply(draft, { startWeightKg, ...settings }, madeIn) {
        const context = inNewZone(madeIn, settings.timezone);
        if (startWeightKg && !settings.nickname) {
            throw new Refusal(
                422,
                "start_weight",
                "A start weight goes with Onboarding. Add a body entry instead.",
            );
        }
        const isOnboarding = draft.head.user.nickname === null && settings.nickname !== undefined;
        applyLatest(draft, settings, context);
        if (isOnboarding) onboard(draft, startWeightKg, context);
        // Flying west on her first day must not land her on a date that cannot earn.
        const { firstDay, createdAt } = draft.head.user;
        if (settings.timezone && context.madeAt >= createdAt) {
            setFirstDay(draft, earlier(firstDay, context.today));
        }
        changeGoals(draft, settings, context);
    },

    reply: ({ head }) => profileReply(head.user),
    queue: { isAutomatic: (input) => Object.keys(input).join() === "timezone" },
};

export const profileWrites = {
    "PATCH /me": changeSettings,
} satisfies Partial<WriteRules>;
