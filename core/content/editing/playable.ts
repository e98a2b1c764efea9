import type { Exercise, Program, WorkoutItem } from "../../contract/content";

type Day = { title: string; items: Pick<WorkoutItem, "exerciseId" | "reps" | "seconds">[] };
type Exercises = Readonly<Record<string, Pick<Exercise, "name" | "videoUrl" | "cues">>>;

function dayProblems({ title, items }: Day, exercises: Exercises): string[] {
    if (items.length === 0) return [`${title} has no exercises.`];
    return items.flatMap(({ exerciseId, reps, seconds }) => {
        const exercise = exercises[exerciseId];
        if (!exercise) return [`${title} names an exercise that no longer exists.`];
        return [
            !exercise.videoUrl && `${exercise.name} has no video.`,
            !exercise.cues && `${exercise.name} has no cues.`,
            !reps === !seconds && `${exercise.name} in ${title} needs either reps or seconds.`,
        ].filter((problem) => problem !== false);
    });
}

/** What would stop a member from playing these workouts, as sentences for the editor. */
export function playProblems(days: Day[], exercises: Exercises): string[] {
    return [...new Set(days.flatMap((day) => dayProblems(day, exercises)))];
}

/** What keeps a program that offers these workouts from being published. */
export function publishProblems(days: Day[], exercises: Exercises): string[] {
    return days.length === 0 ? ["It has no workout to show."] : playProblems(days, exercises);
}

/** A program's first publishing publishes all its workouts. One that is hidden after that stays hidden. */
export function daysOnSaving<Each extends { published: boolean }>(
    days: Each[],
    program: { everPublished: boolean; published: boolean },
): Each[] {
    return program.published && !program.everPublished
        ? days.map((day) => ({ ...day, published: true }))
        : days;
}

/** The workouts that come after the program's last session, so that no schedule has them. */
export function daysNeverReached<Each>(
    days: Each[],
    program: Pick<Program, "weeks" | "sessionsPerWeek">,
): Each[] {
    return days.slice(program.weeks * program.sessionsPerWeek);
}
