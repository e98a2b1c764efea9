import type { AchievementDef, Catalogue } from "@fitness/core/contract/content";
import { tablesOf, type MemberData } from "@fitness/core/sync/tables";
import { Refusal } from "@fitness/core/refusal";
import { applyWrite, contextOf, type Write } from "@fitness/core/apply_write";
import type { WriteContent } from "@fitness/core/sync/write_rule";
import { isUnderWay, type QueuedWrite } from "./queue";
import type { Snapshot } from "./snapshot";

export interface Content extends WriteContent {
    /** Null until the catalogue has been fetched once. */
    version: number | null;
    /** False while the phone holds the workouts of her own programs only. */
    isWhole: boolean;
}

const byId = <Item extends { id: string }>(items: Item[] = []) =>
    new Map(items.map((item) => [item.id, item]));

export function contentOf(
    catalogue: Catalogue | undefined,
    achievementDefs: readonly AchievementDef[],
): Content {
    return {
        version: catalogue?.version ?? null,
        isWhole: catalogue !== undefined,
        programs: byId(catalogue?.programs),
        workouts: byId(catalogue?.workouts),
        exercises: byId(catalogue?.exercises),
        achievementDefs,
    };
}

/** Throws the Refusal that the server would give. */
export function withWrite(data: MemberData, write: Write, content: Content): MemberData {
    return applyWrite(data, write, contextOf(write, write.madeAt, content)).data;
}

/** A write that no longer fits is left for the server to judge. */
export function withWriteIfItFits(data: MemberData, write: Write, content: Content): MemberData {
    try {
        return withWrite(data, write, content);
    } catch (error) {
        if (error instanceof Refusal) return data;
        throw error;
    }
}

/** What every screen shows: the last snapshot with the queued writes applied, online or not. */
export function viewOf(snapshot: Snapshot, queue: readonly QueuedWrite[], content: Content): MemberData {
    const base = { ...snapshot.head, tables: tablesOf(snapshot.rows) };
    return queue.filter(isUnderWay).reduce((data, write) => withWriteIfItFits(data, write, content), base);
}
