import type { ExerciseLog } from "@fitness/core/contract/training";
import { useTranslation } from "react-i18next";
import { useMemberState } from "@/state/hooks";

/** False on a phone that was just upgraded and has not synced. Its sets are a summary, and belong to no log. */
export function useHasSets(): boolean {
    return useMemberState(({ snapshot }) => Boolean(snapshot?.completeTables.includes("exerciseLogs")));
}

/** The catalogue's name or, where it lacks the exercise, the name that she last logged it under. */
export function useExerciseName(exerciseId: string, latest: ExerciseLog | undefined): string {
    const { t } = useTranslation("record");
    const listed = useMemberState(({ content }) => content.exercises.get(exerciseId)?.name);
    return listed || latest?.name || t("unnamed");
}
