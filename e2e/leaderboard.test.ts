import { derivedId } from "@fitness/core/ids";
import { expect, test } from "vitest";
import { logOf } from "../backend/tests/support/training";
import { browserApp, START } from "./support/app";

const app = browserApp();

test("acceptance 11: an opted-out member is absent from others' boards, and sees her own rank privately", async () => {
    const ana = await app.member({ nickname: "ana", timezone: "America/New_York" });
    const bea = await app.member({ nickname: "bea", leaderboardOptIn: true });
    const workoutId = derivedId("workout", "strong-start", 0);
    for (const her of [ana, bea]) await her.call("POST /logs", logOf({ workoutId }, START));
    const rows = (phone, testId) => () =>
        phone.page.getByTestId(testId).evaluateAll((all) => all.map((row) => row.ariaLabel));

    const hers = await app.open(ana, "/progress/leaderboard");
    await hers.sees("Private: only you see this");
    await hers.sees("The week ends Sun 10 Jan at 18:59, your time.");
    await expect.poll(rows(hers, "own-rank")).toEqual(["Rank 1, ana (you), 15 points"]);

    const other = await app.open(bea, "/progress/leaderboard");
    await expect.poll(rows(other, "rank")).toEqual(["Rank 1, bea (you), 15 points"]);
    await other.tab("All time");
    await other.sees("Every point since each member joined.");
    await expect.poll(rows(other, "rank")).toEqual(["Rank 1, bea (you), 15 points"]);

    await hers.tap("Join the leaderboard");
    await hers.tap("Join");
    await expect.poll(rows(hers, "rank")).toEqual(["Rank 1, ana (you), 15 points", "Rank 2, bea, 15 points"]);
    await hers.seesNo("Private: only you see this");
    await other.tap("Refresh");
    await expect
        .poll(rows(other, "rank"))
        .toEqual(["Rank 1, ana, 15 points", "Rank 2, bea (you), 15 points"]);
});
