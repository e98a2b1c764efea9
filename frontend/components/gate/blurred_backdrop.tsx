import { BlurTargetView, BlurView } from "expo-blur";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Card } from "@/components/general/card";
import { radius, sizes, spacing, useTheme, type ColorName } from "@/styles/theme";

function Bar({ color, share, height }: { color: ColorName; share: number; height: number }) {
    const { colors } = useTheme();
    return (
        <View
            style={{ width: `${share}%`, height, borderRadius: radius.card, backgroundColor: colors[color] }}
        />
    );
}

/** The blurred shapes of a screen. None of what is locked lies beneath. */
export function BlurredBackdrop() {
    const { colors, dark } = useTheme();
    const { top } = useSafeAreaInsets();
    const shapes = useRef<View>(null);
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.clipped]}>
            <BlurTargetView
                ref={shapes}
                style={[StyleSheet.absoluteFill, { backgroundColor: colors.ground }]}
            >
                <View style={[styles.page, { marginTop: top }]}>
                    <Bar color="primary" share={42} height={40} />
                    {[64, 48, 56, 40, 60, 52].map((share, place) => (
                        <Card key={share} style={styles.card}>
                            <Bar color="primary" share={share} height={18} />
                            <Bar color="muted" share={share + 24} height={6} />
                            <Bar color={place === 0 ? "button" : "tint"} share={100} height={sizes.control} />
                        </Card>
                    ))}
                </View>
            </BlurTargetView>
            <BlurView
                blurTarget={shapes}
                blurMethod="dimezisBlurViewSdk31Plus"
                intensity={70}
                tint={dark ? "dark" : "light"}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    clipped: { overflow: "hidden" },
    page: { padding: spacing.lg, gap: spacing.lg },
    card: { gap: spacing.md },
});
