import type { LoggedExercise } from "@fitness/core/training/log_detail";
import { topSet } from "@fitness/core/training/sets";
import { fromStored } from "@fitness/core/units";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { useWeightUnit } from "@/state/hooks";
import { radius, spacing, useTheme } from "@/styles/theme";
import { formatNumber } from "@/util/format";
import { ExerciseHeading } from "./exercise_heading";
import { openExercise } from "./links";
import { describeSets } from "./words";

/** Beyond this, a weight such as 132.28 lb would break in the middle of its number on a narrow phone. */
const MOST_GROWTH = 1.3;

/** One exercise of a finished workout. With `setBest`, its top set gets a trophy. */
export function SetsCard({ exercise, setBest }: { exercise: LoggedExercise; setBest: boolean }) {
    const { t } = useTranslation("record");
    const unit = useWeightUnit();
    const best = setBest ? topSet(exercise.sets) : undefined;
    const isWeighted = exercise.sets.some((set) => set.weightKg);
    return (
        <Card>
            <Touchable onPress={() => openExercise(exercise.exerciseId)} style={styles.line}>
                <ExerciseHeading exercise={exercise} />
                <Icon name="chevron-right" size={12} color="muted" />
            </Touchable>
            <View role="list" style={styles.sets}>
                {exercise.sets.map((set, index) => {
                    const label = t("log.set", { number: index + 1 });
                    const spoken = [label, describeSets([set], unit), set === best && t("log.best")];
                    return (
                        <View
                            key={set.place}
                            accessible
                            role="listitem"
                            aria-label={spoken.filter(Boolean).join(", ")}
                            style={styles.line}
                        >
                            <Text variant="caption" maxFontSizeMultiplier={MOST_GROWTH} style={styles.number}>
                                {label}
                            </Text>
                            {set.reps !== null ? (
                                <Tile figure={set.reps} words={t("unit.reps", { count: set.reps })} />
                            ) : set.seconds ? (
                                <Tile figure={set.seconds} words={t("unit.seconds")} />
                            ) : (
                                <Tile words={t("log.timed")} />
                            )}
                            {set.weightKg ? (
                                <Tile figure={fromStored(set.weightKg, unit)} words={unit.symbol} />
                            ) : (
                                isWeighted && <Tile words={t("log.noWeight")} />
                            )}
                            <View style={styles.trophy}>
                                {set === best && <Icon name="trophy" color="medal" />}
                            </View>
                        </View>
                    );
                })}
            </View>
        </Card>
    );
}

function Tile({ figure, words }: { figure?: number; words: string }) {
    const { colors } = useTheme();
    return (
        <View style={[styles.tile, { backgroundColor: colors.fill }]}>
            <Text variant="caption" center maxFontSizeMultiplier={MOST_GROWTH}>
                {figure !== undefined && <Text variant="strong">{formatNumber(figure)} </Text>}
                {words}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    sets: { gap: 6 },
    number: { minWidth: 44 },
    tile: { flex: 1, minHeight: 32, justifyContent: "center", borderRadius: radius.card },
    trophy: { width: 20 },
});
