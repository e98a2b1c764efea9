import type { Celebration } from "@fitness/core/player/celebration";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Row } from "@/components/general/row";
import { RowCard } from "@/components/general/row_card";
import { effortText } from "@/components/workout/words";
import { useWeightUnit } from "@/state/hooks";

/** More than this would push the question below them far out of sight. */
const MOST_BESTS_AT_FIRST = 3;

/** What the workout earned and changed, a row for each. */
export function Results({ log, goalPoints, streak, week, badges, bests }: Celebration) {
    const { t } = useTranslation(["celebration", "common"]);
    const unit = useWeightUnit();
    const [unfolded, setUnfolded] = useState(false);
    const folded = !unfolded && bests.length > MOST_BESTS_AT_FIRST;
    const shownBests = folded ? bests.slice(0, MOST_BESTS_AT_FIRST - 1) : bests;
    const points = (count: number) => (count > 0 ? t("points", { count }) : undefined);
    const days = t("common:days", { count: streak.after });
    const counts = log.outcome !== "partial";
    if (!counts && streak.after + week.workouts + bests.length === 0) return null;

    return (
        <RowCard>
            {log.pointsAwarded > 0 && (
                <Row icon="star" iconColor="primary" label={t("workout")} value={points(log.pointsAwarded)} />
            )}
            {goalPoints > 0 && (
                <Row icon="bullseye" iconColor="primary" label={t("dayGoal")} value={points(goalPoints)} />
            )}
            {streak.after > 0 && (
                <Row
                    icon="fire"
                    iconColor="primary"
                    label={t("streak")}
                    value={
                        streak.after > streak.before
                            ? t("fromTo", { before: streak.before, after: days })
                            : days
                    }
                />
            )}
            {(counts || week.workouts > 0) && (
                <Row
                    icon="calendar-check"
                    iconColor="primary"
                    label={t(week.isOver ? "thatWeek" : "thisWeek")}
                    detail={week.workouts >= week.goal ? t("weekGoalMet") : undefined}
                    value={t("of", { done: week.workouts, total: week.goal })}
                />
            )}
            {badges.map(({ achievementId, title, description, rewardPoints }) => (
                <Row
                    key={achievementId}
                    icon="medal"
                    iconColor="medal"
                    label={t("badge", { title })}
                    detail={description}
                    value={points(rewardPoints)}
                />
            ))}
            {shownBests.map(({ exerciseId, name, set }) => (
                <Row
                    key={exerciseId}
                    icon="trophy"
                    iconColor="medal"
                    label={t("best", { name })}
                    value={effortText(set, unit)}
                />
            ))}
            {folded && (
                <Button
                    variant="text"
                    label={t("moreBests", { count: bests.length - shownBests.length })}
                    onPress={() => setUnfolded(true)}
                />
            )}
        </RowCard>
    );
}
