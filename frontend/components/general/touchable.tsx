import type { ReactNode } from "react";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { sizes, useTheme } from "@/styles/theme";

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
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
};

/** The base of whatever can be tapped: a role, a thumb-sized target and pressed feedback. */
export function Touchable({ onPress, style, children, ...rest }: Props) {
    const { colors } = useTheme();
    return (
        <TouchableRipple
            role="button"
            rippleColor={colors.pressed}
            underlayColor={colors.pressed}
            onPress={() => onPress()}
            style={[{ minHeight: sizes.touch, minWidth: sizes.touch, overflow: "hidden" }, style]}
            {...rest}
        >
            <>{children}</>
        </TouchableRipple>
    );
}
