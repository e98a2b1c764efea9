import { LEVELS, type Equipment } from "../content_kinds";
import type { Program, Workout } from "../contract/content";
import type { User } from "../contract/user";
import { equipmentNeeded, fitWorkout, type Exercises } from "./fitting";
import { listPrograms } from "./programs";

export interface ProgramContent {
    programs: ReadonlyMap<string, Program>;
    workouts: ReadonlyMap<string, Workout>;
    exercises: Exercises;
}

const workoutsOf = ({ id }: Program, content: ProgramContent) =>
    [...content.workouts.values()].filter(({ programId, published }) => programId === id && published);

/** How many of a program's exercises her equipment would swap, and how many it leaves with no alternative. */
export function equipmentFit(
    program: Program,
    content: ProgramContent,
    equipment: readonly Equipment[] | null,
) {
    const changes = workoutsOf(program, content).flatMap(
        (workout) => fitWorkout(workout, content.exercises, { avoid: [], equipment }).changes,
    );
    const count = (swapped: boolean) =>
        new Set(changes.filter((each) => "replacementId" in each === swapped).map((each) => each.exerciseId))
            .size;
    return { swapped: count(true), lost: count(false) };
}

function needsGym(program: Program, content: ProgramContent): boolean {
    return workoutsOf(program, content)
        .flatMap(({ items }) => items.flatMap(({ exerciseId }) => content.exercises.get(exerciseId) ?? []))
        .some((exercise) => equipmentNeeded(exercise).includes("gym"));
}

function isStepAfter(finished: Program, herGoal: User["goal"], program: Program): boolean {
    if (program.forRestDays || program.goals.includes("postnatal")) return false;
    if (finished.goals.includes("postnatal"))
        return program.level === "beginner" && program.goals.includes("strength");
    // A program may serve several goals, and hers says which one she followed it for.
    const goal = finished.goals.find((each) => each === herGoal) ?? finished.goals[0];
    const servesIt = goal ? program.goals.includes(goal) : program.type === finished.type;
    return servesIt && LEVELS.indexOf(program.level) === LEVELS.indexOf(finished.level) + 1;
}

/**
 * The step after a program, or undefined when it is the same one again. Of several, she gets the one most like
 * it: of its type, with the fewest swaps for her equipment, and in the same place, home or gym.
 */
export function programAfter(
    finished: Program,
    content: ProgramContent,
    her: Pick<User, "goal" | "equipment">,
): Program | undefined {
    const inGym = needsGym(finished, content);
    const steps = listPrograms(content.programs.values())
        .filter(
            (program) => isStepAfter(finished, her.goal, program) && workoutsOf(program, content).length > 0,
        )
        .map((program) => ({
            program,
            ...equipmentFit(program, content, her.equipment),
            otherType: Number(program.type !== finished.type),
            otherPlace: Number(needsGym(program, content) !== inGym),
        }))
        .sort(
            (a, b) =>
                a.lost - b.lost ||
                a.otherType - b.otherType ||
                a.swapped - b.swapped ||
                a.otherPlace - b.otherPlace,
        );
    // She has outgrown the postnatal program, so she moves on even if that loses an exercise.
    return steps.find(({ lost }) => lost === 0 || finished.goals.includes("postnatal"))?.program;
}
