import { Platform, StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import type { IconName } from "./icon";
import { Row } from "./row";
import { Touchable } from "./touchable";

type Props = {
    label: string;
    detail?: string;
    icon?: IconName;
    value: boolean;
    onChange: (value: boolean) => void;
    disabled?: boolean;
};

// The whole row is the control, so the switch inside it takes neither taps nor focus.
const INERT = Platform.OS === "web" && { inert: true };

export function SwitchRow({ value, onChange, disabled, ...row }: Props) {
    const knob = (
        <View aria-hidden style={styles.knob} {...INERT}>
            <Switch value={value} />
        </View>
    );
    return (
        <Touchable
            role="switch"
            aria-checked={value}
            aria-label={row.label}
            accessibilityHint={row.detail}
            disabled={disabled}
            onPress={() => onChange(!value)}
            style={[styles.row, disabled && styles.disabled]}
        >
            <Row {...row} right={knob} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { justifyContent: "center" },
    disabled: { opacity: 0.45 },
    knob: { pointerEvents: "none" },
});
