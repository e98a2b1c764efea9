import type { ReactNode } from "react";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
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
        <TouchableRipple
            role="button"
            rippleColor={colors.pressed}
            underlayColor={colors.pressed}
            onPress={(event) => {
                if (once) shieldTap(event);
                onPress();
            }}
            style={[{ minHeight: sizes.touch, minWidth: sizes.touch, overflow: "hidden" }, style]}
            {...rest}
        >
            <>{children}</>
        </TouchableRipple>
    );
}
