import fc from "fast-check";
import { expect, test } from "vitest";
import { WEIGHT_KG } from "../limits";
import { parseAmount, parseCount, parseDecimal, parseFeetAndInches } from "../typed_numbers";
import { fromStored, rangeIn, toStored, unitOf } from "../units";

test.each(["62,5", "62.5", " 62.50 ", "６２．５", "۶۲٫۵", "٦٢٫٥", "\u200f٦٢،٥", "६२.५"])(
    "%j is 62.5",
    (typed) => expect(parseDecimal(typed)).toBe(62.5),
);

test.each(["6,2,5", "62.5.1", "", ".", "1e2", "-5", "6 2"])("%j is not a decimal", (typed) =>
    expect(parseDecimal(typed)).toBeUndefined(),
);

test.each(["8000", "8,000", "8.000", "8 000", "8\u202f000", "8’000", " 8000 ", "٨٬٠٠٠"])(
    "%j is 8000 steps",
    (typed) => expect(parseCount(typed)).toBe(8000),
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

test("a number reads the same in the digits of every script", () => {
    for (const numberingSystem of Intl.supportedValuesOf("numberingSystem")) {
        const typed = (1234567890).toLocaleString("en", { numberingSystem, useGrouping: false });
        // Chinese numerals are words to Unicode, and no number keypad types them.
        if (numberingSystem !== "hanidec") expect(parseCount(typed), numberingSystem).toBe(1234567890);
    }
});

test.each(["5 ft 6 in", "5ft6", "5'6\"", "5’ 6”", "5′6″", "5 6", "5 Feet 6 inches", "66", "66 in", "٥ ٦"])(
    "a height of %j is 66 inches",
    (typed) => expect(parseFeetAndInches(typed)).toBe(66),
);

test.each(["5", "5 ft", "5'0"])("a height of %j is five feet", (typed) =>
    expect(parseFeetAndInches(typed)).toBe(60),
);

test.each(["5 ft 12 in", "5 ft six", "5 6 7", "ft", "168 cm"])(
    "%j is no height in feet and inches",
    (typed) => expect(parseFeetAndInches(typed)).toBeUndefined(),
);

test.each([
    ["1/2", 0.5],
    ["½", 0.5],
    ["1 1/2", 1.5],
    ["1½", 1.5],
    ["1¹⁄₂", 1.5],
    ["2 / 3", 0.6667],
    ["١/٤", 0.25],
    ["1,5", 1.5],
    ["1/0", undefined],
    ["1/2/3", undefined],
    ["1.5/2", undefined],
])("the amount %j is %j", (typed, amount) => {
    expect(parseAmount(typed)).toBe(amount);
});
