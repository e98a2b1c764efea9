import { StyleSheet, View } from "react-native";
import { radius, spacing, useTheme } from "@/styles/theme";
import type { Option } from "./option";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props<Value extends string | number> = {
    label: string;
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
};

/** Switches between two to four views of one screen. */
export function Segments<Value extends string | number>({ label, options, value, onChange }: Props<Value>) {
    const { colors } = useTheme();
    // They share the width about evenly, and a long label takes what it needs.
    const minWidth = `${84 / options.length}%` as const;
    return (
        <View role="tablist" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const on = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={on}
                        aria-label={option.spoken}
                        onPress={() => onChange(option.value)}
                        style={[
                            styles.segment,
                            { minWidth, backgroundColor: on ? colors.primary : colors.fill },
                        ]}
                    >
                        <Text bold={on} maxFontSizeMultiplier={1.3} color={on ? "onPrimary" : "text"} center>
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
    segment: {
        flexGrow: 1,
        justifyContent: "center",
        paddingHorizontal: spacing.sm,
        borderRadius: radius.card,
    },
});
