import type { Workout } from "@fitness/core/contract/content";
import { celebrationOf, logOf, type Celebration } from "@fitness/core/player/finish";
import type { Play } from "@fitness/core/player/play";
import { reducePlay, type PlayAction } from "@fitness/core/player/reducer";
import { startPlay } from "@fitness/core/player/start";
import { found } from "@fitness/core/refusal";
import { msBetween } from "@fitness/core/time/instants";
import { createStore } from "zustand/vanilla";
import type { Account } from "./account";
import type { PhoneFacts } from "./member_store";

const PLAY = "workout";
const PREFERENCES = "player_preferences";
const CELEBRATION = "celebration";
const CELEBRATION_KEEPS_MS = 3_600_000;

interface Preferences {
    muted: boolean;
    readSafetyNote: boolean;
}

export interface PlayerState {
    /** Whether the phone's storage has been read. */
    loaded: boolean;
    play: Play | null;
    /** The phone refused to store the last step. */
    unsaved: boolean;
    finishing: boolean;
    celebration: Celebration | null;
    preferences: Preferences;
}

export type PlayerStore = ReturnType<typeof createPlayerStore>;

/** One account's workout under way, kept on the phone from its start until its log is in the queue. */
export function createPlayerStore(account: Account, phone: PhoneFacts) {
    const { work, cache } = account.storage;
    const memberData = () => found(account.member.getState().data, "account");
    const store = createStore<PlayerState>(() => ({
        loaded: false,
        play: null,
        unsaved: false,
        finishing: false,
        celebration: null,
        preferences: { muted: false, readSafetyNote: false },
    }));
    /** From a finish that the phone could not store. A second try changes nothing, so it has nothing to tell. */
    let untold: Celebration | undefined;

    function isLogged({ logId }: Play): boolean {
        const { data, queue } = account.member.getState();
        const queued = queue.some(({ input }) => (input as { id?: string }).id === logId);
        return queued || Boolean(data?.tables.logs[logId]);
    }

    async function load(): Promise<void> {
        const [saved, preferences, celebration] = await Promise.all([
            work.read<Play>(PLAY),
            work.read<Preferences>(PREFERENCES),
            cache.read<Celebration>(CELEBRATION),
            account.loaded,
        ]);
        const now = phone.now();
        if (preferences) store.setState({ preferences });
        if (celebration && msBetween(celebration.savedAt, now) < CELEBRATION_KEEPS_MS)
            store.setState({ celebration });
        // A kill can fall between queueing the log and clearing the workout.
        if (saved) keep(isLogged(saved) ? null : reducePlay(saved, { type: "restore" }, now));
    }

    function keep(play: Play | null): void {
        store.setState({ play });
        (play ? work.write(PLAY, play) : work.remove(PLAY)).then(
            () => store.setState({ unsaved: false }),
            () => store.setState({ unsaved: true }),
        );
    }

    function keepCelebration(celebration: Celebration | null): void {
        store.setState({ celebration });
        void cache.write(CELEBRATION, celebration);
    }

    /** Takes the place of any workout under way. */
    function start(workout: Workout, sessionId: string | null): void {
        const { content } = account.member.getState();
        keep(startPlay({ logId: phone.newId(), workout, sessionId }, memberData(), content, phone.now()));
        keepCelebration(null);
    }

    function dispatch(action: PlayAction): void {
        const { play, finishing } = store.getState();
        if (!play || finishing) return;
        const next = reducePlay(play, action, phone.now());
        if (next !== play) keep(next);
    }

    /** Queues the log, and resolves to whether this call did. If it rejects, the workout is still under way. */
    async function finish({ celebrate = true } = {}): Promise<boolean> {
        dispatch({ type: "tick" });
        const { play, finishing } = store.getState();
        if (!play || finishing) return false;
        store.setState({ finishing: true });
        try {
            const before = memberData();
            const queued = account.write("POST /logs", logOf(play));
            if (untold?.logId !== play.logId) untold = celebrationOf(play, before, memberData(), phone.now());
            const achievementIds = untold.badges.map((badge) => badge.achievementId);
            // Marked in the same breath, before anything else announces them. If that is lost, she only hears twice.
            if (celebrate && achievementIds.length > 0)
                account.write("POST /achievements/announced", { achievementIds }).catch(console.warn);
            await queued;
            if (celebrate) keepCelebration(untold);
            keep(null);
            return true;
        } finally {
            store.setState({ finishing: false });
        }
    }

    function prefer(change: Partial<Preferences>): void {
        const preferences = { ...store.getState().preferences, ...change };
        store.setState({ preferences });
        work.write(PREFERENCES, preferences).catch(console.warn);
    }

    return {
        store,
        loaded: load()
            .catch(console.warn)
            .then(() => store.setState({ loaded: true })),
        start,
        dispatch,
        finish,
        prefer,
        discard: () => keep(null),
        endCelebration: () => keepCelebration(null),
    };
}
