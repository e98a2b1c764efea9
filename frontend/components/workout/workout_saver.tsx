import { isExpired, isFinished } from "@fitness/core/player/active_workout";
import { usePathname } from "expo-router";
import { useEffect } from "react";
import { showFailure } from "@/components/general/show_failure";
import { useClock } from "@/state/clock";
import { usePlayer, usePlayerState } from "@/state/workout_under_way";
import { saveQuietly } from "./endings";

/** Saves a workout that is finished or can no longer be resumed, while she is anywhere but in the player. */
export function WorkoutSaver() {
    const player = usePlayer();
    const phoneNow = useClock((clock) => clock.phoneNow);
    const inPlayer = usePathname() === "/workout";
    const isOver = usePlayerState(
        ({ active }) => active !== null && (isFinished(active) || isExpired(active, phoneNow)),
    );
    useEffect(() => {
        if (isOver && !inPlayer) saveQuietly(player).catch(showFailure);
    }, [isOver, inPlayer, player]);
    return null;
}
