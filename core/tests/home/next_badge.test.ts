import { expect, test } from "vitest";
import { nextBadge } from "../../home/next_badge";
import { member } from "../support/member";

const BADGES = [
    { id: "weigh-ins", metric: "weighIns", threshold: 5, published: true },
    { id: "workouts", metric: "workouts", threshold: 5, published: true },
];
const nextOf = (her) => nextBadge(BADGES, her.data, her.today)?.definition.id;

function withEntryOnSecondDay(entry) {
    const her = member({ startWeightKg: 62 }).at("2027-03-02T08:00Z");
    her.write("PUT /body-entries/:date", { date: her.today, weightKg: null, ...entry });
    return her;
}

test("a start weight does not make weigh-ins her next badge", () => {
    expect(nextOf(member({ startWeightKg: 62 }))).toBe("workouts");
});

test("nor does a measurement", () => {
    expect(nextOf(withEntryOnSecondDay({ waistCm: 70 }))).toBe("workouts");
});

test("once she weighs in by her own choice, the nearest of all badges is next", () => {
    expect(nextOf(withEntryOnSecondDay({ weightKg: 62 }))).toBe("weigh-ins");
});
