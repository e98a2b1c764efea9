import { router } from "expo-router";

export function leavePlayer(): void {
    if (router.canGoBack()) router.back();
    else router.replace("/");
}
