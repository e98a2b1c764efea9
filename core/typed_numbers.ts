// Each parser gives undefined for text that is not clearly one number.

/** "62,5" and "62.5" are the same. Figures here stay under a thousand, so no mark is ever a grouping. */
export function parseDecimal(typed: string): number | undefined {
    const text = typed.normalize("NFKC").trim().replace(",", ".");
    return /^(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : undefined;
}

/** "8000", "8,000", "8.000", "8 000" and "8'000" are the same. "8,5" is not a count. */
export function parseCount(typed: string): number | undefined {
    const text = typed.normalize("NFKC").trim();
    return /^(\d+|\d{1,3}([,.'’ ])\d{3}(\2\d{3})*)$/.test(text) ? Number(text.replace(/\D/g, "")) : undefined;
}
