import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { radius, spacing, useTheme } from "@/styles/theme";

type Props = { index: number; count: number; children: ReactNode };

/** One row's share of a card, for a list too long to draw at once. */
export function ListRowFrame({ index, count, children }: Props) {
    const { colors } = useTheme();
    const ends = [index === 0 && styles.first, index === count - 1 && styles.last];
    return (
        <View style={[styles.row, { backgroundColor: colors.card, borderColor: colors.hairline }, ends]}>
            {index > 0 && <Divider bold />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: spacing.card, borderLeftWidth: 1, borderRightWidth: 1 },
    first: {
        paddingTop: spacing.xs,
        borderTopWidth: 1,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    },
    last: {
        paddingBottom: spacing.xs,
        borderBottomWidth: 1,
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
    },
});
