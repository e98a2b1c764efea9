import { STRAINS, type Equipment, type Goal, type Strain } from "../content_kinds";
import type { Exercise, Program, WorkoutItem } from "../contract/content";

export type Exercises = ReadonlyMap<string, Exercise>;

/** What she avoids and what she has. With `equipment` null, she has everything. */
export interface Limits {
    avoid: readonly Strain[];
    equipment: readonly Equipment[] | null;
}

export const NO_LIMITS: Limits = { avoid: [], equipment: null };

/** The exercise that she always does instead, by the id of the one that it replaces. */
export type StandingSwaps = Readonly<Record<string, string>>;

/** One thing that keeps an exercise from fitting her. */
export type Obstacle = { kind: "strain"; strain: Strain } | { kind: "equipment"; equipment: Equipment };

/** Why an alternative might suit her: it is without a strain or a piece of equipment, or at another level. */
export type Advantage = Obstacle | { kind: "easier" } | { kind: "harder" };

export interface FittedItem extends WorkoutItem {
    /** The workout's own exercise, when another has taken its place. */
    standsInFor: string | null;
    /** False when it stays although she avoids it or lacks its equipment. */
    fits: boolean;
}

/** What became of one of the workout's exercises, however many rounds it is in. */
export type Change = { exerciseId: string; obstacles: Obstacle[] } & (
    { kind: "standingSwap" | "alternative"; replacementId: string } | { kind: "leftOut" | "notFitting" }
);

export interface FittedWorkout {
    /** Each keeps its `order`, so one that is left out leaves a gap. */
    items: FittedItem[];
    changes: Change[];
    /** False when any item stays that does not fit. */
    fits: boolean;
}

const ALWAYS_AVOIDED: Partial<Record<Goal, Strain[]>> = {
    postnatal: ["jumping", "crunches"],
    bones: ["crunches"],
};

const ASSUMED_EQUIPMENT = ["", "mat", "wall", "chair", "step"];
const ITEMS_PER_ONE_LEFT_OUT = 5;
const SECONDS_STEP = 5;

/** Her limits, with those that her goal and this program always add. */
export function limitsFor(her: Limits & { goal?: Goal | null }, program?: Pick<Program, "goals">): Limits {
    const goals = [...(her.goal ? [her.goal] : []), ...(program?.goals ?? [])];
    const avoided = [...her.avoid, ...goals.flatMap((goal) => ALWAYS_AVOIDED[goal] ?? [])];
    return { avoid: STRAINS.filter((strain) => avoided.includes(strain)), equipment: her.equipment };
}

/** What she must have for an exercise, from the names that an editor typed. */
export function equipmentNeeded(exercise: Pick<Exercise, "equipment">): Equipment[] {
    const needed = exercise.equipment
        .map((name) => name.toLowerCase().replace(/\s/g, "").replace(/s$/, ""))
        .filter((name) => !ASSUMED_EQUIPMENT.includes(name))
        .map((name): Equipment => (name === "dumbbell" ? "dumbbells" : name === "band" ? "band" : "gym"));
    return needed.includes("gym") ? ["gym"] : [...new Set(needed)];
}

type Demands = Pick<Exercise, "strains" | "equipment">;

export function obstaclesTo(exercise: Demands, { avoid, equipment: owned }: Limits): Obstacle[] {
    const lacks = (equipment: Equipment) => owned && !owned.includes(equipment) && !owned.includes("gym");
    return [
        ...exercise.strains
            .filter((strain) => avoid.includes(strain))
            .map((strain) => ({ kind: "strain" as const, strain })),
        ...equipmentNeeded(exercise)
            .filter(lacks)
            .map((equipment) => ({ kind: "equipment" as const, equipment })),
    ];
}

export const fits = (exercise: Demands, limits: Limits) => obstaclesTo(exercise, limits).length === 0;

/** The alternatives that fit her, best first. */
export function alternativesFor(exercise: Exercise, exercises: Exercises, limits: Limits): Exercise[] {
    return exercise.alternatives
        .flatMap((id) => exercises.get(id) ?? [])
        .filter((each) => fits(each, limits));
}

/** Empty when the alternative is only a change of movement. */
export function advantagesOf(alternative: Exercise, over: Exercise): Advantage[] {
    const itsOwn = {
        avoid: STRAINS.filter((strain) => !alternative.strains.includes(strain)),
        equipment: equipmentNeeded(alternative),
    };
    const rise = alternative.difficulty - over.difficulty;
    const level: Advantage[] = rise === 0 ? [] : [{ kind: rise < 0 ? "easier" : "harder" }];
    return [...obstaclesTo(over, itsOwn), ...level];
}

type Dose = Pick<WorkoutItem, "reps" | "seconds">;

/** The reps or seconds for `to`, in an item that was written for `from`. Its sets and rest stay. */
export function doseOnSwap(item: Dose & Pick<WorkoutItem, "round">, from: Exercise, to: Exercise): Dose {
    const harder = to.difficulty > from.difficulty;
    const isHold = to.usualReps === null && to.usualSeconds !== null;

    if (item.seconds === null) {
        if (isHold) return { reps: null, seconds: to.usualSeconds };
        if (item.reps === null || to.usualReps === null) return { reps: item.reps, seconds: null };
        if (to.sided !== from.sided) return { reps: to.usualReps, seconds: null };
        if (to.difficulty === from.difficulty) return { reps: item.reps, seconds: null };
        return { reps: (harder ? Math.min : Math.max)(item.reps, to.usualReps), seconds: null };
    }

    // A circuit runs by the clock, even for a move that is counted elsewhere.
    if (item.round === null && to.usualReps !== null) return { reps: to.usualReps, seconds: null };
    const perSide = Math.ceil(item.seconds / 2 / SECONDS_STEP) * SECONDS_STEP;
    const seconds = to.sided && !from.sided ? perSide : item.seconds;
    return { reps: null, seconds: harder ? Math.min(seconds, to.usualSeconds ?? seconds) : seconds };
}

/** What she does for each exercise. It is chosen once, so that every round of a circuit is the same. */
function choicesFor(own: Exercise[], exercises: Exercises, limits: Limits, swaps: StandingSwaps) {
    const wishFor = (exercise: Exercise) => exercises.get(swaps[exercise.id] ?? "") ?? exercise;
    const taken = new Set(own.map((exercise) => wishFor(exercise).id));
    const choices = new Map<string, Exercise>();
    for (const exercise of new Set(own)) {
        const wish = wishFor(exercise);
        // When a standing swap leads nowhere, the workout's own exercise is tried again.
        const options = fits(wish, limits)
            ? [wish]
            : [
                  ...alternativesFor(wish, exercises, limits),
                  ...(fits(exercise, limits) ? [exercise] : alternativesFor(exercise, exercises, limits)),
              ];
        const choice = options.find(({ id }) => !taken.has(id)) ?? options[0];
        if (!choice) continue;
        choices.set(exercise.id, choice);
        taken.add(choice.id);
    }
    return choices;
}

/** Her version of a workout. Pass the limits that `limitsFor` gives. */
export function fitWorkout(
    workout: { items: readonly WorkoutItem[] },
    exercises: Exercises,
    limits: Limits,
    swaps: StandingSwaps = {},
): FittedWorkout {
    const written = [...workout.items].sort((a, b) => a.order - b.order);
    const own = written.flatMap(({ exerciseId }) => exercises.get(exerciseId) ?? []);
    const choices = choicesFor(own, exercises, limits, swaps);
    const changes = new Map<string, Change>();
    let mayLeaveOut = Math.floor(written.length / ITEMS_PER_ONE_LEFT_OUT);

    const items = written.flatMap((item): FittedItem[] => {
        const { exerciseId } = item;
        const [exercise, choice] = [exercises.get(exerciseId), choices.get(exerciseId)];
        if (!exercise || choice === exercise) return [{ ...item, standsInFor: null, fits: true }];

        const obstacles = obstaclesTo(exercise, limits);
        if (!choice) {
            const leftOut = mayLeaveOut-- > 0;
            changes.set(exerciseId, { kind: leftOut ? "leftOut" : "notFitting", exerciseId, obstacles });
            return leftOut ? [] : [{ ...item, standsInFor: null, fits: false }];
        }
        const kind = choice.id === swaps[exerciseId] ? "standingSwap" : "alternative";
        changes.set(exerciseId, { kind, exerciseId, replacementId: choice.id, obstacles });
        const dose = doseOnSwap(item, exercise, choice);
        return [{ ...item, ...dose, exerciseId: choice.id, standsInFor: exerciseId, fits: true }];
    });
    return { items, changes: [...changes.values()], fits: items.every((item) => item.fits) };
}
