import { fittingFields, type Edit, type Kind } from "../../contract/admin";
import type { Exercise, Workout, WorkoutItem } from "../../contract/content";
import { Refusal } from "../../refusal";
import {
    daysOf,
    isOffered,
    wasEverPublished,
    withItems,
    withoutItems,
    withReleases,
    workoutsOf,
    workoutsWith,
    type Library,
} from "./library";
import { daysOnSaving, playProblems, publishProblems } from "./playable";

const PROBLEMS_NAMED = 3;

function assertExists(item: unknown, noun: string): void {
    if (!item) throw new Refusal(422, "missing_reference", `It names ${noun} that no longer exists.`);
}

function assertNone(problems: string[], lead: string): void {
    if (problems.length === 0) return;
    throw new Refusal(422, "unplayable", [lead, ...problems.slice(0, PROBLEMS_NAMED)].join(" "));
}

function assertPlays(library: Library, programId: string): void {
    const { exercises, programs, released } = library;
    const [program, workouts] = [programs[programId], workoutsOf(library, programId)];
    if (program?.published) {
        const offered = workouts.filter((workout) => workout.published);
        assertNone(publishProblems(offered, exercises), `${program.title} can't be published like this.`);
    }
    const scheduled = workouts.filter(({ id }) => released[id]);
    assertNone(playProblems(scheduled, exercises), `Members may still have ${program?.title} planned.`);
}

/** The round that `items` give to this item: that of the same entry, or else of its block. */
export function roundIn(
    items: readonly WorkoutItem[],
    { exerciseId, order, block }: Pick<WorkoutItem, "exerciseId" | "order" | "block">,
): number | null {
    const inBlock = items.filter((item) => item.block === block);
    const same = inBlock.find((item) => item.order === order && item.exerciseId === exerciseId);
    return (same ?? (block === null ? undefined : inBlock[0]))?.round ?? null;
}

function workoutFrom(library: Library, edit: Edit<"workouts">, order: number): Workout {
    const stored = library.workouts[edit.id];
    if ((stored ?? edit).programId !== edit.programId) {
        throw new Refusal(422, "other_program", "A workout can't move to another program.");
    }
    for (const { exerciseId } of edit.items) assertExists(library.exercises[exerciseId], "an exercise");
    const items = edit.items
        .map((item, place) => ({ ...item, order: item.order ?? place }))
        .sort((a, b) => a.order - b.order)
        .map((item, place) => ({ ...item, order: place }))
        .map((item) => ({ round: roundIn(stored?.items ?? [], item), ...item }));
    return { ...(stored ?? fittingFields.workout.parse({})), ...edit, order, items };
}

function exerciseFrom(library: Library, edit: Edit<"exercises">): Exercise {
    const exercise = { ...(library.exercises[edit.id] ?? fittingFields.exercise.parse({})), ...edit };
    if (exercise.alternatives.includes(exercise.id)) {
        throw new Refusal(422, "own_alternative", "An exercise can't be its own alternative.");
    }
    for (const id of exercise.alternatives) assertExists(library.exercises[id], "an alternative");
    if (exercise.usualReps && exercise.usualSeconds) {
        throw new Refusal(422, "reps_and_seconds", "Give it usual reps or usual seconds, not both.");
    }
    return exercise;
}

/** Gives the program exactly these workouts, and publishes the exercises that members newly get from them. */
function withDays(before: Library, library: Library, programId: string, days: Workout[]): Library {
    const kept = new Set(days.map(({ id }) => id));
    const dropped = daysOf(library, programId).filter(({ id }) => !kept.has(id));
    const retired = dropped.filter(({ id }) => library.released[id]);
    const released = { ...library.released };
    for (const { id } of days) if (released[id]) released[id] = "listed";
    for (const { id } of retired) released[id] = "retired";

    const hidden = retired.map((workout) => ({ ...workout, published: false }));
    const cleared = withoutItems(
        { ...library, released },
        "workouts",
        dropped.map(({ id }) => id),
    );
    const after = withItems(cleared, "workouts", [...days, ...hidden]);
    assertPlays(after, programId);

    const exerciseIds = (source: Library) =>
        workoutsOf(source, programId)
            .filter((workout) => isOffered(source, workout))
            .flatMap(({ items }) => items.map((item) => item.exerciseId));
    const known = new Set(exerciseIds(before));
    const fresh = exerciseIds(after).flatMap((id) => (known.has(id) ? [] : (after.exercises[id] ?? [])));
    return withItems(
        after,
        "exercises",
        fresh.map((exercise) => ({ ...exercise, published: true })),
    );
}

const SAVE: { [K in Kind]: (library: Library, edit: Edit<K>) => Library } = {
    programs(library, { workouts, ...edit }) {
        const program = { ...(library.programs[edit.id] ?? fittingFields.program.parse({})), ...edit };
        const { id: programId, published } = program;
        const days =
            workouts?.map((day, order) => workoutFrom(library, { ...day, programId }, order)) ??
            daysOf(library, programId);
        const everPublished = wasEverPublished(library, programId);
        const after = withItems(library, "programs", [program]);
        return withDays(library, after, programId, daysOnSaving(days, { everPublished, published }));
    },

    workouts(library, edit) {
        assertExists(library.programs[edit.programId], "a program");
        const others = daysOf(library, edit.programId).filter(({ id }) => id !== edit.id);
        const order = edit.order ?? library.workouts[edit.id]?.order ?? (others.at(-1)?.order ?? -1) + 1;
        return withDays(library, library, edit.programId, [...others, workoutFrom(library, edit, order)]);
    },

    exercises(library, edit) {
        const exercise = exerciseFrom(library, edit);
        const after = withItems(library, "exercises", [exercise]);
        const programIds = new Set(workoutsWith(after, exercise.id).map((workout) => workout.programId));
        for (const programId of programIds) assertPlays(after, programId);
        return after;
    },

    recipes: (library, recipe) => withItems(library, "recipes", [recipe]),

    collections(library, collection) {
        const recipeIds = [...new Set(collection.recipeIds)];
        for (const id of recipeIds) assertExists(library.recipes[id], "a recipe");
        return withItems(library, "collections", [{ ...collection, recipeIds }]);
    },

    articles(library, article) {
        if (article.published && !article.body && !article.videoUrl) {
            throw new Refusal(422, "empty_article", "It needs text or a video before it can be published.");
        }
        return withItems(library, "articles", [article]);
    },

    achievements: (library, achievement) => withItems(library, "achievements", [achievement]),
};

/** The library once an editor has saved this item. Throws a Refusal when a publishing rule says no. */
export function withSaved<K extends Kind>(library: Library, kind: K, edit: Edit<K>): Library {
    return withReleases(SAVE[kind](withReleases(library), edit));
}
