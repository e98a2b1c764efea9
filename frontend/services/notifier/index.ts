import * as Notifications from "expo-notifications";
import { i18n } from "@/locales/i18n";
import type { Notifier, ReminderText } from "./notifier";

Notifications.setNotificationHandler({
    async handleNotification({ request }) {
        const show = request.content.data?.channel !== "timers";
        return {
            shouldShowBanner: show,
            shouldShowList: show,
            shouldPlaySound: false,
            shouldSetBadge: false,
        };
    },
});

/** Android only. Elsewhere the library does nothing. */
function openChannel(channel: ReminderText["channel"]) {
    const { HIGH, DEFAULT } = Notifications.AndroidImportance;
    return Notifications.setNotificationChannelAsync(channel, {
        name: i18n.t(`reminders:channel.${channel}`),
        importance: channel === "timers" ? HIGH : DEFAULT,
    });
}

export const notifier: Notifier = {
    async requestPermission() {
        // Android 13 shows no prompt until a channel exists.
        await openChannel("reminders");
        return (await Notifications.requestPermissionsAsync()).granted;
    },

    isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

    async scheduleReminder(time, { id, title, body, path, channel }) {
        if (!(await notifier.isAllowed())) return;
        await openChannel(channel);
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: { title, body, sound: true, data: { path, channel } },
            trigger: {
                type: Notifications.SchedulableTriggerInputTypes.DATE,
                date: Date.parse(time),
                channelId: channel,
            },
        });
    },

    scheduledIds: async () =>
        (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier),

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async cancelAll() {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
    },

    onOpen(listener) {
        function open(response: Notifications.NotificationResponse | null) {
            const path = response?.notification.request.content.data?.path;
            if (typeof path !== "string") return;
            Notifications.clearLastNotificationResponse();
            listener(path);
        }
        open(Notifications.getLastNotificationResponse());
        const subscription = Notifications.addNotificationResponseReceivedListener(open);
        return () => subscription.remove();
    },
};
