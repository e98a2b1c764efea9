import { NativeModules, Platform } from "react-native";
import * as healthConnect from "react-native-health-connect";

// Each library's replies, in the shapes that its Objective-C or Kotlin writes.

/** An hour of `fetchCumulativeSumStatisticsCollection`, in RCTAppleHealthKit+Queries.m. */
export const hour = (startDate, value, sources = [value]) => ({
    value,
    startDate,
    endDate: startDate.replace(":00:00.000", ":59:59.999"),
    metadata: sources.map((quantity, place) => ({ sourceId: `source.${place}`, sourceName: "", quantity })),
});

/** Has only methods that RCTAppleHealthKit.m exports, and hides them from copying as the New Architecture does. */
export function fakeHealthKit({ steps = [], metres = [], kcal = [], available = true } = {}) {
    const answering = (value) => jest.fn((...call) => call.at(-1)(null, value));
    NativeModules.AppleHealthKit = Object.create({
        isAvailable: answering(available),
        initHealthKit: answering(true),
        getDailyStepCountSamples: answering(steps),
        getDailyDistanceWalkingRunningSamples: answering(metres),
        getActiveEnergyBurned: answering(kcal),
    });
    return NativeModules.AppleHealthKit;
}

const RESULTS = {
    Steps: (count) => ({ COUNT_TOTAL: count }),
    Distance: (metres) => ({ DISTANCE: { inMeters: metres, inKilometers: metres / 1000 } }),
    ActiveCaloriesBurned: (kcal) => ({
        ACTIVE_CALORIES_TOTAL: { inCalories: kcal * 1000, inKilocalories: kcal },
    }),
};

/** `granted` holds values by date for each record type that she allowed. Null is a day without data. */
export function fakeHealthConnect(granted, status = healthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) {
    const permissions = Object.keys(granted).map((recordType) => ({ accessType: "read", recordType }));
    healthConnect.getSdkStatus.mockResolvedValue(status);
    healthConnect.requestPermission.mockReset().mockResolvedValue(permissions);
    healthConnect.getGrantedPermissions.mockResolvedValue(permissions);
    healthConnect.aggregateGroupByPeriod.mockReset().mockImplementation(async ({ recordType }) => {
        if (!granted[recordType]) throw new Error("java.lang.SecurityException");
        return Object.entries(granted[recordType]).map(([date, value]) => ({
            result: { ...RESULTS[recordType](value ?? 0), dataOrigins: value === null ? [] : ["android"] },
            // Java's LocalDateTime, which has no zone and leaves out zero seconds.
            startTime: `${date}T00:00`,
            endTime: `${date}T23:59:59.999`,
        }));
    });
    return healthConnect;
}

/** Fills the health store of the platform under test. */
export function fakeSteps(byDate) {
    if (Platform.OS === "android") fakeHealthConnect({ Steps: byDate });
    else
        fakeHealthKit({
            steps: Object.entries(byDate).map(([date, steps]) => hour(`${date}T07:00:00.000+0000`, steps)),
        });
}
