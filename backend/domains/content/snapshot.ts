import { gentlestFirst } from "@fitness/core/content/programs";
import { METRICS } from "@fitness/core/content_kinds";
import type {
    AchievementDef,
    Article,
    EditorialCollection,
    Exercise,
    Program,
    Recipe,
    Workout,
} from "@fitness/core/contract/content";
import type { Queries } from "../../database/database";
import { achievementDefs } from "../../models/achievement_defs";
import { articles } from "../../models/articles";
import { deletedExercises } from "../../models/deleted_exercises";
import { editorialCollections } from "../../models/editorial_collections";
import { exercises } from "../../models/exercises";
import { programs } from "../../models/programs";
import { recipes } from "../../models/recipes";
import { workouts } from "../../models/workouts";
import { withCurrentMedia } from "./starter_media";
import { readContentVersion } from "./version";

/** All content at one version, published or not, in the order it is shown. Never changed once made. */
export interface ContentSnapshot {
    version: number;
    programs: ReadonlyMap<string, Program>;
    workouts: ReadonlyMap<string, Workout>;
    exercises: ReadonlyMap<string, Exercise>;
    deletedExercises: ReadonlyMap<string, string>;
    recipes: ReadonlyMap<string, Recipe>;
    collections: ReadonlyMap<string, EditorialCollection>;
    articles: ReadonlyMap<string, Article>;
    achievementDefs: AchievementDef[];
}

interface StoredRow {
    id: string;
    version: number;
    createdAt: string;
    modifiedAt: string;
}

const byTitle = (a: { title: string }, b: { title: string }) => a.title.localeCompare(b.title, "en");

function indexed<Row extends StoredRow>(rows: Row[], compare: (a: Row, b: Row) => number) {
    rows.sort((a, b) => compare(a, b) || a.id.localeCompare(b.id));
    return new Map(
        rows.map(({ version, createdAt, modifiedAt, ...item }) => [
            item.id as string,
            withCurrentMedia(item),
        ]),
    );
}

export async function loadSnapshot(tx: Queries): Promise<ContentSnapshot> {
    const version = await readContentVersion(tx);
    const badges = indexed(
        await tx.select().from(achievementDefs),
        (a, b) => METRICS.indexOf(a.metric) - METRICS.indexOf(b.metric) || a.threshold - b.threshold,
    );
    const snapshot: ContentSnapshot = {
        version,
        programs: indexed(await tx.select().from(programs), gentlestFirst),
        workouts: indexed(await tx.select().from(workouts), (a, b) => a.order - b.order),
        exercises: indexed(await tx.select().from(exercises), (a, b) => a.name.localeCompare(b.name, "en")),
        deletedExercises: new Map(
            (await tx.select().from(deletedExercises)).map(({ id, name }) => [id, name]),
        ),
        recipes: indexed(await tx.select().from(recipes), byTitle),
        collections: indexed(await tx.select().from(editorialCollections), byTitle),
        articles: indexed(await tx.select().from(articles), byTitle),
        achievementDefs: [...badges.values()],
    };
    // An edit that landed between two of these reads would leave the tables at odds.
    return (await readContentVersion(tx)) === version ? snapshot : loadSnapshot(tx);
}
