import { limitsFor, NO_LIMITS } from "@fitness/core/content/fitting";
import { EQUIPMENT, GOALS, LEVELS, STRAINS, type Equipment } from "@fitness/core/content_kinds";
import type { Settings } from "@fitness/core/contract/user";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChipGroup } from "@/components/general/chip_group";
import { spacing } from "@/styles/theme";

export type Answers = Pick<Settings, "goal" | "experience" | "minutes" | "equipment" | "avoid">;

export function answersOf({ goal, experience, minutes, equipment, avoid }: Answers): Answers {
    return { goal, experience, minutes, equipment, avoid };
}

const USUAL_MINUTES = [15, 25, 35, 50];

type Props = { answers: Answers; onChange: (answers: Answers) => void };

/** The same five questions in Onboarding and in Profile. Each may stay unanswered. */
export function TrainingQuestions({ answers, onChange }: Props) {
    const { t } = useTranslation("profile");
    const { goal, experience, minutes, equipment, avoid } = answers;
    const change = (changed: Partial<Answers>) => onChange({ ...answers, ...changed });
    const lengths = [...new Set([...USUAL_MINUTES, ...(minutes ? [minutes] : [])])].sort((a, b) => a - b);
    const avoidedByGoal = limitsFor({ ...NO_LIMITS, goal }).avoid;
    return (
        <View style={{ gap: spacing.lg, paddingTop: spacing.xs }}>
            <ChipGroup
                showLabel
                label={t("training.goal.label")}
                options={GOALS.map((value) => ({ value, label: t(`training.goal.${value}`) }))}
                value={goal}
                onChange={(goal) => change({ goal })}
            />
            <ChipGroup
                showLabel
                label={t("training.experience.label")}
                options={LEVELS.map((value) => ({ value, label: t(`training.experience.${value}`) }))}
                value={experience}
                onChange={(experience) => change({ experience })}
            />
            <ChipGroup
                showLabel
                label={t("training.minutes.label")}
                options={lengths.map((value) => ({
                    value,
                    label: t("training.minutes.value", { minutes: value }),
                }))}
                value={minutes}
                onChange={(minutes) => change({ minutes })}
            />
            <EquipmentQuestion owned={equipment} onChange={(equipment) => change({ equipment })} />
            <ChipGroup
                showLabel
                multiple
                label={t("training.avoid.label")}
                options={STRAINS.map((value) => ({ value, label: t(`training.avoid.${value}`) }))}
                value={avoid}
                locked={avoidedByGoal}
                hint={
                    goal && avoidedByGoal.length > 0
                        ? t("training.avoid.byGoal", {
                              goal: t(`training.goal.${goal}`),
                              count: avoidedByGoal.length,
                          })
                        : undefined
                }
                onChange={(avoid) => change({ avoid })}
            />
        </View>
    );
}

type EquipmentProps = { owned: Equipment[] | null; onChange: (owned: Equipment[] | null) => void };
type EquipmentChip = Equipment | "none";

/** "None of these" is an answer, an empty list. No answer is null, and she is then taken to have everything. */
function EquipmentQuestion({ owned, onChange }: EquipmentProps) {
    const { t } = useTranslation("profile");
    const hasNone = owned?.length === 0;
    const chips: EquipmentChip[] = [...EQUIPMENT, "none"];

    function choose(chosen: EquipmentChip[]) {
        if (chosen.includes("none") && !hasNone) onChange([]);
        else if (chosen.length === 0 && hasNone) onChange(null);
        else onChange(chosen.filter((chip) => chip !== "none"));
    }

    return (
        <ChipGroup<EquipmentChip>
            showLabel
            multiple
            label={t("training.equipment.label")}
            options={chips.map((value) => ({ value, label: t(`training.equipment.${value}`) }))}
            value={hasNone ? ["none"] : (owned ?? [])}
            hint={t(
                `training.equipment.${!owned ? "unsaid" : owned.includes("gym") ? "gymHasAll" : "assumed"}`,
            )}
            onChange={choose}
        />
    );
}
