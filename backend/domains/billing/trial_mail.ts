import { DAY_MS } from "@fitness/core/time/dates";
import { addMs, type Instant } from "@fitness/core/time/instants";
import type { Message } from "../../services/mail";

export interface EndingTrial {
    email: string;
    timezone: string;
    endsAt: Instant;
}

/** A store may take the first payment up to a day before the trial ends. */
const CANCEL_BEFORE_MS = DAY_MS;

const HOW_TO_CANCEL = [
    "On an iPhone: open Settings, tap your name, then Subscriptions. Or go to https://apps.apple.com/account/subscriptions",
    "On Android: open Google Play, tap your picture, then Payments & subscriptions. Or go to https://play.google.com/store/account/subscriptions",
    "In the app: Profile, Subscription, Manage. Deleting the app or your account does not cancel it.",
];

export function trialMail({ email, timezone: timeZone, endsAt }: EndingTrial, now: Instant): Message {
    const written = (at: Instant, parts: Intl.DateTimeFormatOptions) =>
        new Date(at).toLocaleString("en-GB", { timeZone, ...parts });
    const day = (at: Instant) =>
        `${written(at, { weekday: "long" })} ${written(at, { day: "numeric", month: "long" })}`;
    const cancelBy = addMs(endsAt, -CANCEL_BEFORE_MS);
    const deadline =
        now < cancelBy
            ? `cancel before ${written(cancelBy, { timeStyle: "short" })} on ${day(cancelBy)} (${timeZone} time), and you won't be charged.`
            : "cancel now. The store can take the payment up to 24 hours before the trial ends. If it already has, you can ask it for a refund.";
    return {
        to: email,
        subject: `Your free trial ends on ${day(endsAt)}`,
        text: [
            `Your free trial of Women's Fitness ends on ${day(endsAt)}. Your subscription then starts, at the price that you agreed to in the store.`,
            "To carry on, you don't need to do anything.",
            `If you'd rather stop, ${deadline}`,
            ...HOW_TO_CANCEL,
            "Either way, your history stays yours to read and export.",
        ].join("\n\n"),
    };
}
