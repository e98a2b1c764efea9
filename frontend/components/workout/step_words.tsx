import { effortOf, itemAt, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/general/text";
import { spacing, typeScale } from "@/styles/theme";
import { SideLabel } from "./side_label";
import { cueLines, setTargetText, effortText, useWeightUnit } from "./words";

export function StepWords({ active }: { active: ActiveWorkout }) {
    const { t } = useTranslation("workout");
    const unit = useWeightUnit();
    const item = itemAt(active);
    const { name, cues, sided } = item.exercise;
    const resting = active.phase === "rest";
    const last = item.lastTime[active.set];
    const lastTime = last && effortText(last, unit);
    const offTarget =
        item.reps !== null && item.seconds === null && effortOf(item, active.set).reps !== item.reps;
    const facts = [
        item.block,
        item.sets > 1 && t("player.set", { set: active.set + 1, sets: item.sets }),
        !resting && item.seconds !== null && setTargetText(item),
        !resting && offTarget && t("player.aim", { reps: item.reps }),
        lastTime && t("player.lastTime", { effort: lastTime }),
    ];
    return (
        <View aria-live="polite" style={styles.words}>
            <View style={styles.title}>
                <Text variant="heading" style={styles.name}>
                    {resting ? t("player.rest") : name}
                </Text>
                {sided && !resting && <SideLabel active={active} />}
            </View>
            <View style={styles.cue}>
                {resting && <Text bold>{t("player.upNext", { name })}</Text>}
                <Text>{resting ? setTargetText(item) : cueLines(cues)[0]}</Text>
            </View>
            <Text variant="caption">{facts.filter(Boolean).join(" · ")}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    words: { gap: 2 },
    title: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    name: { flex: 1 },
    // Room for two lines, so that the clip keeps its size from step to step.
    cue: { minHeight: 2 * typeScale.body.lineHeight },
});
