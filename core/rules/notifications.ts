import type { MemberData } from "../member/tables";
import { TRIAL_REMINDER_DAYS } from "../plans";
import { itemAt, type Play } from "../player/play";
import { reducePlay, timerEnd } from "../player/reducer";
import { DAY_MS, type PlainDate } from "../time/dates";
import { addMs, type Instant } from "../time/instants";
import { localDate, localInstant } from "../time/zones";
import { lastKnownEntitlementAt, opensApp } from "./access";
import { inDateOrder, isUpcoming } from "./scheduling";

/** iOS keeps 64, and does not say which it drops. */
export const MAX_NOTIFICATIONS = 60;
const TRIAL_NOTICE_MS = TRIAL_REMINDER_DAYS * DAY_MS;

export type PlannedNotification = { at: Instant } & (
    | { kind: "session"; titles: string[] }
    | { kind: "trial"; endsOn: PlainDate; willRenew: boolean }
    | { kind: "set_over" | "rest_over"; exercise: string }
);

/** A timed set leads into its rest by itself. Whatever follows the rest waits for her. */
function timerEnds(play: Play | null): PlannedNotification[] {
    const at = play && timerEnd(play);
    if (!play || !at || play.phase === "countdown") return [];
    const exercise = itemAt(play).exercise.name;
    if (play.phase === "rest") return [{ kind: "rest_over", at, exercise }];
    return [{ kind: "set_over", at, exercise }, ...timerEnds(reducePlay(play, { type: "tick" }, at))];
}

function trialEnd({ entitlement, user }: MemberData): PlannedNotification[] {
    const { status, expiresAt, willRenew } = entitlement;
    if (status !== "trial" || !expiresAt) return [];
    const endsOn = localDate(expiresAt, user.timezone);
    return [{ kind: "trial", at: addMs(expiresAt, -TRIAL_NOTICE_MS), endsOn, willRenew }];
}

function sessionDays(data: MemberData, play: Play | null, now: Instant): PlannedNotification[] {
    const { reminderTime, timezone } = data.user;
    if (!reminderTime) return [];
    const today = localDate(now, timezone);
    const open = Object.values(data.tables.sessions).filter(
        (session) =>
            isUpcoming(session, today) && !(session.date === today && session.id === play?.sessionId),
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

/** Every notification that the phone should hold. When there are too many, the furthest reminders wait. */
export function planNotifications(data: MemberData, play: Play | null, now: Instant): PlannedNotification[] {
    return [...timerEnds(play), ...trialEnd(data), ...sessionDays(data, play, now)]
        .filter(({ at }) => at > now)
        .slice(0, MAX_NOTIFICATIONS);
}
