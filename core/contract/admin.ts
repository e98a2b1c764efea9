import { z } from "zod";
import {
    achievementDef,
    article,
    editorialCollection,
    exercise,
    program,
    recipe,
    workout,
    workoutItem,
} from "./content";
import { ITEMS_PER_WORKOUT } from "../limits";

const MAX_WORKOUTS_PER_PROGRAM = 364;

/** The fields that fit a workout to her. A save that leaves one out keeps its stored value. */
export const fittingFields = {
    exercise: exercise.pick({
        weightStep: true,
        strains: true,
        alternatives: true,
        difficulty: true,
        usualReps: true,
        usualSeconds: true,
    }),
    program: program.pick({ goals: true, startNote: true, forRestDays: true }),
    workout: workout.pick({ lighter: true }),
    item: workoutItem.pick({ round: true }),
};

function withoutDefaults<Shape extends Record<string, z.ZodDefault<z.ZodType>>>({ shape }: { shape: Shape }) {
    const fields = Object.entries(shape).map(([name, field]) => [name, field.unwrap().optional()]);
    return Object.fromEntries(fields) as {
        [Name in keyof Shape]: z.ZodOptional<ReturnType<Shape[Name]["unwrap"]>>;
    };
}

/** Without `order`, an item keeps its place in the list. */
const items = z
    .array(workoutItem.partial({ order: true }).extend(withoutDefaults(fittingFields.item)))
    .max(ITEMS_PER_WORKOUT.max, `must be at most ${ITEMS_PER_WORKOUT.max}`)
    .default([]);

const editedWorkout = workout.extend({ ...withoutDefaults(fittingFields.workout), items });
const day = editedWorkout.omit({ programId: true, order: true });

/** What an editor sends to save each kind of content. */
export const edits = {
    programs: program.extend({
        ...withoutDefaults(fittingFields.program),
        /** Given, it replaces the program's workouts, in this order. */
        workouts: z
            .array(day)
            .max(MAX_WORKOUTS_PER_PROGRAM, `must be at most ${MAX_WORKOUTS_PER_PROGRAM}`)
            .refine((days) => new Set(days.map(({ id }) => id)).size === days.length, "must not repeat an id")
            .optional(),
    }),
    /** Without `order`, a workout keeps its place, and a new one goes last. */
    workouts: editedWorkout.partial({ order: true }),
    exercises: exercise.extend(withoutDefaults(fittingFields.exercise)),
    recipes: recipe,
    collections: editorialCollection,
    articles: article,
    achievements: achievementDef,
};

const versioned = { version: z.int() };

/** What an editor is shown. A program's version also rises when one of its workouts changes. */
export const edited = {
    programs: program.extend({ ...versioned, workouts: z.array(workout), everPublished: z.boolean() }),
    workouts: workout.extend(versioned),
    exercises: exercise.extend(versioned),
    recipes: recipe.extend(versioned),
    collections: editorialCollection.extend(versioned),
    articles: article.extend(versioned),
    achievements: achievementDef.extend(versioned),
};

export type Kind = keyof typeof edits;
export type Edit<K extends Kind> = { [Each in Kind]: z.infer<(typeof edits)[Each]> }[K];
export type Edited<K extends Kind = Kind> = { [Each in Kind]: z.infer<(typeof edited)[Each]> }[K];
