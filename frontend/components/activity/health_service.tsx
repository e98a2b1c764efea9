import { useEffect } from "react";
import { scheduleBackgroundSync } from "@/state/background_task";
import { useAccount, useHasAccess, useToday } from "@/state/hooks";
import { onForeground } from "@/util/foreground";

/** Reads the health store on launch, on each return to the app, when the day turns and when access begins. */
export function HealthService() {
    const account = useAccount();
    const hasAccess = useHasAccess();
    const today = useToday();
    useEffect(() => onForeground(() => void account.healthSync.sync()), [account, hasAccess, today]);
    useEffect(() => void scheduleBackgroundSync().catch(console.warn), []);
    return null;
}
