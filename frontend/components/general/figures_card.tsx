import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing, useTheme } from "@/styles/theme";
import { Card } from "./card";
import { Text } from "./text";

const NARROW_PHONE = 360;
/** A label has a third of the width, and must not break inside a word. */
const LABEL_GROWTH = 1.25;

export type Figure = { value: string; label: string };

export function FiguresCard({ figures, testID }: { figures: readonly Figure[]; testID?: string }) {
    return (
        <Card style={styles.card} testID={testID}>
            <Figures figures={figures} />
        </Card>
    );
}

/** Two or three figures side by side, each over its label. */
export function Figures({ figures }: { figures: readonly Figure[] }) {
    const { colors } = useTheme();
    const fontSize = useWindowDimensions().width < NARROW_PHONE ? 16 : 20;
    return (
        <View style={styles.row}>
            {figures.map(({ value, label }, place) => (
                <View
                    key={label}
                    accessible
                    style={[styles.figure, place > 0 && { borderLeftWidth: 1, borderColor: colors.hairline }]}
                >
                    <Text variant="figure" center style={{ fontSize }}>
                        {value}
                    </Text>
                    <Text variant="caption" center maxFontSizeMultiplier={LABEL_GROWTH}>
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: spacing.xs },
    row: { flexDirection: "row" },
    // A long figure takes room from its neighbours before it wraps.
    figure: { flexGrow: 1, flexShrink: 1, minWidth: "26%", paddingHorizontal: spacing.xs },
});
