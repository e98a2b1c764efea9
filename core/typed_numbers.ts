// Each parser gives undefined for text that is not clearly one number.

const isDigit = (codePoint: number) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode lays out each script's digits in a row from 0 to 9, and some rows follow each other. */
function valueOfDigit(digit: string): number {
    const codePoint = digit.codePointAt(0) ?? 0;
    let before = 0;
    while (isDigit(codePoint - before - 1)) before++;
    return before % 10;
}

/** Digits of any script become 0 to 9, and their marks a point or a comma. Marks of writing direction go. */
export function withPlainDigits(typed: string): string {
    return typed
        .normalize("NFKC")
        .replace(/\p{Nd}/gu, (digit) => String(valueOfDigit(digit)))
        .replace(/[٫。]/g, ".")
        .replace(/[٬،、]/g, ",")
        .replace(/[\u061c\u200e\u200f]/g, "")
        .trim();
}

/** "62,5" and "62.5" are the same. Figures here stay under a thousand, so no mark is ever a grouping. */
export function parseDecimal(typed: string): number | undefined {
    const text = withPlainDigits(typed).replace(",", ".");
    return /^(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : undefined;
}

const FRACTION = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*(\d+)$/;

/** As a cook writes it: "1.5", "3/2", "1 1/2" and "1½" are the same. A fraction is kept to four decimals. */
export function parseAmount(typed: string): number | undefined {
    // Without the space, "1½" would become "11⁄2".
    const fraction = FRACTION.exec(withPlainDigits(typed.replace(/\p{No}+/u, " $&")));
    if (!fraction) return parseDecimal(typed);
    const [, whole = 0, above, below] = fraction;
    const amount = Number(whole) + Number(above) / Number(below);
    return Number.isFinite(amount) ? Number(amount.toFixed(4)) : undefined;
}

/** "8000", "8,000", "8.000", "8 000" and "8'000" are the same. "8,5" is not a count. */
export function parseCount(typed: string): number | undefined {
    const text = withPlainDigits(typed);
    return /^(\d+|\d{1,3}([,.'’ ])\d{3}(\2\d{3})*)$/.test(text) ? Number(text.replace(/\D/g, "")) : undefined;
}

// A typed ″ is two primes once its digits are plain.
const FEET = /^(\d)\s*(?:feet|foot|ft\.?|['’′]|\s|$)\s*(.*)$/;
const INCH_UNIT = /\s*(inches|inch|ins?\.?|["”]|['’′]{2})$/;

/** In inches. "5 ft 6 in", "5'6", "5 6" and "66" are the same, and "5" alone is five feet. */
export function parseFeetAndInches(typed: string): number | undefined {
    const text = withPlainDigits(typed).toLowerCase().replace(INCH_UNIT, "");
    const [, feet, rest = ""] = FEET.exec(text) ?? [];
    if (!feet) return parseDecimal(text);
    const inches = rest === "" ? 0 : parseDecimal(rest);
    return inches !== undefined && inches < 12 ? Number(feet) * 12 + inches : undefined;
}
