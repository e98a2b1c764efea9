// These screens lie over the tabs, so Back returns to wherever she was: a tab, the player or Celebration.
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
