import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { notifier } from "@/services/notifier";
import { useAccount } from "@/state/hooks";
import { keepNotificationsPlanned } from "@/state/notifications";

export function NotificationService() {
    const account = useAccount();
    const pathname = usePathname();
    const open = useEffectEvent((path: string) => path !== pathname && router.navigate(path));
    useEffect(() => keepNotificationsPlanned(account), [account]);
    useEffect(() => notifier.onOpen((path) => open(path)), []);
    return null;
}
