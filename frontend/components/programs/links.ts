import type { TodaysChoices } from "@fitness/core/training/her_version";
import { router } from "expo-router";
import { clearToast } from "@/components/general/toast";
import { paramsFor } from "@/components/workout/choice_params";

// From another tab, this puts the calendar beneath the screen for Back to land on.
const OVER_CALENDAR = { withAnchor: true };

export function openPrograms(): void {
    router.navigate("/train/programs", OVER_CALENDAR);
}

export function openProgram(id: string, scheduleId?: string): void {
    router.push(
        { pathname: "/train/programs/[id]", params: { id, ...(scheduleId && { scheduleId }) } },
        OVER_CALENDAR,
    );
}

export function previewWorkout(id: string, sessionId?: string): void {
    router.push(
        { pathname: "/train/workouts/[id]", params: { id, ...(sessionId && { sessionId }) } },
        OVER_CALENDAR,
    );
}

export function startWorkout(
    workoutId: string,
    sessionId?: string,
    choices: Partial<TodaysChoices> = {},
): void {
    // It would cover the top of the player, and its Undo could move the session that she is doing.
    clearToast();
    router.push({
        pathname: "/workout",
        params: { workoutId, ...(sessionId && { sessionId }), ...paramsFor(choices) },
    });
}
