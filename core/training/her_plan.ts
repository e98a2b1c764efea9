import { LEVELS } from "../content_kinds";
import type { Program } from "../contract/content";
import type { PlanOutline } from "../contract/endpoints/content";
import type { User } from "../contract/user";
import { derivedId } from "../ids";
import { herVersionOf, type HerVersion } from "./her_version";
import { limitsFor, type Exercises } from "../content/fitting";
import {
    candidatesIn,
    equipmentFit,
    equipmentOf,
    leastFaulty,
    needsGym,
    needsGymSheLacks,
    type Candidate,
    type ProgramContent,
} from "../content/program_choice";

export type Answers = Pick<User, "goal" | "experience" | "minutes" | "equipment" | "avoid">;

export interface HerPlan {
    program: Program;
    outline: PlanOutline;
}

const STRONG_START = derivedId("program", "strong-start");

const quickest = (version: HerVersion) => version.shortMinutes ?? version.minutes;
const average = (numbers: number[]) => Math.round(numbers.reduce((a, b) => a + b) / numbers.length);

function outlineOf(
    program: Program,
    versions: HerVersion[],
    her: Answers,
    exercises: Exercises,
): PlanOutline {
    const minutes = average(versions.map((version) => version.minutes));
    const shortMinutes = average(versions.map(quickest));
    const strains = versions
        .flatMap(({ items }) => items)
        .flatMap(({ exerciseId }) => exercises.get(exerciseId)?.strains ?? []);
    return {
        minutes,
        shortMinutes: minutes > (her.minutes ?? Infinity) && shortMinutes < minutes ? shortMinutes : null,
        equipment: equipmentOf(versions, exercises),
        without: limitsFor(her, program).avoid.filter((strain) => !strains.includes(strain)),
    };
}

/** The program that suits her answers. Until she says, she is a beginner who wants to get stronger. */
export function planFor(her: Answers, content: ProgramContent): HerPlan | undefined {
    const { exercises } = content;
    const goal = her.goal ?? "strength";
    const versionsOf = ({ workouts }: Candidate) =>
        workouts.map((workout) =>
            herVersionOf(workout, { user: her, tables: { standingSwaps: {} } }, content),
        );
    const fitOf = ({ workouts }: Candidate) => equipmentFit(workouts, exercises, her.equipment);
    const riseTo = ({ program }: Candidate) =>
        LEVELS.indexOf(program.level) - LEVELS.indexOf(her.experience ?? "beginner");
    const hasGym = her.equipment?.includes("gym") ?? false;

    const chosen = leastFaulty(
        candidatesIn(content).filter(
            ({ program }) => goal === "postnatal" || !program.goals.includes("postnatal"),
        ),
        [
            ({ program }) => !program.goals.includes(goal),
            (candidate) => fitOf(candidate).lost,
            (candidate) => riseTo(candidate) > 0,
            ({ workouts }) => needsGymSheLacks(workouts, exercises, her.equipment),
            (candidate) => Math.abs(riseTo(candidate)),
            (candidate) =>
                Math.max(0, Math.max(...versionsOf(candidate).map(quickest)) - (her.minutes ?? Infinity)),
            ({ program }) => program.id !== STRONG_START,
            (candidate) => fitOf(candidate).swapped,
            ({ workouts }) => needsGym(workouts, exercises) !== hasGym,
        ],
    );
    return (
        chosen && {
            program: chosen.program,
            outline: outlineOf(chosen.program, versionsOf(chosen), her, exercises),
        }
    );
}
