import { expect, test } from "vitest";
import { leaderboardWeekEnd } from "../../points/leaderboard";
import { localDate, localTime } from "../../time/zones";

test.each([
    ["2027-03-08T00:00:00.000Z", "UTC", "2027-03-14 23:59"],
    ["2027-03-14T23:59:59.999Z", "Asia/Kolkata", "2027-03-15 05:29"],
    ["2027-03-07T23:59:59.999Z", "America/New_York", "2027-03-07 18:59"],
    ["2027-03-08T00:00:00.000Z", "America/New_York", "2027-03-14 19:59"],
])("the week that holds %s ends, in %s, at %s", (now, zone, shown) => {
    const end = leaderboardWeekEnd(now);
    expect(`${localDate(end, zone)} ${localTime(end, zone)}`).toBe(shown);
});
