import { isOverdue } from "@fitness/core/access/entitlement";
import { useEffect } from "react";
import { billing } from "@/state/billing";
import { useClock } from "@/state/clock";
import { useMember } from "@/state/hooks";
import { usePriceAfterTrial } from "./use_price_after_trial";

/** Completes purchases that were cut short, and learns of a renewal that falls due while the app is open. */
export function BillingService() {
    const entitlement = useMember((data) => data.entitlement);
    const overdue = useClock((clock) => isOverdue(entitlement, clock.now));
    // Asked as the trial starts, so that Home has it offline, and at the price that she agreed to.
    usePriceAfterTrial();
    useEffect(() => billing.watch(), []);
    useEffect(() => {
        if (overdue) void billing.getEntitlement();
    }, [overdue]);
    return null;
}
