import type { Range } from "@fitness/core/limits";
import { parseCount, parseDecimal } from "@fitness/core/typed_numbers";
import { fromStored, rangeIn, toStored, type Unit } from "@fitness/core/units";
import { z } from "zod";
import { i18n } from "@/locales/i18n";

// Form schemas that turn what she typed into what is stored.

export function refuse(context: z.RefinementCtx, message: string): never {
    context.addIssue({ code: "custom", message });
    return z.NEVER;
}

export const within = (value: number, { min, max }: Range) => value >= min && value <= max;

export function countField(range: Range) {
    return z.string().transform((typed, context) => {
        const count = parseCount(typed);
        if (count === undefined) return refuse(context, i18n.t("field.notACount"));
        return within(count, range) ? count : refuse(context, i18n.t("field.countRange", { ...range }));
    });
}

/** The text that a `quantityField` opens with. */
export function quantityText(stored: number | null | undefined, unit: Unit): string {
    return stored == null ? "" : String(fromStored(stored, unit));
}

/**
 * Left empty it is null. `range` is in the stored unit, and the message in hers. While the text is that of
 * the `opened` value, it gives that value exactly, so that rounding for display never changes it.
 */
export function quantityField(range: Range, unit: Unit, opened: number | null = null) {
    return z.string().transform((typed, context) => {
        if (typed === quantityText(opened, unit)) return opened;
        // People often type the unit too.
        const figure = typed
            .trim()
            .toLowerCase()
            .replace(new RegExp(`${unit.symbol}s?$`), "");
        if (typed.trim() === "") return null;
        const value = parseDecimal(figure);
        if (value === undefined) return refuse(context, i18n.t("field.notANumber"));
        const stored = toStored(value, unit);
        if (within(stored, range)) return stored;
        return refuse(context, i18n.t("field.range", { ...rangeIn(range, unit), unit: unit.symbol }));
    });
}

/** A text schema of the contract, whose messages ("must not be empty") become sentences. */
export function textField(schema: z.ZodType<string, string>, label: string) {
    return z.string().transform((typed, context) => {
        const { data, error } = schema.safeParse(typed);
        return (
            data ?? refuse(context, i18n.t("field.problem", { label, problem: error?.issues[0]?.message }))
        );
    });
}
