import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { fontFamily, useTheme } from "@/styles/theme";
import { cover, CoveredRow } from "./covered_row";
import { Field } from "./field";
import { Icon } from "./icon";
import type { Option } from "./option";
import { Row } from "./row";

type Props<Value extends string | number> = {
    label: string;
    options: readonly Option<Value>[];
    value: Value | null | undefined;
    onChange: (value: Value) => void;
    error?: string;
};

export function Select<Value extends string | number>({
    label,
    options,
    value,
    onChange,
    error,
}: Props<Value>) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const [unfolded, setUnfolded] = useState(false);
    const chosen = options.find((option) => option.value === value);
    const shown = chosen?.label ?? t("choose");
    const chevron = <Icon name={unfolded ? "chevron-up" : "chevron-down"} size={12} color="muted" />;

    // A browser hands every value back as a string, so the option is looked up and its own value passed on.
    function pick(picked: string) {
        const option = options.find((each) => String(each.value) === picked);
        if (option) onChange(option.value);
    }

    const picker = (
        <Picker
            aria-label={label}
            accessibilityLabel={label}
            selectedValue={String(chosen?.value ?? "")}
            onValueChange={pick}
            itemStyle={{ color: colors.text, fontFamily }}
            style={Platform.OS !== "ios" && cover}
        >
            {!chosen && <Picker.Item label={shown} value="" />}
            {options.map((option) => (
                <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
            ))}
        </Picker>
    );
    return (
        <Field error={error}>
            {Platform.OS === "ios" ? (
                <>
                    <Row label={label} value={shown} right={chevron} onPress={() => setUnfolded(!unfolded)} />
                    {unfolded && picker}
                </>
            ) : (
                <CoveredRow label={label} value={shown} right={chevron}>
                    {picker}
                </CoveredRow>
            )}
        </Field>
    );
}
