import { router } from "expo-router";

/** A screen opened by its address in a browser has none beneath it, and plain Back would leave the tab stuck on it. */
export function backInExplore(): void {
    if (router.canDismiss()) router.back();
    else router.replace("/explore");
}
