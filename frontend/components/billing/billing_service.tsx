import { isOverdue } from "@fitness/core/access/entitlement";
import { useEffect } from "react";
import { billing } from "@/state/billing";
import { useClock } from "@/state/clock";
import { useMember } from "@/state/hooks";

/** Completes purchases that were cut short, and learns of a renewal that falls due while the app is open. */
export function BillingService() {
    const entitlement = useMember((data) => data.entitlement);
    const overdue = useClock((clock) => isOverdue(entitlement, clock.now));
    useEffect(() => billing.watch(), []);
    useEffect(() => {
        if (overdue) void billing.getEntitlement();
    }, [overdue]);
    return null;
}
