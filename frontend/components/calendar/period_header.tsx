import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Action } from "@/components/general/button";
import { IconButton } from "@/components/general/icon_button";
import { Text } from "@/components/general/text";
import { sizes, spacing, typeScale } from "@/styles/theme";

/** About how wide a letter of the heading is, as a share of its size. */
const LETTER_WIDTH = 0.56;

/** The heading of one of Train's views, between the chevrons that turn a month or a year. */
export function PeriodHeader({ title, previous, next }: { title: string; previous?: Action; next?: Action }) {
    const room =
        Math.min(useWindowDimensions().width, sizes.page) - 2 * (sizes.touch + spacing.lg - spacing.md);
    const fitting = room / (title.length * LETTER_WIDTH);
    const fontSize = Math.min(typeScale.heading.fontSize, fitting);
    return (
        <View style={styles.header}>
            <View style={styles.side}>{previous && <IconButton icon="chevron-left" {...previous} />}</View>
            {/* One line in every month, so that the grid never moves under a drag. */}
            <Text
                variant="heading"
                aria-level={1}
                aria-live="polite"
                center
                numberOfLines={1}
                maxFontSizeMultiplier={Math.min(fitting / fontSize, 1.3)}
                style={[styles.title, { fontSize }]}
            >
                {title}
            </Text>
            <View style={styles.side}>{next && <IconButton icon="chevron-right" {...next} />}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "center",
        marginHorizontal: -spacing.md,
        marginVertical: -spacing.xs,
    },
    side: { width: sizes.touch, height: sizes.touch },
    title: { flex: 1 },
});
