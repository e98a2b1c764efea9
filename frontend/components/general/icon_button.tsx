import { StyleSheet } from "react-native";
import { radius, type ColorName } from "@/styles/theme";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

type Props = {
    icon: IconName;
    label: string;
    onPress: () => void;
    color?: ColorName;
    size?: number;
    disabled?: boolean;
    testID?: string;
};

export function IconButton({ icon, label, color = "primary", size = 18, ...rest }: Props) {
    return (
        <Touchable aria-label={label} style={[styles.button, rest.disabled && styles.disabled]} {...rest}>
            <Icon name={icon} size={size} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: "center", justifyContent: "center", borderRadius: radius.round },
    disabled: { opacity: 0.4 },
});
