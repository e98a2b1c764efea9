import { useTheme } from "@/styles/theme";
import { cover, CoveredRow } from "./covered_row";
import type { PickerRowProps } from "./picker_value";

export function PickerRow({ mode, label, value, shown, icon, onChange, min, max }: PickerRowProps) {
    const { dark } = useTheme();
    return (
        <CoveredRow label={label} value={shown} right={icon}>
            <input
                type={mode}
                aria-label={label}
                value={value}
                min={min}
                max={max ?? (mode === "date" ? "9999-12-31" : undefined)}
                onClick={(event) => event.currentTarget.showPicker()}
                onChange={({ target }) => target.value && onChange(target.value)}
                style={{
                    ...cover,
                    boxSizing: "border-box",
                    cursor: "pointer",
                    colorScheme: dark ? "dark" : "light",
                }}
            />
        </CoveredRow>
    );
}
