import { isSettling } from "@fitness/core/player/reducer";
import { later } from "@fitness/core/time/dates";
import type { Instant } from "@fitness/core/time/instants";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/styles/theme";
import { usePlayerClock } from "./player_clock";

/** Buttons that have just changed under her finger take no touch, so a double tap cannot reach the next step. */
export function DoubleTapGuard({ steppedAt, children }: { steppedAt: Instant; children: ReactNode }) {
    const settling = usePlayerClock(({ now }) => isSettling({ steppedAt }, later(now, steppedAt)));
    return (
        <View pointerEvents={settling ? "none" : "auto"} style={styles.buttons}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
