import type { Recipe } from "@fitness/core/contract/content";
import { i18n } from "@/locales/i18n";
import { formatNumber } from "@/util/format";

const FRACTIONS: Record<string, string> = { "0.25": "¼", "0.33": "⅓", "0.50": "½", "0.67": "⅔", "0.75": "¾" };
const METRIC_UNITS = ["g", "kg", "ml", "l"];
const COUNTED_UNITS = ["clove", "slice", "pinch"] as const;

/** As a cook would write it: "1½ tsp", "2 cloves", "1.5 kg". A quantity of 0, as for "to taste", is left out. */
export function amountOf({ qty, unit }: Recipe["ingredients"][number]): string {
    if (qty === 0) return unit;
    const fraction = METRIC_UNITS.includes(unit) ? undefined : FRACTIONS[(qty % 1).toFixed(2)];
    const figure = fraction ? `${Math.floor(qty) || ""}${fraction}` : formatNumber(qty);
    const counted = COUNTED_UNITS.find((known) => known === unit);
    return `${figure} ${counted ? i18n.t(`recipes:unit.${counted}`, { count: Math.ceil(qty) }) : unit}`.trim();
}
