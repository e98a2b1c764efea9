import type { FittedItem } from "../content/fitting";
import type { Workout } from "../contract/content";
import type { MemberData } from "../sync/tables";
import type { WriteContent } from "../sync/write_rule";
import { found } from "../refusal";
import type { PlainDate } from "../time/dates";
import type { Instant } from "../time/instants";
import { herVersionOf, type TodaysChoices } from "../training/her_version";
import type { ActiveItem, Move } from "./active_item";
import type { ActiveWorkout } from "./active_workout";
import { pastOf, prefill } from "./prefill";
import { approachSet } from "./reducer";

export type PlayerContent = Pick<WriteContent, "programs" | "workouts" | "exercises">;

export function isPlayable(workout: Workout | undefined, { exercises }: PlayerContent): workout is Workout {
    return Boolean(workout?.items.length && workout.items.every((item) => exercises.has(item.exerciseId)));
}

/** The program's note on when to start, unless she has lately trained in that program. */
export function startNoteFor(
    workout: Workout,
    { tables }: MemberData,
    content: PlayerContent,
): string | null {
    const hasBegun = Object.values(tables.logs).some(
        (log) => content.workouts.get(log.workoutId)?.programId === workout.programId,
    );
    return hasBegun ? null : (content.programs.get(workout.programId)?.startNote ?? null);
}

/** The sets of this move in the items before it. */
function countEarlierSets(item: FittedItem, all: readonly FittedItem[]): number {
    return all
        .slice(0, all.indexOf(item))
        .filter(
            (each) =>
                each.exerciseId === item.exerciseId && (each.seconds === null) === (item.seconds === null),
        )
        .reduce((count, each) => count + (each.sets ?? 1), 0);
}

interface Beginning {
    logId: string;
    workout: Workout;
    sessionId: string | null;
    choices: TodaysChoices;
    /** Her true date. The phone's clock may say another. */
    today: PlainDate;
}

/** Starts her version of the workout. */
export function beginWorkout(
    { logId, workout, sessionId, choices, today }: Beginning,
    data: MemberData,
    content: PlayerContent,
    now: Instant,
): ActiveWorkout {
    const program = content.programs.get(workout.programId);
    const kind = {
        strength: program?.type === "strength" || program?.type === "circuit",
        lighterWeek: workout.lighter,
    };
    const past = pastOf(data, today);
    const { items } = herVersionOf(workout, data, content, choices);

    const toMove = ({ exerciseId, reps, seconds }: Workout["items"][number]): Move => ({
        exercise: found(content.exercises.get(exerciseId), "exercise"),
        reps,
        seconds,
    });

    function activeItem(item: FittedItem): ActiveItem {
        const { restSeconds, block, round, fits, order, standsInFor } = item;
        const written = workout.items.find((each) => each.order === order && each.exerciseId === standsInFor);
        const move = toMove(item);
        const sets = item.sets ?? 1;
        return {
            ...move,
            ...prefill(move, { sets, earlierSets: countEarlierSets(item, items) }, kind, past),
            ...{ sets, restSeconds, block, round, fits },
            written: written ? toMove(written) : null,
            beforeSwap: [],
            addedSets: 0,
            setsDone: 0,
        };
    }

    return approachSet({
        logId,
        workoutId: workout.id,
        // The id comes from an address, and one that is not hers must not get the log refused.
        sessionId: sessionId && Object.hasOwn(data.tables.sessions, sessionId) ? sessionId : null,
        title: workout.title,
        timezone: data.user.timezone,
        startedAt: now,
        choices,
        goals: program?.goals ?? [],
        ...kind,
        items: items.map(activeItem),
        position: 0,
        set: 0,
        side: "left",
        phase: "ready",
        justDone: null,
        paused: false,
        asOf: now,
        timer: null,
        activeMs: 0,
        steppedAt: now,
        lastSetAt: now,
    });
}
