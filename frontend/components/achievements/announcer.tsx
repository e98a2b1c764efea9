import type { UserAchievement } from "@fitness/core/contract/activity";
import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { toast, useToast } from "@/components/general/toast";
import { i18n } from "@/locales/i18n";
import type { Account } from "@/state/account";
import { useAccount, useRows } from "@/state/hooks";
import { onForeground } from "@/util/foreground";

/** Celebration announces a workout's badges itself, and a recap or the way into the app is no place for news. */
const QUIET_PATHS = ["/workout", "/recap", "/welcome", "/onboarding", "/permissions", "/paywall"];
/** Lets the screen that earned it show its own message first. */
const PAUSE_MS = 800;
const MOST_TITLES = 3;

function announce(account: Account, badges: UserAchievement[]): void {
    const named = badges.slice(0, MOST_TITLES).map((badge) => badge.title);
    const titles = [...named, ...(badges.length > MOST_TITLES ? ["…"] : [])].join(", ");
    toast(i18n.t("activity:achievements.announce", { count: badges.length, titles }), {
        action: {
            label: i18n.t("activity:achievements.see"),
            onPress: () => router.navigate("/progress/achievements", { withAnchor: true }),
        },
    });
    const achievementIds = badges.map((badge) => badge.achievementId);
    account.write("POST /achievements/announced", { achievementIds }).catch(console.warn);
}

/** Tells her of each new badge once, on whichever phone she looks at first. */
export function AchievementAnnouncer() {
    const account = useAccount();
    const earned = useRows("achievements");
    const pathname = usePathname();
    const isQuiet = QUIET_PATHS.some((path) => `${pathname}/`.startsWith(`${path}/`));
    const isToasting = useToast((state) => state.current !== undefined);

    useEffect(() => {
        const fresh = earned.filter((badge) => !badge.announced);
        if (fresh.length === 0 || isQuiet || isToasting) return;
        let timer: ReturnType<typeof setTimeout>;
        const stopWatching = onForeground(() => {
            clearTimeout(timer);
            timer = setTimeout(() => announce(account, fresh), PAUSE_MS);
        });
        return () => {
            stopWatching();
            clearTimeout(timer);
        };
    }, [account, earned, isQuiet, isToasting]);
    return null;
}
