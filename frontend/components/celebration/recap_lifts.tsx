import type { Recap } from "@fitness/core/training/recap";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { RowCard } from "@/components/general/row_card";
import { ExerciseLink } from "@/components/record/exercise_link";
import { describeRise } from "@/components/record/words";
import { useWeightUnit } from "@/state/hooks";
import { formatQuantity } from "@/util/format";

/** So that the next program stays in sight below them. */
const MOST_LIFTS_AT_FIRST = 3;

export function RecapLifts({ risen, steady }: Pick<Recap, "risen" | "steady">) {
    const { t } = useTranslation("celebration");
    const unit = useWeightUnit();
    const [unfolded, setUnfolded] = useState(false);
    const lifts = [
        ...risen.map(({ latest, rise }) => ({ latest, value: describeRise(rise, unit) })),
        ...steady.map(({ latest, weightKg }) => ({ latest, value: formatQuantity(weightKg, unit) })),
    ];
    if (lifts.length === 0) return null;
    const folded = !unfolded && lifts.length > MOST_LIFTS_AT_FIRST;
    return (
        <RowCard>
            {(folded ? lifts.slice(0, MOST_LIFTS_AT_FIRST - 1) : lifts).map((lift) => (
                <ExerciseLink key={lift.latest.exerciseId} {...lift} />
            ))}
            {folded && (
                <Button
                    variant="text"
                    label={t("recap.allLifts", { count: lifts.length })}
                    onPress={() => setUnfolded(true)}
                />
            )}
        </RowCard>
    );
}
