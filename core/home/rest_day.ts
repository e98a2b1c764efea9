import type { Workout } from "../contract/content";
import { isPlayable, type PlayerContent } from "../player/start";
import { daysBetween, utcDateOf, type PlainDate } from "../time/dates";
import { herVersionOf, type Her } from "../training/her_version";

/** An easy routine that fits her, with its length for her. They take turns, one a day. */
export function restDayRoutine(
    her: Her,
    content: PlayerContent,
    date: PlainDate,
): { workout: Workout; minutes: number } | undefined {
    const routines = [...content.workouts.values()]
        .filter((workout) => {
            const program = content.programs.get(workout.programId);
            return (
                program?.forRestDays && program.published && workout.published && isPlayable(workout, content)
            );
        })
        .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1))
        .flatMap((workout) => {
            const { fits, minutes } = herVersionOf(workout, her, content);
            return fits ? [{ workout, minutes }] : [];
        });
    return routines[daysBetween(utcDateOf(0), date) % routines.length];
}
