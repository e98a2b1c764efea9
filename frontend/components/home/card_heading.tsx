import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/general/text";
import { spacing } from "@/styles/theme";

/** A card's title with a figure or a link opposite, which goes beneath when large text leaves no room. */
export function CardHeading({ title, children }: { title: string; children: ReactNode }) {
    return (
        <View style={styles.line}>
            <Text variant="subheading" style={styles.title}>
                {title}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.md,
    },
    title: { flexShrink: 1 },
});
