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
    return (
        <View role="tablist" aria-label={label} style={[styles.track, { backgroundColor: colors.fill }]}>
            {options.map((option) => {
                const on = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={on}
                        aria-label={option.spoken}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, on && { backgroundColor: colors.primary }]}
                    >
                        <Text variant="caption" bold color={on ? "onPrimary" : "text"} center>
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: "row", flexWrap: "wrap", borderRadius: radius.card },
    segment: {
        flexGrow: 1,
        justifyContent: "center",
        paddingHorizontal: spacing.sm,
        borderRadius: radius.card,
    },
});
