import { byTime } from "@fitness/core/time/dates";
import { bestOf, historiesOf } from "@fitness/core/training/records";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/general/empty_state";
import { ScreenList } from "@/components/general/screen_list";
import { useRows, useToday, useWeightUnit } from "@/state/hooks";
import { ExerciseLink } from "./exercise_link";
import { ListRowFrame } from "./list_row_frame";
import { describeDay, describeSets } from "./words";

/** Every exercise that she has logged, with her best set. A timed one has no best, and shows her last set. */
export function ExerciseList() {
    const { t } = useTranslation("record");
    const [unit, today] = [useWeightUnit(), useToday()];
    const entries = useRows("exerciseLogs");
    const exercises = useMemo(
        () =>
            [...historiesOf(entries).values()]
                .flatMap((history) => history.slice(-1).map((latest) => ({ latest, best: bestOf(history) })))
                .sort(byTime(({ latest }) => latest.startedAt))
                .reverse(),
        [entries],
    );
    return (
        <ScreenList
            data={exercises}
            keyExtractor={({ latest }) => latest.exerciseId}
            renderItem={({ item: { latest, best }, index }) => (
                <ListRowFrame index={index} count={exercises.length}>
                    <ExerciseLink
                        latest={latest}
                        detail={describeDay(latest.date, today)}
                        value={describeSets(best ? [best] : latest.sets.slice(-1), unit)}
                    />
                </ListRowFrame>
            )}
            ListEmptyComponent={
                <EmptyState
                    icon="dumbbell"
                    title={t("exercises.empty")}
                    message={t("exercises.emptyMessage")}
                />
            }
        />
    );
}
