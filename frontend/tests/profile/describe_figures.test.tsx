import { describeFigures } from "@/components/body/describe_figures";

const entry = { weightKg: 62.5, waistCm: 70, hipsCm: null };

test("a row lists the figures that an entry has, and names all but the weight", () => {
    expect(describeFigures(entry, "metric")).toBe("62.5\u00a0kg · Waist 70\u00a0cm");
});

test("in a sentence the figures take commas and small letters", () => {
    expect(describeFigures(entry, "metric", { inSentence: true })).toBe("62.5\u00a0kg, waist 70\u00a0cm");
});
