import type { ActivityDay, Reading } from "../contract/activity";
import { HEALTH_STEPS, MANUAL_STEPS } from "../limits";
import { Refusal } from "../refusal";
import { daysBetween, later, type PlainDate } from "../time/dates";

const MAX_READINGS_A_DAY = 12;

interface Report {
    date: PlainDate;
    steps: number;
}

export function isUsableHealthDay({ date, steps }: Report, today: PlainDate): boolean {
    return date <= today && daysBetween(date, today) <= HEALTH_STEPS.daysBack && steps <= HEALTH_STEPS.max;
}

export function assertManualEntry({ date, steps }: Report, today: PlainDate): void {
    if (date > today || daysBetween(date, today) > MANUAL_STEPS.daysBack) {
        const message = `Steps can be entered for today or the ${MANUAL_STEPS.daysBack} days before.`;
        throw new Refusal(422, "manual_steps_date", message);
    }
    if (steps > MANUAL_STEPS.max) {
        const message = `Enter at most ${MANUAL_STEPS.max.toLocaleString("en")} steps for one day.`;
        throw new Refusal(422, "manual_steps_range", message);
    }
}

/** Readings of one origin replace each other. All manual entries share one, so she can correct them anywhere. */
export function originOf(source: Reading["source"], deviceId: string, timezone: string): string {
    return source === "manual" ? source : `${timezone} ${deviceId}`;
}

export function withReading(readings: readonly Reading[], reading: Reading): Reading[] {
    return [...readings.filter(({ origin }) => origin !== reading.origin), reading]
        .sort((a, b) => b.steps - a.steps)
        .slice(0, MAX_READINGS_A_DAY);
}

type CountedFigures = Pick<ActivityDay, "steps" | "distanceM" | "activeKcal" | "source" | "syncedAt">;

/** Health data beats a manual entry. Devices count the same walk, so the highest stands and never the sum. */
export function countedFigures(readings: readonly Reading[]): CountedFigures {
    const source = readings.some((reading) => reading.source === "health") ? "health" : "manual";
    const counted = readings.filter((reading) => reading.source === source);
    const highest = (field: "steps" | "distanceM" | "activeKcal") =>
        Math.max(...counted.map((entry) => entry[field]));
    return {
        steps: highest("steps"),
        distanceM: highest("distanceM"),
        activeKcal: highest("activeKcal"),
        source,
        syncedAt: counted.map((reading) => reading.madeAt).reduce(later),
    };
}
