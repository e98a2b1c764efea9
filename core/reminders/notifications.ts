import type { MemberData } from "../sync/tables";
import { TRIAL_REMINDER_DAYS } from "../access/plans";
import { itemAt, type ActiveWorkout } from "../player/active_workout";
import { reduceWorkout, timerEnd } from "../player/reducer";
import { DAY_MS, type PlainDate } from "../time/dates";
import { addMs, type Instant } from "../time/instants";
import { localDate, localInstant } from "../time/zones";
import { lastKnownEntitlementAt, opensApp } from "../access/entitlement";
import { inDateOrder, isUpcoming } from "../schedule/sessions";

/** iOS keeps 64, and does not say which it drops. */
export const MAX_NOTIFICATIONS = 60;
const TRIAL_NOTICE_MS = TRIAL_REMINDER_DAYS * DAY_MS;

export type PlannedNotification = { at: Instant } & (
    | { kind: "session"; titles: string[] }
    | { kind: "trial"; endsOn: PlainDate; willRenew: boolean }
    | { kind: "set_over" | "rest_over"; exercise: string }
);

/** A timed set leads into its rest by itself. Whatever follows the rest waits for her. */
function timerEnds(active: ActiveWorkout | null): PlannedNotification[] {
    const at = active && timerEnd(active);
    if (!active || !at || active.phase === "countdown") return [];
    const exercise = itemAt(active).exercise.name;
    if (active.phase === "rest") return [{ kind: "rest_over", at, exercise }];
    return [{ kind: "set_over", at, exercise }, ...timerEnds(reduceWorkout(active, { type: "tick" }, at))];
}

function trialEnd({ entitlement, user }: MemberData): PlannedNotification[] {
    const { status, expiresAt, willRenew } = entitlement;
    if (status !== "trial" || !expiresAt) return [];
    const endsOn = localDate(expiresAt, user.timezone);
    return [{ kind: "trial", at: addMs(expiresAt, -TRIAL_NOTICE_MS), endsOn, willRenew }];
}

function sessionDays(data: MemberData, active: ActiveWorkout | null, now: Instant): PlannedNotification[] {
    const { reminderTime, timezone } = data.user;
    if (!reminderTime) return [];
    const today = localDate(now, timezone);
    const open = Object.values(data.tables.sessions).filter(
        (session) =>
            isUpcoming(session, today) && !(session.date === today && session.id === active?.sessionId),
    );
    const titlesOn = new Map<PlainDate, string[]>();
    for (const { date, title } of open.sort(inDateOrder))
        titlesOn.set(date, [...(titlesOn.get(date) ?? []), title]);
    // One more than fit, since today's time may have passed.
    return [...titlesOn]
        .slice(0, MAX_NOTIFICATIONS + 1)
        .map(([date, titles]) => ({
            kind: "session" as const,
            at: localInstant(date, reminderTime, timezone),
            titles,
        }))
        .filter(({ at }) => opensApp(lastKnownEntitlementAt(data.entitlement, at).status));
}

/**
 * Every notification that the phone should hold. When there are too many, the furthest reminders wait.
 * The phone rings by its own clock, which is `offsetMs` behind the true one, so `at` is on that clock.
 */
export function planNotifications(
    data: MemberData,
    active: ActiveWorkout | null,
    now: Instant,
    offsetMs = 0,
): PlannedNotification[] {
    const reminders = [...trialEnd(data), ...sessionDays(data, active, now)].map((reminder) => ({
        ...reminder,
        at: addMs(reminder.at, -offsetMs),
    }));
    return [...timerEnds(active), ...reminders]
        .filter(({ at }) => at > addMs(now, -offsetMs))
        .slice(0, MAX_NOTIFICATIONS);
}
