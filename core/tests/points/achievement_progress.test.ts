import { expect, test } from "vitest";
import { lockedAchievements } from "../../points/achievement_progress";

const badge = (metric, threshold, published = true) => ({
    id: `${metric} ${threshold}`,
    metric,
    threshold,
    published,
});
const BADGES = [badge("weighIns", 1), badge("streak", 7), badge("workouts", 1), badge("workouts", 10)];
const nearest = (...state) => lockedAchievements(...state)[0];
const NOTHING = { points: 0, workouts: 0, weighIns: 0, longestStreak: 0 };

test("a newcomer aims for her first workout", () => {
    expect(nearest(BADGES, {}, NOTHING, 0)).toMatchObject({
        definition: { id: "workouts 1" },
        progress: 0,
    });
});

test("the nearest badge comes next, and a streak badge counts only the current streak", () => {
    const [earned, totals] = [{ "workouts 1": {} }, { ...NOTHING, workouts: 4, longestStreak: 6 }];
    expect(nearest(BADGES, earned, totals, 6)).toMatchObject({
        definition: { id: "streak 7" },
        progress: 6,
    });
    expect(lockedAchievements(BADGES, earned, totals, 1).map(({ progress }) => progress)).toEqual([4, 1, 0]);
});

test("an unpublished badge is never next, and progress stops at the threshold", () => {
    const totals = { ...NOTHING, points: 80 };
    expect(nearest([badge("points", 100, false)], {}, totals, 0)).toBeUndefined();
    expect(nearest([badge("points", 50)], {}, totals, 0)).toMatchObject({ progress: 50, share: 1 });
});
