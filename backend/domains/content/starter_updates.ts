import { withItems, type Library } from "@fitness/core/content/editing/library";
import { roundIn, withSaved } from "@fitness/core/content/editing/save";
import { fittingFields, type Kind } from "@fitness/core/contract/admin";
import { Refusal } from "@fitness/core/refusal";
import type { Queries } from "../../database/database";
import type { starterItems } from "../../models/starter_items";
import { loadLibrary, storeChanges } from "../admin/library";
import type { Fixtures } from "./fixtures";

type Loaded = typeof starterItems.$inferSelect;

/** Each kind comes after those that it can name. An alternative that an editor has deleted is dropped. */
function listed(fixtures: Fixtures, library: Library) {
    const ofKind = <K extends Kind, Item>(kind: K, items: Item[]) => items.map((item) => ({ kind, item }));
    const exercises = fixtures.exercises.map((exercise) => ({
        ...exercise,
        alternatives: exercise.alternatives.filter((id) => library.exercises[id]),
    }));
    return [
        ...ofKind("exercises", exercises),
        ...ofKind("programs", fixtures.programs),
        ...ofKind("recipes", fixtures.recipes),
        ...ofKind("collections", fixtures.collections),
        ...ofKind("articles", fixtures.articles),
        ...ofKind("achievements", fixtures.achievementDefs),
    ];
}

type Fixture = ReturnType<typeof listed>[number];

/** Saved as an editor would save it, so whatever members have scheduled still plays. Undefined if it would not. */
function withReplaced(library: Library, { kind, item }: Fixture): Library | undefined {
    try {
        const after = withSaved(library, kind, item);
        // Saving a program publishes its exercises, and an editor may have hidden one.
        return kind === "programs" ? { ...after, exercises: library.exercises } : after;
    } catch (error) {
        if (error instanceof Refusal) return undefined;
        throw error;
    }
}

/** No editor could set these fields in 0.1.0, so they are filled in even where she changed the rest. */
function withFittingFields(library: Library, { kind, item }: Fixture): Library {
    const [exercise, program] = [library.exercises[item.id], library.programs[item.id]];
    if (exercise)
        return withItems(library, "exercises", [{ ...exercise, ...fittingFields.exercise.parse(item) }]);
    if (!program || kind !== "programs") return library;

    const days = item.workouts.flatMap(({ id, lighter, items }) => {
        const day = library.workouts[id];
        return day
            ? [
                  {
                      ...day,
                      lighter,
                      items: day.items.map((each) => ({ ...each, round: roundIn(items, each) })),
                  },
              ]
            : [];
    });
    const filled = withItems(library, "programs", [{ ...program, ...fittingFields.program.parse(item) }]);
    return withItems(filled, "workouts", days);
}

/** Replaces each outdated item that no editor has changed, and gives the versions that those now have. */
export async function updateStarterItems(
    tx: Queries,
    fixtures: Fixtures,
    outdated: Loaded[],
): Promise<Map<string, number>> {
    if (outdated.length === 0) return new Map();
    const { library: before, versionOf } = await loadLibrary(tx);
    const replaced: Fixture[] = [];
    let library = before;
    for (const fixture of listed(fixtures, before)) {
        const loaded = outdated.find(({ id }) => id === fixture.item.id);
        if (!loaded) continue;
        const after = versionOf(fixture.kind, loaded.id) === loaded.version && withReplaced(library, fixture);
        if (after) replaced.push(fixture);
        library = after || (loaded.digest === null ? withFittingFields(library, fixture) : library);
    }
    await storeChanges(tx, before, library);

    const stored = await loadLibrary(tx);
    return new Map(replaced.map(({ kind, item }) => [item.id, stored.versionOf(kind, item.id)]));
}
