import type { ClockCorrection } from "@fitness/core/sync/redate";
import { msBetween, type Instant } from "@fitness/core/time/instants";
import {
    offsetOf,
    readingAt,
    readingFromServer,
    trueTimesOf,
    type Reading,
    type Readings,
} from "@fitness/core/time/true_time";
import { createStore } from "zustand/vanilla";
import type { AccountStorage } from "./storage";

const READINGS = "clock";
const SAVE_EVERY_MS = 10_000;
/** How far the phone's clock may stray from its uptime before it counts as having been changed. */
const STEADY_WITHIN_MS = 2_000;

export interface PhoneClocks {
    /** The phone's own clock, which may be wrong. Only timers run on it. */
    now(): Instant;
    /** Nobody can set this one, but it starts again at each launch and may stop while the phone sleeps. */
    uptimeMs(): number;
}

export interface WhenMade {
    madeAt: Instant;
    /** What the phone's clock showed. It is there until a sync has checked `madeAt`, and nothing is sent before. */
    phoneTime?: Instant;
}

const isLongAgo = (then: Instant, now: Instant) => Math.abs(msBetween(then, now)) >= SAVE_EVERY_MS;

export type AccountClock = ReturnType<typeof createAccountClock>;

/** The true time as best this phone knows it. All that she does is dated by it. */
export function createAccountClock({ cache }: AccountStorage, phone: PhoneClocks) {
    const startedAt = phone.now();
    let readings: Readings = { checked: null, latest: { phoneTime: startedAt, trueTime: startedAt } };
    let saveFailed = false;
    let savedAt: Instant | undefined;
    /** When the app started, by the phone's clock at the last sync. It moves if that clock is changed. */
    let launchMsAtSync: number | undefined;
    const launchMs = () => Date.parse(phone.now()) - phone.uptimeMs();
    const correctors: ((before: Reading | null, after: Reading) => Promise<void>[])[] = [];
    /** Changes when her time may have jumped. */
    const store = createStore(() => ({ offsetMs: 0 }));

    /** Whether the phone's clock is known to have run true since the last sync. */
    function isSteady(): boolean {
        if (Math.abs(launchMs() - (launchMsAtSync ?? Infinity)) > STEADY_WITHIN_MS)
            launchMsAtSync = undefined;
        return launchMsAtSync !== undefined;
    }

    async function save(): Promise<void> {
        savedAt = readings.latest.phoneTime;
        saveFailed = !(await cache.write(READINGS, readings));
    }

    function read() {
        const latest = readingAt(phone.now(), readings);
        readings = { checked: isSteady() ? latest : readings.checked, latest };
        if (savedAt && isLongAgo(savedAt, latest.phoneTime)) void save();
        return latest;
    }

    function announce(): void {
        const offsetMs = offsetOf(read());
        if (offsetMs !== store.getState().offsetMs) store.setState({ offsetMs });
    }

    async function load(): Promise<void> {
        const stored = await cache.read<Readings>(READINGS);
        if (stored?.latest) readings = stored;
        savedAt = readings.latest.phoneTime;
        announce();
    }

    function madeNow(): WhenMade {
        const { trueTime: madeAt, phoneTime } = read();
        return isSteady() ? { madeAt } : { madeAt, phoneTime };
    }

    /**
     * Each sync hands `correct` the items that have a `phoneTime`, to store with their true time and without it.
     * `list` gives them in the order that she made them, which their estimated times may not show.
     */
    function correctAtSync<Item extends WhenMade>(
        list: () => readonly Item[],
        correct: (item: Item, correction: ClockCorrection) => Promise<void>,
    ): void {
        correctors.push((before, after) => {
            const unchecked = list().flatMap((item) =>
                item.phoneTime ? [{ item, phoneTime: item.phoneTime, trueTime: item.madeAt }] : [],
            );
            const [times, rightUntil] = [trueTimesOf(unchecked, before, after), before?.trueTime ?? null];
            return unchecked.map(({ item }, index) =>
                correct(item, { trueTime: times[index] ?? item.madeAt, rightUntil }).catch(console.warn),
            );
        });
    }

    /** Makes a call that answers with the server's time, then sets the clock and all that waited to be checked. */
    async function setBy<Reply extends { now: Instant }>(ask: () => Promise<Reply>): Promise<Reply> {
        const [askedAt, launchMsWhenAsked] = [phone.now(), launchMs()];
        const reply = await ask();
        const before = readings.checked;
        const after = readingFromServer(reply.now, { askedAt, answeredAt: phone.now() }, before);
        const isNews =
            !before ||
            [before, readings.latest].some(
                (known) => offsetOf(known) !== offsetOf(after) || isLongAgo(known.phoneTime, after.phoneTime),
            );
        readings = { checked: after, latest: after };
        launchMsAtSync = launchMsWhenAsked;
        // The new readings are stored last, since after a kill the items still to correct need the old ones.
        savedAt = undefined;
        await Promise.all(correctors.flatMap((correct) => correct(before, after)));
        savedAt = after.phoneTime;
        if (isNews || saveFailed) await save();
        announce();
        return reply;
    }

    return {
        store,
        load,
        now: () => read().trueTime,
        /** What to add to a time on the phone's own clock to get the true one. */
        offsetMs: () => offsetOf(read()),
        isSteady,
        madeNow,
        setBy,
        correctAtSync,
    };
}
