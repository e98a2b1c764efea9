import { MEMBER_TABLES } from "@fitness/core/contract/tables";
import { TABLE_NAMES } from "@fitness/core/sync/tables";
import { getTableColumns } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Columns } from "../../database/columns";
import { accessPeriods } from "../../models/access_periods";
import { entitlements } from "../../models/entitlements";
import { media } from "../../models/media";
import { passkeys } from "../../models/passkeys";
import { signIns } from "../../models/sign_ins";
import { subscriptions } from "../../models/subscriptions";
import { MODELS } from "../member/table_models";

export type OwnedModel = PgTable & { userId: PgColumn };

/** Every table about a member but the bookkeeping, by its name in her export. A test fails if one is missing. */
export const EXPORTED_TABLES: Record<string, OwnedModel> = {
    ...Object.fromEntries(
        TABLE_NAMES.flatMap((table) => {
            const { exportAs } = MEMBER_TABLES[table];
            return exportAs ? [[exportAs, MODELS[table]]] : [];
        }),
    ),
    // Core does not know these.
    accessPeriods,
    entitlements,
    media,
    passkeys,
    signIns,
    subscriptions,
};

/** Columns that prove who she is or what she bought. An export gets passed around, so it holds none. */
const SECRET = /hash|token|secret|challenge|receipt/;
/** At Google Play these are purchase tokens. */
const SECRET_COLUMNS: PgColumn[] = [subscriptions.id, subscriptions.replaces];
const BOOKKEEPING = [
    "user_id",
    "revision",
    "full_sync_before",
    "modified_at",
    "nickname_key",
    "changed_at",
    "previous",
    "rank",
    "reminder_held_until",
];

const camelCase = (name: string) => name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

export function exportedColumns(model: PgTable): Columns {
    return Object.fromEntries(
        Object.values(getTableColumns(model))
            .filter((column) => !SECRET.test(column.name) && !SECRET_COLUMNS.includes(column))
            .filter((column) => !BOOKKEEPING.includes(column.name))
            .map((column) => [camelCase(column.name), column]),
    );
}
