import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { PaywallView } from "@/components/gate/paywall/paywall_view";
import { useHasAccess } from "@/state/hooks";

function GoHome() {
    useFocusEffect(useCallback(() => router.dismissTo("/"), []));
    return null;
}

export default function Paywall() {
    return useHasAccess() ? <GoHome /> : <PaywallView />;
}
