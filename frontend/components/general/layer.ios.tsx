import { useLayoutEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import type { LayerProps } from "./layer";

/**
 * A plain view on the window, and not a Modal. iOS presents and dismisses one Modal at a time, so a second
 * one can fail to show, or leave the first behind to swallow every touch.
 */
export function Layer({ label, children }: LayerProps) {
    // The keyboard of a field beneath would stay up and cover it.
    useLayoutEffect(() => Keyboard.dismiss(), []);
    return (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
            {/* One real view, as the overlay ignores its children's order. It keeps taps from buttons around it. */}
            <View
                collapsable={false}
                aria-label={label}
                onStartShouldSetResponder={() => true}
                style={StyleSheet.absoluteFill}
            >
                {children}
            </View>
        </FullWindowOverlay>
    );
}
