import { z } from "zod";
import {
    DIFFICULTIES,
    DISH_TYPES,
    GOALS,
    LEVELS,
    METRICS,
    PROGRAM_TYPES,
    STRAINS,
    TOPICS,
    WEIGHT_STEPS,
} from "../content_kinds";
import { ITEMS_PER_WORKOUT, MAX_RECIPES_PER_COLLECTION, SETS_PER_ITEM } from "../limits";
import { decimal, id, setOf, text, whole } from "./fields";

const title = text(120);
const published = z.boolean().default(false);

/** `/media/<mediaId>` on this backend, with any suffix after a dot, or an https address elsewhere. Blank means none. */
const mediaUrl = text(2_000, 0)
    .regex(
        /^(|\/media\/[\da-f-]{36}(\.[\w.]+)?|https:\/\/\S+)$/,
        "must be an uploaded file or an https address",
    )
    .nullable()
    .overwrite((url) => url || null)
    .default(null);

const reps = whole({ min: 1, max: 200 }).nullable().default(null);
const seconds = whole({ min: 1, max: 3_600 }).nullable().default(null);

export const exercise = z.object({
    id,
    name: title,
    videoUrl: mediaUrl,
    thumbnailUrl: mediaUrl,
    /** One cue a line. The player shows the first under the exercise's name. */
    cues: text(2_000, 0).default(""),
    equipment: z.array(text(40)).max(10).default([]),
    /** Each set is done on the left, then on the right. */
    sided: z.boolean().default(false),
    /** It is normally done with a weight. */
    weighted: z.boolean().default(false),
    weightStep: z.enum(WEIGHT_STEPS).default("dumbbell"),
    strains: setOf(z.enum(STRAINS)).default([]),
    /** Exercises that train the same thing, best first. */
    alternatives: setOf(id).default([]),
    /** From 1, the gentlest. It tells her whether an alternative is easier or harder. */
    difficulty: whole({ min: 1, max: 5 }).default(3),
    /** What it asks for when it stands in for another. A hold has seconds and no reps. */
    usualReps: reps,
    usualSeconds: seconds,
    published,
});

export const workoutItem = z.object({
    exerciseId: id,
    order: whole({ min: 0, max: 1_000 }),
    sets: whole(SETS_PER_ITEM).nullable().default(null),
    reps,
    seconds,
    restSeconds: whole({ min: 0, max: 600 }).default(0),
    /** A label such as "Warm-up" or "Round 2". */
    block: text(40).nullable().default(null),
    /** Which round of a circuit it is in, from 1. */
    round: whole({ min: 1, max: 50 }).nullable().default(null),
});

export const workout = z.object({
    id,
    programId: id,
    order: whole({ min: 0, max: 1_000 }),
    title,
    durationMin: whole({ min: 1, max: 240 }),
    pointsValue: whole({ min: 0, max: 100 }).default(10),
    /** Part of a lighter week: it holds less weight, and does not count as "last time". */
    lighter: z.boolean().default(false),
    items: z.array(workoutItem).max(ITEMS_PER_WORKOUT.max).default([]),
    published,
});

export const program = z.object({
    id,
    title,
    description: text(1_000, 0).default(""),
    type: z.enum(PROGRAM_TYPES),
    level: z.enum(LEVELS),
    weeks: whole({ min: 1, max: 52 }),
    sessionsPerWeek: whole({ min: 1, max: 7 }),
    goals: setOf(z.enum(GOALS)).default([]),
    /** When it is safe to start. She confirms it before the first workout. */
    startNote: text(1_000, 0)
        .nullable()
        .overwrite((note) => note || null)
        .default(null),
    /** Home offers its workouts on a day with no session. */
    forRestDays: z.boolean().default(false),
    coverUrl: mediaUrl,
    published,
});

export const programDetail = program.extend({
    workouts: z.array(workout.extend({ items: z.array(workoutItem.extend({ workoutId: id, exercise })) })),
});

const grams = decimal({ min: 0, max: 1_000 }, "g");

export const recipe = z.object({
    id,
    title,
    dishType: z.enum(DISH_TYPES),
    kcal: whole({ min: 0, max: 5_000 }),
    proteinG: grams,
    fatG: grams,
    carbsG: grams,
    timeMin: whole({ min: 1, max: 1_440 }),
    difficulty: z.enum(DIFFICULTIES),
    servings: whole({ min: 1, max: 100 }),
    ingredients: z
        .array(z.object({ name: text(120), qty: decimal({ min: 0, max: 100_000 }), unit: text(30, 0) }))
        .min(1, "must list at least one ingredient")
        .max(60),
    steps: z.array(text(1_000)).min(1, "must list at least one step").max(40),
    imageUrl: mediaUrl,
    published,
});

export const editorialCollection = z.object({
    id,
    title,
    recipeIds: z.array(id).max(MAX_RECIPES_PER_COLLECTION).default([]),
    published,
});

/** With a `videoUrl`, it is one of the Library's videos. */
export const article = z.object({
    id,
    title,
    topic: z.enum(TOPICS),
    body: text(50_000, 0).default(""),
    videoUrl: mediaUrl,
    published,
});

export const achievementDef = z.object({
    id,
    title,
    description: text(300),
    metric: z.enum(METRICS),
    threshold: whole({ min: 1, max: 1_000_000 }),
    rewardPoints: whole({ min: 0, max: 1_000 }).default(0),
    iconUrl: mediaUrl,
    published,
});

/** All that training needs offline: what is published, and what her open sessions still play. */
export const catalogue = z.object({
    version: z.int(),
    programs: z.array(program),
    workouts: z.array(workout),
    exercises: z.array(exercise),
});

export type Exercise = z.infer<typeof exercise>;
export type WorkoutItem = z.infer<typeof workoutItem>;
export type Workout = z.infer<typeof workout>;
export type Program = z.infer<typeof program>;
export type ProgramDetail = z.infer<typeof programDetail>;
export type Recipe = z.infer<typeof recipe>;
export type EditorialCollection = z.infer<typeof editorialCollection>;
export type Article = z.infer<typeof article>;
export type AchievementDef = z.infer<typeof achievementDef>;
export type Catalogue = z.infer<typeof catalogue>;
