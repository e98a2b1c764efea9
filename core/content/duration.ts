import type { Exercise, WorkoutItem } from "../contract/content";

type Exercises = ReadonlyMap<string, Pick<Exercise, "sided">>;

const SECONDS_PER_REP = 3.5;

function estimatedSeconds(items: readonly WorkoutItem[], exercises: Exercises): number {
    return items.reduce((sum, { exerciseId, sets, reps, seconds, restSeconds }) => {
        const sides = exercises.get(exerciseId)?.sided ? 2 : 1;
        return sum + (sets ?? 1) * ((seconds ?? (reps ?? 0) * SECONDS_PER_REP) * sides + restSeconds);
    }, 0);
}

/** How long these items take, rests included. */
export function estimatedMinutes(items: readonly WorkoutItem[], exercises: Exercises): number {
    return Math.max(1, Math.round(estimatedSeconds(items, exercises) / 60));
}

/** Each run of items in rounds. A workout can hold several, each counted from round 1. */
function circuitsOf<Item extends WorkoutItem>(items: readonly Item[]): Item[][] {
    const circuits: Item[][] = [];
    for (const [place, item] of items.entries()) {
        if (item.round === null) continue;
        const roundBefore = items[place - 1]?.round ?? Infinity;
        if (item.round < roundBefore) circuits.push([item]);
        else circuits.at(-1)?.push(item);
    }
    return circuits;
}

export interface ShortVersion<Item> {
    items: Item[];
    minutes: number;
    /** It saves a fifth of the time or more. */
    offered: boolean;
}

/** The items without each one's last set, and without a circuit's last round. Give it her version of them. */
export function shortVersionOf<Item extends WorkoutItem>(
    items: readonly Item[],
    exercises: Exercises,
): ShortVersion<Item> {
    const ordered = [...items].sort((a, b) => a.order - b.order);
    const lastRounds = circuitsOf(ordered).flatMap((circuit) =>
        circuit.filter(({ round }) => round === circuit.at(-1)?.round && round !== circuit[0]?.round),
    );
    const short = ordered
        .filter((item) => !lastRounds.includes(item))
        .map((item) => (item.sets && item.sets > 1 ? { ...item, sets: item.sets - 1 } : item));
    const whole = estimatedSeconds(items, exercises);
    const saved = whole - estimatedSeconds(short, exercises);
    return {
        items: short,
        minutes: estimatedMinutes(short, exercises),
        offered: saved > 0 && saved * 5 >= whole,
    };
}
