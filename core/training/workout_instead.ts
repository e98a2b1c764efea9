import { fits } from "../content/fitting";
import { LEVELS } from "../content_kinds";
import type { Program, Workout } from "../contract/content";
import type { WriteContent } from "../sync/write_rule";
import { herVersionOf, type Her } from "./her_version";

type Content = Pick<WriteContent, "programs" | "workouts" | "exercises">;

const levelOf = (program: Program) => LEVELS.indexOf(program.level);

/**
 * Another workout for one that does not fit her: from the same program, else of the same type, else any, and then
 * the nearest in level and length. It is never from a harder program, nor from another with a note on when to start.
 */
export function workoutInstead(unfit: Workout, her: Her, content: Content): Workout | undefined {
    const own = content.programs.get(unfit.programId);
    if (!own) return undefined;
    const suits = (program: Program) =>
        program.id === own.id ||
        (program.published && !program.startNote && levelOf(program) <= levelOf(own));
    const candidates = [...content.workouts.values()].flatMap((workout) => {
        const program = content.programs.get(workout.programId);
        if (!program || !suits(program) || !workout.published || workout.id === unfit.id) return [];
        const kinship = program.id === own.id ? 2 : Number(program.type === own.type);
        return {
            workout,
            kinship,
            level: levelOf(program),
            gap: Math.abs(workout.durationMin - unfit.durationMin),
        };
    });
    candidates.sort((a, b) => b.kinship - a.kinship || b.level - a.level || a.gap - b.gap);

    // What the first program always avoids holds for the one that stands in for it too.
    const { limits } = herVersionOf(unfit, her, content);
    return candidates.find(({ workout }) => {
        const { items } = herVersionOf(workout, her, content);
        return (
            items.length > 0 &&
            items.every(({ exerciseId }) => {
                const exercise = content.exercises.get(exerciseId);
                return exercise && fits(exercise, limits);
            })
        );
    })?.workout;
}
