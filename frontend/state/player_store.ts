import type { Exercise, Workout } from "@fitness/core/contract/content";
import { logOf } from "@fitness/core/player/finish";
import { onTrueClock, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { pastOf } from "@fitness/core/player/prefill";
import { reduceWorkout, type PlayerAction } from "@fitness/core/player/reducer";
import { beginWorkout } from "@fitness/core/player/start";
import { found } from "@fitness/core/refusal";
import { msBetween, type Instant } from "@fitness/core/time/instants";
import { localDate } from "@fitness/core/time/zones";
import { NO_CHOICES } from "@fitness/core/training/her_version";
import { createStore } from "zustand/vanilla";
import type { BaseAccount } from "./account";
import type { PhoneFacts } from "./member_store";
import type { WorkValue } from "./stored/work_kinds";
import { withWriteIfItFits } from "./view";

const ACTIVE_WORKOUT = "workout";
const PREFERENCES = "player_preferences";
const CELEBRATION = "celebration";
const CELEBRATION_KEEPS_MS = 3_600_000;

type Preferences = WorkValue<typeof PREFERENCES>;

/** The workout that Celebration is about. Its results are read from her data, by the log's id. */
export interface FinishedWorkout {
    logId: string;
    savedAt: Instant;
    title: string;
    completedItems: number;
    totalItems: number;
}

export interface PlayerState {
    /** Whether the phone's storage has been read. */
    loaded: boolean;
    active: ActiveWorkout | null;
    /** The phone refused to store the last step. */
    unsaved: boolean;
    finishing: boolean;
    celebration: FinishedWorkout | null;
    preferences: Preferences;
}

export type PlayerStore = ReturnType<typeof createPlayerStore>;

/** One account's workout under way, kept on the phone from its start until its log is in the queue. */
export function createPlayerStore(account: BaseAccount, phone: PhoneFacts) {
    const { work, cache } = account.storage;
    const memberData = () => found(account.member.getState().data, "account");
    const today = () => localDate(account.clock.now(), memberData().user.timezone);
    const store = createStore<PlayerState>(() => ({
        loaded: false,
        active: null,
        unsaved: false,
        finishing: false,
        celebration: null,
        preferences: { muted: false, readSafetyNote: false },
    }));

    function isLogged({ logId }: ActiveWorkout): boolean {
        const { data, queue } = account.member.getState();
        const queued = queue.some(({ input }) => (input as { id?: string }).id === logId);
        return queued || Boolean(data?.tables.logs[logId]);
    }

    async function load(): Promise<void> {
        const [saved, preferences, celebration] = await Promise.all([
            work.read(ACTIVE_WORKOUT),
            work.read(PREFERENCES),
            cache.read<FinishedWorkout>(CELEBRATION),
            account.loaded,
        ]);
        if (preferences) store.setState({ preferences });
        if (celebration && msBetween(celebration.savedAt, account.clock.now()) < CELEBRATION_KEEPS_MS)
            store.setState({ celebration });
        // A kill can fall between queueing the log and clearing the workout.
        if (saved) keep(isLogged(saved) ? null : reduceWorkout(saved, { type: "restore" }, phone.now()));
    }

    function keep(active: ActiveWorkout | null): void {
        store.setState({ active });
        (active ? work.write(ACTIVE_WORKOUT, active) : work.remove(ACTIVE_WORKOUT)).then(
            () => store.setState({ unsaved: false }),
            () => store.setState({ unsaved: true }),
        );
    }

    function keepCelebration(celebration: FinishedWorkout | null): void {
        store.setState({ celebration });
        void cache.write(CELEBRATION, celebration);
    }

    /** Takes the place of any workout under way. */
    function start(workout: Workout, sessionId: string | null, choices = NO_CHOICES): void {
        const { content } = account.member.getState();
        const { clock } = account;
        const begun = beginWorkout(
            { logId: phone.newId(), workout, sessionId, choices, today: today() },
            memberData(),
            content,
            phone.now(),
        );
        keep(clock.isSteady() ? { ...begun, clockOffsetMs: clock.offsetMs() } : begun);
        keepCelebration(null);
    }

    function dispatch(action: PlayerAction): void {
        const { active, finishing } = store.getState();
        if (!active || finishing) return;
        const next = reduceWorkout(active, action, phone.now());
        if (next !== active) keep(next);
    }

    /** For today, in every set of the workout's own exercise that is still to do. */
    function swap(writtenId: string, to: Exercise): void {
        dispatch({ type: "swap", writtenId, to, past: pastOf(memberData(), today()) });
    }

    /** Undoes a discard, unless she has begun another workout since. */
    function putBack(discarded: ActiveWorkout): void {
        if (!store.getState().active) keep(discarded);
    }

    /** Runs the log's rule and keeps nothing. The rule's first run is slow, and Finish should not wait for it. */
    async function rehearseFinish(): Promise<void> {
        const { active } = store.getState();
        if (!active) return;
        const { logId: id, lastSetAt: madeAt, timezone } = active;
        const write = { id, route: "POST /logs", input: logOf(active), madeAt, timezone } as const;
        withWriteIfItFits(memberData(), write, account.member.getState().content);
    }

    /** Queues the log, and resolves to whether this call did. If it rejects, the workout is still under way. */
    async function finish({ celebrate = true } = {}): Promise<boolean> {
        dispatch({ type: "tick" });
        const { active, finishing } = store.getState();
        if (!active || finishing) return false;
        store.setState({ finishing: true });
        try {
            const log = logOf(onTrueClock(active, account.clock.offsetMs()));
            await account.write("POST /logs", log);
            const { id: logId, completedItems, totalItems } = log;
            if (celebrate)
                keepCelebration({
                    logId,
                    savedAt: account.clock.now(),
                    title: active.title,
                    completedItems,
                    totalItems,
                });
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
        swap,
        rehearseFinish,
        finish,
        prefer,
        discard: () => keep(null),
        putBack,
        endCelebration: () => keepCelebration(null),
    };
}
