import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { axisMarks, MAX_CHART_POINTS, thinned } from "../../body/chart";
import { seriesOf } from "../../body/measures";
import { firstComparison, threeByFourCrop, timelineOf } from "../../body/photos";
import { addDays } from "../../time/dates";
import { NO_METRICS } from "../../body/writes";
import { contentWith, member, refusal } from "../support/member";

const SEEDED = { seed: 8 };
const save = (her, input, options = {}) =>
    her.write("PUT /body-entries/:date", { ...NO_METRICS, date: "2027-03-01", ...input }, options);

describe("body entries", () => {
    test("a taken date, a day to come and an entry without a figure are refused", () => {
        const her = member();
        save(her, { weightKg: 62.5 });
        expect(() => save(her, { weightKg: 63 })).toThrow(refusal("date_taken"));
        expect(() => save(her, { weightKg: 63, date: "2027-03-02" })).toThrow(refusal("future_date"));
        expect(() => save(her, { note: "Hello", date: "2027-02-01" })).toThrow(refusal("empty_entry"));
    });

    test("an entry keeps its date when she flies from Honolulu to Auckland", () => {
        const her = member({ start: "2027-03-02T08:00Z", timezone: "Pacific/Honolulu" });
        save(her, { weightKg: 62.5, date: her.today });
        her.write("PATCH /me", { timezone: "Pacific/Auckland" });
        expect(seriesOf(her.rows("bodyEntries"), "weightKg")).toEqual([{ date: "2027-03-01", value: 62.5 }]);
    });

    test("weigh-ins count the entries that have a weight, and their badge outlives them", () => {
        const badges = [{ id: "first", metric: "weighIns", threshold: 1, rewardPoints: 0 }];
        const her = member({ content: contentWith({ badges }) });
        save(her, { waistCm: 70 });
        expect([her.data.totals.weighIns, her.rows("achievements").length]).toEqual([0, 0]);
        save(her, { weightKg: 62, overwrite: true });
        save(her, { weightKg: 63, overwrite: true });
        expect(her.data.totals.weighIns).toBe(1);
        her.write("DELETE /body-entries/:date", { date: "2027-03-01" });
        expect([her.data.totals.weighIns, her.rows("achievements").length]).toEqual([0, 1]);
    });

    test("of saves and deletions in any order, the one made last stands", () => {
        const change = fc.record({ minute: fc.integer({ min: 10, max: 59 }), deletes: fc.boolean() });
        const changes = fc.uniqueArray(change, { minLength: 1, selector: ({ minute }) => minute });
        const lastStands = fc.property(changes, (arrivals) => {
            const her = member().at("2027-03-01T10:00Z");
            for (const { minute, deletes } of arrivals) {
                const options = { madeAt: `2027-03-01T09:${minute}Z` };
                if (deletes) her.write("DELETE /body-entries/:date", { date: "2027-03-01" }, options);
                else save(her, { weightKg: 40 + minute, overwrite: true }, options);
            }
            const last = arrivals.reduce((a, b) => (a.minute > b.minute ? a : b));
            const weights = her.rows("bodyEntries").map(({ weightKg }) => weightKg);
            expect(weights).toEqual(last.deletes ? [] : [40 + last.minute]);
            expect(her.data.totals.weighIns).toBe(weights.length);
        });
        fc.assert(lastStands, SEEDED);
    });
});

describe("the chart", () => {
    const weight = fc.double({ min: 30, max: 300, noNaN: true });

    test("a long series is thinned in date order, within its values, with both ends kept", () => {
        const days = fc.uniqueArray(fc.tuple(fc.nat(3000), weight), {
            minLength: 1,
            maxLength: 300,
            size: "max",
            selector: ([day]) => day,
        });
        const staysTrue = fc.property(days, (pairs) => {
            const entries = pairs.map(([day, weightKg]) => ({ date: addDays("2020-01-01", day), weightKg }));
            const series = seriesOf(entries, "weightKg");
            const points = thinned(series);
            const dates = points.map(({ date }) => date);
            expect(points.length).toBeLessThanOrEqual(MAX_CHART_POINTS);
            expect([points[0], points.at(-1)]).toEqual([series[0], series.at(-1)]);
            expect(dates).toEqual([...new Set(dates)].sort());
            expect(points.filter(({ value }) => !(value > 29.99 && value < 300.01))).toEqual([]);
        });
        fc.assert(staysTrue, SEEDED);
    });

    test("one value sits in the middle of its axis", () => {
        expect(axisMarks([62.5])).toEqual([62, 62.5, 63]);
        expect(axisMarks([61.2, 68.4])).toEqual([60, 62, 64, 66, 68, 70]);
    });

    test("the axis has a few marks round every value, in kilograms or pounds", () => {
        const values = fc.array(fc.double({ min: 3, max: 662, noNaN: true }), { minLength: 1 });
        const encloses = fc.property(values, (figures) => {
            const marks = axisMarks(figures);
            expect(marks.length).toBeLessThanOrEqual(6);
            expect(marks[0]).toBeLessThan(Math.min(...figures));
            expect(marks.at(-1)).toBeGreaterThan(Math.max(...figures));
        });
        fc.assert(encloses, SEEDED);
    });
});

describe("photos", () => {
    const photo = (id, date, pose) => ({ id, date, pose, mediaId: id });

    test("one is added once, not for a day to come, and deleted once", () => {
        const her = member();
        her.write("POST /photos", photo("a", "2027-03-01", "front"));
        expect(her.write("POST /photos", photo("a", "2027-02-01", "side")).pose).toBe("front");
        expect(() => her.write("POST /photos", photo("b", "2027-03-02", "side"))).toThrow(
            refusal("future_date"),
        );
        her.write("DELETE /photos/:id", { id: "a" });
        expect(() => her.write("DELETE /photos/:id", { id: "a" })).toThrow(refusal("not_found"));
    });

    test("the crop is the middle 3:4 of a wide or a tall picture", () => {
        expect(threeByFourCrop({ width: 400, height: 300 })).toEqual({
            originX: 87,
            originY: 0,
            width: 225,
            height: 300,
        });
        expect(threeByFourCrop({ width: 300, height: 900 })).toEqual({
            originX: 0,
            originY: 250,
            width: 300,
            height: 400,
        });
    });

    test("Compare opens with the newest and the oldest in its pose", () => {
        const newestFirst = timelineOf([
            photo("a", "2027-01-01", "side"),
            photo("d", "2027-03-01", "back"),
            photo("c", "2027-03-01", "front"),
            photo("b", "2027-02-01", "front"),
        ]).flatMap((day) => day.photos);
        expect(newestFirst.map(({ id }) => id)).toEqual(["c", "d", "b", "a"]);
        expect(firstComparison(newestFirst)).toMatchObject({ before: { id: "b" }, after: { id: "c" } });
        expect(firstComparison(newestFirst.slice(0, 1))).toBeUndefined();
    });
});
