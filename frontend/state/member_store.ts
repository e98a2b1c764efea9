import type { Catalogue } from "@fitness/core/contract/content";
import type { Input } from "@fitness/core/contract/endpoints";
import type { SyncReply } from "@fitness/core/contract/endpoints/member";
import type { MemberData } from "@fitness/core/sync/tables";
import { derivedId } from "@fitness/core/ids";
import { found } from "@fitness/core/refusal";
import { opensApp } from "@fitness/core/access/entitlement";
import type { WriteRoute } from "@fitness/core/sync/write_rule";
import { createStore } from "zustand/vanilla";
import { createOfflineCopy } from "./offline_copy";
import { withQueuedContent } from "./own_catalogue";
import type { AccountClock, PhoneClocks } from "./account_clock";
import { bySequence, handlingOf, QUEUE_PREFIX, queueKey, waitingAgain, type QueuedWrite } from "./queue";
import { discardedWith } from "./queue_needs";
import { bringsNothing, nextSnapshot, type Snapshot } from "./snapshot";
import type { AccountStorage } from "./storage";
import { contentOf, viewOf, withWrite, withWriteIfItFits, type Content } from "./view";

export interface MemberState {
    /** Whether the phone's storage has been read. */
    loaded: boolean;
    snapshot: Snapshot | null;
    queue: readonly QueuedWrite[];
    content: Content;
    /** Null until the first sync on this phone. */
    data: MemberData | null;
}

export interface PhoneFacts extends PhoneClocks {
    newId(): string;
}

export type MemberStore = ReturnType<typeof createMemberStore>;

/** One account's snapshot and queue, in memory and on the phone. It never touches the network. */
export function createMemberStore(storage: AccountStorage, phone: PhoneFacts, clock: AccountClock) {
    const store = createStore<MemberState>(() => ({
        loaded: false,
        snapshot: null,
        queue: [],
        content: contentOf(undefined, []),
        data: null,
    }));

    function rebuild(change: Partial<MemberState>): void {
        const { snapshot, queue, content } = { ...store.getState(), ...change };
        store.setState({ ...change, data: snapshot && viewOf(snapshot, queue, content) });
    }

    const offlineCopy = createOfflineCopy(storage, store.getState, clock.now);
    let queueUnread = false;

    async function readQueue(): Promise<QueuedWrite[]> {
        const stored = await storage.work.readAll(QUEUE_PREFIX).catch(console.warn);
        queueUnread = !stored;
        return stored ?? [];
    }

    const save = (write: QueuedWrite) => storage.work.write(queueKey(write), write);
    const queueWith = (changed: QueuedWrite) =>
        store.getState().queue.map((write) => (write.id === changed.id ? changed : write));

    /** Never rejects, since the splash screen waits for it. */
    async function load(): Promise<void> {
        const [{ snapshot, contentWith }, stored] = await Promise.all([
            offlineCopy.read(),
            readQueue(),
            clock.load(),
        ]);
        const isApplied = (write: QueuedWrite) => snapshot?.applied.includes(write.id);
        const queue = stored.filter((write) => !isApplied(write)).sort(bySequence);
        try {
            rebuild({
                loaded: true,
                snapshot,
                queue,
                content: contentWith(snapshot?.achievementDefs ?? []),
            });
        } catch {
            // The cache is damaged. The next sync brings it whole, and the queue is untouched.
            rebuild({ loaded: true, snapshot: null, queue });
        }
        offlineCopy.noteSynced(stored.filter(isApplied));
        if (queue.length < stored.length) await offlineCopy.save();
    }

    /** Takes in the stored writes that `load` could not read. */
    async function recoverQueue(): Promise<void> {
        if (!queueUnread) return;
        const stored = await readQueue();
        const { queue } = store.getState();
        const known = new Set([...queue, ...offlineCopy.synced()].map(({ id }) => id));
        const missing = stored.filter((write) => !known.has(write.id));
        if (missing.length > 0) rebuild({ queue: [...missing, ...queue].sort(bySequence) });
    }

    /** The screen changes before this returns. The promise settles once the write is safe on the phone. */
    async function append<R extends WriteRoute>(route: R, input: Input<R>): Promise<void> {
        const { queue, content, data } = store.getState();
        const before = found(data, "account");
        const sequences = [...offlineCopy.synced(), ...queue].map((write) => write.sequence);
        const mayLackWrites = queueUnread || storage.work.unreadable.getState().names.length > 0;
        const write: QueuedWrite = {
            id: phone.newId(),
            route,
            input: handlingOf(route).asShown?.(input, content) ?? input,
            ...clock.madeNow(),
            timezone: before.user.timezone,
            // The time in milliseconds comes after the number of any write that could not be read.
            sequence: Math.max(mayLackWrites ? Date.parse(clock.now()) : 0, ...sequences) + 1,
            state: "waiting",
        };
        const after = (handlingOf(route).queuedIfRefused ? withWriteIfItFits : withWrite)(
            before,
            write,
            content,
        );
        store.setState({ queue: [...queue, write], data: after });
        await save(write);
        // It may bring a program onto her calendar, or have taken the room of the snapshot.
        await offlineCopy.save();
    }

    /** Not saved: after a kill it is sent again, which does no harm. */
    function markSent(write: QueuedWrite): void {
        store.setState({ queue: queueWith({ ...write, state: "sent" }) });
    }

    async function update(write: QueuedWrite): Promise<void> {
        rebuild({ queue: queueWith(write) });
        await save(write);
    }

    async function discard(write: QueuedWrite): Promise<void> {
        const { queue } = store.getState();
        const gone = [write, ...discardedWith(queue, write)];
        rebuild({ queue: queue.filter(({ id }) => !gone.some((each) => each.id === id)) });
        await storage.work.remove(...gone.map(queueKey));
    }

    /** Keeps a copy of each write that gave way, to tell her. It has an id of its own, so that it can be sent again. */
    async function noteOvertaken(writeIds: string[]): Promise<void> {
        const { queue } = store.getState();
        const copies = queue
            .filter(
                ({ id, route, input }) => writeIds.includes(id) && !handlingOf(route).isAutomatic?.(input),
            )
            .map((write): QueuedWrite => ({
                ...write,
                id: derivedId(write.id, "overtaken"),
                state: "overtaken",
            }))
            .filter((copy) => !queue.some(({ id }) => id === copy.id));
        if (copies.length === 0) return;
        store.setState({ queue: [...queue, ...copies].sort(bySequence) });
        await Promise.all(copies.map(save)).catch(console.warn);
    }

    /** Swaps the snapshot and drops the writes that it includes in one step, so nothing ever counts twice. */
    async function receive(reply: SyncReply): Promise<void> {
        await noteOvertaken(reply.overtaken);
        const previous = store.getState();
        const applied = new Set(reply.applied);
        const hasAccess = opensApp(reply.head.entitlement.status);
        // A sent write that the server lacks was lost in a restore from backup.
        const isDue = ({ state }: QueuedWrite) => state === "sent" || (state === "parked" && hasAccess);
        if (previous.snapshot && bringsNothing(previous.snapshot, reply) && !previous.queue.some(isDue))
            return offlineCopy.save();

        const snapshot = nextSnapshot(previous.snapshot, reply);
        const queue = previous.queue
            .filter((write) => !applied.has(write.id))
            .map((write) => (isDue(write) ? waitingAgain(write) : write));
        const { achievementDefs } = reply;
        rebuild({
            snapshot,
            queue,
            ...(achievementDefs && { content: { ...previous.content, achievementDefs } }),
        });
        offlineCopy.noteSynced(previous.queue.filter((write) => applied.has(write.id)));
        await offlineCopy.save();
    }

    async function receiveCatalogue(fetched: Catalogue): Promise<void> {
        const { content, queue } = store.getState();
        const catalogue = withQueuedContent(fetched, content, [...offlineCopy.synced(), ...queue]);
        rebuild({ content: contentOf(catalogue, content.achievementDefs) });
        await offlineCopy.saveCatalogue(catalogue);
    }

    return { store, load, recoverQueue, append, markSent, update, discard, receive, receiveCatalogue };
}
