import { useEffect } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { create } from "zustand";

/** The longest pause between the two halves of a double tap. */
const DOUBLE_TAP_MS = 400;
const SIZE = 64;

const useShield = create<{ at?: { left: number; top: number } }>(() => ({}));

/** Covers the spot that she tapped for a moment, so that a second tap cannot reach whatever appears there. */
export function shieldTap(event?: GestureResponderEvent): void {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    // A keyboard or a screen reader presses at no spot.
    if (pageX && pageY) useShield.setState({ at: { left: pageX - SIZE / 2, top: pageY - SIZE / 2 } });
}

/** It goes last in the app's frame and in each Layer, since a Layer covers all that is outside it. */
export function TapShield() {
    const at = useShield((state) => state.at);

    // The wait starts once the new screen is drawn, however long that took.
    useEffect(() => {
        if (!at) return;
        const timer = setTimeout(() => useShield.setState({ at: undefined }), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [at]);

    return at ? <View aria-hidden collapsable={false} style={[styles.shield, at]} /> : null;
}

const styles = StyleSheet.create({
    shield: { position: "absolute", width: SIZE, height: SIZE, zIndex: 100 },
});
