import { FlatList, RefreshControl, StyleSheet, View, type FlatListProps } from "react-native";
import { spacing, useTheme } from "@/styles/theme";
import { usePublishedRefresh } from "./published";

/** A virtualised list of cards that fills a `Screen` whose own scrolling is off. Pulling it refreshes. */
export function PublishedList<Item extends { id: string }>(props: FlatListProps<Item>) {
    const { colors } = useTheme();
    return (
        <View style={styles.frame}>
            <FlatList
                keyExtractor={(item) => item.id}
                keyboardShouldPersistTaps="handled"
                initialNumToRender={8}
                windowSize={7}
                refreshControl={<RefreshControl {...usePublishedRefresh()} tintColor={colors.primary} />}
                contentContainerStyle={styles.content}
                {...props}
            />
        </View>
    );
}

// The list reaches into the screen's margins, so that the cards' shadows are not cut off.
const styles = StyleSheet.create({
    frame: { flex: 1, marginHorizontal: -spacing.lg },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: spacing.lg },
});
