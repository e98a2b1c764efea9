import fc from "fast-check";
import { expect, test } from "vitest";
import { WEIGHT_KG } from "../limits";
import { parseCount, parseDecimal } from "../typed_numbers";
import { fromStored, rangeIn, toStored, unitOf } from "../units";

test.each(["62,5", "62.5", " 62.50 ", "６２．５"])("%j is 62.5", (typed) =>
    expect(parseDecimal(typed)).toBe(62.5),
);

test.each(["6,2,5", "62.5.1", "", ".", "1e2", "-5", "6 2"])("%j is not a decimal", (typed) =>
    expect(parseDecimal(typed)).toBeUndefined(),
);

test.each(["8000", "8,000", "8.000", "8 000", "8\u202f000", "8’000", " 8000 "])("%j is 8000 steps", (typed) =>
    expect(parseCount(typed)).toBe(8000),
);

test.each(["8,5", "80,00", "1,000.000", "8k", ""])("%j is not a count", (typed) =>
    expect(parseCount(typed)).toBeUndefined(),
);

test("pounds and inches read back as typed", () => {
    fc.assert(
        fc.property(
            fc.integer({ min: 1, max: 70_000 }),
            fc.constantFrom("weight", "length"),
            (hundredths, quantity) => {
                const unit = unitOf(quantity, "imperial");
                expect(fromStored(toStored(hundredths / 100, unit), unit)).toBe(hundredths / 100);
            },
        ),
        { seed: 3 },
    );
});

test("a range in pounds names only weights that are accepted", () => {
    expect(rangeIn(WEIGHT_KG, unitOf("weight", "imperial"))).toEqual({ min: 66.2, max: 661.3 });
});
