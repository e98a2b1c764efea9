import { countsOf, itemAt, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { localDate } from "@fitness/core/time/zones";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { Text } from "@/components/general/text";
import { formatDate } from "@/util/format";

type Props = { active: ActiveWorkout; idle: boolean; children: ReactNode };

export function UnderWayCard({ active, idle, children }: Props) {
    const { t } = useTranslation("workout");
    const { exercise, sets } = itemAt(active);
    const date = formatDate(localDate(active.startedAt, active.timezone), "long");
    const place = t(sets > 1 ? "underWay.atSet" : "underWay.at", {
        name: exercise.name,
        set: active.set + 1,
        sets,
    });
    return (
        <Card>
            <Text variant="caption">{idle ? t("underWay.leftOn", { date }) : t("underWay.title")}</Text>
            <Text variant="heading">{active.title}</Text>
            <Text variant="caption">
                {t("doneCount", countsOf(active))}
                {idle || active.phase === "review" ? "" : ` · ${place}`}
            </Text>
            {children}
        </Card>
    );
}
