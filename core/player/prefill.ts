import type { ExerciseLog } from "../contract/training";
import type { MemberData } from "../sync/tables";
import type { PlainDate } from "../time/dates";
import { nextWeight } from "../training/next_weight";
import { bestOf, historiesOf, lastTimes } from "../training/records";
import { compareWeights } from "../training/sets";
import { unitOf, type Unit } from "../units";
import { takesWeight, type ActiveItem, type Move } from "./active_item";
import type { ActiveWorkout } from "./active_workout";

/** What the tiles are filled in from. */
export interface Past {
    histories: ReadonlyMap<string, readonly ExerciseLog[]>;
    today: PlainDate;
    unit: Unit;
}

export function pastOf({ user, tables }: MemberData, today: PlainDate): Past {
    return {
        histories: historiesOf(Object.values(tables.exerciseLogs)),
        today,
        unit: unitOf("weight", user.unitSystem),
    };
}

type Prefill = Pick<ActiveItem, "lastTime" | "best" | "suggestion" | "trustedKg" | "efforts">;

/** The tiles for some sets of a move. `earlierSets` of it come before them today, as in the rounds of a circuit. */
export function prefill(
    move: Move,
    { sets, earlierSets }: { sets: number; earlierSets: number },
    workout: Pick<ActiveWorkout, "strength" | "lighterWeek">,
    { histories, today, unit }: Past,
): Prefill {
    const { exercise, seconds } = move;
    const reps = seconds === null ? move.reps : null;
    const history = histories.get(exercise.id) ?? [];
    const lastSets = lastTimes(history, seconds === null ? "reps" : "seconds")[0]?.sets ?? [];
    const lastTime = Array.from({ length: sets }, (_, set) => lastSets[earlierSets + set] ?? lastSets.at(-1));
    const best = bestOf(history);
    const { atMostKg, suggestion } = nextWeight(history, {
        reps,
        lighterWeek: workout.lighterWeek,
        today,
        rack: { weightStep: exercise.weightStep, unit },
    });
    const isOfUse = suggestion?.reason === "firstTime" ? exercise.weighted : takesWeight(move, workout);

    return {
        lastTime: lastTime.map((set) => (set ? { reps: set.reps, weightKg: set.weightKg } : null)),
        best: best ? { reps: best.reps, weightKg: best.weightKg } : null,
        suggestion: isOfUse ? suggestion : null,
        trustedKg: lastSets.at(-1)?.weightKg ?? null,
        efforts: lastTime.map((set) => {
            const weightKg = set?.weightKg ?? null;
            return {
                // When the program asks for another number than it did then, its number wins, or she would never progress.
                reps: reps !== null && set?.targetReps === reps ? set.reps : reps,
                weightKg: atMostKg !== null && compareWeights(weightKg, atMostKg) > 0 ? atMostKg : weightKg,
            };
        }),
    };
}
