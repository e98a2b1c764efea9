import { AppState } from "react-native";

/** Calls `listener` now, unless the system woke the app in the background, and on each return to it. */
export function onForeground(listener: () => void): () => void {
    if (AppState.currentState !== "background") listener();
    const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
    return () => subscription.remove();
}
