import { risenMost } from "@fitness/core/training/progress";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { useRows, useWeightUnit } from "@/state/hooks";
import { sizes, spacing } from "@/styles/theme";
import { ExerciseLink } from "./exercise_link";
import { openExercises } from "./links";
import { describeRise } from "./words";

const LIFTS_SHOWN = 3;

export function StrongerCard() {
    const { t } = useTranslation("record");
    const unit = useWeightUnit();
    const entries = useRows("exerciseLogs");
    const lifts = useMemo(() => risenMost(entries).slice(0, LIFTS_SHOWN), [entries]);
    return (
        <Card style={styles.card} testID="stronger">
            <View style={styles.heading}>
                <Text variant="subheading">{t("stronger.title")}</Text>
                <Button
                    variant="text"
                    label={t("stronger.all")}
                    aria-label={t("stronger.allSpoken")}
                    onPress={openExercises}
                    style={styles.all}
                />
            </View>
            {lifts.length === 0 && <Text color="muted">{t("stronger.none")}</Text>}
            <Rows>
                {lifts.map(({ latest, rise }) => (
                    <ExerciseLink key={latest.exerciseId} latest={latest} value={describeRise(rise, unit)} />
                ))}
            </Rows>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.md },
    heading: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
    },
    all: { minWidth: sizes.touch, marginRight: -spacing.sm },
});
