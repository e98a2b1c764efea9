import { eq } from "drizzle-orm";
import { derivedId } from "@fitness/core/ids";
import { beforeEach, expect, test } from "vitest";
import { lookUpMembers } from "../../domains/operator/look_up";
import { resetNickname, setLeaderboardBar } from "../../domains/operator/moderation";
import { users } from "../../models/users";
import { testServer } from "../support/server";
import { logOf, onboarded } from "../support/training";

const server = testServer();
const MORNING = "2027-03-10T08:00:00.000Z";

const me = (her) => her.ok("GET /me");
const found = async (typed) => (await lookUpMembers(server.context, typed)).map(({ nickname }) => nickname);
const board = async (her) => (await her.ok("GET /leaderboard?period=all")).items.map((row) => row.nickname);
const train = (her, workout = 0) =>
    her.ok("POST /logs", logOf({ workoutId: derivedId("workout", "strong-start", workout) }, MORNING));

beforeEach(async () => {
    await server.context.db.delete(users);
    await server.setClock(MORNING);
});

test("a member is found by her address, with her subscription as it stands now", async () => {
    const her = await onboarded(server, { nickname: "ada", status: "trial" });
    const { email } = await me(her);
    await server.setClock("2027-06-01T00:00:00Z");
    expect(await lookUpMembers(server.context, email.toUpperCase())).toMatchObject([
        { email, nickname: "ada", subscription: { status: "expired", trialUsed: true } },
    ]);
});

test("a nickname finds all who look like it, and no one else", async () => {
    for (const nickname of ["Anna", "\u0410nna", "Annabel"]) await onboarded(server, { nickname });
    expect((await found("anna")).sort()).toEqual(["Anna", "\u0410nna"]);
});

test("a reset nickname is a neutral one, and the rest of her profile stays", async () => {
    const her = await onboarded(server, { nickname: "rude", startWeightKg: 60 });
    const before = await me(her);
    await resetNickname(server.context, before);
    expect(await me(her)).toEqual({ ...before, nickname: expect.stringMatching(/^member\d{8}$/) });
});

test("a write that was queued before the reset does not undo it", async () => {
    const her = await onboarded(server, { nickname: "rude" });
    const before = await me(her);
    await server.setClock("2027-03-10T08:05:00Z");
    const nickname = await resetNickname(server.context, before);
    await her.call(
        "PATCH /me",
        { nickname: "rude", stepGoal: 9_000 },
        { "x-made-at": "2027-03-10T08:01:00Z" },
    );
    expect(await me(her)).toMatchObject({ nickname, stepGoal: 9_000 });
});

test("a member who has not been through Onboarding is given no nickname", async () => {
    await expect(resetNickname(server.context, await me(await server.signIn()))).rejects.toThrow(
        "not chosen",
    );
});

test("a barred member stays off the leaderboard, whatever she sends or earns, until she is allowed back", async () => {
    const her = await onboarded(server, { nickname: "cheat", leaderboardOptIn: true });
    await train(her);
    const { id } = await me(her);
    await setLeaderboardBar(server.context, id, true);
    const refused = await her.call("PATCH /me", { leaderboardOptIn: true });
    expect(refused.body.error.code).toBe("leaderboard_barred");
    await her.call("PATCH /me", { leaderboardBarred: false, stepGoal: 9_000 });
    await train(her, 1);
    expect(await me(her)).toMatchObject({ leaderboardBarred: true, leaderboardOptIn: false });
    expect(await board(her)).toEqual([]);

    await setLeaderboardBar(server.context, id, false);
    await her.ok("PATCH /me", { leaderboardOptIn: true });
    expect(await board(her)).toEqual(["cheat"]);
});

test("a misleading nickname is refused when it is new", async () => {
    const her = await onboarded(server);
    expect((await her.call("PATCH /me", { nickname: "\u0430dmin" })).body.error.code).toBe(
        "nickname_refused",
    );
});

test("a nickname that she already has keeps working, even if a new one like it would be refused", async () => {
    const her = await onboarded(server);
    const nickname = "example.com";
    await server.context.db
        .update(users)
        .set({ nickname })
        .where(eq(users.id, (await me(her)).id));
    expect(await her.ok("PATCH /me", { nickname, stepGoal: 9_000 })).toMatchObject({
        nickname,
        stepGoal: 9_000,
    });
});
