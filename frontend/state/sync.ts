import { MAX_WRITE_IDS_PER_SYNC } from "@fitness/core/limits";
import { opensApp } from "@fitness/core/access/entitlement";
import { createStore } from "zustand/vanilla";
import { isRefused, SignedOutError, UnreachableError } from "@/api/errors";
import type { Call } from "@/api/transport";
import type { MemberStore } from "./member_store";
import { afterRefusal, type QueuedWrite } from "./queue";

const SLOW_AFTER_MS = 5_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 120_000;
const WRITES_BETWEEN_PULLS = 100;

export type Connection = "fine" | "slow" | "unreachable";

/** Told of failures that are not just a lack of network. */
export type FailureListener = (error: unknown, route: string) => void;

/** Sends the queue in order, then fetches what changed. One round runs at a time, so replies cannot cross. */
export function createSync(member: MemberStore, call: Call, onFailure: FailureListener) {
    const store = createStore(() => ({ connection: "fine" as Connection }));
    const nextWaiting = () => member.store.getState().queue.find((write) => write.state === "waiting");
    let running: Promise<boolean> | undefined;
    let askedAgain = false;
    let stopped = false;
    let failures = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const watchedCall: Call = async (route, input, options) => {
        const slowTimer = setTimeout(() => {
            if (store.getState().connection === "fine") store.setState({ connection: "slow" });
        }, SLOW_AFTER_MS);
        try {
            return await call(route, input, options);
        } catch (error) {
            const expected = error instanceof UnreachableError || error instanceof SignedOutError;
            if (!expected && !(isRefused(error) && [402, 409].includes(error.status)))
                onFailure(error, route);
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
            if (!isRefused(error) || stopped) throw error;
            // What she wanted gone is gone, so there is nothing to tell her.
            if (error.status === 404 && write.route.startsWith("DELETE")) await member.discard(write);
            else await member.update(afterRefusal(write, error));
        }
    }

    async function push(): Promise<void> {
        for (let sent = 0, write; sent < WRITES_BETWEEN_PULLS && (write = nextWaiting()); sent++)
            await send(write);
    }

    function needsCatalogue(): boolean {
        const { snapshot, content } = member.store.getState();
        if (!snapshot || !opensApp(snapshot.head.entitlement.status)) return false;
        const unplayable = snapshot.rows.sessions?.some(
            (session) => session.status !== "done" && !content.workouts.has(session.workoutId),
        );
        return content.version !== snapshot.contentVersion || Boolean(unplayable);
    }

    async function pull(): Promise<void> {
        const { snapshot, queue } = member.store.getState();
        // Sent writes first, so that they are among those asked about however long the queue is.
        const asked = [...queue].sort((a, b) => Number(b.state === "sent") - Number(a.state === "sent"));
        const reply = await watchedCall("POST /sync", {
            revision: snapshot?.revision ?? null,
            contentVersion: snapshot?.contentVersion ?? null,
            writeIds: asked.slice(0, MAX_WRITE_IDS_PER_SYNC).map((write) => write.id),
        });
        if (stopped) return;
        await member.receive(reply);
        if (needsCatalogue()) await member.receiveCatalogue(await watchedCall("GET /catalogue", {}));
    }

    async function round(): Promise<void> {
        try {
            await push();
        } catch (error) {
            // A write that the server keeps failing on must not also freeze what she sees.
            if (!(error instanceof UnreachableError)) await pull();
            throw error;
        }
        await pull();
    }

    function retryLater(): void {
        // The random share spreads the phones out when a server comes back.
        const delay =
            Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
        retryTimer = setTimeout(sync, delay);
    }

    async function run(): Promise<boolean> {
        try {
            do {
                askedAgain = false;
                await round();
            } while (!stopped && (askedAgain || nextWaiting()));
            failures = 0;
            store.setState({ connection: "fine" });
            return true;
        } catch (error) {
            if (stopped || error instanceof SignedOutError) return false;
            store.setState({ connection: "unreachable" });
            retryLater();
            return false;
        } finally {
            running = undefined;
        }
    }

    /** Resolves to whether the phone is now level with the server. It never rejects. */
    function sync(): Promise<boolean> {
        if (stopped) return Promise.resolve(false);
        clearTimeout(retryTimer);
        askedAgain = true;
        return (running ??= run());
    }

    function stop(): void {
        stopped = true;
        clearTimeout(retryTimer);
    }

    return { store, sync, stop };
}
