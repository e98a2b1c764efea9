import type { ReactNode } from "react";
import { ThemeContext, useTheme, type Colors } from "@/styles/theme";

const onRestGround = (colors: Colors): Colors => ({
    ...colors,
    text: colors.onRest,
    muted: colors.onRest,
    primary: colors.onRest,
    button: colors.restTimer,
    hairline: colors.restTrack,
});

/** During a rest, recolours the parts that lie straight on its dark ground. */
export function RestColors({ resting, children }: { resting: boolean; children: ReactNode }) {
    const theme = useTheme();
    const restTheme = { ...theme, colors: onRestGround(theme.colors) };
    return <ThemeContext value={resting ? restTheme : theme}>{children}</ThemeContext>;
}
