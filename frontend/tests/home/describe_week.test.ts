import { expect, test } from "vitest";
import { describeWeeklyStreak } from "@/components/home/describe_week";

test.each([
    [0, 0, false, "Three workouts make a full week."],
    [2, 0, false, "One more workout makes a full week."],
    [0, 1, false, "Last week was a full one. Three workouts make it 2 in a row."],
    [1, 2, false, "2 weeks in a row. Two more workouts make it 3."],
    [3, 1, true, "Your first full week."],
    [3, 1, false, "A full week."],
    [4, 3, false, "3 weeks in a row."],
])(
    "%i of 3 workouts with a weekly streak of %i (her first: %s) reads: %s",
    (workouts, weeksInARow, isFirstFull, text) => {
        expect(describeWeeklyStreak({ workouts, goal: 3, weeksInARow, isFirstFull })).toBe(text);
    },
);
