import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { radius, sizes, useTheme } from "@/styles/theme";
import { Field } from "./field";
import { Icon } from "./icon";
import type { Option } from "./option";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props<Value extends string | number> = {
    /** Names the group for screen readers, and is drawn above it with `showLabel`. */
    label: string;
    showLabel?: boolean;
    options: readonly Option<Value>[];
    /** `fill` shares the width evenly, as for weekdays. `scroll` keeps the chips on one line. */
    layout?: "wrap" | "fill" | "scroll";
    /** Shown as chosen whatever the value, and cannot be pressed. Say why in `hint`. */
    locked?: readonly Value[];
    hint?: string;
    error?: string;
};

type One<Value> = { multiple?: false; value: Value | null | undefined; onChange: (value: Value) => void };
type Many<Value> = { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => void };

export function ChipGroup<Value extends string | number>(props: Props<Value> & Many<Value>): ReactNode;
export function ChipGroup<Value extends string | number>(props: Props<Value> & One<Value>): ReactNode;
export function ChipGroup<Value extends string | number>(props: Props<Value> & (One<Value> | Many<Value>)) {
    const { label, showLabel, options, layout = "wrap", locked, hint, error } = props;
    const { colors } = useTheme();
    const { fontScale } = useWindowDimensions();
    const [room, setRoom] = useState(0);
    const fill = layout === "fill" && [
        styles.fill,
        room > 0
            ? { width: evenWidth(options.length, room, sizes.touch * Math.max(1, fontScale)) }
            : { flex: 1 },
    ];
    const isOn = (value: Value) => (props.multiple ? props.value.includes(value) : props.value === value);

    function press(pressed: Value) {
        if (!props.multiple) return props.onChange(pressed);
        const values = options.map((option) => option.value);
        props.onChange(values.filter((value) => (value === pressed ? !isOn(value) : isOn(value))));
    }

    const chips = (
        <View
            role={props.multiple ? "group" : "radiogroup"}
            aria-label={label}
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
            style={[styles.group, layout !== "scroll" && styles.wrap, fill && { gap: FILL_GAP }]}
        >
            {options.map((option) => {
                const isLocked = locked?.includes(option.value);
                const on = isLocked || isOn(option.value);
                return (
                    <Touchable
                        key={option.value}
                        role={props.multiple ? "checkbox" : "radio"}
                        aria-checked={on}
                        aria-label={option.spoken}
                        disabled={isLocked}
                        onPress={() => press(option.value)}
                        style={[
                            styles.chip,
                            fill,
                            isLocked && styles.locked,
                            { backgroundColor: on ? colors.primary : colors.fill },
                        ]}
                    >
                        {isLocked && <Icon name="lock" size={11} color="onPrimary" />}
                        <Text variant="caption" center bold={on} color={on ? "onPrimary" : "text"}>
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
    return (
        <Field label={showLabel ? label : undefined} hint={hint} error={error}>
            {layout === "scroll" ? (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                >
                    {chips}
                </ScrollView>
            ) : (
                chips
            )}
        </Field>
    );
}

/** Narrow enough for seven thumb-sized chips on a 360-point phone. */
const FILL_GAP = 3;

/** The chip width that fills the fewest lines evenly, so a week that does not fit breaks as 4 and 3. */
function evenWidth(count: number, room: number, least: number): number {
    const fitting = Math.max(1, Math.floor((room + FILL_GAP) / (least + FILL_GAP)));
    const columns = Math.ceil(count / Math.ceil(count / fitting));
    return Math.floor((room + FILL_GAP) / columns) - FILL_GAP;
}

const styles = StyleSheet.create({
    group: { flexDirection: "row", gap: 6 },
    wrap: { flexWrap: "wrap" },
    chip: {
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: 14,
        borderRadius: radius.card,
    },
    locked: { flexDirection: "row", gap: 6 },
    fill: { paddingHorizontal: 0 },
});
