import { expect, test } from "vitest";
import { newMember } from "../../profile/new_member";
import { Draft } from "../../sync/draft";
import { joinSlices } from "../../sync/slice";
import { tablesOf } from "../../sync/tables";

const days = [{ date: "2027-03-01" }, { date: "2027-03-02" }];
const logs = [{ id: "monday", date: "2027-03-01" }];
const data = {
    ...newMember("her", "her@example.com", "2027-03-01T08:00:00.000Z"),
    tables: tablesOf({ days, logs }),
};
const mondayOnly = [{ where: { date: ["2027-03-01"] } }];

test("reading a table that the slice does not name throws", () => {
    expect(() => new Draft(data, { days: mondayOnly }).rows("logs")).toThrow("outside its slice");
});

test("reading a row outside the slice throws, though the phone holds it", () => {
    expect(() => new Draft(data, { days: mondayOnly }).get("days", "2027-03-02")).toThrow(
        "outside its slice",
    );
});

test("removing a row outside the slice throws", () => {
    expect(() => new Draft(data, { days: mondayOnly }).remove("days", "2027-03-02")).toThrow(
        "outside its slice",
    );
});

test("a key that the slice names reads as absent when it has no row", () => {
    const draft = new Draft(data, { days: [{ where: { date: { from: "2027-03-02" } } }] });
    expect(draft.get("days", "2027-03-09")).toBeUndefined();
});

test("a slice by date cannot tell that an id is unused", () => {
    const draft = new Draft(data, { logs: mondayOnly });
    expect(draft.get("logs", "monday")).toEqual(logs[0]);
    expect(() => draft.get("logs", "another")).toThrow("outside its slice");
});

test("a table lists only the slice's rows, though the phone holds more", () => {
    expect(new Draft(data, { days: mondayOnly }).rows("days")).toEqual([days[0]]);
});

test("joined slices keep both selections of one table", () => {
    const slice = joinSlices({ days: mondayOnly }, { days: [{ where: { date: ["2027-03-02"] } }] });
    expect(new Draft(data, slice).rows("days")).toEqual(days);
});
