import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, spacing, useTheme } from "@/styles/theme";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = {
    title?: string;
    onPress?: () => void;
    /** Given with `onPress`, it makes the card one choice among several. */
    selected?: boolean;
    "aria-label"?: string;
    style?: StyleProp<ViewStyle>;
    testID?: string;
    children?: ReactNode;
};

export function Card({ title, onPress, selected, style, children, ...rest }: Props) {
    const { colors } = useTheme();
    const look = [
        styles.card,
        { backgroundColor: colors.card, boxShadow: `0 1px 4px ${colors.shadow}` },
        selected !== undefined && [styles.choice, { borderColor: selected ? colors.primary : colors.card }],
        style,
    ];
    const content = (
        <>
            {title ? <Text variant="subheading">{title}</Text> : null}
            {children}
        </>
    );
    if (!onPress) {
        return (
            <View style={look} {...rest}>
                {content}
            </View>
        );
    }
    return (
        <Touchable
            role={selected === undefined ? "button" : "radio"}
            once={selected === undefined}
            aria-checked={selected}
            onPress={onPress}
            style={look}
            {...rest}
        >
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: radius.card, padding: spacing.card, gap: 6 },
    choice: { borderWidth: 2, padding: spacing.card - 2 },
});
