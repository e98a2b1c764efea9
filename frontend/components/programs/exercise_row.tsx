import type { Exercise, WorkoutItem } from "@fitness/core/contract/content";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/general/button";
import { ExerciseThumbnail } from "@/components/general/exercise_thumbnail";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { openExercise } from "@/components/record/links";
import { spacing } from "@/styles/theme";
import { describeTarget } from "./describe";

/** Unfolds to show the cues. */
export function ExerciseRow({ item, exercise }: { item: WorkoutItem; exercise: Exercise }) {
    const { t } = useTranslation("record");
    const [open, setOpen] = useState(false);
    return (
        <View>
            <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.row}>
                <ExerciseThumbnail exerciseId={exercise.id} width={64} />
                <View style={styles.words}>
                    <Text>{exercise.name}</Text>
                    <Text variant="caption">{describeTarget(item, exercise)}</Text>
                </View>
                <Icon name={open ? "chevron-up" : "chevron-down"} size={12} color="muted" />
            </Touchable>
            {open && <Text style={styles.cues}>{exercise.cues}</Text>}
            {open && (
                <Button
                    variant="text"
                    icon="chart-line"
                    label={t("exercise.open")}
                    onPress={() => openExercise(exercise.id)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 6 },
    words: { flex: 1 },
    cues: { paddingBottom: spacing.md },
});
