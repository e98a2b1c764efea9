import type { Effort } from "@fitness/core/contract/training";
import { SET_REPS, SET_WEIGHT_KG, type Range } from "@fitness/core/limits";
import { effortOf, type ActiveItem } from "@fitness/core/player/active_workout";
import { parseDecimal } from "@fitness/core/typed_numbers";
import { fromStored, rangeIn } from "@fitness/core/units";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ask } from "@/util/ask";
import { Button } from "@/components/general/button";
import { Field } from "@/components/general/field";
import { IconButton } from "@/components/general/icon_button";
import { Sheet } from "@/components/general/sheet";
import { Text } from "@/components/general/text";
import { TextField } from "@/components/general/text_field";
import { spacing } from "@/styles/theme";
import { countField, quantityField } from "@/util/typed_fields";
import { useWeightUnit } from "./words";

type Props = {
    open: boolean;
    onClose: () => void;
    item: ActiveItem;
    set: number;
    onSave: (effort: Effort) => void;
};

const repsField = countField(SET_REPS);

/** Closing it in any way keeps what she entered. */
export function EffortSheet({ open, onClose, item, set, onSave }: Props) {
    const { t } = useTranslation(["workout", "common"]);
    const unit = useWeightUnit();
    const before = effortOf(item, set);
    const weightBefore = before.weightKg === null ? "" : String(fromStored(before.weightKg, unit));
    const [repsText, setRepsText] = useState(String(before.reps ?? ""));
    const [weightText, setWeightText] = useState(weightBefore);
    const reps = repsText.trim() === "" ? undefined : repsField.safeParse(repsText);
    const weight = quantityField(SET_WEIGHT_KG, unit).safeParse(weightText);
    const valid = !reps?.error && !weight.error;

    function save() {
        // A weight shown in the other unit is rounded, and must not come back as a heavier one.
        const weightKg = weightText === weightBefore ? before.weightKg : (weight.data ?? null);
        onSave({ reps: reps?.data ?? null, weightKg });
        onClose();
    }

    async function close() {
        if (valid) return save();
        const choices = [{ label: t("effort.discard"), value: true }];
        if (await ask({ title: t("effort.discardTitle"), choices })) onClose();
    }

    return (
        <Sheet
            open={open}
            onClose={close}
            title={item.exercise.name}
            footer={<Button label={t("common:save")} disabled={!valid} onPress={save} />}
        >
            {item.seconds === null && (
                <Stepper
                    label={t(item.exercise.sided ? "effort.repsEachSideLabel" : "effort.repsLabel")}
                    keypad="number"
                    range={SET_REPS}
                    value={repsText}
                    onChangeText={setRepsText}
                    error={reps?.error?.issues[0]?.message}
                />
            )}
            {item.exercise.weighted && (
                <Stepper
                    label={t("effort.weightLabel", { unit: unit.symbol })}
                    keypad="decimal"
                    range={rangeIn(SET_WEIGHT_KG, unit)}
                    value={weightText}
                    onChangeText={setWeightText}
                    error={weight.error?.issues[0]?.message}
                />
            )}
            <Text variant="caption">{t("effort.hint")}</Text>
        </Sheet>
    );
}

type StepperProps = {
    label: string;
    keypad: "number" | "decimal";
    range: Range;
    value: string;
    onChangeText: (text: string) => void;
    error: string | undefined;
};

function Stepper({ range, error, ...field }: StepperProps) {
    const { t } = useTranslation("workout");
    const { label, value, onChangeText } = field;

    function step(by: number) {
        const stepped = Math.min(range.max, Math.max(range.min, (parseDecimal(value) ?? 0) + by));
        onChangeText(String(Number(stepped.toFixed(2))));
    }

    return (
        <Field label={label} error={error}>
            <View style={styles.stepper}>
                <IconButton
                    icon="circle-minus"
                    size={30}
                    label={t("effort.less", { label })}
                    onPress={() => step(-1)}
                />
                <View style={styles.input}>
                    <TextField hideLabel {...field} />
                </View>
                <IconButton
                    icon="circle-plus"
                    size={30}
                    label={t("effort.more", { label })}
                    onPress={() => step(1)}
                />
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    input: { flex: 1 },
});
