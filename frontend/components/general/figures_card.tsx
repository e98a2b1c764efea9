import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing, useTheme } from "@/styles/theme";
import { Card } from "./card";
import { Text } from "./text";

const NARROW_PHONE = 360;

export type Figure = { value: string; label: string };

/** Two or three figures side by side, each over its label. */
export function FiguresCard({ figures, testID }: { figures: readonly Figure[]; testID?: string }) {
    const { colors } = useTheme();
    const fontSize = useWindowDimensions().width < NARROW_PHONE ? 16 : 20;
    return (
        <Card style={styles.card} testID={testID}>
            {figures.map(({ value, label }, place) => (
                <View
                    key={label}
                    accessible
                    style={[styles.figure, place > 0 && { borderLeftWidth: 1, borderColor: colors.hairline }]}
                >
                    <Text variant="figure" center style={{ fontSize }}>
                        {value}
                    </Text>
                    <Text variant="caption" center>
                        {label}
                    </Text>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", gap: 0, paddingHorizontal: spacing.xs },
    // A long figure takes room from its neighbours before it wraps.
    figure: { flexGrow: 1, flexShrink: 1, minWidth: "26%", paddingHorizontal: spacing.xs },
});
