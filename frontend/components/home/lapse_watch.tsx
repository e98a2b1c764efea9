import { useEffect } from "react";
import { useAccount, useEntitlement, useToday } from "@/state/hooks";
import { saveNotes } from "./notes";

/** Notes a lapse, which a renewed entitlement no longer shows, so that Home can offer to carry on after it. */
export function LapseWatch() {
    const account = useAccount();
    const today = useToday();
    const lapsed = useEntitlement().status === "expired";
    useEffect(() => {
        if (lapsed) void saveNotes(account, { lapsedOn: today });
    }, [account, lapsed, today]);
    return null;
}
