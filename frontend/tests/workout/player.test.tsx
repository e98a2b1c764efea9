import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Haptics from "expo-haptics";
import * as Notifications from "expo-notifications";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import * as Speech from "expo-speech";
import { useVideoPlayer } from "expo-video";
import { AppState } from "react-native";
import { phone, signOut } from "@/state/current_account";
import { createPlayerStore } from "@/state/player_store";
import { CATALOGUE, PROGRAM_ID, renderAsMember } from "../render_as_member";

const [legs, back] = CATALOGUE.workouts;
const pathOf = (workout) => `/workout?workoutId=${workout.id}`;
const SQUAT = 2;

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
async function press(name) {
    await pass(600);
    fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
    await act(async () => {});
}
const playOf = (account) => account.player.store.getState().active;
const logsOf = (account) => Object.values(account.member.getState().data.tables.logs);

async function turn(state) {
    AppState.currentState = state;
    await act(async () => {
        for (const listener of [...appListeners]) listener(state);
    });
}
async function away(ms) {
    await turn("background");
    jest.setSystemTime(Date.now() + ms);
    await turn("active");
}

/** Legs and glutes is under way, resting after the first set of squats. */
function resting(path = "/workout", options = {}) {
    async function prepare(account) {
        await options.prepare?.(account);
        const player = account.player;
        await player.loaded;
        player.prefer({ readSafetyNote: true });
        player.start(legs, null);
        player.dispatch({ type: "choose", position: SQUAT });
        jest.setSystemTime(Date.now() + 40_000);
        player.dispatch({ type: "advance" });
    }
    return renderAsMember(path, { ...options, prepare });
}

const appListeners = new Set();
const held = new Map();
const heldTitles = () => [...held.values()].map(({ content }) => content.title);

beforeEach(() => {
    jest.clearAllMocks();
    held.clear();
    AppState.currentState = "active";
    AppState.addEventListener = (_, listener) => {
        appListeners.add(listener);
        return { remove: () => appListeners.delete(listener) };
    };
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.scheduleNotificationAsync.mockImplementation(async (each) =>
        held.set(each.identifier, each),
    );
    Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [...held.values()]);
    Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => held.delete(id));
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => held.clear());
});

jest.mock("expo-haptics", () => ({
    ...jest.requireActual("expo-haptics"),
    impactAsync: jest.fn(async () => {}),
    notificationAsync: jest.fn(async () => {}),
}));

describe("the player", () => {
    test("counts her in aloud without stopping her music, until she mutes it", async () => {
        await renderAsMember(pathOf(legs));
        await press("Got it, let's start");
        for (let second = 0; second < 5; second++) await pass(1000);
        const spoken = Speech.speak.mock.calls.map(([words]) => words);
        expect(spoken).toEqual(["Get ready: March in place.", "3", "2", "1", "Go."]);
        expect(Haptics.impactAsync).toHaveBeenCalledTimes(5);
        expect(useVideoPlayer.mock.results[0].value).toMatchObject({
            loop: true,
            audioMixingMode: "mixWithOthers",
        });

        await press("Mute voice and vibration");
        await press("Set done");
        screen.getByText("Up next: Leg swings");
        expect(Speech.speak).toHaveBeenCalledTimes(5);
        expect(Haptics.impactAsync).toHaveBeenCalledTimes(5);
    });

    test("a weight typed in pounds is logged, shown in her history and filled in next time", async () => {
        const account = await renderAsMember(pathOf(back), { user: { unitSystem: "imperial" } });
        await press("Got it, let's start");
        await press("All exercises");
        await press(/Bent-over row/);
        await press("Add lb");
        fireEvent.changeText(screen.getByLabelText("Weight (lb)"), "1,2,5");
        screen.getByText("Enter a number, such as 62.5 or 62,5.");
        fireEvent.changeText(screen.getByLabelText("Weight (lb)"), "12,5");
        await press("Save");
        await press("Set done");
        await press("End");
        await press("Save and end");
        screen.getByText("Saved");
        expect(logsOf(account)).toMatchObject([{ outcome: "partial", completedItems: 0 }]);

        await press("Continue");
        await act(async () => router.push(pathOf(back)));
        await press("All exercises");
        await press(/Bent-over row/);
        screen.getByRole("button", { name: "12.5 lb. Change" });
        await press("How to do it, and your history");
        screen.getByText("Your best");
    });

    test("a rest is right after a locked phone, and leaving the player pauses it", async () => {
        const account = await resting("/");
        await act(async () => router.push("/workout"));
        await away(40_000);
        screen.getByText("0:20");
        await act(async () => router.back());
        await away(600_000);
        expect(playOf(account)).toMatchObject({ paused: true, phase: "rest", timer: { leftMs: 20_000 } });
    });

    test("after six idle hours she can save what she did, with its real end", async () => {
        const account = await resting();
        await away(7 * 3_600_000);
        screen.getByRole("button", { name: "Start again" });
        await press("Save what I did");
        expect(screen).toHavePathname("/celebration");
        expect(logsOf(account)).toMatchObject([{ endedAt: "2027-01-06T09:00:40.000Z" }]);
    });

    test("starting another workout saves the one under way", async () => {
        const account = await resting(pathOf(back));
        await press("Save it and start Back and arms");
        expect(logsOf(account)).toMatchObject([{ workoutId: legs.id }]);
        expect(playOf(account).workoutId).toBe(back.id);
    });

    test("after a lapse she can finish the workout under way, but start no other", async () => {
        const account = await resting(pathOf(back), { status: "expired" });
        await press("End");
        await press("Save and end");
        screen.getByText("Saved");
        expect(playOf(account)).toBeNull();
    });

    test("the workout stays until its log is stored, and a kill just after that does not bring it back", async () => {
        const account = await resting();
        const player = account.player;
        const active = playOf(account);
        const full = new Error("The disk is full");
        await pass(1000);
        const store = AsyncStorage.setItem.getMockImplementation();
        AsyncStorage.setItem.mockRejectedValue(full);
        await act(() => expect(player.finish()).rejects.toBe(full));
        AsyncStorage.setItem.mockImplementation(store);
        expect(playOf(account)).toEqual(active);

        await act(async () =>
            expect(await Promise.all([player.finish(), player.finish()])).toEqual([true, false]),
        );
        expect(logsOf(account)).toHaveLength(1);
        await account.storage.work.write("workout", active);
        const relaunched = createPlayerStore(account, phone);
        await relaunched.loaded;
        expect(relaunched.store.getState().active).toBeNull();
    });
});

describe("notifications", () => {
    const scheduled = {
        user: { reminderTime: "18:00" },
        prepare: (account) =>
            account.write("POST /schedules", {
                id: phone.newId(),
                programId: PROGRAM_ID,
                startDate: "2027-01-06",
                weekdays: [1, 3, 5],
            }),
    };

    test("a rest and the reminders leave each other alone, and signing out clears all", async () => {
        const account = await resting("/workout", scheduled);
        await pass(300);
        expect(heldTitles()).toEqual(["Rest is over", ...Array(12).fill("You have a workout today")]);

        await act(() => account.write("PATCH /me", { reminderTime: "03:00" }));
        await pass(300);
        expect(heldTitles()).toEqual(["Rest is over", ...Array(11).fill("You have a workout today")]);
        expect([...held.values()][1].trigger.date).toBe(Date.parse("2027-01-08T03:00-05:00"));

        Notifications.scheduleNotificationAsync.mockClear();
        await press("Skip rest");
        await pass(300);
        expect(heldTitles()).toEqual(Array(11).fill("You have a workout today"));
        expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();

        await act(() => signOut());
        await pass(300);
        expect(held.size).toBe(0);
    });

    test("nothing is scheduled without permission, and all is once she gives it in Settings", async () => {
        Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
        await renderAsMember("/", scheduled);
        await pass(300);
        expect(held.size).toBe(0);
        Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
        await away(1000);
        expect(held.size).toBe(12);
    });

    test("the tap that launched the app opens its screen", async () => {
        const response = { notification: { request: { content: { data: { path: "/workout" } } } } };
        Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
        await resting("/");
        screen.getByText("Up next: Squat");
        expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
    });
});
