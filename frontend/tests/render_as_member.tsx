import { derivedId } from "@fitness/core/ids";
import { newMember } from "@fitness/core/profile/new_member";
import { horizonOn } from "@fitness/core/sync/slice";
import { TABLE_NAMES } from "@fitness/core/sync/tables";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderRouter } from "expo-router/testing-library";
import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { UnreachableError } from "@/api/errors";
import { now, phoneNow, useClock } from "@/state/clock";
import { currentAccount, session } from "@/state/current_account";
import { createAccountStorage } from "@/state/storage";
import { readFixtures } from "../../backend/domains/content/fixtures";
import { mockCall } from "./mock_call";

export { mockCall };

/** A Wednesday. */
export const NOW = "2027-01-06T09:00:00.000Z";
const FIRST_FRAME_MS = 20;
export const PROGRAM_ID = derivedId("program", "strong-start");

const fixtures = readFixtures(join(__dirname, "../../backend/fixtures"));
const { workouts, ...program } = fixtures.programs.find(({ id }) => id === PROGRAM_ID);

export const CATALOGUE = {
    version: 1,
    programs: [{ ...program, coverUrl: null }],
    workouts,
    exercises: fixtures.exercises.map((item) => ({
        ...item,
        videoUrl: `/media/${item.id}`,
        thumbnailUrl: null,
    })),
};

/**
 * The whole app at `path`, for a member whose phone holds Strong Start. `prepare` gets her account
 * before the first render, to make writes with. The phone is offline, and its fake timers start at NOW.
 */
export async function renderAsMember(
    path = "/",
    { status = "active", user = {}, prepare = async (_account) => {} } = {},
) {
    jest.useFakeTimers({ now: Date.parse(NOW) });
    mockCall.mockReset().mockRejectedValue(new UnreachableError());
    const userId = randomUUID();
    const head = newMember(userId, "ana@example.com", NOW);
    Object.assign(head.user, { displayName: "Ana", nickname: "ana" }, user);
    head.entitlement = { ...head.entitlement, status };
    const { cache } = createAccountStorage(AsyncStorage, userId);
    await cache.write("catalogue", CATALOGUE);
    await cache.write("snapshot", {
        revision: 1,
        horizon: horizonOn("2027-01-06"),
        head,
        rows: {},
        completeTables: TABLE_NAMES,
        applied: [],
        contentVersion: 1,
        achievementDefs: fixtures.achievementDefs.map((badge) => ({ ...badge, iconUrl: null })),
        mediaKey: "key",
    });
    await session.begin({ userId, token: "token", refreshToken: "refresh", expiresIn: 900 });
    const account = currentAccount();
    await account.loaded;
    await account.clock.setBy(async () => ({ now: NOW }));
    await prepare(account);
    await launch(path);
    return account;
}

/** Renders the whole app and lets its first frame pass, which starts sync and the services. */
export async function launch(path = "/") {
    // A real start reads the clock afresh. Here it was read on import, before the timers were faked.
    useClock.setState({ now: now(), phoneNow: phoneNow() });
    renderRouter("./app", { initialUrl: path });
    await act(async () => {});
    await act(async () => {
        // The clock is put back, so that a test's times stay round.
        const before = Date.now();
        jest.advanceTimersByTime(FIRST_FRAME_MS);
        jest.setSystemTime(before);
    });
}
