import type { HealthDay } from "@fitness/core/steps/health_upload";
import type { PlainDate } from "@fitness/core/time/dates";

/** Whole days as the phone's zone cuts them, both ends included. */
export interface DayRange {
    from: PlainDate;
    to: PlainDate;
    timezone: string;
}

export interface HealthStore {
    kind: "appleHealth" | "healthConnect" | "simulated";
    /** Shows the system's question, if the phone has a health store. `read` tells how it went. */
    requestPermission(): Promise<void>;
    /** iOS hides a denial, which reads as no days. */
    read(range: DayRange): Promise<HealthDay[] | "denied" | "unavailable">;
    /** Opens the place where she can allow access, or get the store. */
    openSettings(): Promise<void>;
}

export type Figure = Exclude<keyof HealthDay, "date">;

/** `localStart` begins with the date on the phone's clock, as both libraries write it. */
export type Bucket = { localStart: string; value: number };

export function sumByDate(buckets: Record<Figure, Bucket[]>): HealthDay[] {
    const days = new Map<PlainDate, HealthDay>();
    for (const figure of Object.keys(buckets) as Figure[]) {
        for (const { localStart, value } of buckets[figure]) {
            const date = localStart.slice(0, 10) as PlainDate;
            const day = days.get(date);
            days.set(date, { ...day, date, [figure]: (day?.[figure] ?? 0) + value });
        }
    }
    return [...days.values()];
}
