import type { LoggedExercise } from "@fitness/core/training/log_detail";
import type { Unit } from "@fitness/core/units";
import { useFieldArray, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { FormTextField } from "@/components/general/form_text_field";
import { IconButton } from "@/components/general/icon_button";
import { Text } from "@/components/general/text";
import { sizes, spacing } from "@/styles/theme";
import { ExerciseHeading } from "./exercise_heading";
import { typedSet, type ParsedLog, type TypedLog } from "./log_form_values";

type Props = {
    form: UseFormReturn<TypedLog, unknown, ParsedLog>;
    exercise: LoggedExercise;
    place: number;
    unit: Unit;
};

/** The sets of one exercise, to change, remove or add to. */
export function SetFields({ form: { control, getValues }, exercise, place, unit }: Props) {
    const { t } = useTranslation("record");
    const path = `exercises.${place}.sets` as const;
    const { fields, append, remove } = useFieldArray({ control, name: path });
    const { name } = exercise;
    const columns = [
        {
            field: "amount",
            keypad: "number",
            label: t(exercise.timed ? "edit.seconds" : "edit.reps"),
            flex: 2,
        },
        { field: "weight", keypad: "decimal", label: t("edit.weight", { unit: unit.symbol }), flex: 3 },
    ] as const;

    function addSet() {
        const last = getValues(path).at(-1) ?? exercise.sets.map((set) => typedSet(set, unit)).at(-1);
        if (last) append(last, { shouldFocus: false });
    }

    return (
        <Card style={styles.card}>
            <ExerciseHeading exercise={exercise} />
            {fields.length > 0 && (
                <View aria-hidden style={[styles.line, styles.labels]}>
                    {columns.map(({ label, flex }) => (
                        <Text
                            key={label}
                            variant="caption"
                            maxFontSizeMultiplier={LABEL_GROWTH}
                            style={{ flex }}
                        >
                            {label}
                        </Text>
                    ))}
                </View>
            )}
            {fields.map(({ id }, index) => (
                <View key={id} style={styles.line}>
                    <View style={styles.number}>
                        <Text variant="caption">{index + 1}</Text>
                    </View>
                    {columns.map(({ field, keypad, label, flex }) => (
                        <View key={field} style={{ flex }}>
                            <FormTextField
                                control={control}
                                name={`${path}.${index}.${field}`}
                                keypad={keypad}
                                hideLabel
                                label={t("edit.field", { name, number: index + 1, label })}
                            />
                        </View>
                    ))}
                    <View style={styles.remove}>
                        <IconButton
                            icon="trash-can"
                            color="muted"
                            size={15}
                            label={t("edit.remove", { name, number: index + 1 })}
                            onPress={() => remove(index)}
                        />
                    </View>
                </View>
            ))}
            <Button
                variant="text"
                icon="plus"
                label={t("edit.add")}
                aria-label={t("edit.addTo", { name })}
                onPress={addSet}
            />
        </Card>
    );
}

const NUMBER_WIDTH = 20;
/** A label must stay over its own column. */
const LABEL_GROWTH = 1.25;

const styles = StyleSheet.create({
    card: { paddingBottom: spacing.xs },
    line: { flexDirection: "row", gap: spacing.sm, marginRight: -spacing.md },
    labels: { paddingLeft: NUMBER_WIDTH + spacing.sm, paddingRight: sizes.touch + spacing.sm },
    number: { minWidth: NUMBER_WIDTH, height: sizes.control, justifyContent: "center" },
    remove: { height: sizes.control, justifyContent: "center" },
});
