import DateTimePicker from "@react-native-community/datetimepicker";
import moment from "moment";
import { useCallback, useEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import { useTheme } from "@/styles/theme";
import { VALUE_FORMAT, type PickerRowProps } from "./picker_value";
import { Row } from "./row";

/** The picker unfolds under the row on iOS and opens as a dialog on Android. */
export function PickerRow({ mode, label, value, shown, icon, onChange, min, max }: PickerRowProps) {
    const { colors } = useTheme();
    const [open, setOpen] = useState(false);
    const read = (text: string) => moment(text, VALUE_FORMAT[mode]);
    const wheel = Platform.OS === "ios" && mode === "time";

    // Android puts its open dialog back to `value` whenever a handler changes, so these keep their identity.
    const latestOnChange = useRef(onChange);
    useEffect(() => void (latestOnChange.current = onChange));
    const dismiss = useCallback(() => setOpen(false), []);
    const pick = useCallback(
        (_event: unknown, picked: Date) => {
            // A wheel reports every turn, so it stays until the row is tapped again.
            setOpen(wheel);
            latestOnChange.current(moment(picked).format(VALUE_FORMAT[mode]));
        },
        [mode, wheel],
    );

    return (
        <>
            <Row label={label} value={shown} right={icon} onPress={() => setOpen(!open)} />
            {open && (
                <DateTimePicker
                    testID="date-time-picker"
                    mode={mode}
                    display={
                        wheel ? "spinner" : Platform.select({ ios: "inline", default: "default" } as const)
                    }
                    accentColor={colors.primary}
                    value={read(value).toDate()}
                    minimumDate={min ? read(min).toDate() : undefined}
                    maximumDate={max ? read(max).endOf("day").toDate() : undefined}
                    onDismiss={dismiss}
                    onValueChange={pick}
                />
            )}
        </>
    );
}
