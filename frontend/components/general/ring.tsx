import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { useTheme, type ColorName } from "@/styles/theme";
import { clampShare, progressRole } from "./progress";

type Props = {
    progress: number;
    label: string;
    size?: number;
    thickness?: number;
    color?: ColorName;
    track?: ColorName;
    children?: ReactNode;
};

export function Ring({
    progress,
    label,
    size = 116,
    thickness = 11,
    color = "primary",
    track = "hairline",
    children,
}: Props) {
    const { colors } = useTheme();
    const share = clampShare(progress);
    const middle = size / 2;
    const circle = {
        cx: middle,
        cy: middle,
        r: middle - thickness / 2,
        fill: "none",
        strokeWidth: thickness,
    };
    const length = 2 * Math.PI * circle.r;
    return (
        <View
            {...progressRole(label, share)}
            style={[styles.ring, { width: size, height: size, padding: thickness }]}
        >
            <View style={styles.drawing}>
                <Svg width={size} height={size}>
                    <Circle {...circle} stroke={colors[track]} />
                    {share > 0 && (
                        <Circle
                            {...circle}
                            stroke={colors[color]}
                            strokeLinecap="round"
                            strokeDasharray={[length * share, length]}
                        />
                    )}
                </Svg>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { alignItems: "center", justifyContent: "center" },
    drawing: { position: "absolute", top: 0, left: 0, transform: [{ rotate: "-90deg" }] },
});
