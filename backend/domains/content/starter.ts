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
import { bumpContentVersion } from "./version";

async function add<Table extends PgTable>(tx: Queries, table: Table, rows: PgInsertValue<Table>[]) {
    if (rows.length > 0) await tx.insert(table).values(rows).onConflictDoNothing();
}

async function idsIn(tx: Queries, table: typeof exercises | typeof starterItems): Promise<Set<string>> {
    return new Set((await tx.select({ id: table.id }).from(table)).map((row) => row.id));
}

/** Adds the fixtures that this database has never had. What editors changed or deleted stays so. */
export async function loadStarterContent(
    db: Database,
    fixtures: Fixtures = readFixtures(FIXTURES_FOLDER),
): Promise<void> {
    const ids = Object.values(fixtures).flatMap((items) => items.map(({ id }) => ({ id })));
    const loaded = await idsIn(db, starterItems);
    if (ids.every(({ id }) => loaded.has(id))) return;

    await db.transaction(async (tx) => {
        await bumpContentVersion(tx);
        const claimed = await tx.insert(starterItems).values(ids).onConflictDoNothing().returning();
        const fresh = new Set(claimed.map((row) => row.id));
        const isFresh = (item: { id: string }) => fresh.has(item.id);

        await add(tx, exercises, fixtures.exercises.filter(isFresh));
        await add(tx, recipes, fixtures.recipes.filter(isFresh));
        await add(tx, editorialCollections, fixtures.collections.filter(isFresh));
        await add(tx, articles, fixtures.articles.filter(isFresh));
        await add(tx, achievementDefs, fixtures.achievementDefs.filter(isFresh));

        // A new program that needs an exercise which an editor has deleted arrives as a draft without it.
        const existing = await idsIn(tx, exercises);
        const playable = (item: { exerciseId: string }) => existing.has(item.exerciseId);
        for (const { workouts: days, ...program } of fixtures.programs.filter(isFresh)) {
            const published = days.every((day) => day.items.every(playable));
            await add(tx, programs, [{ ...program, published }]);
            await add(
                tx,
                workouts,
                days.map((day) => ({ ...day, published, items: day.items.filter(playable) })),
            );
        }
    });
}
