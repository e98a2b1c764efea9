import { createContext, use } from "react";
import { Platform, type TextStyle } from "react-native";
import palette from "./palette.json";

export type Colors = typeof palette.light;
export type ColorName = keyof Colors;
export type Theme = { dark: boolean; colors: Colors };

export const lightTheme: Theme = { dark: false, colors: palette.light };
export const darkTheme: Theme = { dark: true, colors: palette.dark };

/** Provided by `AppFrame`, which follows the phone's setting. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
    return use(ThemeContext);
}

export const spacing = { xs: 4, sm: 8, md: 10, card: 15, lg: 16, xl: 24 } as const;
export const radius = { card: 10, sheet: 18, round: 999 } as const;
export const sizes = { touch: 44, control: 48, page: 560 } as const;

export const fontFamily = Platform.select({ web: "Inter, system-ui, sans-serif", default: "Inter" });
/** The font's PostScript name, by which iOS finds it. `app.config.ts` gives Android the same. */
export const iconFontFamily = "FontAwesome6Free-Solid";

function face(fontSize: number, lineHeight: number, fontWeight: "400" | "600" | "700", letterSpacing = 0) {
    return { fontFamily, fontSize, lineHeight, fontWeight, letterSpacing } satisfies TextStyle;
}

export const typeScale = {
    display: face(48, 56, "700", -1.4),
    title: face(36, 42, "700", -1),
    heading: face(27, 33, "600", -0.5),
    figure: face(22, 27, "700", -0.2),
    subheading: face(17, 22, "700"),
    body: face(15, 21, "400"),
    strong: face(15, 21, "700"),
    caption: face(13, 18, "400"),
    small: face(11, 14, "400"),
};
export type TextVariant = keyof typeof typeScale;
