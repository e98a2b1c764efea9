import type { ScheduledSession } from "@fitness/core/contract/training";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { radius, spacing, useTheme } from "@/styles/theme";
import { CELL_HEIGHT, cornerOf, EDGE_WIDTH, NO_SLOT } from "./grid_geometry";
import { MarkBadge } from "@/components/schedule/mark_badge";
import type { GridMotion } from "./use_grid_gestures";

const BADGE = 40;
const LABEL_WIDTH = 150;
/** How far above her finger the session rides, so that she can see it. */
const RISE = 40;

/** Drawn over the grid while a session is lifted: the day under her finger, the two sides, and the session. */
export function DragLayer({ session, motion }: { session: ScheduledSession; motion: GridMotion }) {
    const { colors } = useTheme();
    const { width, target, x, y, lift } = motion;
    const overDay = useAnimatedStyle(() => {
        const corner = cornerOf(Math.max(0, target.get()), width.get());
        return {
            opacity: target.get() === NO_SLOT ? 0 : 1,
            transform: [{ translateX: corner.x }, { translateY: corner.y }],
        };
    });
    const badge = useAnimatedStyle(() => ({
        transform: [
            { translateX: x.get() - BADGE / 2 },
            { translateY: y.get() - BADGE / 2 - RISE * lift.get() },
            { scale: 0.5 + lift.get() / 2 },
        ],
    }));
    const label = useAnimatedStyle(() => ({
        opacity: lift.get(),
        transform: [
            { translateX: Math.min(Math.max(0, x.get() - LABEL_WIDTH / 2), width.get() - LABEL_WIDTH) },
            { translateY: y.get() - RISE - BADGE - spacing.md },
        ],
    }));
    return (
        <View aria-hidden testID="lifted-session" style={styles.layer}>
            <Animated.View style={[styles.piece, styles.day, { borderColor: colors.button }, overDay]} />
            <SideHint side={-1} motion={motion} />
            <SideHint side={1} motion={motion} />
            <Animated.View
                style={[styles.piece, styles.round, { boxShadow: `0 4px 10px ${colors.shadow}` }, badge]}
            >
                <MarkBadge mark="planned" size={BADGE} />
            </Animated.View>
            <Animated.View style={[styles.piece, styles.label, label]}>
                <View style={[styles.round, styles.pill, { backgroundColor: colors.text }]}>
                    <Text variant="caption" color="ground" bold numberOfLines={1} maxFontSizeMultiplier={1.2}>
                        {session.title}
                    </Text>
                </View>
            </Animated.View>
        </View>
    );
}

function SideHint({ side, motion: { side: reached, lift } }: { side: -1 | 1; motion: GridMotion }) {
    const { colors } = useTheme();
    const glow = useAnimatedStyle(() => ({ opacity: lift.get() * (reached.get() === side ? 1 : 0.5) }));
    const edge = side < 0 ? "left" : "right";
    return (
        <Animated.View style={[styles.side, { [edge]: -EDGE_WIDTH, backgroundColor: colors.primary }, glow]}>
            <Icon name={`chevron-${edge}`} size={10} color="onPrimary" />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    layer: { position: "absolute", inset: 0, pointerEvents: "none" },
    piece: { position: "absolute", top: 0, left: 0 },
    day: { width: `${100 / 7}%`, height: CELL_HEIGHT, borderWidth: 3 },
    round: { borderRadius: radius.round },
    label: { width: LABEL_WIDTH, alignItems: "center" },
    pill: { maxWidth: "100%", paddingHorizontal: spacing.md, paddingVertical: 3 },
    side: { position: "absolute", top: 0, bottom: 0, justifyContent: "center", borderRadius: radius.round },
});
