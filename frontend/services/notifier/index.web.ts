import type { Notifier } from "./notifier";

/** A browser cannot schedule a notification, so it acts as a phone on which they are denied. */
export const notifier: Notifier = {
    requestPermission: async () => false,
    isAllowed: async () => false,
    scheduleReminder: async () => undefined,
    scheduledIds: async () => [],
    cancel: async () => undefined,
    cancelAll: async () => undefined,
    onOpen: () => () => undefined,
};
