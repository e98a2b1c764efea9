import {
    achievementDef,
    article,
    editorialCollection,
    exercise,
    program,
    recipe,
    workout,
} from "@fitness/core/contract/content";
import { derivedId } from "@fitness/core/ids";
import { readdirSync, readFileSync } from "node:fs";
import { join, sep } from "node:path";
import { z } from "zod";

const slugged = z.looseObject({ slug: z.string() });
const exerciseFixture = slugged.extend({ alternatives: z.array(z.string()).default([]) });
const programFixture = slugged.extend({
    workouts: z.array(z.looseObject({ items: z.array(z.looseObject({ exercise: z.string() })) })),
});
const collectionFixture = slugged.extend({ recipes: z.array(z.string()) });
const articleFixture = slugged.extend({ video: z.string().optional() });

const mediaIdOf = (path: string) => derivedId("media", path);
const mediaUrl = (path: string) => `/media/${mediaIdOf(`media/${path}`)}`;
const identity = (kind: string, slug: string) => ({ id: derivedId(kind, slug), published: true });

function filesIn(folder: string): string[] {
    return readdirSync(folder, { recursive: true, encoding: "utf8" }).map((path) =>
        path.replaceAll(sep, "/"),
    );
}

/** The starter pictures and clips by media id. They are served from where they lie. */
export function starterMediaPaths(folder: string): Map<string, string> {
    const files = filesIn(folder).filter((path) => /^media\/.*\.(jpg|mp4)$/.test(path));
    return new Map(files.map((path) => [mediaIdOf(path), join(folder, path)]));
}

/** The starter content, in the contract's shapes. */
export function readFixtures(folder: string) {
    const files = filesIn(folder);
    const read = (path: string) => readFileSync(join(folder, path), "utf8");

    function entries<Entry, Item>(
        name: string,
        schema: z.ZodType<Entry>,
        toItem: (entry: Entry) => Item,
    ): Item[] {
        const paths = files.filter((path) => path.startsWith(name) && /^\w+(\/[\w-]+)?\.json$/.test(path));
        return paths.flatMap((path) => {
            try {
                return [JSON.parse(read(path))].flat().map((entry) => toItem(schema.parse(entry)));
            } catch (error) {
                const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
                throw new Error(`The fixture ${path} is not valid: ${reason}`);
            }
        });
    }

    return {
        exercises: entries("exercises", exerciseFixture, (entry) =>
            exercise.parse({
                ...entry,
                ...identity("exercise", entry.slug),
                alternatives: entry.alternatives.map((slug) => derivedId("exercise", slug)),
                videoUrl: mediaUrl(`clips/${entry.slug}.mp4`),
                thumbnailUrl: mediaUrl(`thumbnails/${entry.slug}.jpg`),
            }),
        ),
        programs: entries("programs", programFixture, (entry) => ({
            ...program.parse({
                ...entry,
                ...identity("program", entry.slug),
                coverUrl: mediaUrl(`covers/${entry.slug}.jpg`),
            }),
            workouts: entry.workouts.map((day, order) =>
                workout.parse({
                    ...day,
                    id: derivedId("workout", entry.slug, order),
                    programId: derivedId("program", entry.slug),
                    order,
                    published: true,
                    items: day.items.map((item, place) => ({
                        ...item,
                        order: place,
                        exerciseId: derivedId("exercise", item.exercise),
                    })),
                }),
            ),
        })),
        recipes: entries("recipes", slugged, (entry) =>
            recipe.parse({
                ...entry,
                ...identity("recipe", entry.slug),
                imageUrl: mediaUrl(`recipes/${entry.slug}.jpg`),
            }),
        ),
        collections: entries("collections", collectionFixture, (entry) =>
            editorialCollection.parse({
                ...entry,
                ...identity("collection", entry.slug),
                recipeIds: entry.recipes.map((slug) => derivedId("recipe", slug)),
            }),
        ),
        articles: entries("articles", articleFixture, (entry) =>
            article.parse({
                ...entry,
                ...identity("article", entry.slug),
                body: read(`articles/${entry.slug}.md`),
                videoUrl: entry.video && mediaUrl(`technique/${entry.video}.mp4`),
            }),
        ),
        achievementDefs: entries("achievements", slugged, (entry) =>
            achievementDef.parse({
                ...entry,
                ...identity("achievement", entry.slug),
                iconUrl: mediaUrl(`badges/${entry.slug}.jpg`),
            }),
        ),
    };
}

export type Fixtures = ReturnType<typeof readFixtures>;
