import { useEffect } from "react";
import { useAccount, useEntitlement, useToday } from "@/state/hooks";

/** Notes a lapse, which a renewed entitlement no longer shows, so that Home can offer to carry on after it. */
export function LapseWatch() {
    const account = useAccount();
    const today = useToday();
    const lapsed = useEntitlement().status === "expired";
    useEffect(() => {
        if (lapsed) void account.homeNotes.save({ lapsedOn: today });
    }, [account, lapsed, today]);
    return null;
}
