import type { ActiveWorkout } from "@fitness/core/player/active_workout";
import { isSettling } from "@fitness/core/player/reducer";
import { later } from "@fitness/core/time/dates";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/styles/theme";
import { useBeat } from "./beat";

/** Buttons that have just changed under her finger take no touch, so a double tap cannot reach the next step. */
export function Settling({ active, children }: { active: ActiveWorkout; children: ReactNode }) {
    const settling = useBeat(({ now }) => isSettling(active, later(now, active.asOf)));
    return (
        <View pointerEvents={settling ? "none" : "auto"} style={styles.buttons}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.md } });
