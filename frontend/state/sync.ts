import { MAX_WRITE_IDS_PER_SYNC } from "@fitness/core/limits";
import { opensApp } from "@fitness/core/access/entitlement";
import { createStore } from "zustand/vanilla";
import { isOffline, isRefused, isUpdateRequired, SignedOutError, UnreachableError } from "@/api/errors";
import type { Call } from "@/api/transport";
import type { AccountClock } from "./account_clock";
import type { MemberStore } from "./member_store";
import { afterRefusal, handlingOf, type QueuedWrite } from "./queue";
import { nextToSend } from "./queue_needs";
import { lacksTables } from "./snapshot";
import { INITIAL_SYNC_STATE, reduceSync, type SyncEvent } from "./sync_state";

const SLOW_AFTER_MS = 5_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 120_000;
const WRITES_BETWEEN_PULLS = 100;

/** Told of failures that are not just a lack of network. */
export type FailureListener = (error: unknown, route: string) => void;

export interface SyncOptions {
    /** Named in each call, so that the server can ask for an update before it judges any write. */
    appVersion: string | undefined;
    onSyncFailure: FailureListener;
}

function isExpected(error: unknown): boolean {
    return (
        error instanceof UnreachableError ||
        error instanceof SignedOutError ||
        isUpdateRequired(error) ||
        (isRefused(error) && [402, 409].includes(error.status))
    );
}

/** The random share spreads the phones out when a server comes back. */
export function retryDelay(failures: number): number {
    return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
}

/** Sends the queue in order, then fetches what changed. One round runs at a time, so replies cannot cross. */
export function createSync(
    member: MemberStore,
    clock: AccountClock,
    call: Call,
    { appVersion, onSyncFailure }: SyncOptions,
) {
    const store = createStore(() => INITIAL_SYNC_STATE);
    const dispatch = (event: SyncEvent) => store.setState((state) => reduceSync(state, event));
    const isStopped = () => store.getState().phase === "stopped";
    const nextWaiting = () => nextToSend(member.store.getState().queue);
    let wantsWholeCatalogue = false;
    let lastRun = Promise.resolve(false);
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const watchedCall: Call = async (route, input, options) => {
        const slowTimer = setTimeout(() => dispatch("callTookLong"), SLOW_AFTER_MS);
        const headers = { ...options?.headers, ...(appVersion && { "X-App-Version": appVersion }) };
        try {
            return await call(route, input, { ...options, headers });
        } catch (error) {
            if (!isExpected(error)) onSyncFailure(error, route);
            throw error;
        } finally {
            clearTimeout(slowTimer);
        }
    };

    async function send(write: QueuedWrite): Promise<void> {
        const headers = {
            "Idempotency-Key": write.id,
            "X-Made-At": write.madeAt,
            "X-Time-Zone": write.timezone,
        };
        try {
            await watchedCall(write.route, write.input, { headers });
            member.markSent(write);
        } catch (error) {
            if (!isRefused(error) || isStopped()) throw error;
            if (error.status === 404 && handlingOf(write.route).doneIfNotFound) await member.discard(write);
            else await member.update(afterRefusal(write, error));
        }
    }

    async function push(): Promise<void> {
        for (let sent = 0, write; sent < WRITES_BETWEEN_PULLS && (write = nextWaiting()); sent++) {
            // The pull checks its time, and the next round sends it.
            if (write.phoneTime) return;
            await send(write);
        }
    }

    function needsCatalogue(): boolean {
        const { snapshot, content } = member.store.getState();
        if (!snapshot || !opensApp(snapshot.head.entitlement.status)) return false;
        const unplayable = snapshot.rows.sessions?.some(
            (session) => session.status !== "done" && !content.workouts.has(session.workoutId),
        );
        const lacksWanted = wantsWholeCatalogue && !content.isWhole;
        return content.version !== snapshot.contentVersion || Boolean(unplayable) || lacksWanted;
    }

    async function pull(): Promise<void> {
        const { snapshot, queue } = member.store.getState();
        // Sent writes first, so that they are among those asked about however long the queue is.
        const asked = [...queue].sort((a, b) => Number(b.state === "sent") - Number(a.state === "sent"));
        // With no revision, the server sends all that a phone keeps.
        const known = snapshot && !lacksTables(snapshot) ? snapshot : null;
        const reply = await clock.setBy(() =>
            watchedCall("POST /sync", {
                revision: known?.revision ?? null,
                contentVersion: known?.contentVersion ?? null,
                writeIds: asked.slice(0, MAX_WRITE_IDS_PER_SYNC).map((write) => write.id),
            }),
        );
        if (isStopped()) return;
        await member.receive(reply);
        if (needsCatalogue()) await member.receiveCatalogue(await watchedCall("GET /catalogue", {}));
    }

    async function round(): Promise<void> {
        try {
            await push();
        } catch (error) {
            // A write that the server keeps failing on must not also freeze what she sees.
            if (!(error instanceof UnreachableError || isUpdateRequired(error))) await pull();
            throw error;
        }
        await pull();
    }

    async function run(): Promise<boolean> {
        try {
            do {
                dispatch("roundStarted");
                await round();
            } while (!isStopped() && (store.getState().askedAgain || nextWaiting()));
            dispatch("succeeded");
            return true;
        } catch (error) {
            if (error instanceof SignedOutError) dispatch("signedOut");
            else if (isUpdateRequired(error)) dispatch("versionRefused");
            else dispatch(isOffline(error) ? "failed" : "serverFailed");
            const { phase, failures } = store.getState();
            if (phase === "waitingToRetry") retryTimer = setTimeout(sync, retryDelay(failures));
            return false;
        }
    }

    /** Resolves to whether the phone is now level with the server. It never rejects. */
    function sync(): Promise<boolean> {
        const { phase } = store.getState();
        if (phase === "stopped") return Promise.resolve(false);
        clearTimeout(retryTimer);
        dispatch("asked");
        if (phase !== "running") lastRun = run();
        return lastRun;
    }

    /** For when she looks beyond her own programs. Until then, a catalogue too large to store is not fetched. */
    function wantWholeCatalogue(): void {
        wantsWholeCatalogue = true;
    }

    function stop(): void {
        dispatch("stopped");
        clearTimeout(retryTimer);
    }

    return { store, sync, wantWholeCatalogue, stop };
}
