import { expect, test } from "vitest";
import { lostByOverwriting } from "../../body/overwriting";
import { NO_METRICS } from "../../body/writes";
import { member, refusal } from "../support/member";

const date = "2027-03-01";
const morning = { ...NO_METRICS, weightKg: 62.5, note: "Slept well" };

test("overwriting loses each figure that is erased or changed, and the note", () => {
    expect(
        lostByOverwriting({ ...morning, waistCm: 70 }, { ...NO_METRICS, weightKg: 63, waistCm: 70 }),
    ).toEqual({
        weightKg: 62.5,
        note: "Slept well",
    });
});

test("adding a figure to an entry loses nothing", () => {
    expect(lostByOverwriting(morning, { ...morning, hipsCm: 95 })).toBeUndefined();
});

test("an overwrite asks again if it would lose what another phone added meanwhile", () => {
    const her = member();
    const added = { ...morning, waistCm: 70 };
    her.write("PUT /body-entries/:date", { ...added, date });
    const edit = { ...morning, date, weightKg: 63, overwrite: true };
    expect(() => her.write("PUT /body-entries/:date", { ...edit, replaces: morning })).toThrow(
        refusal("date_taken"),
    );
    her.write("PUT /body-entries/:date", { ...edit, replaces: added });
    expect(her.rows("bodyEntries")).toMatchObject([{ weightKg: 63, waistCm: null }]);
});
