import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import type { Obstacle, Plan } from "@/services/billing/types";
import { billing } from "@/state/billing";
import { onForeground } from "@/util/foreground";

/** `plans` is undefined until the server has had its say on her status, so that a subscriber is never shown prices. */
export function usePlans() {
    const [found, setFound] = useState<{ plans?: Plan[]; obstacle?: Obstacle }>({});
    const load = useCallback(async () => {
        await billing.getEntitlement();
        const [plans, obstacle] = await Promise.all([billing.getPlans(), billing.getObstacle()]);
        setFound({ plans, obstacle });
    }, []);
    // She mends a payment in the store's own app, and comes back.
    useFocusEffect(useCallback(() => onForeground(load), [load]));

    function retry() {
        setFound({});
        void load();
    }

    async function checkObstacle() {
        const obstacle = await billing.getObstacle();
        setFound((before) => ({ ...before, obstacle }));
    }
    return { ...found, retry, checkObstacle };
}
