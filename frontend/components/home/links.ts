import { router } from "expo-router";

/** The Progress hub goes beneath the screen, for Back to land on. */
export function openProgress(screen: "activity" | "points" | "achievements"): void {
    router.navigate(`/progress/${screen}`, { withAnchor: true });
}
