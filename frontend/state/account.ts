import { redated } from "@fitness/core/apply_write";
import type { Input } from "@fitness/core/contract/endpoints";
import type { WriteRoute } from "@fitness/core/sync/write_rule";
import type { Call } from "@/api/transport";
import { createAccountClock } from "./account_clock";
import type { withParts } from "./account_parts";
import { createMemberStore, type PhoneFacts } from "./member_store";
import { handlingOf, waitingAgain, type QueuedWrite } from "./queue";
import { waitingWithHeld } from "./queue_needs";
import { createAccountStorage } from "./storage";
import type { KeyValueStore } from "./stored/key_value_store";
import type { UnreadableListener } from "./stored/work_storage";
import { createSync, type SyncOptions } from "./sync";

export interface Phone extends PhoneFacts, SyncOptions {
    keyValueStore: KeyValueStore;
    timezone(): string | undefined;
    onUnreadableWork: UnreadableListener;
}

export type BaseAccount = ReturnType<typeof openAccount>;
/** All that a signed-in member's app works with. */
export type Account = ReturnType<typeof withParts>;

/** Her data, her queue and sync. It needs neither React nor a native module, so tests can run many at once. */
export function openAccount(userId: string, call: Call, phone: Phone) {
    const storage = createAccountStorage(phone.keyValueStore, userId, phone.onUnreadableWork);
    const clock = createAccountClock(storage, phone);
    const member = createMemberStore(storage, phone, clock);
    const syncer = createSync(member, clock, call, phone);
    clock.correctAtSync(
        () => member.store.getState().queue,
        (write, correction) =>
            member.update({ ...write, ...redated(write, correction), phoneTime: undefined }),
    );
    const loaded = member.load();
    const sync = () => loaded.then(member.recoverQueue).then(syncer.sync);

    /**
     * Makes a change. The screen shows it at once, and the promise settles when it is stored on the phone,
     * never waiting for the network. It rejects with a Refusal when a rule says no.
     */
    function write<R extends WriteRoute>(route: R, input: Input<R>): Promise<void> {
        const { queue } = member.store.getState();
        const saved = member.append(route, input);
        const queued = member.store.getState().queue !== queue;
        // It is sent even if the phone could not store it.
        return saved.finally(() => queued && void sync());
    }

    /** Sends a write again with her answer to its question, or unchanged to try once more. */
    async function resend(queued: QueuedWrite, answer: object = {}): Promise<void> {
        const keepsTime = queued.state === "question" && handlingOf(queued.route).answerKeepsTime;
        const isNewDecision = queued.state === "overtaken" || (queued.state === "question" && !keepsTime);
        await member.update({
            ...waitingAgain(queued),
            input: { ...(queued.input as object), ...answer, ...(keepsTime && { answeredAt: clock.now() }) },
            ...(isNewDecision && clock.madeNow()),
        });
        void sync();
    }

    /** Also sends the writes that waited with it and can go alone. */
    async function discard(queued: QueuedWrite): Promise<void> {
        const hadFollowers = waitingWithHeld(member.store.getState().queue).size > 0;
        await member.discard(queued);
        if (hadFollowers) void sync();
    }

    async function fetchWholeCatalogue(): Promise<void> {
        syncer.wantWholeCatalogue();
        if (!member.store.getState().content.isWhole) await sync();
    }

    async function followPhoneZone(): Promise<void> {
        const [user, timezone] = [member.store.getState().data?.user, phone.timezone()];
        if (user?.nickname && timezone && timezone !== user.timezone) await write("PATCH /me", { timezone });
    }

    /** For a launch or a return to the app. A background sync calls `sync` alone, and leaves her zone. */
    async function syncInForeground(): Promise<boolean> {
        await loaded;
        await followPhoneZone();
        const level = await sync();
        // Another phone may have changed it meanwhile.
        await followPhoneZone();
        return level;
    }

    return {
        userId,
        call,
        storage,
        clock,
        loaded,
        member: member.store,
        network: syncer.store,
        write,
        resend,
        discard,
        fetchWholeCatalogue,
        sync,
        syncInForeground,
        close: syncer.stop,
    };
}
