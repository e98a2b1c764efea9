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

/** Any level below hers is nearer than one above it. */
function distanceFrom(experience: Program["level"], { level }: Program): number {
    const rise = LEVELS.indexOf(level) - LEVELS.indexOf(experience);
    return rise > 0 ? LEVELS.length + rise : -rise;
}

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
    const hasGym = her.equipment?.includes("gym") ?? false;

    const chosen = leastFaulty(
        candidatesIn(content).filter(
            ({ program }) => goal === "postnatal" || !program.goals.includes("postnatal"),
        ),
        [
            ({ program }) => !program.goals.includes(goal),
            (candidate) => fitOf(candidate).lost,
            ({ program }) => distanceFrom(her.experience ?? "beginner", program),
            (candidate) =>
                Math.max(0, Math.max(...versionsOf(candidate).map(quickest)) - (her.minutes ?? Infinity)),
            ({ program }) => program.id !== STRONG_START,
            (candidate) => fitOf(candidate).swapped,
            ({ workouts }) => equipmentOf(workouts, exercises).includes("gym") !== hasGym,
        ],
    );
    return (
        chosen && {
            program: chosen.program,
            outline: outlineOf(chosen.program, versionsOf(chosen), her, exercises),
        }
    );
}
