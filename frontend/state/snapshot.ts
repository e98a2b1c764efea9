import type { AchievementDef } from "@fitness/core/contract/content";
import type { SyncReply } from "@fitness/core/contract/endpoints/member";
import type { MemberHead, MemberRows } from "@fitness/core/contract/member";
import { phoneSlice, selectRows } from "@fitness/core/sync/slice";
import { tablesOf, withChanges, type TableName } from "@fitness/core/sync/tables";
import { later, type PlainDate } from "@fitness/core/time/dates";

/** The member's data as the server last gave it. */
export interface Snapshot {
    revision: number;
    /** Dated rows are complete from this day, the first of a month, on. */
    horizon: PlainDate;
    head: MemberHead;
    rows: Partial<MemberRows>;
    /** The tables of which `rows` holds all that a phone keeps, with every field that this app knows. */
    completeTables: TableName[];
    /** Queued writes that it includes. A kill can leave them stored, and they must not count twice. */
    applied: string[];
    contentVersion: number;
    achievementDefs: AchievementDef[];
    mediaKey: string;
}

const keptTables = (horizon: PlainDate) => Object.keys(phoneSlice(horizon)) as TableName[];

/** True after an update that added a table or a field. Changes since its revision would leave that with gaps. */
export function lacksTables({ horizon, completeTables }: Snapshot): boolean {
    return keptTables(horizon).some((table) => !completeTables.includes(table));
}

export function nextSnapshot(previous: Snapshot | null, reply: SyncReply): Snapshot {
    const { revision, head, applied, contentVersion, mediaKey } = reply;
    const base = reply.full ? null : previous;
    const horizon = later(reply.horizon, base?.horizon ?? reply.horizon);
    const rows = selectRows(withChanges(tablesOf(base?.rows ?? {}), reply), phoneSlice(horizon));
    const achievementDefs = reply.achievementDefs ?? previous?.achievementDefs ?? [];
    const completeTables = base?.completeTables ?? keptTables(horizon).filter((table) => table in reply.rows);
    return {
        revision,
        horizon,
        head,
        rows,
        completeTables,
        applied,
        contentVersion,
        achievementDefs,
        mediaKey,
    };
}

/** True for the usual reply on opening the app, which then costs no saving and no drawing. */
export function bringsNothing(previous: Snapshot, reply: SyncReply): boolean {
    return (
        !reply.full &&
        reply.applied.length === 0 &&
        reply.revision === previous.revision &&
        reply.horizon <= previous.horizon &&
        reply.contentVersion === previous.contentVersion &&
        reply.mediaKey === previous.mediaKey &&
        JSON.stringify(reply.head) === JSON.stringify(previous.head)
    );
}

/** A glance, not the contract's schemas, which would cost every launch the loading of zod. */
export function isWhole(stored: Partial<Snapshot>): boolean {
    return (
        Array.isArray(stored.applied) &&
        Array.isArray(stored.completeTables) &&
        Boolean(stored.head?.user && stored.rows && stored.achievementDefs)
    );
}
