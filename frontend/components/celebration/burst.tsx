import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
    Easing,
    interpolate,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
    type SharedValue,
} from "react-native-reanimated";
import { Icon, type IconName } from "@/components/general/icon";
import { radius, useTheme, type ColorName } from "@/styles/theme";
import { useReducedMotion } from "@/util/use_reduced_motion";

const DISC = 88;
const COLORS: readonly ColorName[] = ["primary", "button", "accent"];
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Laid out like a sunflower's seeds, which scatters them evenly with no randomness. */
const PIECES = Array.from({ length: 36 }, (_, index) => {
    const reach = 0.5 + 0.5 * Math.sqrt(index / 36);
    return {
        x: Math.cos(index * GOLDEN_ANGLE) * reach * 175,
        y: Math.sin(index * GOLDEN_ANGLE) * reach * 54,
        turn: 180 + ((index * 67) % 360),
        color: COLORS[index % COLORS.length] ?? "primary",
    };
});

/** The disc grows in, and unless it is `quiet`, confetti flies out from behind it and stays. */
export function Burst({ icon, quiet }: { icon: IconName; quiet?: boolean }) {
    const { colors } = useTheme();
    const still = useReducedMotion();
    const progress = useSharedValue(0);
    useEffect(() => {
        progress.set(still ? 1 : withTiming(1, { duration: 1100, easing: Easing.out(Easing.cubic) }));
    }, [progress, still]);
    const grow = useAnimatedStyle(() => ({
        transform: [{ scale: interpolate(progress.get(), [0, 0.6, 1], [0.3, 1.12, 1]) }],
    }));

    return (
        <View aria-hidden style={styles.burst}>
            {!quiet && PIECES.map((piece, index) => <Piece key={index} {...piece} progress={progress} />)}
            <Animated.View
                style={[styles.disc, { backgroundColor: quiet ? colors.tint : colors.primary }, grow]}
            >
                <Icon name={icon} size={40} color={quiet ? "onTint" : "onPrimary"} />
            </Animated.View>
        </View>
    );
}

function Piece({ x, y, turn, color, progress }: (typeof PIECES)[number] & { progress: SharedValue<number> }) {
    const { colors } = useTheme();
    const flight = useAnimatedStyle(() => ({
        transform: [
            { translateX: x * progress.get() },
            { translateY: y * progress.get() },
            { rotate: `${turn * progress.get()}deg` },
        ],
    }));
    return <Animated.View style={[styles.piece, { backgroundColor: colors[color] }, flight]} />;
}

const styles = StyleSheet.create({
    burst: {
        height: 112,
        alignItems: "center",
        justifyContent: "center",
    },
    disc: {
        width: DISC,
        height: DISC,
        borderRadius: radius.round,
        alignItems: "center",
        justifyContent: "center",
    },
    piece: { position: "absolute", width: 7, height: 12, borderRadius: 2 },
});
