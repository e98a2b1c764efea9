import type { ProgressPhoto } from "../contract/body";
import { POSES } from "../content_kinds";
import { byTime, type PlainDate } from "../time/dates";

export type Pose = ProgressPhoto["pose"];

/** The largest middle part of an upright picture that is exactly 3:4. */
export function threeByFourCrop({ width, height }: { width: number; height: number }) {
    const unit = Math.floor(Math.min(width / 3, height / 4));
    return {
        originX: Math.floor((width - 3 * unit) / 2),
        originY: Math.floor((height - 4 * unit) / 2),
        width: 3 * unit,
        height: 4 * unit,
    };
}

/** Newest day first, and within a day front, side, back. */
export function timelineOf(photos: readonly ProgressPhoto[]): { date: PlainDate; photos: ProgressPhoto[] }[] {
    const days = new Map<PlainDate, ProgressPhoto[]>();
    for (const photo of [...photos].sort((a, b) => POSES.indexOf(a.pose) - POSES.indexOf(b.pose))) {
        days.set(photo.date, [...(days.get(photo.date) ?? []), photo]);
    }
    return [...days]
        .map(([date, ofDay]) => ({ date, photos: ofDay }))
        .sort(byTime((day) => day.date))
        .reverse();
}

/** What Compare opens with: her newest photo, after the oldest in the same pose if there is one. */
export function firstComparison(newestFirst: readonly ProgressPhoto[]) {
    const [after, ...older] = newestFirst;
    const before = older.filter(({ pose }) => pose === after?.pose).at(-1) ?? older.at(-1);
    return before && after && { before, after };
}
