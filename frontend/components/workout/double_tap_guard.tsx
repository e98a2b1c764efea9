import type { ActiveWorkout } from "@fitness/core/player/active_workout";
import { isSettling } from "@fitness/core/player/reducer";
import { later } from "@fitness/core/time/dates";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/styles/theme";
import { usePlayerClock } from "./player_clock";

/** Buttons that have just changed under her finger take no touch, so a double tap cannot reach the next step. */
export function DoubleTapGuard({ active, children }: { active: ActiveWorkout; children: ReactNode }) {
    const settling = usePlayerClock(({ now }) => isSettling(active, later(now, active.asOf)));
    return (
        <View pointerEvents={settling ? "none" : "auto"} style={styles.buttons}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.md } });
