import type { Equipment } from "../content_kinds";
import type { Program, Workout } from "../contract/content";
import { equipmentNeeded, fitWorkout, type Exercises } from "./fitting";
import { listPrograms } from "./programs";

export interface ProgramContent {
    programs: ReadonlyMap<string, Program>;
    workouts: ReadonlyMap<string, Workout>;
    exercises: Exercises;
}

export interface Candidate {
    program: Program;
    workouts: Workout[];
}

/** The programs that a rule may suggest, gentlest first: published, with workouts, and not for rest days. */
export function candidatesIn(content: ProgramContent): Candidate[] {
    const programs = listPrograms(content.programs.values()).filter((program) => !program.forRestDays);
    const byId = new Map(
        programs.map((program): [string, Candidate] => [program.id, { program, workouts: [] }]),
    );
    for (const workout of content.workouts.values()) {
        if (workout.published) byId.get(workout.programId)?.workouts.push(workout);
    }
    return [...byId.values()].filter(({ workouts }) => workouts.length > 0);
}

/** How many of these workouts' exercises her equipment would swap, and how many it leaves with no alternative. */
export function equipmentFit(
    workouts: readonly Workout[],
    exercises: Exercises,
    equipment: readonly Equipment[] | null,
) {
    const changes = workouts.flatMap(
        (workout) => fitWorkout(workout, exercises, { avoid: [], equipment }).changes,
    );
    const count = (swapped: boolean) =>
        new Set(changes.filter((each) => "replacementId" in each === swapped).map((each) => each.exerciseId))
            .size;
    return { swapped: count(true), lost: count(false) };
}

/** All that she must have to do these items. */
export function equipmentOf(workouts: readonly Pick<Workout, "items">[], exercises: Exercises): Equipment[] {
    const needed = workouts
        .flatMap(({ items }) => items.flatMap(({ exerciseId }) => exercises.get(exerciseId) ?? []))
        .flatMap(equipmentNeeded);
    return needed.includes("gym") ? ["gym"] : [...new Set(needed)];
}

export function needsGym(workouts: readonly Workout[], exercises: Exercises): boolean {
    return equipmentOf(workouts, exercises).includes("gym");
}

/** Swaps can make a gym's program possible at home, but it is no program to suggest there. */
export function needsGymSheLacks(
    workouts: readonly Workout[],
    exercises: Exercises,
    equipment: readonly Equipment[] | null,
): boolean {
    return equipment !== null && !equipment.includes("gym") && needsGym(workouts, exercises);
}

/** The item with the least of the first fault. Each later fault only breaks the ties of those before it. */
export function leastFaulty<Item>(
    items: readonly Item[],
    faults: ((item: Item) => number | boolean)[],
): Item | undefined {
    return faults.reduce((tied, faultOf) => {
        if (tied.length < 2) return tied;
        const amounts = tied.map((item) => Number(faultOf(item)));
        const least = Math.min(...amounts);
        return tied.filter((_, place) => amounts[place] === least);
    }, items)[0];
}
