import type { Catalogue, Workout } from "@fitness/core/contract/content";
import { inDateOrder } from "@fitness/core/schedule/sessions";
import type { MemberData } from "@fitness/core/sync/tables";
import type { PlainDate } from "@fitness/core/time/dates";
import { handlingOf, type QueuedWrite } from "./queue";
import type { Content } from "./view";

/** Some fifty programs. Two copies of it must fit beside the snapshot while one replaces the other. */
const MAX_WORKOUT_CHARACTERS = 2_000_000;

const queuedWorkoutIds = (queue: readonly QueuedWrite[]) =>
    queue.flatMap(({ route, input }) => handlingOf(route).workoutIds?.(input) ?? []);

/** With their alternatives, so that she can swap offline. */
function exercisesOf(workouts: Workout[], { exercises }: Content, swappedIds: readonly string[] = []) {
    const listed = (ids: string[]) => [...new Set(ids)].flatMap((id) => exercises.get(id) ?? []);
    const used = listed([
        ...workouts.flatMap(({ items }) => items.map((item) => item.exerciseId)),
        ...swappedIds,
    ]);
    return listed(used.flatMap(({ id, alternatives }) => [id, ...alternatives]));
}

/** The programs that she must be able to train offline, the most pressing first. */
export function ownProgramIds(
    { tables }: MemberData,
    queue: readonly QueuedWrite[],
    content: Content,
    today: PlainDate,
): string[] {
    const programsOf = (workoutIds: string[]) =>
        workoutIds.flatMap((id) => content.workouts.get(id)?.programId ?? []);
    const open = Object.values(tables.sessions)
        .filter((session) => session.status !== "done")
        .sort(inDateOrder);
    const forRestDays = [...content.programs.values()].filter((program) => program.forRestDays);
    return [
        ...new Set([
            ...programsOf(queuedWorkoutIds(queue)),
            ...open.filter(({ date }) => date >= today).map(({ programId }) => programId),
            ...forRestDays.map(({ id }) => id),
            ...open.reverse().map(({ programId }) => programId),
            ...programsOf(Object.values(tables.logs).map((log) => log.workoutId)),
        ]),
    ];
}

/** Both sides of each standing swap. A replacement need not be among the alternatives that are kept anyway. */
export function swappedExerciseIds({ tables }: MemberData): string[] {
    return Object.values(tables.standingSwaps).flatMap((swap) => [swap.exerciseId, swap.replacementId]);
}

/** Every program, but only the workouts of these. A program has all its workouts or none. */
export function ownCatalogue(
    content: Content,
    version: number,
    programIds: readonly string[],
    swappedIds: readonly string[],
): Catalogue {
    const all = [...content.workouts.values()];
    const workouts: Workout[] = [];
    let characters = 0;
    for (const id of programIds) {
        const ofProgram = all.filter((workout) => workout.programId === id);
        characters += JSON.stringify(ofProgram).length;
        if (characters > MAX_WORKOUT_CHARACTERS && workouts.length > 0) break;
        workouts.push(...ofProgram);
    }
    const programs = [...content.programs.values()];
    return { version, programs, workouts, exercises: exercisesOf(workouts, content, swappedIds) };
}

/** A new catalogue, with what queued writes name and an editor has withdrawn carried over, unpublished. */
export function withQueuedContent(next: Catalogue, held: Content, queue: readonly QueuedWrite[]): Catalogue {
    function withdrawn<Item extends { id: string }>(listed: Item[], wanted: Item[]): Item[] {
        const ids = new Set(listed.map(({ id }) => id));
        return [...new Set(wanted)]
            .filter(({ id }) => !ids.has(id))
            .map((item) => ({ ...item, published: false }));
    }
    const workouts = withdrawn(
        next.workouts,
        queuedWorkoutIds(queue).flatMap((id) => held.workouts.get(id) ?? []),
    );
    const programs = workouts.flatMap(({ programId }) => held.programs.get(programId) ?? []);
    return {
        version: next.version,
        programs: [...next.programs, ...withdrawn(next.programs, programs)],
        workouts: [...next.workouts, ...workouts],
        exercises: [...next.exercises, ...withdrawn(next.exercises, exercisesOf(workouts, held))],
    };
}
