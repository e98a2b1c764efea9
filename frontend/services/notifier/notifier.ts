import type { Instant } from "@fitness/core/time/instants";

export interface ReminderText {
    /** Scheduling the same id again replaces it. */
    id: string;
    title: string;
    body: string;
    /** The screen that a tap opens. */
    path: string;
    /** Timers stay silent while the app is open, since the player gives its own signal. */
    channel: "reminders" | "timers";
}

export interface Notifier {
    /** Asks her if the system still allows asking, and resolves to whether notifications are on. */
    requestPermission(): Promise<boolean>;
    /** Whether notifications are on, without asking her. */
    isAllowed(): Promise<boolean>;
    /** Does nothing without permission. */
    scheduleReminder(time: Instant, text: ReminderText): Promise<void>;
    scheduledIds(): Promise<string[]>;
    cancel(id: string): Promise<void>;
    cancelAll(): Promise<void>;
    /** Also reports the tap that launched the app. Returns a function that stops listening. */
    onOpen(listener: (path: string) => void): () => void;
}
