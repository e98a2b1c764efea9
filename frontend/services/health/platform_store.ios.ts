import { endOfDay, startOfDay } from "@fitness/core/time/zones";
import { Linking, NativeModules } from "react-native";
import type { AppleHealthKit, HealthPermission, HealthValue } from "react-native-health";
import { sumByDate, type Bucket, type DayRange, type HealthStore } from "./health_store";

type Query = "getDailyStepCountSamples" | "getDailyDistanceWalkingRunningSamples" | "getActiveEnergyBurned";

const READ = ["StepCount", "DistanceWalkingRunning", "ActiveEnergyBurned"] as HealthPermission[];

// The package's own export copies the module's methods, which on the New Architecture finds none.
const healthKit = (): AppleHealthKit => NativeModules.AppleHealthKit;

function replyTo<Value>(send: (callback: (error: unknown, value: Value) => void) => void): Promise<Value> {
    return new Promise((resolve, reject) =>
        send((error, value) =>
            error ? reject(new Error("HealthKit failed", { cause: error })) : resolve(value),
        ),
    );
}

const isAvailable = () => replyTo<boolean>((done) => healthKit().isAvailable(done));

/**
 * Hours counted from midnight, since buckets of 24 would slip when the clocks change. An hour's `value`
 * is HealthKit's merged total; its `metadata` lists phone and watch apart, and must not be added up.
 */
async function hours(query: Query, { from, to, timezone }: DayRange): Promise<Bucket[]> {
    const options = { startDate: startOfDay(from, timezone), endDate: endOfDay(to, timezone), period: 60 };
    const samples = await replyTo<HealthValue[]>((done) => healthKit()[query](options, done));
    return samples.map(({ startDate, value }) => ({ localStart: startDate, value }));
}

export const platformStore: HealthStore = {
    kind: "appleHealth",

    async requestPermission() {
        if (!(await isAvailable())) return;
        await replyTo((done) => healthKit().initHealthKit({ permissions: { read: READ, write: [] } }, done));
    },

    async read(range) {
        if (!(await isAvailable())) return "unavailable";
        const [steps, distanceM, activeKcal] = await Promise.all([
            hours("getDailyStepCountSamples", range),
            hours("getDailyDistanceWalkingRunningSamples", range),
            hours("getActiveEnergyBurned", range),
        ]);
        return sumByDate({ steps, distanceM, activeKcal });
    },

    // Access is granted in the Health app, not on the app's own page in Settings.
    openSettings: () => Linking.openURL("x-apple-health://"),
};
