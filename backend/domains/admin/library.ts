import type { Kind } from "@fitness/core/contract/admin";
import { KINDS, type Library } from "@fitness/core/content/editing/library";
import { inArray, sql } from "drizzle-orm";
import { isDeepStrictEqual } from "node:util";
import type { Queries } from "../../database/database";
import { achievementDefs } from "../../models/achievement_defs";
import { articles } from "../../models/articles";
import { deletedExercises } from "../../models/deleted_exercises";
import { editorialCollections } from "../../models/editorial_collections";
import { exercises } from "../../models/exercises";
import { programs } from "../../models/programs";
import { recipes } from "../../models/recipes";
import { releasedWorkouts } from "../../models/released_workouts";
import { workouts } from "../../models/workouts";

const TABLES = {
    programs,
    workouts,
    exercises,
    recipes,
    collections: editorialCollections,
    articles,
    achievements: achievementDefs,
};

export interface StoredLibrary {
    library: Library;
    /** 0 for an item that is not stored. */
    versionOf(kind: Kind, id: string): number;
}

/** Programs are read before their workouts, so a version is never newer than what is shown with it. */
export async function loadLibrary(db: Queries, kinds: readonly Kind[] = KINDS): Promise<StoredLibrary> {
    const versions = new Map<string, number>();
    const shelves: Record<string, Record<string, object>> = {};
    for (const kind of KINDS) {
        const rows = kinds.includes(kind) ? await db.select().from(TABLES[kind]) : [];
        for (const { id, version } of rows) versions.set(`${kind} ${id}`, version);
        shelves[kind] = Object.fromEntries(
            rows.map(({ version, createdAt, modifiedAt, ...item }) => [item.id, item]),
        );
    }
    const releases = await db.select().from(releasedWorkouts);
    const released = Object.fromEntries(releases.map(({ id, state }) => [id, state]));
    return {
        library: { ...shelves, released } as Library,
        versionOf: (kind, id) => versions.get(`${kind} ${id}`) ?? 0,
    };
}

function differing(before: Record<string, unknown>, after: Record<string, unknown>): string[] {
    return Object.keys({ ...before, ...after }).filter((id) => !isDeepStrictEqual(before[id], after[id]));
}

/** The ids of each kind that differ. A program counts as changed when one of its workouts does. */
export function changesBetween(before: Library, after: Library): Record<Kind, string[]> {
    const changes = Object.fromEntries(KINDS.map((kind) => [kind, differing(before[kind], after[kind])]));
    const relisted = differing(before.released, after.released).filter(
        (id) => before.released[id] || after.released[id] === "retired",
    );
    const days = [...new Set([...(changes.workouts ?? []), ...relisted])];
    const parents = days.flatMap((id) => (after.workouts[id] ?? before.workouts[id])?.programId ?? []);
    const programIds = [...new Set([...(changes.programs ?? []), ...parents])];
    return { ...changes, workouts: days, programs: programIds } as Record<Kind, string[]>;
}

export async function storeChanges(tx: Queries, before: Library, after: Library): Promise<void> {
    const changes = changesBetween(before, after);
    for (const kind of KINDS) {
        const table = TABLES[kind];
        const gone = changes[kind].filter((id) => !after[kind][id]);
        if (gone.length > 0) await tx.delete(table).where(inArray(table.id, gone));
        for (const item of changes[kind].flatMap((id) => after[kind][id] ?? [])) {
            const set = { ...item, version: sql`${table.version} + 1` };
            await tx.insert(table).values(item).onConflictDoUpdate({ target: table.id, set });
        }
    }
    for (const { id, name } of Object.values(before.exercises).filter(({ id }) => !after.exercises[id]))
        await tx.insert(deletedExercises).values({ id, name }).onConflictDoNothing();
    const releases = Object.entries(after.released).filter(([id, state]) => before.released[id] !== state);
    if (releases.length === 0) return;
    await tx
        .insert(releasedWorkouts)
        .values(releases.map(([id, state]) => ({ id, state })))
        .onConflictDoUpdate({ target: releasedWorkouts.id, set: { state: sql`excluded.state` } });
}
