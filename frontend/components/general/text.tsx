import { StyleSheet, Text as NativeText, type TextProps } from "react-native";
import { typeScale, useTheme, type ColorName, type TextVariant } from "@/styles/theme";

type Props = TextProps & { variant?: TextVariant; color?: ColorName; bold?: boolean; center?: boolean };

const DEFAULT_COLOR: Partial<Record<TextVariant, ColorName>> = {
    display: "primary",
    title: "primary",
    heading: "primary",
    caption: "muted",
    small: "muted",
};
const HEADING_LEVEL: Partial<Record<TextVariant, number>> = {
    display: 1,
    title: 1,
    heading: 2,
    subheading: 2,
};
// Large type grows less, so that one word still fits a narrow phone.
const MAX_GROWTH: Partial<Record<TextVariant, number>> = {
    display: 1.15,
    title: 1.15,
    heading: 1.5,
    figure: 1.5,
};

export function Text({ variant = "body", color, bold, center, style, ...rest }: Props) {
    const { colors } = useTheme();
    const level = HEADING_LEVEL[variant];
    return (
        <NativeText
            {...(level && !rest.role && { role: "heading", "aria-level": level })}
            maxFontSizeMultiplier={MAX_GROWTH[variant]}
            style={[
                styles[variant],
                { color: colors[color ?? DEFAULT_COLOR[variant] ?? "text"] },
                bold && styles.bold,
                center && styles.center,
                style,
            ]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    ...typeScale,
    bold: { fontWeight: "700" },
    center: { textAlign: "center" },
});
