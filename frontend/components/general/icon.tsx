import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome6Free.json";
import { memo } from "react";
import { StyleSheet, Text, type StyleProp, type TextStyle } from "react-native";
import { iconFontFamily, useTheme, type ColorName } from "@/styles/theme";

export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; color?: ColorName; style?: StyleProp<TextStyle> };

const glyph = (name: IconName, style: StyleProp<TextStyle>) => (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={[styles.glyph, style]}>
        {String.fromCodePoint(glyphs[name])}
    </Text>
);

/** Decoration only: the control or text beside an icon carries its meaning. */
export const Icon = memo(function Icon({ name, size = 16, color = "text", style }: Props) {
    const { colors } = useTheme();
    // The widest glyph's width, so that icons line up in a column.
    const box = size * 1.25;
    return glyph(name, [{ fontSize: size, color: colors[color], minWidth: box, lineHeight: box }, style]);
});

/** Makes Paper's components draw from the same font. */
export const paperSettings = {
    icon: ({ name, size, color }: { name: IconName; size: number; color?: string }) =>
        glyph(name, { fontSize: size, color }),
};

const styles = StyleSheet.create({
    glyph: { fontFamily: iconFontFamily, textAlign: "center", includeFontPadding: false },
});
