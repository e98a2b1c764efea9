import type { ExerciseLog } from "../contract/training";
import { daysBetween, type PlainDate } from "../time/dates";
import { lastTimes } from "./records";
import { compareWeights } from "./sets";
import { nearestStep, stepAbove, stepBelow, type Rack } from "./weight_steps";

const LONG_BREAK_DAYS = 21;
const EXTRA_REPS = 2;
/** From Epley's formula, in which each rep is worth a thirtieth of the weight. */
const EPLEY_REPS = 30;
const WORKOUTS_ON_A_PLATEAU = 3;
const WORKOUTS_BEFORE_A_BIG_STEP = 2;
const BIG_STEP = 1.2;

export const SUGGESTION_REASONS = [
    "firstTime",
    "longBreak",
    "shortTwice",
    "otherReps",
    "noWeight",
    "plateau",
    "everyRep",
] as const;

/** What she might try. With both a weight and reps, she picks one of them. */
export interface Suggestion {
    reason: (typeof SUGGESTION_REASONS)[number];
    weightKg: number | null;
    reps: number | null;
    /** What it was worked out from. Null the first time. */
    last: { reps: number; weightKg: number | null } | null;
}

export interface Prescription {
    /** The reps that the program asks for, or null for a timed set. */
    reps: number | null;
    lighterWeek: boolean;
    today: PlainDate;
    rack: Rack;
}

export interface NextWeight {
    /** The tiles hold last time's weights, but none above this one. Null sets no limit. */
    atMostKg: number | null;
    suggestion: Suggestion | null;
}

/** One workout's sets of the exercise, judged at the weight that she ended on. */
function outcomeOf({ logId, date, feeling, sets }: ExerciseLog, history: readonly ExerciseLog[]) {
    const weightKg = sets.at(-1)?.weightKg || null;
    const repsOf = (some: typeof sets) => some.map((set) => set.reps ?? 0);
    // A set that was logged without its target is taken to have aimed at her highest count.
    const targetOf = (set?: (typeof sets)[number]) => set?.targetReps ?? Math.max(...repsOf(sets));
    const hasEmptySet = history.some((entry) => entry.logId === logId && entry.measure === "none");
    return {
        date,
        weightKg,
        reps: Math.min(...repsOf(sets.filter((set) => compareWeights(set.weightKg, weightKg) === 0))),
        targetReps: targetOf(sets.at(-1)),
        everyRep: !hasEmptySet && sets.every((set) => (set.reps ?? 0) >= targetOf(set)),
        tooHard: feeling === "hard",
    };
}

type Outcome = ReturnType<typeof outcomeOf>;

function sameEffortKg({ weightKg, reps: repsDone }: Outcome, reps: number, rack: Rack): number | null {
    return weightKg && nearestStep((weightKg * (EPLEY_REPS + repsDone)) / (EPLEY_REPS + reps), rack);
}

/** The first row that applies decides, even when it has nothing to suggest. */
function suggestionAfter(
    [last, ...earlier]: [Outcome, ...Outcome[]],
    heldKg: number | null,
    { reps, today, rack }: Prescription & { reps: number },
): Suggestion | null {
    const suggest = (
        reason: Suggestion["reason"],
        weightKg: number | null,
        moreReps: number | null = null,
    ) =>
        weightKg === null && moreReps === null
            ? null
            : { reason, weightKg, reps: moreReps, last: { reps: last.reps, weightKg: last.weightKg } };
    const struggled = !last.everyRep || last.tooHard;

    if (daysBetween(last.date, today) >= LONG_BREAK_DAYS)
        return suggest("longBreak", stepBelow(heldKg, rack));
    if (!last.everyRep && earlier[0]?.everyRep === false)
        return suggest("shortTwice", stepBelow(heldKg, rack));
    if (reps !== last.targetReps) {
        const weightKg = sameEffortKg(last, reps, rack);
        const rise = compareWeights(weightKg, last.weightKg);
        // Rounding to a step must not answer more reps with more weight.
        const mayRise = !struggled && reps < last.reps;
        return rise < 0 || (rise > 0 && mayRise) ? suggest("otherReps", weightKg) : null;
    }
    if (struggled) return null;
    if (last.weightKg === null) return suggest("noWeight", null, last.reps + EXTRA_REPS);

    const isAlike = (each: Outcome) => each.everyRep && compareWeights(each.weightKg, last.weightKg) === 0;
    const firstUnlike = earlier.findIndex((each) => !isAlike(each));
    const running = 1 + (firstUnlike < 0 ? earlier.length : firstUnlike);
    const heavierKg = stepAbove(last.weightKg, rack);
    if (running >= WORKOUTS_ON_A_PLATEAU) return suggest("plateau", heavierKg, last.reps + EXTRA_REPS);
    const isBigStep = compareWeights(heavierKg, last.weightKg * BIG_STEP) > 0;
    return isBigStep && running < WORKOUTS_BEFORE_A_BIG_STEP ? null : suggest("everyRep", heavierKg);
}

/** What to lift next, from one exercise's history. */
export function nextWeight(history: readonly ExerciseLog[], prescription: Prescription): NextWeight {
    const { reps, lighterWeek, rack } = prescription;
    const [last, ...earlier] = lastTimes(history, reps === null ? "seconds" : "reps")
        .slice(0, WORKOUTS_ON_A_PLATEAU)
        .map((entry) => outcomeOf(entry, history));
    if (!last) {
        const firstTime = { reason: "firstTime", weightKg: null, reps: null, last: null } as const;
        return { atMostKg: null, suggestion: reps === null || lighterWeek ? null : firstTime };
    }

    const forMoreRepsKg = reps !== null && reps > last.targetReps ? sameEffortKg(last, reps, rack) : null;
    const isLowered = forMoreRepsKg !== null && compareWeights(forMoreRepsKg, last.weightKg) < 0;
    const heldKg = isLowered ? forMoreRepsKg : last.weightKg;
    if (lighterWeek) return { atMostKg: stepBelow(heldKg, rack) ?? heldKg, suggestion: null };
    return {
        atMostKg: isLowered ? heldKg : null,
        suggestion:
            reps === null ? null : suggestionAfter([last, ...earlier], heldKg, { ...prescription, reps }),
    };
}
