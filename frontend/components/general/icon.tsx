import solidFont from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome6_Solid.ttf";
import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome6Free.json";
import createIconSet from "@expo/vector-icons/createIconSet";
import { memo } from "react";
import { StyleSheet, type StyleProp, type TextStyle } from "react-native";
import { useTheme, type ColorName } from "@/styles/theme";

// The package's own FontAwesome6 set would bundle the regular and brand fonts too.
const Glyph = createIconSet(glyphs, "FontAwesome6Free-Solid", solidFont);

export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; color?: ColorName; style?: StyleProp<TextStyle> };

/** Decoration only: the control or text beside an icon carries its meaning. */
export const Icon = memo(function Icon({ name, size = 16, color = "text", style }: Props) {
    const { colors } = useTheme();
    // The widest glyph's width, so that icons line up in a column.
    const box = size * 1.25;
    return (
        <Glyph
            aria-hidden
            name={name}
            size={size}
            color={colors[color]}
            style={[styles.glyph, { minWidth: box, lineHeight: box }, style]}
        />
    );
});

/** Makes Paper's components draw from the same font. */
export const paperSettings = {
    icon: ({ name, size, color }: { name: IconName; size: number; color?: string }) => (
        <Glyph aria-hidden name={name} size={size} color={color} />
    ),
};

const styles = StyleSheet.create({ glyph: { textAlign: "center", includeFontPadding: false } });
