import { countsOf, itemAt, type ActiveWorkout } from "@fitness/core/player/active_workout";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { Text } from "@/components/general/text";

export function UnderWayCard({ active, children }: { active: ActiveWorkout; children: ReactNode }) {
    const { t } = useTranslation("workout");
    const { exercise, sets } = itemAt(active);
    const place = t(sets > 1 ? "underWay.atSet" : "underWay.at", {
        name: exercise.name,
        set: active.set + 1,
        sets,
    });
    return (
        <Card>
            <Text variant="caption">{t("underWay.title")}</Text>
            <Text variant="heading">{active.title}</Text>
            <Text variant="caption">
                {t("doneCount", countsOf(active))}
                {active.phase === "review" ? "" : ` · ${place}`}
            </Text>
            {children}
        </Card>
    );
}
