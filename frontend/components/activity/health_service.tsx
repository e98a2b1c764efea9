import { useEffect } from "react";
import { healthSyncOf } from "@/services/health";
import { scheduleBackgroundSync } from "@/services/health/background_task";
import { useAccount, useHasAccess, useToday } from "@/state/hooks";
import { onForeground } from "@/util/foreground";

/** Reads the health store on launch, on each return to the app, when the day turns and when access begins. */
export function HealthService() {
    const account = useAccount();
    const hasAccess = useHasAccess();
    const today = useToday();
    useEffect(() => onForeground(() => void healthSyncOf(account).sync()), [account, hasAccess, today]);
    useEffect(() => void scheduleBackgroundSync().catch(console.warn), []);
    return null;
}
