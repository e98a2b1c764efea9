import { DAY_GOAL_POINTS } from "@fitness/core/points/goal_days";
import { MAX_PAID_WORKOUTS_A_DAY } from "@fitness/core/training/completion";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";

export function PointsRules() {
    const { t } = useTranslation("activity");
    return (
        <Card title={t("points.earning")}>
            <Rows>
                <Row
                    icon="dumbbell"
                    label={t("points.workout")}
                    detail={t("points.workoutRule", { most: MAX_PAID_WORKOUTS_A_DAY })}
                />
                <Row
                    icon="fire"
                    label={t("points.goal")}
                    detail={t("points.goalRule", { amount: DAY_GOAL_POINTS })}
                />
                <Row icon="medal" label={t("points.achievement")} detail={t("points.achievementRule")} />
            </Rows>
        </Card>
    );
}
