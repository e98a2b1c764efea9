import { derivedId } from "@fitness/core/ids";
import { sql } from "drizzle-orm";
import type { PgInsertValue, PgTable } from "drizzle-orm/pg-core";
import type { Database, Queries } from "../../database/database";
import { achievementDefs } from "../../models/achievement_defs";
import { articles } from "../../models/articles";
import { editorialCollections } from "../../models/editorial_collections";
import { exercises } from "../../models/exercises";
import { programs } from "../../models/programs";
import { recipes } from "../../models/recipes";
import { starterItems } from "../../models/starter_items";
import { workouts } from "../../models/workouts";
import { FIXTURES_FOLDER } from "../../settings/paths";
import { readFixtures, type Fixtures } from "./fixtures";
import { digestOf, starterFiles } from "./starter_media";
import { updateStarterItems } from "./starter_updates";
import { bumpContentVersion } from "./version";

/** Counted like a fixture, so that a changed file alone makes phones fetch the new addresses. */
const MEDIA = {
    id: derivedId("starter", "media"),
    addresses: [...starterFiles.values()].map((file) => file.address).sort(),
};

async function add<Table extends PgTable>(tx: Queries, table: Table, rows: PgInsertValue<Table>[]) {
    if (rows.length > 0) await tx.insert(table).values(rows).onConflictDoNothing();
}

async function addNewItems(tx: Queries, fixtures: Fixtures, isNew: (item: { id: string }) => boolean) {
    const newExercises = fixtures.exercises.filter(isNew);
    const present = [...(await tx.select().from(exercises)), ...newExercises];
    const playable = new Set(present.filter((each) => each.videoUrl && each.cues).map(({ id }) => id));

    await add(
        tx,
        exercises,
        newExercises.map((each) => ({
            ...each,
            alternatives: each.alternatives.filter((id) => playable.has(id)),
        })),
    );
    await add(tx, recipes, fixtures.recipes.filter(isNew));
    await add(tx, editorialCollections, fixtures.collections.filter(isNew));
    await add(tx, articles, fixtures.articles.filter(isNew));
    await add(tx, achievementDefs, fixtures.achievementDefs.filter(isNew));

    // A new program that needs an exercise which an editor has deleted arrives as a draft without it.
    const plays = (item: { exerciseId: string }) => playable.has(item.exerciseId);
    for (const { workouts: days, ...program } of fixtures.programs.filter(isNew)) {
        const published = days.every((day) => day.items.every(plays));
        await add(tx, programs, [{ ...program, published }]);
        await add(
            tx,
            workouts,
            days.map((day) => ({ ...day, published, items: day.items.filter(plays) })),
        );
    }
}

/** Adds the fixtures that are new, and updates those that have changed. What editors changed or deleted stays so. */
export async function loadStarterContent(
    db: Database,
    fixtures: Fixtures = readFixtures(FIXTURES_FOLDER),
): Promise<void> {
    const current = [...Object.values(fixtures).flat(), MEDIA].map((item) => ({
        id: item.id,
        digest: digestOf(JSON.stringify(item)),
    }));

    await db.transaction(async (tx) => {
        // Processes that start together take turns, and all but the first find nothing to do.
        await tx.execute(sql`lock table ${starterItems} in exclusive mode`);
        const loaded = new Map((await tx.select().from(starterItems)).map((row) => [row.id, row]));
        const changed = current.filter(({ id, digest }) => loaded.get(id)?.digest !== digest);
        if (changed.length === 0) return;

        await bumpContentVersion(tx);
        await addNewItems(tx, fixtures, ({ id }) => !loaded.has(id));
        const outdated = changed.flatMap(({ id }) => loaded.get(id) ?? []);
        const versions = await updateStarterItems(tx, fixtures, outdated);
        await tx
            .insert(starterItems)
            .values(
                changed.map((row) => ({
                    ...row,
                    version: versions.get(row.id) ?? loaded.get(row.id)?.version,
                })),
            )
            .onConflictDoUpdate({
                target: starterItems.id,
                set: { digest: sql`excluded.digest`, version: sql`excluded.version` },
            });
    });
}
