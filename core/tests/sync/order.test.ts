import { expect, test } from "vitest";
import { NO_METRICS } from "../../body/writes";
import { member } from "../support/member";

const weekly = (her) =>
    Object.fromEntries(
        her
            .rows("scores")
            .filter(({ period, points }) => period !== "all" && points !== 0)
            .map(({ period, points }) => [period, points]),
    );

// Sunday 7 March in Los Angeles runs into Monday's leaderboard week at 16:00.
const [MORNING, EVENING] = ["2027-03-07T18:00Z", "2027-03-08T03:00Z"];
const ways = {
    workout: (her, madeAt) => her.train({ startedAt: madeAt }, { madeAt }),
    steps: (her, madeAt) => her.walk({ "2027-03-07": 9000 }, { madeAt, deviceId: madeAt }),
};

test.each([
    ["workout", "steps", { "2027-03-01": 15 }],
    ["steps", "workout", { "2027-03-01": 5, "2027-03-08": 10 }],
    ["steps", "steps", { "2027-03-01": 5 }],
])("a goal met by %s and again by %s counts in the first's week, in either order", (first, second, weeks) => {
    const writes = [(her) => ways[first](her, MORNING), (her) => ways[second](her, EVENING)];
    for (const arrivals of [writes, [...writes].reverse()]) {
        const her = member({ timezone: "America/Los_Angeles" }).at("2027-03-09T08:00Z");
        for (const write of arrivals) write(her);
        expect(weekly(her)).toEqual(weeks);
        expect(her.rows("pointsEvents").reduce((sum, { amount }) => sum + amount, 0)).toBe(her.points);
    }
});

test("once the clock is set back, a new write still stands", () => {
    const her = member().at("2027-03-01T12:00Z");
    const [{ id }] = her.schedule();
    const changeAll = (date, steps) => {
        her.write("PATCH /sessions/:id", { id, date });
        her.write("PATCH /me", { activeCalGoal: steps });
        her.walk({ "2027-03-01": steps });
    };
    changeAll("2027-03-02", 900);
    her.at("2027-03-01T11:00Z");
    changeAll("2027-03-04", 600);
    expect(her.session({ id }).date).toBe("2027-03-04");
    expect([her.data.user.activeCalGoal, her.day("2027-03-01").steps]).toEqual([600, 600]);
});

test("after a flight west she can correct the entry of a day that has not begun there", () => {
    const her = member({ start: "2027-03-01T20:00Z", timezone: "Pacific/Auckland", startWeightKg: 62 });
    her.write("PATCH /me", { timezone: "Pacific/Honolulu" });
    const entry = { ...NO_METRICS, date: "2027-03-02", weightKg: 62.5, overwrite: true };
    expect(her.write("PUT /body-entries/:date", entry).weightKg).toBe(62.5);
});
