import type { Effort } from "@fitness/core/contract/training";
import type { Move } from "@fitness/core/player/active_item";
import {
    countsOf,
    hasProgress,
    resumableUntil,
    type ActiveWorkout,
} from "@fitness/core/player/active_workout";
import { addMs } from "@fitness/core/time/instants";
import { localTime } from "@fitness/core/time/zones";
import { itemsNeeded } from "@fitness/core/training/completion";
import { type Unit } from "@fitness/core/units";
import { i18n } from "@/locales/i18n";
import { formatQuantity } from "@/util/format";

const t = i18n.getFixedT(null, "workout");

/** "08:42", or "1:08:42" past the hour. */
export function clockText(seconds: number): string {
    return new Date(seconds * 1000)
        .toISOString()
        .slice(11, 19)
        .replace(/^00:|^0/, "");
}

/** "12 × 6 kg", "12 reps" or "6 kg". Empty for a timed set without a weight. */
export function effortText({ reps, weightKg }: Effort, unit: Unit): string {
    if (!weightKg) return reps === null ? "" : t("effort.reps", { count: reps });
    return reps === null ? formatQuantity(weightKg, unit) : `${reps} × ${formatQuantity(weightKg, unit)}`;
}

/** "3 sets of 8 × 6 kg" when they were alike, or else each set. */
export function setsText(efforts: readonly Effort[], unit: Unit): string {
    const each = efforts.map((effort) => effortText(effort, unit));
    const [first] = each;
    if (each.some((text) => text !== first)) return each.filter(Boolean).join(", ");
    if (first && each.length === 1) return first;
    return t(first ? "effort.setsOf" : "effort.sets", { count: each.length, effort: first });
}

/** What one set asks for, such as "10 reps each side". */
export function setTargetText({ exercise, seconds, reps }: Move): string {
    if (seconds === null && reps === null) return "";
    const dose = seconds === null ? t("effort.reps", { count: reps ?? 0 }) : t("effort.seconds", { seconds });
    return exercise.sided ? t("effort.eachSide", { dose }) : dose;
}

export function completionText(active: ActiveWorkout): string {
    const { completedItems, totalItems } = countsOf(active);
    const count = itemsNeeded(totalItems) - completedItems;
    if (count > 0) return `${t("completion.short", { count })} ${t("completion.partial")}`;
    return t(completedItems === totalItems ? "completion.all" : "completion.counts");
}

/** Says until when she can come back to it, and what happens then. */
export function resumableText(active: ActiveWorkout): string {
    const time = localTime(addMs(resumableUntil(active), active.clockOffsetMs ?? 0), active.timezone);
    const until = time === "00:00" ? t("underWay.untilMidnight") : t("underWay.until", { time });
    return hasProgress(active) ? `${until} ${t("underWay.thenSaved")}` : until;
}

/** "0:42", as a timer shows it. */
export const timerText = (seconds: number) => clockText(seconds).replace(/^0/, "");

/** The question about a weight that looks like a slip of the finger. */
export function weightQuery(weightKg: number, best: Effort | null, unit: Unit) {
    const weight = formatQuantity(weightKg, unit);
    return {
        title: t("query.title", { weight }),
        message: best ? t("query.aboveBest", { best: effortText(best, unit) }) : t("query.noBest"),
        confirm: t("query.confirm", { weight }),
    };
}
