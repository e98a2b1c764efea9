import { Linking, Platform } from "react-native";

const ANDROID_14 = 34;

/**
 * Here a notification can come minutes late until she allows exact alarms. Only the system's settings
 * can allow them, and expo-notifications does not tell whether they have.
 */
export const exactAlarmsNeedAsking = () => Platform.OS === "android" && Platform.Version >= ANDROID_14;

/** Opens the "Alarms & reminders" list. */
export const openExactAlarmSettings = () =>
    Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM");
