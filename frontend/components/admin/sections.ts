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
} from "@fitness/core/content_kinds";
import type { Edited, Kind } from "@fitness/core/contract/admin";
import type { IconName } from "@/components/general/icon";
import type { Field, Layout, ListField } from "./field";

export interface Section {
    kind: Kind;
    icon: IconName;
    fields: Layout;
    /** For a section that lists only some items of its kind. */
    holds?(item: Edited): boolean;
}

const title: Field = { name: "title", type: "text" };
const topic: Field = { name: "topic", type: "choice", options: TOPICS };
const body: Field = { name: "body", type: "paragraph", hint: "markdown" };
const isVideo = (item: Edited) => "videoUrl" in item && item.videoUrl !== null;

export const PUBLISHED: Field = { name: "published", type: "switch", hint: "published" };

const WORKOUT: ListField["fields"] = [
    title,
    [
        { name: "durationMin", type: "count" },
        { name: "pointsValue", type: "count", initial: "10" },
    ],
    {
        name: "items",
        type: "list",
        entry: "exercise",
        hint: "items",
        fields: [
            { name: "exerciseId", type: "reference", kind: "exercises" },
            [
                { name: "sets", type: "count", optional: true },
                { name: "reps", type: "count", optional: true },
            ],
            [
                { name: "seconds", type: "count", optional: true },
                { name: "restSeconds", type: "count", initial: "30" },
            ],
            { name: "block", type: "text", optional: true, hint: "block" },
            { name: "round", type: "count", optional: true, hint: "round" },
        ],
    },
    { name: "lighter", type: "switch", hint: "lighter" },
    { name: "published", type: "switch", initial: true, hint: "withProgram" },
];

export const PROGRAM_DETAILS: Layout = [
    title,
    { name: "description", type: "paragraph" },
    { name: "type", type: "choice", options: PROGRAM_TYPES },
    { name: "level", type: "choice", options: LEVELS },
    [
        { name: "weeks", type: "count" },
        { name: "sessionsPerWeek", type: "count" },
    ],
    { name: "goals", type: "choices", options: GOALS, hint: "goals" },
    { name: "startNote", type: "paragraph", optional: true, hint: "startNote" },
    { name: "forRestDays", type: "switch", hint: "forRestDays" },
    { name: "coverUrl", type: "picture" },
];

export const PROGRAM_DAYS: ListField = {
    name: "workouts",
    type: "list",
    entry: "workout",
    hint: "workouts",
    identified: true,
    fields: WORKOUT,
};

const sections = {
    programs: {
        kind: "programs",
        icon: "calendar-days",
        fields: [...PROGRAM_DETAILS, PROGRAM_DAYS, PUBLISHED],
    },
    workouts: {
        kind: "workouts",
        icon: "dumbbell",
        fields: [{ name: "programId", type: "reference", kind: "programs" }, ...WORKOUT],
    },
    exercises: {
        kind: "exercises",
        icon: "person-running",
        fields: [
            { name: "name", type: "text" },
            { name: "cues", type: "paragraph", hint: "cues" },
            { name: "videoUrl", type: "clip", hint: "clip" },
            { name: "thumbnailUrl", type: "picture" },
            { name: "equipment", type: "lines", hint: "equipment" },
            { name: "sided", type: "switch" },
            { name: "weighted", type: "switch" },
            { name: "weightStep", type: "choice", options: WEIGHT_STEPS, initial: "dumbbell" },
            { name: "strains", type: "choices", options: STRAINS, hint: "strains" },
            { name: "difficulty", type: "count", initial: "3", hint: "difficulty" },
            [
                { name: "usualReps", type: "count", optional: true, hint: "usualReps" },
                { name: "usualSeconds", type: "count", optional: true, hint: "usualSeconds" },
            ],
            {
                name: "alternatives",
                type: "list",
                entry: "alternative",
                hint: "alternatives",
                bare: true,
                fields: [{ name: "exerciseId", type: "reference", kind: "exercises" }],
            },
            { name: "published", type: "switch", hint: "withProgram" },
        ],
    },
    recipes: {
        kind: "recipes",
        icon: "utensils",
        fields: [
            title,
            { name: "dishType", type: "choice", options: DISH_TYPES },
            { name: "difficulty", type: "choice", options: DIFFICULTIES },
            [
                { name: "timeMin", type: "count" },
                { name: "servings", type: "count" },
            ],
            [
                { name: "kcal", type: "count" },
                { name: "proteinG", type: "decimal" },
            ],
            [
                { name: "fatG", type: "decimal" },
                { name: "carbsG", type: "decimal" },
            ],
            {
                name: "ingredients",
                type: "list",
                entry: "ingredient",
                fields: [
                    { name: "name", type: "text" },
                    [
                        { name: "qty", type: "amount" },
                        { name: "unit", type: "text" },
                    ],
                ],
            },
            { name: "steps", type: "lines", hint: "lines" },
            { name: "imageUrl", type: "picture" },
            PUBLISHED,
        ],
    },
    collections: {
        kind: "collections",
        icon: "layer-group",
        fields: [
            title,
            {
                name: "recipeIds",
                type: "list",
                entry: "recipe",
                bare: true,
                fields: [{ name: "recipeId", type: "reference", kind: "recipes" }],
            },
            PUBLISHED,
        ],
    },
    articles: {
        kind: "articles",
        icon: "book-open",
        holds: (item) => !isVideo(item),
        fields: [title, topic, body, PUBLISHED],
    },
    videos: {
        kind: "articles",
        icon: "circle-play",
        holds: isVideo,
        fields: [
            title,
            topic,
            { name: "videoUrl", type: "clip", hint: "clip", required: true },
            body,
            PUBLISHED,
        ],
    },
    achievements: {
        kind: "achievements",
        icon: "medal",
        fields: [
            title,
            { name: "description", type: "text" },
            { name: "metric", type: "choice", options: METRICS },
            [
                { name: "threshold", type: "count" },
                { name: "rewardPoints", type: "count", initial: "0" },
            ],
            { name: "iconUrl", type: "picture" },
            PUBLISHED,
        ],
    },
} satisfies Record<string, Section>;

export type SectionName = keyof typeof sections;
export const SECTIONS: Record<SectionName, Section> = sections;
export const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];
