import { Children, cloneElement, isValidElement, type ReactNode } from "react";
import {
    ActivityIndicator,
    StyleSheet,
    useWindowDimensions,
    View,
    type StyleProp,
    type ViewStyle,
} from "react-native";
import type { ButtonVariant } from "@/styles/button_variant";
import { radius, sizes, spacing, useTheme, type ColorName } from "@/styles/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export type Action = { label: string; onPress: () => void };

type Props = Action & {
    variant?: ButtonVariant;
    icon?: IconName;
    busy?: boolean;
    disabled?: boolean;
    "aria-label"?: string;
    style?: StyleProp<ViewStyle>;
    testID?: string;
};

const INK: Record<ButtonVariant, ColorName> = {
    primary: "onButton",
    outline: "primary",
    text: "primary",
    danger: "danger",
};

// Paper's Button cuts its label to one line, which large text overruns.
export function Button({ label, variant = "primary", icon, busy, disabled, style, ...rest }: Props) {
    const { colors } = useTheme();
    const ink = INK[variant];
    return (
        <Touchable
            once
            disabled={disabled || busy}
            aria-busy={busy}
            style={[
                styles.button,
                variant === "primary" && { backgroundColor: colors.button },
                (variant === "outline" || variant === "danger") && {
                    borderWidth: 1.5,
                    borderColor: colors[ink],
                },
                disabled && styles.disabled,
                style,
            ]}
            {...rest}
        >
            {busy ? (
                <ActivityIndicator aria-hidden color={colors[ink]} />
            ) : (
                icon && <Icon name={icon} color={ink} />
            )}
            <Text variant="strong" color={ink} center style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

/** Buttons of equal width and height, side by side, which wrap when large text leaves no room. */
export function ButtonRow({ children }: { children: ReactNode }) {
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.row}>
            {Children.toArray(children).map((child, place) => (
                <View key={place} style={{ flexGrow: 1, flexBasis: 76 * fontScale }}>
                    {isValidElement<Props>(child)
                        ? cloneElement(child, { style: [styles.tall, child.props.style] })
                        : child}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.control,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.xs,
        borderRadius: radius.card,
    },
    tall: { flexGrow: 1 },
    label: { flexShrink: 1 },
    disabled: { opacity: 0.45 },
    row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
