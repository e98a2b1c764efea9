import solidFont from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome6_Solid.ttf";
import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome6Free.json";
import createIconSet from "@expo/vector-icons/createIconSet";
import { View } from "react-native";
import { useTheme, type ColorName } from "@/styles/theme";

// The package's own FontAwesome6 set would bundle the regular and brand fonts too.
const Glyph = createIconSet(glyphs, "FontAwesome6Free-Solid", solidFont);

export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decoration only: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 16, color = "text" }: Props) {
    const { colors } = useTheme();
    return (
        <View
            aria-hidden
            style={{
                width: size * 1.25,
                height: size * 1.25,
                alignItems: "center",
                justifyContent: "center",
            }}
        >
            <Glyph name={name} size={size} color={colors[color]} />
        </View>
    );
}

/** Makes Paper's components draw from the same font. */
export const paperSettings = {
    icon: ({ name, size, color }: { name: IconName; size: number; color?: string }) => (
        <Glyph aria-hidden name={name} size={size} color={color} />
    ),
};
