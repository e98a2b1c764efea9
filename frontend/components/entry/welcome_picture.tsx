import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import picture from "@/assets/welcome.png";
import { spacing } from "@/styles/theme";

/** Below this height, or sooner with large text, the picture loses its sky, so that the button stays in view. */
const SHORT_WINDOW = 700;

/** Runs to the edges and under the status bar. It gives its room to the keyboard. */
export function WelcomePicture({ statusBarHeight }: { statusBarHeight: number }) {
    const { height, fontScale } = useWindowDimensions();
    const [typing, setTyping] = useState(false);
    useEffect(() => {
        const listeners = [
            Keyboard.addListener("keyboardDidShow", () => setTyping(true)),
            Keyboard.addListener("keyboardDidHide", () => setTyping(false)),
        ];
        return () => listeners.forEach((listener) => listener.remove());
    }, []);

    if (typing) return <View style={{ height: statusBarHeight }} />;
    return (
        <View style={[styles.frame, { aspectRatio: height / fontScale < SHORT_WINDOW ? 1.18 : 1 }]}>
            <StatusBar style="dark" />
            <Image
                accessible={false}
                accessibilityLabel=""
                source={picture}
                contentPosition="bottom"
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        alignSelf: "stretch",
        marginHorizontal: -spacing.lg,
        marginTop: -spacing.lg,
        marginBottom: spacing.xs,
    },
});
