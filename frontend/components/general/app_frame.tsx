import { SplashScreen, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { PaperProvider, useTheme as usePaperTheme } from "react-native-paper";
import { useColorScheme } from "@/styles/color_scheme";
import { navigationTheme, paperTheme } from "@/styles/library_themes";
import { darkTheme, lightTheme, ThemeContext } from "@/styles/theme";
import { loadTypeface } from "@/styles/typeface";
import { paperSettings } from "./icon";
import { Overlays } from "./overlays";
import { TapShield } from "./tap_shield";

void SplashScreen.preventAutoHideAsync();
loadTypeface();

type Props = {
    /** The splash screen stays up until this is true. */
    ready?: boolean;
    children: ReactNode;
};

/** What every screen stands on: the themes, the status bar, and the hosts of `ask` and `toast`. */
export function AppFrame({ ready = true, children }: Props) {
    const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
    const base = usePaperTheme();
    const themes = useMemo(
        () => ({ paper: paperTheme(theme, base), navigation: navigationTheme(theme) }),
        [theme, base],
    );

    useEffect(() => {
        if (ready) void SplashScreen.hideAsync();
    }, [ready]);

    return (
        <ThemeContext value={theme}>
            <PaperProvider theme={themes.paper} settings={paperSettings}>
                <ThemeProvider value={themes.navigation}>
                    <StatusBar style="auto" />
                    <View role="main" style={{ flex: 1, backgroundColor: theme.colors.ground }}>
                        {children}
                        <Overlays />
                        <TapShield />
                    </View>
                </ThemeProvider>
            </PaperProvider>
        </ThemeContext>
    );
}
