import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
    Easing,
    interpolate,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from "react-native-reanimated";
import { Path, Svg } from "react-native-svg";
import { Icon, type IconName } from "@/components/general/icon";
import { radius, useTheme, type ColorName } from "@/styles/theme";
import { useReducedMotion } from "@/util/use_reduced_motion";

const DISC = 88;
const COLORS: readonly ColorName[] = ["primary", "button", "accent"];
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const PIECES = 36;
const SPREAD = { width: 364, height: 122 };

/** One scrap of paper as a short, thick line. They lie like a sunflower's seeds, evenly and with no randomness. */
function piece(index: number): string {
    const reach = 0.5 + 0.5 * Math.sqrt(index / PIECES);
    const x = SPREAD.width / 2 + Math.cos(index * GOLDEN_ANGLE) * reach * 175;
    const y = SPREAD.height / 2 + Math.sin(index * GOLDEN_ANGLE) * reach * 54;
    const [dx, dy] = [6 * Math.cos(index), 6 * Math.sin(index)];
    return `M${x - dx} ${y - dy}L${x + dx} ${y + dy}`;
}

const CONFETTI = COLORS.map((color, first) => ({
    color,
    path: Array.from({ length: PIECES / COLORS.length }, (_, nth) => piece(first + nth * COLORS.length)).join(
        "",
    ),
}));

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
    const fly = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));

    return (
        <View aria-hidden style={styles.burst}>
            {!quiet && (
                <Animated.View style={[styles.confetti, fly]}>
                    <Svg {...SPREAD}>
                        {CONFETTI.map(({ color, path }) => (
                            <Path key={color} d={path} stroke={colors[color]} strokeWidth={7} />
                        ))}
                    </Svg>
                </Animated.View>
            )}
            <Animated.View
                style={[styles.disc, { backgroundColor: quiet ? colors.tint : colors.primary }, grow]}
            >
                <Icon name={icon} size={40} color={quiet ? "onTint" : "onPrimary"} />
            </Animated.View>
        </View>
    );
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
    confetti: { position: "absolute" },
});
