import type { Catalogue, EditorialCollection, Program, ProgramDetail } from "@fitness/core/contract/content";
import type { ContentSnapshot } from "./snapshot";

type TrainingContent = Pick<ContentSnapshot, "version" | "programs" | "workouts" | "exercises">;

export function publishedOf<Item extends { published: boolean }>(items: ReadonlyMap<string, Item>): Item[] {
    return [...items.values()].filter((item) => item.published);
}

export function isOnOffer(content: TrainingContent, workoutId: string): boolean {
    const workout = content.workouts.get(workoutId);
    return Boolean(workout?.published && content.programs.get(workout.programId)?.published);
}

/** What is published, with `keptWorkoutIds` and all that those need to play or swap to, published or not. */
export function catalogueOf(
    content: TrainingContent,
    keptWorkoutIds: ReadonlySet<string> = new Set(),
): Catalogue {
    const workouts = [...content.workouts.values()].filter(
        ({ id }) => keptWorkoutIds.has(id) || isOnOffer(content, id),
    );
    const needed = new Set(
        workouts.flatMap(({ programId, items }) => [programId, ...items.map((item) => item.exerciseId)]),
    );
    for (const { id } of publishedOf(content.exercises)) needed.add(id);
    // A set's loop also visits what is added on the way, so an alternative's own alternatives come too.
    for (const id of needed) content.exercises.get(id)?.alternatives.forEach((each) => needed.add(each));
    const shown = (item: { id: string; published: boolean }) => item.published || needed.has(item.id);
    return {
        version: content.version,
        programs: [...content.programs.values()].filter(shown),
        workouts,
        exercises: [...content.exercises.values()].filter(shown),
    };
}

export function programDetailOf(
    content: ContentSnapshot,
    program: Program,
    keptWorkoutIds: ReadonlySet<string> = new Set(),
): ProgramDetail {
    const workouts = [...content.workouts.values()]
        .filter(
            ({ id, published, programId }) =>
                programId === program.id && (published || keptWorkoutIds.has(id)),
        )
        .map((workout) => ({
            ...workout,
            items: workout.items.flatMap((item) => {
                const exercise = content.exercises.get(item.exerciseId);
                return exercise ? [{ ...item, workoutId: workout.id, exercise }] : [];
            }),
        }));
    return { ...program, workouts };
}

export function publishedCollections(content: ContentSnapshot): EditorialCollection[] {
    return publishedOf(content.collections).map((collection) => ({
        ...collection,
        recipeIds: collection.recipeIds.filter((id) => content.recipes.get(id)?.published),
    }));
}
