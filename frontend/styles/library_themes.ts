import { DefaultTheme, type Theme as NavigationTheme } from "expo-router";
import { configureFonts, type MD3Theme } from "react-native-paper";
import { fontFamily, type Theme } from "./theme";

/** `base` is passed in because importing Paper's themes by name bundles all of Paper. */
export function paperTheme({ dark, colors }: Theme, base: MD3Theme): MD3Theme {
    const { card } = colors;
    return {
        ...base,
        dark,
        fonts: configureFonts({ config: { fontFamily, letterSpacing: 0 } }),
        colors: {
            ...base.colors,
            primary: colors.primary,
            onPrimary: colors.onPrimary,
            primaryContainer: colors.tint,
            onPrimaryContainer: colors.onTint,
            secondary: colors.button,
            onSecondary: colors.onButton,
            secondaryContainer: colors.tint,
            onSecondaryContainer: colors.onTint,
            background: colors.ground,
            onBackground: colors.text,
            surface: card,
            onSurface: colors.text,
            surfaceVariant: colors.fill,
            onSurfaceVariant: colors.muted,
            surfaceDisabled: colors.pressed,
            onSurfaceDisabled: colors.outline,
            outline: colors.outline,
            outlineVariant: colors.hairline,
            error: colors.danger,
            errorContainer: colors.dangerTint,
            backdrop: colors.backdrop,
            elevation: {
                ...base.colors.elevation,
                level1: card,
                level2: card,
                level3: card,
                level4: card,
                level5: card,
            },
        },
    };
}

export function navigationTheme({ dark, colors }: Theme): NavigationTheme {
    return {
        ...DefaultTheme,
        dark,
        colors: {
            primary: colors.primary,
            background: colors.ground,
            card: colors.card,
            text: colors.text,
            border: colors.hairline,
            notification: colors.danger,
        },
    };
}
