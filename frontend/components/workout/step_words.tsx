import { cuesOf } from "@fitness/core/content/cues";
import type { Exercise } from "@fitness/core/contract/content";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { openExercise } from "@/components/record/links";
import { radius, spacing, typeScale, useTheme } from "@/styles/theme";
import { useFewLines, useShortScreen } from "./use_short_screen";

const MOST_DOTS = 6;

const firstCueOf = ({ cues }: Exercise) => cuesOf(cues)[0]?.text;

type Props = { exercise: Exercise; set: number; sets: number; block: string | null };

/** The exercise's name, which opens its page, the set that she is on, and the first cue. */
export const StepWords = memo(function StepWords({ exercise, set, sets, block }: Props) {
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    const fewLines = useFewLines();
    const dotColor = (index: number) =>
        colors[index < set ? "primary" : index === set ? "button" : "hairline"];
    return (
        <View aria-live="polite" style={styles.words}>
            <View style={styles.title}>
                <Touchable
                    aria-label={t("player.history", { name: exercise.name })}
                    onPress={() => openExercise(exercise.id)}
                    style={styles.name}
                >
                    <Text
                        variant={fewLines ? "figure" : "heading"}
                        color="primary"
                        role="none"
                        style={styles.shrink}
                    >
                        {exercise.name}
                    </Text>
                    <Icon name="chevron-right" size={12} color="muted" />
                </Touchable>
                <View style={styles.sets}>
                    <Text variant="subheading" role="none" color={sets > 1 ? "text" : "muted"}>
                        {sets > 1 ? t("player.set", { set: set + 1, sets }) : block}
                    </Text>
                    {sets > 1 &&
                        sets <= MOST_DOTS &&
                        !fewLines &&
                        Array.from({ length: sets }, (_, index) => (
                            <View key={index} style={[styles.dot, { backgroundColor: dotColor(index) }]} />
                        ))}
                </View>
            </View>
            {!fewLines && <Text style={styles.cue}>{firstCueOf(exercise)}</Text>}
        </View>
    );
});

/** With large text the cue comes last, where it cannot push the timer or the tiles out of view. */
export function CueBelow({ exercise }: { exercise: Exercise }) {
    const [fewLines, short] = [useFewLines(), useShortScreen()];
    return fewLines && !short ? <Text>{firstCueOf(exercise)}</Text> : null;
}

const styles = StyleSheet.create({
    words: { marginTop: -spacing.xs },
    title: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.sm,
    },
    name: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6, borderRadius: radius.card },
    shrink: { flexShrink: 1 },
    sets: { flexDirection: "row", alignItems: "center", gap: 5 },
    dot: { width: 11, height: 11, borderRadius: radius.round },
    // Room for two lines, so that the clip keeps its size from step to step.
    cue: { minHeight: 2 * typeScale.body.lineHeight },
});
