import fc from "fast-check";
import { expect, test } from "vitest";
import { horizonOn, mayUncoverRows, phoneSlice, selectRows } from "../../sync/slice";
import { TABLE_NAMES, tablesOf, withChanges } from "../../sync/tables";
import { addDays } from "../../time/dates";
import { member } from "../support/member";

const changesBetween = (before, after) => ({
    rows: Object.fromEntries(
        TABLE_NAMES.map((name) => [
            name,
            Object.keys(after[name]).flatMap((key) =>
                after[name][key] === before[name][key] ? [] : [after[name][key]],
            ),
        ]),
    ),
    removals: TABLE_NAMES.flatMap((table) =>
        Object.keys(before[table]).flatMap((key) => (after[table][key] ? [] : [{ table, key }])),
    ),
});

const step = fc.record({
    daysLater: fc.constantFrom(0, 1, 1, 1, 2, 30),
    act: fc.constantFrom("train", "train", "train", "correct", "delete", "walk", "rest"),
    pick: fc.nat(29),
    syncs: fc.boolean(),
});

function act(her, { act, pick }) {
    const logs = Object.values(her.data.tables.logs);
    const id = logs[pick % logs.length]?.id;
    const sets = [{ exerciseId: "squat", reps: 8, weightKg: pick }];
    if (act === "train") her.train({ sets });
    if (act === "correct" && id) her.write("PATCH /logs/:id", { id, sets });
    if (act === "delete" && id) her.write("DELETE /logs/:id", { id });
    if (act === "walk") her.walk({ [addDays(her.today, -(pick % 4))]: pick % 3 ? 20_000 : 0 });
}

test("changes alone keep a phone's picked rows right, unless a write may have uncovered one", () => {
    const property = fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
        const her = member();
        const kept = (tables) => tablesOf(selectRows(tables, phoneSlice(horizonOn(her.today))));
        const picked = ({ exerciseLogs, dayRuns }) => ({
            exerciseLogs,
            // Either of two equally long old runs will do.
            runLengths: Object.values(dayRuns)
                .map(({ length }) => length)
                .sort(),
        });
        let [phone, synced, uncovered] = [kept(her.data.tables), her.data.tables, false];
        for (const each of steps) {
            const now = `${addDays(her.today, each.daysLater)}T12:00:00.000Z`;
            const before = her.at(now).data.tables;
            act(her, each);
            const { tables } = her.data;
            uncovered ||= mayUncoverRows(before, changesBetween(before, tables), now);
            if (!each.syncs) continue;
            phone = kept(uncovered ? tables : withChanges(phone, changesBetween(synced, tables)));
            [synced, uncovered] = [tables, false];
            expect(picked(phone)).toEqual(picked(kept(tables)));
        }
    });
    fc.assert(property, { seed: 21, numRuns: 30 });
});
