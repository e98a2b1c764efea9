import type { Kind } from "../../contract/admin";
import type {
    AchievementDef,
    Article,
    EditorialCollection,
    Exercise,
    Program,
    Recipe,
    Workout,
} from "../../contract/content";

export interface Items {
    programs: Program;
    workouts: Workout;
    exercises: Exercise;
    recipes: Recipe;
    collections: EditorialCollection;
    articles: Article;
    achievements: AchievementDef;
}

/** Each kind comes after those that it can name. */
export const KINDS = [
    "exercises",
    "programs",
    "workouts",
    "recipes",
    "collections",
    "articles",
    "achievements",
] as const satisfies Kind[];

export type Shelves = { [K in Kind]: Readonly<Record<string, Items[K]>> };

/** All content, drafts included. An edit makes a new library and leaves the old one as it was. */
export type Library = Shelves & {
    /**
     * The workouts that members have ever been offered. A calendar or an unsent log may name one at any
     * time, so it is never deleted and must always play. One taken out of its program is "retired".
     */
    released: Readonly<Record<string, "listed" | "retired">>;
};

export const nameOf = (item: { title: string } | { name: string }) =>
    "name" in item ? item.name : item.title;

export function withItems<K extends Kind>(library: Library, kind: K, items: Items[K][]): Library {
    const added = Object.fromEntries(items.map((item) => [item.id, item]));
    return { ...library, [kind]: { ...library[kind], ...added } };
}

export function withoutItems(library: Library, kind: Kind, ids: string[]): Library {
    const kept = Object.entries(library[kind]).filter(([id]) => !ids.includes(id));
    return { ...library, [kind]: Object.fromEntries(kept) };
}

/** Retired ones included. */
export function workoutsOf(library: Library, programId: string): Workout[] {
    return Object.values(library.workouts)
        .filter((workout) => workout.programId === programId)
        .sort((a, b) => a.order - b.order || a.id.localeCompare(b.id));
}

export function daysOf(library: Library, programId: string): Workout[] {
    return workoutsOf(library, programId).filter(({ id }) => library.released[id] !== "retired");
}

export function workoutsWith(library: Library, exerciseId: string): Workout[] {
    return Object.values(library.workouts).filter(({ items }) =>
        items.some((item) => item.exerciseId === exerciseId),
    );
}

export function isOffered(library: Library, workout: Workout): boolean {
    return workout.published && library.programs[workout.programId]?.published === true;
}

/** Notes every workout that is on offer now as released. */
export function withReleases(library: Library): Library {
    const offered = Object.values(library.workouts).filter((workout) => isOffered(library, workout));
    const listed = Object.fromEntries(offered.map(({ id }) => [id, "listed" as const]));
    return { ...library, released: { ...library.released, ...listed } };
}

export function wasEverPublished(library: Library, programId: string): boolean {
    return workoutsOf(library, programId).some((day) => library.released[day.id] || isOffered(library, day));
}
