import { expect, test } from "vitest";
import { GOAL_CHANGES_KEPT, withGoalChange } from "../../points/goals";
import { addDays } from "../../time/dates";

test("a goal keeps only its latest changes", () => {
    let history = [];
    for (let day = 0; day <= GOAL_CHANGES_KEPT; day++)
        history = withGoalChange(history, {
            date: addDays("2027-03-01", day),
            at: `${addDays("2027-03-01", day)}T08:00:00.000Z`,
            value: 5000 + day,
        });
    expect(history).toHaveLength(GOAL_CHANGES_KEPT);
    expect(history[0].value).toBe(5001);
});
