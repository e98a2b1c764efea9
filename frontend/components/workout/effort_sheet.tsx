import type { Effort } from "@fitness/core/contract/training";
import { SET_REPS, SET_WEIGHT_KG } from "@fitness/core/limits";
import { effortOf, moveOf, needsQuery, type ActiveItem } from "@fitness/core/player/active_item";
import { stepAbove, stepBelow } from "@fitness/core/training/weight_steps";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/general/button";
import { Field } from "@/components/general/field";
import { IconButton } from "@/components/general/icon_button";
import { Sheet } from "@/components/general/sheet";
import { Text } from "@/components/general/text";
import { TextField } from "@/components/general/text_field";
import { toast } from "@/components/general/toast";
import { useWeightUnit } from "@/state/hooks";
import { usePlayer } from "@/state/workout_under_way";
import { spacing } from "@/styles/theme";
import { countField, quantityField, quantityText } from "@/util/typed_fields";
import { weightQuery } from "./words";

type Props = { open: boolean; onClose: () => void; item: ActiveItem; position: number; set: number };

const repsField = countField(SET_REPS);

/** Each number is stored as she types it, so a kill loses nothing. A doubtful weight waits until she confirms it. */
export function EffortSheet({ open, onClose, item, position, set }: Props) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const unit = useWeightUnit();
    const { exercise, seconds } = moveOf(item, set);
    const effort = effortOf(item, set);
    const [opened] = useState(effort);
    const [repsText, setRepsText] = useState(String(opened.reps ?? ""));
    const [weightText, setWeightText] = useState(quantityText(opened.weightKg, unit));
    const weightField = quantityField(SET_WEIGHT_KG, unit, opened.weightKg);
    const repsError =
        repsText === "" && opened.reps === null ? undefined : repsField.safeParse(repsText).error;
    const { data: typedKg = opened.weightKg, error: weightError } = weightField.safeParse(weightText);
    const rack = { weightStep: exercise.weightStep, unit };
    const isDoubtful = (weightKg: number | null): weightKg is number =>
        weightKg !== opened.weightKg && needsQuery(item, weightKg);
    const query = isDoubtful(typedKg)
        ? { weightKg: typedKg, ...weightQuery(typedKg, item.best, unit) }
        : null;
    const store = (change: Partial<Effort>) =>
        player.dispatch({ type: "adjust", position, set, effort: { ...effort, ...change } });

    // While a field cannot be read or is queried, the set keeps the number that it had when the sheet opened.
    function typeReps(text: string) {
        setRepsText(text);
        store({ reps: repsField.safeParse(text).data ?? opened.reps });
    }

    function typeWeight(text: string) {
        setWeightText(text);
        const { data: weightKg = opened.weightKg } = weightField.safeParse(text);
        store({ weightKg: isDoubtful(weightKg) ? opened.weightKg : weightKg });
    }

    function confirm(weightKg: number) {
        player.dispatch({ type: "trust_weight", exerciseId: exercise.id, weightKg });
        store({ weightKg });
        if (!repsError) onClose();
    }

    function close() {
        if (query) toast(t("effort.notConfirmed"), { tone: "danger" });
        else if (repsError || weightError) toast(t("effort.notSaved"), { tone: "danger" });
        onClose();
    }

    return (
        <Sheet
            open={open}
            onClose={close}
            title={exercise.name}
            footer={
                <Button
                    label={t("effort.done")}
                    disabled={Boolean(repsError ?? weightError ?? query)}
                    onPress={close}
                />
            }
        >
            {seconds === null && (
                <Stepper
                    label={t(exercise.sided ? "effort.repsEachSideLabel" : "effort.repsLabel")}
                    keypad="number"
                    value={repsText}
                    onChangeText={typeReps}
                    onLess={() => typeReps(String(Math.max(SET_REPS.min, (effort.reps ?? 0) - 1)))}
                    onMore={() => typeReps(String(Math.min(SET_REPS.max, (effort.reps ?? 0) + 1)))}
                    error={repsError?.issues[0]?.message}
                />
            )}
            <Stepper
                label={t("effort.weightLabel", { unit: unit.symbol })}
                keypad="decimal"
                value={weightText}
                onChangeText={typeWeight}
                onLess={() => typeWeight(quantityText(stepBelow(typedKg, rack), unit))}
                onMore={() => typeWeight(quantityText(stepAbove(typedKg, rack) ?? typedKg, unit))}
                error={query ? `${query.title} ${query.message}` : weightError?.issues[0]?.message}
            />
            {/* It is not where Done is, so that a tap made from habit confirms nothing. */}
            {query && (
                <Button variant="outline" label={query.confirm} onPress={() => confirm(query.weightKg)} />
            )}
            <Text variant="caption">{t("effort.hint", { set: set + 1, sets: item.sets })}</Text>
        </Sheet>
    );
}

type StepperProps = ComponentProps<typeof TextField> & { onLess: () => void; onMore: () => void };

function Stepper({ onLess, onMore, error, ...field }: StepperProps) {
    const { t } = useTranslation("workout");
    const { label } = field;
    return (
        <Field label={label} error={error}>
            <View style={styles.stepper}>
                <IconButton
                    icon="circle-minus"
                    size={30}
                    label={t("effort.less", { label })}
                    onPress={onLess}
                />
                <View style={styles.input}>
                    <TextField hideLabel {...field} />
                </View>
                <IconButton
                    icon="circle-plus"
                    size={30}
                    label={t("effort.more", { label })}
                    onPress={onMore}
                />
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    input: { flex: 1 },
});
