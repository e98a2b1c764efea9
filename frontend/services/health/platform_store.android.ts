import { addDays } from "@fitness/core/time/dates";
import { startOfDay } from "@fitness/core/time/zones";
import { Linking } from "react-native";
import {
    aggregateGroupByPeriod,
    getGrantedPermissions,
    getSdkStatus,
    initialize,
    openHealthConnectSettings,
    requestPermission,
    SdkAvailabilityStatus,
    type AggregateResult,
} from "react-native-health-connect";
import { sumByDate, type Bucket, type DayRange, type HealthStore } from "./health_store";

const RECORD_TYPES = ["Steps", "Distance", "ActiveCaloriesBurned"] as const;
const STORE_PAGE = "https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata";

type RecordType = (typeof RECORD_TYPES)[number];
type Granted = readonly { accessType: string; recordType: string }[];

const allows = (granted: Granted, type: RecordType) =>
    granted.some(({ accessType, recordType }) => accessType === "read" && recordType === type);

/** Before Android 14 it is an app that she may not have. */
async function open(): Promise<boolean> {
    return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function days<Type extends RecordType>(
    recordType: Type,
    valueOf: (result: AggregateResult<Type>) => number,
    granted: Granted,
    { from, to, timezone }: DayRange,
): Promise<Bucket[]> {
    if (!allows(granted, recordType)) return [];
    const groups = await aggregateGroupByPeriod({
        recordType,
        timeRangeFilter: {
            operator: "between",
            startTime: startOfDay(from, timezone),
            endTime: startOfDay(addDays(to, 1), timezone),
        },
        timeRangeSlicer: { period: "DAYS", length: 1 },
    });
    // The library writes 0 for a day without data.
    return groups
        .map(({ startTime, result }) => ({ localStart: startTime, value: valueOf(result) }))
        .filter(({ value }) => value > 0);
}

export const platformStore: HealthStore = {
    kind: "healthConnect",

    async requestPermission() {
        if (!(await open())) return;
        const granted = await requestPermission(
            RECORD_TYPES.map((recordType) => ({ accessType: "read", recordType })),
        );
        // Asked apart, so that a phone too old for background reads still grants the rest.
        if (allows(granted, "Steps"))
            await requestPermission([{ accessType: "read", recordType: "BackgroundAccessPermission" }]);
    },

    async read(range) {
        if (!(await open())) return "unavailable";
        const granted = await getGrantedPermissions();
        if (!allows(granted, "Steps")) return "denied";
        const [steps, distanceM, activeKcal] = await Promise.all([
            days("Steps", (sum) => sum.COUNT_TOTAL, granted, range),
            days("Distance", (sum) => sum.DISTANCE.inMeters, granted, range),
            days("ActiveCaloriesBurned", (sum) => sum.ACTIVE_CALORIES_TOTAL.inKilocalories, granted, range),
        ]);
        return sumByDate({ steps, distanceM, activeKcal });
    },

    async openSettings() {
        if (await open()) openHealthConnectSettings();
        else await Linking.openURL(STORE_PAGE);
    },
};
