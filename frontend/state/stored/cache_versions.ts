import type { Catalogue } from "@fitness/core/contract/content";
import type { TableName } from "@fitness/core/sync/tables";
import type { Snapshot } from "../snapshot";
import { catalogueWithFittingFields } from "./content_steps";
import { withPointsCauses } from "./points_steps";
import { withLeaderboardBar, withUnansweredQuestions } from "./profile_steps";
import { withExerciseLogs } from "./record_steps";
import { withRemovedSessions } from "./schedule_steps";
import { firstVersion, type Versions } from "./versions";
import { withHerWeek, withOutsideDays } from "./week_steps";

/**
 * When rows or the head gain a field, add a step that gives it a value, so that the app opens offline.
 * Where only the server knows the right value, the step also takes the table out of `completeTables`.
 */
const snapshot: Versions<Snapshot> = firstVersion<Omit<Snapshot, "completeTables">>()
    .next((stored) => ({
        ...stored,
        completeTables: Object.keys(stored.rows) as TableName[],
    }))
    .next(withExerciseLogs)
    .next(withUnansweredQuestions)
    .next(withRemovedSessions)
    .next(withHerWeek)
    .next(withPointsCauses)
    .next(withLeaderboardBar)
    .next(withOutsideDays);

/** A step that sets `version` to -1 has the catalogue fetched again at the next sync. */
const catalogue: Versions<Catalogue> = firstVersion<Catalogue>().next(catalogueWithFittingFields);

const CACHE_VERSIONS: Record<string, Versions<unknown> | undefined> = {
    snapshot,
    catalogue,
    own_catalogue: catalogue,
};

/** A cached value that has no chain here is still in its first shape. */
export const cacheVersionsOf = (name: string) => CACHE_VERSIONS[name] ?? firstVersion<unknown>();
