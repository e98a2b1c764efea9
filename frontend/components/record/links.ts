// These screens lie over the tabs, so Back returns to wherever she was: a tab, the player or Celebration.
import type { WorkoutLog } from "@fitness/core/contract/training";
import { router } from "expo-router";

export function openLog(id: string): void {
    router.push({ pathname: "/logs/[id]", params: { id } });
}

export function openExercise(id: string): void {
    router.push({ pathname: "/exercises/[id]", params: { id } });
}

export function openLogs(): void {
    router.push("/logs");
}

export function editLog(id: string): void {
    router.push({ pathname: "/logs/edit", params: { id } });
}

export function openExercises(): void {
    router.push("/exercises");
}

/** The preview is in a tab, so this leaves her record. It says whether doing the workout again would pay. */
export function previewAgain({ workoutId: id, sessionId }: WorkoutLog): void {
    router.dismissTo(
        { pathname: "/train/workouts/[id]", params: { id, ...(sessionId && { sessionId }) } },
        { withAnchor: true },
    );
}
