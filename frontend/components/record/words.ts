import type { Effort } from "@fitness/core/contract/training";
import type { PlainDate } from "@fitness/core/time/dates";
import type { Rise } from "@fitness/core/training/progress";
import { compareWeights, measureOf } from "@fitness/core/training/sets";
import { fromStored, type Unit } from "@fitness/core/units";
import { i18n } from "@/locales/i18n";
import { formatDate, formatNumber, formatQuantity } from "@/util/format";

const t = i18n.getFixedT(null, "record");

type DoneSet = Effort & { seconds?: number | null };

const repsText = (count: number, each = formatNumber(count)) => t("sets.reps", { count, each });

function describeAlike(sets: [DoneSet, ...DoneSet[]], unit: Unit): string {
    const [{ reps, weightKg }] = sets;
    const each = sets.map((set) => set.reps ?? set.seconds).join(", ");
    const timed = sets.every((set) => set.seconds)
        ? t("sets.seconds", { each })
        : t("sets.timed", { count: sets.length });
    if (!weightKg) return reps === null ? timed : repsText(sets.length > 1 ? sets.length : reps, each);
    const amount = reps === null ? timed : each;
    return t("sets.weighted", { amount, weight: formatQuantity(weightKg, unit) });
}

/** "10, 10, 9 × 10 kg". Where the weight changes, another such part follows. */
export function describeSets(sets: readonly DoneSet[], unit: Unit): string {
    const parts: [DoneSet, ...DoneSet[]][] = [];
    for (const set of sets.filter((each) => measureOf(each) !== "none")) {
        const part = parts.at(-1);
        if (part && measureOf(part[0]) === measureOf(set) && !compareWeights(part[0].weightKg, set.weightKg))
            part.push(set);
        else parts.push([set]);
    }
    return parts.map((part) => describeAlike(part, unit)).join(" · ") || t("sets.none");
}

/** "6 → 10 kg" or "6 → 12 reps". */
export function describeRise({ of, from, to }: Rise, unit: Unit): string {
    return of === "reps"
        ? t("rise", { from, to: repsText(to) })
        : t("rise", { from: formatNumber(fromStored(from, unit)), to: formatQuantity(to, unit) });
}

/** "+4 kg" or "+6 reps". */
export function describeGain({ of, from, to }: Rise, unit: Unit): string {
    return `+${of === "reps" ? repsText(to - from) : formatQuantity(to - from, unit)}`;
}

/** Names the year only when it is not this one. */
export function describeDay(
    date: PlainDate,
    today: PlainDate,
    style: "short" | "dayShort" = "short",
): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : "withYear");
}
