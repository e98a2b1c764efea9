import { LEVELS } from "../content_kinds";
import type { Program } from "../contract/content";
import type { User } from "../contract/user";
import {
    candidatesIn,
    equipmentFit,
    leastFaulty,
    needsGym,
    needsGymSheLacks,
    type ProgramContent,
} from "./program_choice";

function isStepAfter(finished: Program, herGoal: User["goal"], program: Program): boolean {
    if (program.goals.includes("postnatal")) return false;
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
    const { exercises } = content;
    const wasInGym = needsGym(
        [...content.workouts.values()].filter(({ programId }) => programId === finished.id),
        exercises,
    );
    const steps = candidatesIn(content)
        .filter(({ program }) => isStepAfter(finished, her.goal, program))
        .filter(({ workouts }) => !needsGymSheLacks(workouts, exercises, her.equipment))
        .map((step) => ({ ...step, ...equipmentFit(step.workouts, exercises, her.equipment) }))
        // She has outgrown the postnatal program, so she moves on even if that loses an exercise.
        .filter(({ lost }) => lost === 0 || finished.goals.includes("postnatal"));
    return leastFaulty(steps, [
        ({ lost }) => lost,
        ({ program }) => program.type !== finished.type,
        ({ swapped }) => swapped,
        ({ workouts }) => needsGym(workouts, exercises) !== wasInGym,
    ])?.program;
}
