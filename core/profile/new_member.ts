import type { MemberHead } from "../contract/member";
import { ACTIVE_CAL_GOAL, STEP_GOAL, WEEKLY_WORKOUT_GOAL } from "../limits";
import { NO_ENTITLEMENT } from "../access/entitlement";
import { freshGoalHistory } from "../points/goals";
import { MONDAY } from "../time/dates";
import type { Instant } from "../time/instants";
import { localDate } from "../time/zones";

/** An account between her first sign-in and Onboarding. */
export function newMember(id: string, email: string, now: Instant): MemberHead {
    const user: MemberHead["user"] = {
        id,
        email,
        role: "member",
        displayName: "",
        nickname: null,
        heightCm: null,
        unitSystem: "metric",
        stepGoal: STEP_GOAL.default,
        activeCalGoal: ACTIVE_CAL_GOAL.default,
        workoutGoalPerWeek: WEEKLY_WORKOUT_GOAL.default,
        leaderboardOptIn: false,
        leaderboardBarred: false,
        timezone: "UTC",
        preferredWeekdays: [1, 3, 5],
        weekStartsOn: MONDAY,
        reminderTime: null,
        goal: null,
        experience: null,
        minutes: null,
        equipment: null,
        avoid: [],
        firstDay: localDate(now, "UTC"),
        createdAt: now,
    };
    return {
        user,
        totals: { points: 0, workouts: 0, outsideDays: 0, weighIns: 0, longestStreak: 0, pointsEvents: 0 },
        goalHistory: freshGoalHistory(user, now),
        entitlement: NO_ENTITLEMENT,
    };
}
