import { lessonOf } from "@fitness/core/content/cues";
import type { FittedItem } from "@fitness/core/content/fitting";
import type { Exercise } from "@fitness/core/contract/content";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button, ButtonRow } from "@/components/general/button";
import { ExerciseThumbnail } from "@/components/general/exercise_thumbnail";
import { Icon } from "@/components/general/icon";
import { IconButton } from "@/components/general/icon_button";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { openExercise } from "@/components/record/links";
import { spacing } from "@/styles/theme";
import { describeTarget } from "./describe";

/** Below this width, counted in text of the usual size, a picture would make a name break inside a word. */
const WIDTH_FOR_PICTURE = 260;

type Props = {
    item: FittedItem;
    exercise: Exercise;
    /** Why it is here, if it is not as the program has it, or why it does not fit. */
    note?: string;
    onHowTo: () => void;
    /** Left out when there is nothing to swap it for. */
    onSwap?: () => void;
};

/** Unfolds to show the first cue, How to and her record of it. */
export function ExerciseRow({ item, exercise, note, onHowTo, onSwap }: Props) {
    const { t } = useTranslation(["programs", "record"]);
    const [open, setOpen] = useState(false);
    const { width, fontScale } = useWindowDimensions();
    const [cue] = lessonOf(exercise.cues);
    return (
        <View>
            <View style={styles.line}>
                <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.row}>
                    {width / fontScale >= WIDTH_FOR_PICTURE && (
                        <ExerciseThumbnail exerciseId={exercise.id} width={64} />
                    )}
                    <View style={styles.words}>
                        <Text>{exercise.name}</Text>
                        <Text variant="caption">{describeTarget(item, exercise)}</Text>
                        {note && (
                            <Text variant="caption" color={item.fits ? "primary" : "danger"}>
                                {note}
                            </Text>
                        )}
                    </View>
                    {!item.fits && <Icon name="triangle-exclamation" color="danger" />}
                    <Icon name={open ? "chevron-up" : "chevron-down"} size={12} color="muted" />
                </Touchable>
                {onSwap && (
                    <IconButton
                        icon="right-left"
                        size={16}
                        label={t("workout.swap", { name: exercise.name })}
                        onPress={onSwap}
                    />
                )}
            </View>
            {open && cue && <Text>{cue.text}</Text>}
            {open && (
                <ButtonRow>
                    <Button variant="text" icon="circle-play" label={t("workout.howTo")} onPress={onHowTo} />
                    <Button
                        variant="text"
                        icon="chart-line"
                        label={t("record:exercise.open")}
                        onPress={() => openExercise(exercise.id)}
                    />
                </ButtonRow>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    row: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 6 },
    words: { flex: 1 },
});
