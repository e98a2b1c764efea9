import fc from "fast-check";
import { expect, test } from "vitest";
import { earlier } from "../../time/dates";
import { addMs } from "../../time/instants";
import { byEndOfDay, endOfDay } from "../../time/zones";

test("an instant is held to the end of a day, also where the clocks change at midnight", () => {
    const day = fc.constantFrom(
        ["2027-03-01", "Pacific/Kiritimati"],
        ["2027-03-13", "America/Havana"],
        ["2027-11-06", "America/Havana"],
        ["2027-04-03", "America/Santiago"],
        ["2027-09-04", "America/Santiago"],
    );
    const msFromItsEnd = fc.oneof(fc.constantFrom(0, 1), fc.integer({ min: -7_200_000, max: 7_200_000 }));
    const property = fc.property(day, msFromItsEnd, ([date, zone], ms) => {
        const end = endOfDay(date, zone);
        const instant = addMs(end, ms);
        expect(byEndOfDay(instant, date, zone)).toBe(earlier(instant, end));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
});
