import { HEIGHT_CM } from "@fitness/core/limits";
import { parseFeetAndInches } from "@fitness/core/typed_numbers";
import { fromStored, rangeIn, toStored, unitOf, type UnitSystem } from "@fitness/core/units";
import { z } from "zod";
import { i18n } from "@/locales/i18n";
import { quantityField, quantityText, refuse, within } from "@/util/typed_fields";

const [CM, INCH] = [unitOf("length", "metric"), unitOf("length", "imperial")];

const feetAndInches = (inches: number) =>
    `${Math.floor(inches / 12)} ft ${Number((inches % 12).toFixed(2))} in`;

/** The text that a `heightField` opens with. */
export function heightText(heightCm: number | null | undefined, system: UnitSystem): string {
    if (system === "metric" || heightCm == null) return quantityText(heightCm, CM);
    return feetAndInches(fromStored(heightCm, INCH));
}

/** Like a `quantityField`, but in imperial units it takes feet and inches. */
export function heightField(system: UnitSystem, opened: number | null = null) {
    if (system === "metric") return quantityField(HEIGHT_CM, CM, opened);
    return z.string().transform((typed, context) => {
        if (typed === heightText(opened, system)) return opened;
        if (typed.trim() === "") return null;
        const inches = parseFeetAndInches(typed);
        if (inches === undefined) return refuse(context, i18n.t("profile:details.notAHeight"));
        const heightCm = toStored(inches, INCH);
        if (within(heightCm, HEIGHT_CM)) return heightCm;
        const { min, max } = rangeIn(HEIGHT_CM, INCH);
        const range = { min: feetAndInches(Math.ceil(min)), max: feetAndInches(Math.floor(max)) };
        return refuse(context, i18n.t("profile:details.heightRange", range));
    });
}
