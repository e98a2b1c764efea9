import type { Mark } from "@fitness/core/calendar/day";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/general/icon";
import { radius, useTheme, type ColorName } from "@/styles/theme";

type Look = {
    icon: IconName;
    ink: ColorName;
    fill?: ColorName;
    ring?: "solid" | "dashed";
    square?: true;
    iconShare?: number;
};

const LOOKS: Record<Mark, Look> = {
    planned: { icon: "dumbbell", ink: "onButton", fill: "button" },
    done: { icon: "check", ink: "onPrimary", fill: "primary" },
    missed: { icon: "xmark", ink: "danger", ring: "solid" },
    skipped: { icon: "minus", ink: "muted", ring: "dashed" },
    partial: { icon: "circle-half-stroke", ink: "primary", iconShare: 0.95 },
    extra: { icon: "plus", ink: "onPrimary", fill: "primary" },
    outside: { icon: "person-running", ink: "onPrimary", fill: "primary", square: true, iconShare: 0.65 },
};

/** Each kind has a shape of its own, so that none is told by colour alone. */
export const MarkBadge = memo(function MarkBadge({ mark, size = 20 }: { mark: Mark; size?: number }) {
    const { colors } = useTheme();
    const { icon, ink, fill, ring, square, iconShare = 0.55 } = LOOKS[mark];
    return (
        <View
            style={[
                styles.badge,
                { width: size, height: size },
                square && { borderRadius: size / 5 },
                fill && { backgroundColor: colors[fill] },
                ring && { borderWidth: 1, borderStyle: ring, borderColor: colors[ink] },
            ]}
        >
            <Icon name={icon} size={Math.round(size * iconShare)} color={ink} />
        </View>
    );
});

const styles = StyleSheet.create({
    badge: { alignItems: "center", justifyContent: "center", borderRadius: radius.round },
});
