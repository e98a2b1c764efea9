import type { WeekSoFar } from "@fitness/core/home/week";
import { i18n } from "@/locales/i18n";

/** Where her weekly streak stands, and what this week would do for it. */
export function describeWeeklyStreak({
    workouts,
    goal,
    weeksInARow: weeks,
    isFirstFull,
}: Omit<WeekSoFar, "days">): string {
    const t = i18n.getFixedT(null, "home");
    const count = goal - workouts;
    if (count <= 0)
        return weeks > 1 ? t("week.inARow", { weeks }) : t(isFirstFull ? "week.firstFull" : "week.full");

    const number = t("week.numbers", { returnObjects: true })[count - 1] ?? count;
    const left = t(workouts > 0 ? "week.more" : "week.all", { count, number });
    const outcome = weeks === 0 ? "week.toFull" : weeks === 1 ? "week.toSecond" : "week.toLonger";
    return t(outcome, { left, weeks, next: weeks + 1 });
}
