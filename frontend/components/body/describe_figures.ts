import { MEASURE_NAMES, unitOfMeasure } from "@fitness/core/body/measures";
import type { BodyMetrics } from "@fitness/core/contract/body";
import type { UnitSystem } from "@fitness/core/units";
import { i18n } from "@/locales/i18n";
import { formatQuantity } from "@/util/format";

/** Such as "62.5 kg · Waist 70 cm", or in a sentence "62.5 kg, waist 70 cm". */
export function describeFigures(
    entry: Partial<BodyMetrics>,
    system: UnitSystem,
    { inSentence = false } = {},
): string {
    const figures = MEASURE_NAMES.flatMap((measure) => {
        const value = entry[measure];
        if (!value) return [];
        const figure = formatQuantity(value, unitOfMeasure(measure, system));
        if (measure === "weightKg") return figure;
        const name = i18n.t(`body:measure.${measure}`);
        return `${inSentence ? name.toLowerCase() : name} ${figure}`;
    });
    return figures.join(inSentence ? ", " : " · ");
}

/** Such as "62.5 kg, waist 70 cm, the note “Slept well”". */
export function describeLoss(lost: Partial<BodyMetrics>, system: UnitSystem): string {
    const note = lost.note && i18n.t("body:entry.lostNote", { note: lost.note });
    return [describeFigures(lost, system, { inSentence: true }), note].filter(Boolean).join(", ");
}
