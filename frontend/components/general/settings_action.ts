import { Linking, Platform } from "react-native";
import type { Action } from "./button";
import { i18n } from "@/locales/i18n";

/** The way to a permission that she has denied. A page cannot open a browser's settings. */
export function settingsAction(): Action | undefined {
    if (Platform.OS === "web") return undefined;
    return { label: i18n.t("profile:settings"), onPress: () => void Linking.openSettings() };
}
