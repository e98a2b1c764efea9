import { FlatList, StyleSheet, type FlatListProps } from "react-native";
import { spacing } from "@/styles/theme";

/** A virtualised list for a `Screen` that does not scroll. It reaches the edges, so cards keep their shadows. */
export function ScreenList<Item>({ contentContainerStyle, ...props }: FlatListProps<Item>) {
    return (
        <FlatList
            windowSize={5}
            style={styles.list}
            contentContainerStyle={[styles.content, contentContainerStyle]}
            ListHeaderComponentStyle={styles.header}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    list: { marginHorizontal: -spacing.lg },
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    header: { gap: spacing.md, marginBottom: spacing.xs },
});
