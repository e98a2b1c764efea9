import type { Input } from "@fitness/core/contract/endpoints";
import { HEALTH_STEPS } from "@fitness/core/limits";
import { lastKnownEntitlementAt, opensApp } from "@fitness/core/access/entitlement";
import {
    daysToReport,
    hasSameFigures,
    onTrueDates,
    type Device,
    type HealthDay,
    type HealthReport,
} from "@fitness/core/steps/health_upload";
import { addDays, DAY_MS } from "@fitness/core/time/dates";
import { localDate } from "@fitness/core/time/zones";
import { createStore } from "zustand/vanilla";
import type { BaseAccount, Phone } from "./account";
import { isUnderWay, type QueuedWrite } from "./queue";
import type { HealthStore } from "@/services/health/health_store";

/** How the last read went. "off" is before she has connected this account on this phone. */
export type HealthStatus = "off" | "unavailable" | "denied" | "failed" | "empty" | "connected";

// The system's permission is the app's, so each account that uses the phone must say yes for itself.
const CONNECTION = "health";

/** The days that a queued write reports from this device in this zone. */
function daysIn({ route, input }: QueuedWrite, device: Device) {
    const { deviceId, timezone, days } = input as Input<"PUT /activity">;
    return route === "PUT /activity" && deviceId === device.deviceId && timezone === device.timezone
        ? days
        : [];
}

/** Carries the health store's days into one account's queue. It knows nothing of React. */
export function createHealthSync(account: BaseAccount, health: HealthStore, phone: Phone) {
    const store = createStore<{ status?: HealthStatus }>(() => ({}));
    const connection = () => account.storage.work.read(CONNECTION);
    let lastTurn: Promise<unknown> = Promise.resolve();

    /** One at a time, so that an older read never lands on a newer one. */
    function inTurn<Value>(task: () => Promise<Value>): Promise<Value> {
        return (lastTurn = lastTurn.then(task, task));
    }

    /** The last upload, if `days` make it needless. One that met a goal stays, since its time counts. */
    function superseded(days: HealthReport[], device: Device): QueuedWrite | undefined {
        const { queue, data } = account.member.getState();
        const last = queue.at(-1);
        if (last?.state !== "waiting") return undefined;
        const older = daysIn(last, device);
        const isReplaced = ({ date }: (typeof older)[number]) =>
            days.some((day) => day.date === date) && data?.tables.days[date]?.goalMetAt !== last.madeAt;
        return older.length > 0 && older.every(isReplaced) ? last : undefined;
    }

    async function upload(read: HealthDay[], device: Device): Promise<void> {
        const { data, queue } = account.member.getState();
        const now = account.clock.now();
        if (!data || !opensApp(lastKnownEntitlementAt(data.entitlement, now).status)) return;
        // What was parked or set aside is not in her data, and must not be queued again at each launch.
        const held = queue.filter((write) => !isUnderWay(write)).flatMap((write) => daysIn(write, device));
        const days = daysToReport(
            read,
            data.tables.readings,
            device,
            localDate(now, data.user.timezone),
        ).filter((day) => !held.some((other) => other.date === day.date && hasSameFigures(other, day)));
        if (days.length === 0) return;
        const needless = superseded(days, device);
        await account.write("PUT /activity", { ...device, days });
        if (needless) await account.discard(needless);
    }

    async function readAndUpload(): Promise<HealthStatus> {
        await account.loaded;
        const deviceId = (await connection())?.deviceId;
        const timezone = phone.timezone() ?? account.member.getState().data?.user.timezone;
        if (!deviceId || !timezone) return "off";
        const today = localDate(account.clock.now(), timezone);
        const daysAhead = Math.max(0, Math.round(-account.clock.offsetMs() / DAY_MS));
        // The whole window each time, since a watch can hand over a day long after it has ended.
        const read = await health.read({
            from: addDays(today, -HEALTH_STEPS.daysBack),
            to: addDays(today, daysAhead),
            timezone,
        });
        if (typeof read === "string") return read;
        const readings = account.member.getState().data?.tables.readings ?? {};
        await upload(onTrueDates(read, readings, today, daysAhead), { deviceId, timezone });
        return read.some((day) => day.steps) ? "connected" : "empty";
    }

    /** Never rejects, and never waits for the network. */
    function sync(): Promise<HealthStatus> {
        return inTurn(async () => {
            const status = await readAndUpload().catch((error): HealthStatus => {
                phone.onSyncFailure(error, "health store");
                return "failed";
            });
            store.setState({ status });
            return status;
        });
    }

    async function connect(): Promise<HealthStatus> {
        await health.requestPermission();
        await inTurn(async () => {
            if (!(await connection()))
                await account.storage.work.write(CONNECTION, { deviceId: phone.newId() });
        });
        return sync();
    }

    return { store, sync, connect };
}
