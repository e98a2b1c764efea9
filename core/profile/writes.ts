import { dayRunsFrom } from "../contract/tables";
import type { Settings } from "../contract/user";
import { judgeDay, judgeWeeks } from "../points/goal_days";
import { grantAchievements, pointsSlice } from "../points/ledger";
import type { Draft } from "../sync/draft";
import { profileReply } from "../sync/replies";
import { ALL } from "../contract/selector";
import { joinSlices } from "../sync/slice";
import { Refusal } from "../refusal";
import { freshGoalHistory, JUDGED_GOALS, withGoalChange } from "../points/goals";
import { streakSlice } from "../points/streak";
import { addDays, earlier, later, startOfWeek, type PlainDate } from "../time/dates";
import { localDate } from "../time/zones";
import { bodyEntrySlice, NO_METRICS, putBodyEntry, removeBodyEntry } from "../body/writes";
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
    const weekStart = startOfWeek(today, draft.head.user.weekStartsOn);
    const days = draft.rows("days").filter((day) => day.date >= weekStart);
    for (const day of days.filter(({ date }) => date >= today)) {
        judgeDay(draft, context, day, later(madeAt, day.syncedAt ?? madeAt), "goal_raised");
    }
    judgeWeeks(draft, days);
    if (draft.head.totals !== totalsBefore) grantAchievements(draft, context, today, madeAt);
}

function judgeAllWeeksAgain(draft: Draft): void {
    for (const { first } of draft.rows("weekRuns")) draft.remove("weekRuns", first);
    judgeWeeks(draft, draft.rows("days"));
}

function setFirstDay(draft: Draft, firstDay: PlainDate): void {
    draft.head = { ...draft.head, user: { ...draft.head.user, firstDay } };
}

/** Until Onboarding sets her first day, it is the day she signed up, and never one still to come. */
export function openDaysBeforeOnboarding(draft: Draft, { now, timezone }: WriteContext): void {
    const { nickname, firstDay } = draft.head.user;
    if (nickname !== null) return;
    const today = localDate(now, timezone);
    if (today < firstDay) setFirstDay(draft, today);
}

function onboard(
    draft: Draft,
    { preferredWeekdays, workoutGoalPerWeek }: Partial<Settings>,
    isFirst: boolean,
    context: WriteContext,
): void {
    if (preferredWeekdays && !workoutGoalPerWeek) {
        draft.head = {
            ...draft.head,
            user: { ...draft.head.user, workoutGoalPerWeek: preferredWeekdays.length },
        };
    }
    // Only a client that skips the app's order has earned anything by now, and it keeps those days.
    if (draft.head.totals.points === 0) {
        if (isFirst) setFirstDay(draft, context.today);
        draft.head = { ...draft.head, goalHistory: freshGoalHistory(draft.head.user, context.madeAt) };
    }
}

/** A start weight never replaces an entry that she made herself. */
function setStartWeight(draft: Draft, date: PlainDate, weightKg: number | null, context: WriteContext): void {
    if (draft.get("lastChanges", `body:${date}`)) return;
    if (weightKg) putBodyEntry(draft, context, date, { ...NO_METRICS, weightKg });
    else if (draft.get("bodyEntries", date)) removeBodyEntry(draft, date);
}

const daysToCorrect = (today: PlainDate) => [addDays(today, -1), today];

const changeSettings: WriteRule<"PATCH /me"> = {
    slice(input, context) {
        const { today } = inNewZone(context, input.timezone);
        // No phone holds all her weeks, so the app sends this change straight to the server.
        const allWeeks = input.weekStartsOn ? { days: ALL, weekRuns: ALL } : {};
        const startWeight = input.nickname ? daysToCorrect(today).map(bodyEntrySlice) : [];
        return joinSlices(pointsSlice(today), streakSlice(today), allWeeks, ...startWeight, {
            dayRuns: dayRunsFrom(today),
            days: [{ where: { date: { from: addDays(today, -6) } } }],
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
        if (settings.leaderboardOptIn && draft.head.user.leaderboardBarred) {
            throw new Refusal(
                422,
                "leaderboard_barred",
                "We have taken you off the leaderboard, so you can't join it.",
            );
        }
        const isFirst = draft.head.user.nickname === null;
        // She can send Onboarding again to correct it, even if midnight has passed meanwhile.
        const isCorrection =
            startWeightKg !== undefined && daysToCorrect(context.today).includes(draft.head.user.firstDay);
        const { weekStartsOn } = draft.head.user;
        applyLatest(draft, settings, context);
        if (draft.head.user.weekStartsOn !== weekStartsOn) judgeAllWeeksAgain(draft);
        if (settings.nickname && (isFirst || isCorrection)) {
            onboard(draft, settings, isFirst, context);
            setStartWeight(
                draft,
                isFirst ? context.today : draft.head.user.firstDay,
                startWeightKg ?? null,
                context,
            );
        }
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
