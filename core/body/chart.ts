import { addDays, daysBetween } from "../time/dates";
import type { Point } from "./measures";

/** A month of daily entries is still drawn point for point. */
export const MAX_CHART_POINTS = 31;

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** At most MAX_CHART_POINTS: the first and last as they are, and between them the means of equal spans of time. */
export function thinned(series: readonly Point[]): readonly Point[] {
    const [first, last] = [series[0], series.at(-1)];
    if (!first || !last || series.length <= MAX_CHART_POINTS) return series;
    const spanDays = daysBetween(first.date, last.date) / (MAX_CHART_POINTS - 2);
    const spans: { day: number; value: number }[][] = [];
    for (const { date, value } of series.slice(1, -1)) {
        const day = daysBetween(first.date, date);
        (spans[Math.floor(day / spanDays)] ??= []).push({ day, value });
    }
    const means = Object.values(spans).map((span) => ({
        date: addDays(first.date, Math.round(mean(span.map(({ day }) => day)))),
        value: mean(span.map(({ value }) => value)),
    }));
    return [first, ...means, last];
}

const STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100];
const MAX_SECTIONS = 5;

/** Round marks, lowest first, with every value strictly between the ends. They don't start at 0, which would flatten the line. */
export function axisMarks(values: readonly number[], smallestStep = 0): number[] {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const ends = (step: number) => [Math.ceil(low / step) - 1, Math.floor(high / step) + 1] as const;
    const step =
        STEPS.find((each) => each >= smallestStep && ends(each)[1] - ends(each)[0] <= MAX_SECTIONS) ?? 200;
    const [bottom, top] = ends(step);
    return Array.from({ length: top - bottom + 1 }, (_, place) => (bottom + place) * step);
}
