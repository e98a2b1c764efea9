import type { AchievementDef, Catalogue } from "@fitness/core/contract/content";
import type { Instant } from "@fitness/core/time/instants";
import { localDate } from "@fitness/core/time/zones";
import type { MemberState } from "./member_store";
import { ownCatalogue, ownProgramIds, swappedExerciseIds } from "./own_catalogue";
import { queueKey, type QueuedWrite } from "./queue";
import { isWhole, type Snapshot } from "./snapshot";
import type { AccountStorage } from "./storage";
import { contentOf, type Content } from "./view";

/** The stored snapshot and catalogue, from which the app opens offline. */
export function createOfflineCopy(
    { cache, work }: AccountStorage,
    getState: () => MemberState,
    now: () => Instant,
) {
    /** Writes that the server has applied and that are still stored. They stand in for a snapshot that is not. */
    let synced: QueuedWrite[] = [];
    let storedSnapshot: Snapshot | null = null;
    let storedOwn: { workouts?: Content["workouts"]; ids: string[] } = { ids: [] };
    let lastSave = Promise.resolve();

    async function read() {
        const [cached, whole, own] = await Promise.all([
            cache.read<Snapshot>("snapshot"),
            cache.read<Catalogue>("catalogue"),
            cache.read<Catalogue>("own_catalogue"),
        ]);
        storedSnapshot = cached && isWhole(cached) ? cached : null;

        /** Throws if the catalogue is damaged. */
        function contentWith(achievementDefs: readonly AchievementDef[]): Content {
            const hasWhole = whole !== undefined && (!own || own.version === whole.version);
            const content = { ...contentOf(hasWhole ? whole : own, achievementDefs), isWhole: hasWhole };
            const programIds = own?.workouts.map((workout) => workout.programId) ?? [];
            const exerciseIds = own?.exercises.map((exercise) => exercise.id) ?? [];
            storedOwn = { workouts: own && content.workouts, ids: [...programIds, ...exerciseIds] };
            return content;
        }
        return { snapshot: storedSnapshot, contentWith };
    }

    async function saveSnapshot(): Promise<void> {
        const { snapshot } = getState();
        const included = synced;
        if (snapshot && (snapshot !== storedSnapshot || cache.wasDropped("snapshot"))) {
            const applied = included.map((write) => write.id);
            if (!(await cache.write("snapshot", { ...snapshot, applied }))) return;
            storedSnapshot = snapshot;
        }
        if (included.length === 0) return;
        await work.remove(...included.map(queueKey));
        synced = synced.filter((write) => !included.includes(write));
    }

    async function saveOwnCatalogue(): Promise<void> {
        const { data, queue, content } = getState();
        if (!data || content.version === null) return;
        const programIds = ownProgramIds(data, queue, content, localDate(now(), data.user.timezone));
        const swappedIds = swappedExerciseIds(data).filter((id) => content.exercises.has(id));
        const ids = [...programIds, ...swappedIds];
        const isStored =
            storedOwn.workouts === content.workouts &&
            ids.every((id) => storedOwn.ids.includes(id)) &&
            !cache.wasDropped("own_catalogue");
        if (isStored) return;
        if (
            await cache.write("own_catalogue", ownCatalogue(content, content.version, programIds, swappedIds))
        )
            storedOwn = { workouts: content.workouts, ids };
    }

    /** Stores whatever is behind, one save at a time. It never rejects: the next one tries again. */
    function save(): Promise<void> {
        lastSave = lastSave.then(saveSnapshot).catch(console.warn).then(saveOwnCatalogue).catch(console.warn);
        return lastSave;
    }

    /** Her own part goes first, since the whole may not fit. */
    async function saveCatalogue(catalogue: Catalogue): Promise<void> {
        await save();
        if (!(await cache.write("catalogue", catalogue))) await cache.remove("catalogue");
    }

    return {
        read,
        save,
        saveCatalogue,
        /** Takes writes that the snapshot in memory includes. Each stays stored until a stored snapshot has it. */
        noteSynced: (writes: QueuedWrite[]) => void (synced = [...synced, ...writes]),
        synced: () => synced,
    };
}
