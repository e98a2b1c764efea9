import { streakOn, type Streak } from "@fitness/core/points/streak";
import { useShallow } from "zustand/react/shallow";
import { useMember, useToday } from "@/state/hooks";

export function useStreak(): Streak {
    const today = useToday();
    return useMember(useShallow((data) => streakOn(data, today)));
}
