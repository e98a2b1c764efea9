import type { UnitSystem } from "@fitness/core/units";
import { useTranslation } from "react-i18next";
import { Select } from "@/components/general/select";
import { SwitchRow } from "@/components/general/switch_row";

type Props<Value> = { value: Value; onChange: (value: Value) => void };

const UNIT_SYSTEMS: UnitSystem[] = ["metric", "imperial"];

export function UnitsSelect(props: Props<UnitSystem>) {
    const { t } = useTranslation();
    const options = UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }));
    return <Select label={t("units.label")} options={options} {...props} />;
}

export function LeaderboardSwitch(props: Props<boolean> & { detail?: string; disabled?: boolean }) {
    const { t } = useTranslation("profile");
    return <SwitchRow label={t("listMe")} {...props} />;
}
