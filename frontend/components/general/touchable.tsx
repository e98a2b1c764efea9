import type { ReactNode } from "react";
import {
    Platform,
    Pressable,
    StyleSheet,
    View,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from "react-native";
import { sizes, useTheme } from "@/styles/theme";
import { shieldTap } from "./tap_shield";

type Props = Pick<
    PressableProps,
    | "role"
    | "aria-label"
    | "aria-checked"
    | "aria-selected"
    | "aria-expanded"
    | "aria-busy"
    | "aria-hidden"
    | "accessibilityHint"
    | "testID"
> & {
    onPress: () => void;
    onLongPress?: () => void;
    /** A double tap counts as one. It is for a control that changes what lies under her finger. */
    once?: boolean;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
};

/** The base of whatever can be tapped: a role, a thumb-sized target and pressed feedback. */
export function Touchable({ onPress, once, style, children, ...rest }: Props) {
    const { colors } = useTheme();
    return (
        <Pressable
            role="button"
            android_ripple={{ color: colors.pressed, foreground: true }}
            onPress={(event) => {
                if (once) shieldTap(event);
                onPress();
            }}
            style={[styles.target, style]}
            {...rest}
        >
            {({ pressed }) => (
                <>
                    {children}
                    {pressed && Platform.OS !== "android" && (
                        <View style={[styles.tint, { backgroundColor: colors.pressed }]} />
                    )}
                </>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: sizes.touch, minWidth: sizes.touch, overflow: "hidden" },
    tint: { position: "absolute", inset: 0, pointerEvents: "none" },
});
