import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { billing } from "@/state/billing";
import type { Plan } from "@/services/billing/types";

/** Undefined until the server has had its say on her status, so that a subscriber is never shown prices. */
export function usePlans() {
    const [plans, setPlans] = useState<Plan[]>();
    const load = useCallback(() => void billing.getEntitlement().then(billing.getPlans).then(setPlans), []);
    useFocusEffect(load);

    function retry() {
        setPlans(undefined);
        load();
    }
    return { plans, retry };
}
