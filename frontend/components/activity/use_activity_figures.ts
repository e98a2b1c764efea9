import { distanceGoalM, stepGoalOn } from "@fitness/core/points/goals";
import type { PlainDate } from "@fitness/core/time/dates";
import { unitOf } from "@fitness/core/units";
import { useTranslation } from "react-i18next";
import type { Figure } from "@/services/health/health_store";
import { useMember, useUser } from "@/state/hooks";
import { formatNumber, formatQuantity } from "@/util/format";

export interface ActivityFigure {
    label: string;
    /** One of the unit that she reads, in the stored one. */
    unitSize: number;
    goalOn(date: PlainDate): number;
    format(stored: number): string;
}

/** Steps, distance and active calories, each with her goal and her unit. */
export function useActivityFigures(): Record<Figure, ActivityFigure> {
    const { t } = useTranslation("activity");
    const { heightCm, activeCalGoal, unitSystem } = useUser();
    const history = useMember((data) => data.goalHistory);
    const distance = unitOf("distance", unitSystem);
    return {
        steps: {
            label: t("figure.steps"),
            unitSize: 1,
            goalOn: (date) => stepGoalOn(history, date),
            format: (steps) => formatNumber(Math.round(steps)),
        },
        distanceM: {
            label: t("figure.distanceM"),
            unitSize: distance.size,
            goalOn: (date) => distanceGoalM(stepGoalOn(history, date), heightCm),
            format: (metres) => formatQuantity(metres, distance, 1),
        },
        activeKcal: {
            label: t("figure.activeKcal"),
            unitSize: 1,
            goalOn: () => activeCalGoal,
            format: (kcal) => t("kcal", { value: Math.round(kcal) }),
        },
    };
}
