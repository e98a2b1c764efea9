import { LEVELS, PROGRAM_TYPES } from "../content_kinds";
import type { Exercise, Program, Workout, WorkoutItem } from "../contract/content";
import type { Range } from "../limits";

export type ProgramFilter = Partial<Pick<Program, "type" | "level">>;

type Sortable = Pick<Program, "level" | "type" | "title">;

const levelOf = (program: Sortable) => LEVELS.indexOf(program.level);

/** The order in which programs are shown, by the server and the phone alike. */
export function gentlestFirst(a: Sortable, b: Sortable): number {
    return (
        levelOf(a) - levelOf(b) ||
        PROGRAM_TYPES.indexOf(a.type) - PROGRAM_TYPES.indexOf(b.type) ||
        a.title.localeCompare(b.title, "en")
    );
}

/** The published programs that match, gentlest first. */
export function listPrograms(programs: Iterable<Program>, { type, level }: ProgramFilter = {}): Program[] {
    return [...programs]
        .filter((each) => each.published && (!type || each.type === type) && (!level || each.level === level))
        .sort(gentlestFirst);
}

export function equipmentFor(
    workouts: readonly Workout[],
    exercises: ReadonlyMap<string, Exercise>,
): string[] {
    const items = workouts.flatMap((workout) => workout.items);
    return [...new Set(items.flatMap((item) => exercises.get(item.exerciseId)?.equipment ?? []))].sort();
}

export function minutesRange(workouts: readonly Workout[]): Range | undefined {
    const minutes = workouts.map((workout) => workout.durationMin);
    return minutes.length > 0 ? { min: Math.min(...minutes), max: Math.max(...minutes) } : undefined;
}

/** A workout's items in order, grouped where neighbours share a label such as "Warm-up". */
export function blocksOf<Item extends WorkoutItem>(workout: {
    items: readonly Item[];
}): { label: string | null; items: Item[] }[] {
    const blocks: ReturnType<typeof blocksOf<Item>> = [];
    for (const item of [...workout.items].sort((a, b) => a.order - b.order)) {
        const last = blocks.at(-1);
        if (last?.label === item.block) last.items.push(item);
        else blocks.push({ label: item.block, items: [item] });
    }
    return blocks;
}
