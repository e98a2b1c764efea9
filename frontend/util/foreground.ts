import { AppState } from "react-native";

/** Calls `listener` now, unless the system woke the app in the background, and on each return to it. */
export function onForeground(listener: () => void): () => void {
    if (AppState.currentState !== "background") listener();
    const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
    return () => subscription.remove();
}

/** Settles once she has the app in front of her, which also means that the phone is unlocked. */
export function untilForeground(): Promise<void> {
    return new Promise((resolve) => {
        if (AppState.currentState === "active") return resolve();
        const subscription = AppState.addEventListener("change", (state) => {
            if (state !== "active") return;
            subscription.remove();
            resolve();
        });
    });
}
