import { useEffect } from "react";
import { useStore } from "zustand";
import { useAccount } from "@/state/hooks";

/** How many stored values this app could not read. */
export function useUnreadableCount(): number {
    const { work } = useAccount().storage;
    useEffect(() => void work.findKept().catch(console.warn), [work]);
    return useStore(work.unreadable, ({ names }) => names.length);
}
