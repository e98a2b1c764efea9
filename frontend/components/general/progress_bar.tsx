import { View } from "react-native";
import { radius, useTheme, type ColorName } from "@/styles/theme";
import { clampShare, progressRole } from "./progress";

type Props = { progress: number; label: string; color?: ColorName };

export function ProgressBar({ progress, label, color = "primary" }: Props) {
    const { colors } = useTheme();
    const share = clampShare(progress);
    const bar = { height: 8, borderRadius: radius.round };
    return (
        <View {...progressRole(label, share)} style={[bar, { backgroundColor: colors.hairline }]}>
            <View style={[bar, { width: `${share * 100}%`, backgroundColor: colors[color] }]} />
        </View>
    );
}
