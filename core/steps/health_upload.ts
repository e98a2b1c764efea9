import type { Reading } from "../contract/activity";
import type { Table } from "../sync/tables";
import { addDays, type PlainDate } from "../time/dates";
import { isUsableHealthDay, originOf } from "./readings";

/** One day's sums from a health store. A figure that it has no data for is absent, never 0. */
export interface HealthDay {
    date: PlainDate;
    steps?: number;
    distanceM?: number;
    activeKcal?: number;
}

export interface Device {
    deviceId: string;
    /** The zone that it cut its days in. */
    timezone: string;
}

export type HealthReport = Required<HealthDay> & { source: "health" };

type Figures = { steps: number; distanceM?: number | null; activeKcal?: number | null };

export function hasSameFigures(a: Figures, b: Figures): boolean {
    return a.steps === b.steps && a.distanceM === b.distanceM && a.activeKcal === b.activeKcal;
}

/**
 * In a new zone a phone cuts its whole history at another midnight. The highest reading stands, so
 * sending those days would count one walk on two of them. Only the days of the journey stay open.
 */
function settledElsewhere(readings: Table<"readings">, { deviceId, timezone }: Device): PlainDate[] {
    const here = originOf("health", deviceId, timezone);
    const isElsewhere = ({ origin }: Reading) => origin !== here && origin.endsWith(` ${deviceId}`);
    const dates = Object.values(readings)
        .filter((day) => day.readings.some(isElsewhere))
        .map((day) => day.date)
        .sort();
    const last = dates.at(-1);
    // Flying west over midnight opens the day before again.
    return last ? dates.filter((date) => date < addDays(last, -1)) : [];
}

/**
 * A health store dates steps by the phone's clock, so while that is ahead, today's lie on a day still to come.
 * Nobody knows since when, so an earlier day that has been reported is left as it is.
 */
export function onTrueDates(
    read: HealthDay[],
    readings: Table<"readings">,
    today: PlainDate,
    daysAhead: number,
): HealthDay[] {
    if (daysAhead === 0) return read;
    const on = (date: PlainDate) => read.find((day) => day.date === date && day.steps);
    const todays = on(addDays(today, daysAhead)) ?? on(today);
    const earlierDays = read.filter(({ date }) => date < today && !readings[date]);
    return todays ? [...earlierDays, { ...todays, date: today }] : earlierDays;
}

/** The days of a read that the server would take and does not have from this device yet. */
export function daysToReport(
    read: readonly HealthDay[],
    readings: Table<"readings">,
    device: Device,
    today: PlainDate,
): HealthReport[] {
    const origin = originOf("health", device.deviceId, device.timezone);
    const settled = settledElsewhere(readings, device);
    return read.flatMap(({ date, steps = 0, distanceM, activeKcal }) => {
        const known = readings[date]?.readings.find((reading) => reading.origin === origin);
        const report: HealthReport = {
            date,
            steps: Math.round(steps),
            // Each figure is read by itself, and a phone that locks midway gives nothing for the rest.
            distanceM: Math.round(distanceM ?? known?.distanceM ?? 0),
            activeKcal: Math.round(activeKcal ?? known?.activeKcal ?? 0),
            source: "health",
        };
        // Without steps it would put 0 in place of what she typed.
        const isUsable = report.steps > 0 && isUsableHealthDay(report, today) && !settled.includes(date);
        return isUsable && !(known && hasSameFigures(known, report)) ? [report] : [];
    });
}
