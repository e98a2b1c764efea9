import { cuesOf } from "@fitness/core/content/cues";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Haptics from "expo-haptics";
import * as Notifications from "expo-notifications";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import * as Speech from "expo-speech";
import { useVideoPlayer } from "expo-video";
import { AppState, Dimensions } from "react-native";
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

async function playToReview(account) {
    await account.player.loaded;
    account.player.start(legs, null);
    while (playOf(account).phase !== "review") {
        jest.setSystemTime(Date.now() + 1000);
        account.player.dispatch({ type: "advance" });
    }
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
        screen.getByText("Next: Leg swings");
        expect(Speech.speak).toHaveBeenCalledTimes(5);
        expect(Haptics.impactAsync).toHaveBeenCalledTimes(5);
    });

    test("a weight typed in pounds is logged and filled in next time, and the name opens its history", async () => {
        const account = await renderAsMember(pathOf(back), { user: { unitSystem: "imperial" } });
        await press("Got it, let's start");
        await press("All exercises");
        await press(/Bent-over row/);
        await press("Add lb");
        fireEvent.changeText(screen.getByLabelText("Weight (lb)"), "1,2,5");
        screen.getByText("Enter a number, such as 62.5 or 62,5.");
        fireEvent.changeText(screen.getByLabelText("Weight (lb)"), "12,5");
        await press("Done");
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
        await press("Bent-over row. Your history");
        expect(screen).toHavePathname(`/exercises/${back.items[2].exerciseId}`);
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

    test("a changed weight and the set take two taps, and the first does not draw the clip again", async () => {
        const account = await resting();
        await press("Start set 2");
        await pass(600);
        useVideoPlayer.mockClear();
        await press("Heavier");
        expect(useVideoPlayer).not.toHaveBeenCalled();
        await press("Set done");
        expect(playOf(account).items[SQUAT]).toMatchObject({
            setsDone: 2,
            efforts: [{ weightKg: null }, { weightKg: 1 }],
        });
    });

    test("a doubtful weight is queried as she types it, and not again once confirmed", async () => {
        const account = await resting();
        await press("Change the set just done");
        fireEvent.changeText(screen.getByLabelText("Weight (kg)"), "125");
        screen.getByText(/^Is 125 kg right\?/);
        await press("Yes, 125 kg is right");
        await press("Start set 2");
        await press("Set done");
        expect(playOf(account).items[SQUAT]).toMatchObject({
            setsDone: 2,
            efforts: [{ weightKg: 125 }, { weightKg: 125 }],
        });
    });

    test("a doubtful weight that she does not confirm is never stored, nor are its first digits", async () => {
        const account = await resting();
        const { efforts } = playOf(account).items[SQUAT];
        await press("Change the set just done");
        for (const text of ["1", "12", "125"])
            fireEvent.changeText(screen.getByLabelText("Weight (kg)"), text);
        await press("Close");
        screen.getByText("You didn't confirm that weight, so it is as it was.");
        expect(playOf(account).items[SQUAT].efforts).toEqual(efforts);
    });

    test("a lower weight is not put down to more reps when the program asks for fewer", async () => {
        const lastTime = (account) =>
            account.write("POST /logs", {
                ...{ id: phone.newId(), workoutId: legs.id, completedItems: 10, totalItems: 10 },
                ...{ startedAt: "2027-01-06T08:00:00.000Z", endedAt: "2027-01-06T08:25:00.000Z" },
                sets: [{ exerciseId: legs.items[SQUAT].exerciseId, reps: 20, targetReps: 20, weightKg: 10 }],
            });
        const account = await resting("/workout", { prepare: lastTime });
        const effort = { reps: 5, weightKg: 8 };
        await act(async () => account.player.dispatch({ type: "adjust", position: SQUAT, set: 0, effort }));
        await press("Start set 2");
        screen.getByText(/^Last time: 20 × 10 kg\./);
    });

    test.each(["Swap", "Change the set just done"])(
        "when a rest ends behind the sheet of %s, the next set waits until she closes it",
        async (sheet) => {
            const account = await resting();
            await press(sheet);
            await pass(playOf(account).timer.leftMs + 1000);
            expect(playOf(account)).toMatchObject({ phase: "work", paused: true });
            await press("Close");
            expect(playOf(account).paused).toBe(false);
        },
    );

    describe.each([
        ["counted", SQUAT],
        ["timed", legs.items.findIndex(({ seconds }) => seconds !== null)],
    ])("a doubtful weight reached with the plus button on a %s set", (_, position) => {
        async function stepPast100() {
            const account = await resting();
            await act(async () => account.player.dispatch({ type: "choose", position }));
            const { set, items } = playOf(account);
            const effort = { ...items[position].efforts[set], weightKg: 100 };
            await act(async () => account.player.dispatch({ type: "adjust", position, set, effort }));
            await press("Heavier");
            return () => playOf(account).items[position].efforts[set].weightKg;
        }

        test("is not stored unless she confirms it", async () => {
            const weightKg = await stepPast100();
            await press("No, let me change it");
            expect(weightKg()).toBe(100);
        });

        test("is queried once", async () => {
            const weightKg = await stepPast100();
            await press(/^Yes, .* kg is right$/);
            const confirmed = weightKg();
            await press("Heavier");
            expect(confirmed).toBeGreaterThan(100);
            expect(weightKg()).toBeGreaterThan(confirmed);
        });
    });

    test.each([
        [1, ["cue", "reps"]],
        [1.6, ["reps", "cue"]],
    ])("with text at %d times its size, a set shows %j in that order", async (fontScale, order) => {
        const window = Dimensions.get("window");
        Dimensions.set({ window: { ...window, width: 390, height: 844, fontScale } });
        const account = await resting();
        await press("Start set 2");
        const cue = cuesOf(playOf(account).items[SQUAT].exercise.cues)[0].text;
        const shown = screen
            .getAllByText(/./)
            .map(({ props }) => (props.children === cue ? "cue" : props.children));
        await act(async () => Dimensions.set({ window }));
        expect(shown.filter((text) => order.includes(text))).toEqual(order);
    });

    test("a skip in a rest names the exercise, and can be undone", async () => {
        const account = await resting();
        await press("Skip");
        screen.getByText("Squat is skipped.");
        await press("Undo");
        expect(playOf(account)).toMatchObject({ phase: "rest", position: SQUAT });
    });

    test("End says how long she can finish later, and a discard can be undone", async () => {
        const account = await resting();
        await press("End");
        screen.getByText(/You can come back to it until midnight\. Then it is saved as it stands\./);
        await press("Discard workout");
        expect(playOf(account)).toBeNull();
        await press("Undo");
        expect(playOf(account).items[SQUAT].setsDone).toBe(1);
    });

    test("How to speaks each step in turn while the workout waits", async () => {
        const account = await resting();
        await press("Start set 2");
        Speech.speak.mockClear();
        await press("How to");
        for (let step = 0; step < 6; step++) await pass(20_000);
        const labels = Speech.speak.mock.calls.map(([words]) => words.split(".")[0]);
        expect(labels).toEqual(["Set-up", "The movement", "Breathing", "Common mistake", "Easier"]);
        expect(playOf(account).paused).toBe(true);
    });

    test("a program's note on when to start must be confirmed", async () => {
        const account = await renderAsMember("/");
        await act(async () => {
            const { content } = account.member.getState();
            const program = { ...content.programs.get(PROGRAM_ID), startNote: "Wait for your check-up." };
            account.member.setState({ content: { ...content, programs: new Map([[PROGRAM_ID, program]]) } });
            account.player.prefer({ readSafetyNote: true });
            router.push(pathOf(legs));
        });
        screen.getByText("Wait for your check-up.");
        expect(playOf(account)).toBeNull();
        await press("I'm ready to start");
        expect(playOf(account).workoutId).toBe(legs.id);
    });

    test.each([
        ["/workout", true],
        ["/", false],
    ])(
        "a workout that can no longer be resumed is saved by itself at %s, with its real end",
        async (from, celebrated) => {
            const account = await resting(from);
            await away(24 * 3_600_000);
            await pass(100);
            expect(screen).toHavePathname(from);
            expect(screen.queryByRole("button", { name: "Continue" }) !== null).toBe(celebrated);
            expect(logsOf(account)).toMatchObject([{ endedAt: "2027-01-06T09:00:40.000Z" }]);
        },
    );

    test("a finished workout is paid when the app opens, though she never tapped Finish", async () => {
        const account = await renderAsMember("/", { prepare: playToReview });
        await pass(100);
        expect(logsOf(account)).toMatchObject([{ outcome: "paid" }]);
        screen.getByText("Legs and glutes is saved.");
    });

    test("a finished workout is paid when she puts the phone away on Review", async () => {
        const account = await renderAsMember("/workout", { prepare: playToReview });
        expect(logsOf(account)).toEqual([]);
        await turn("background");
        expect(logsOf(account)).toMatchObject([{ outcome: "paid" }]);
    });

    test("the address is marked once its workout is under way", async () => {
        await resting(pathOf(legs));
        await pass(100);
        expect(screen).toHaveSearchParams({ workoutId: legs.id, played: "1" });
    });

    test("a marked address does not start its workout again", async () => {
        const prepare = ({ player }) => player.loaded.then(() => player.prefer({ readSafetyNote: true }));
        const account = await renderAsMember(`${pathOf(legs)}&played=1`, { prepare });
        expect(playOf(account)).toBeNull();
        expect(screen).toHavePathname("/");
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
        await press("Start set 2");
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
        screen.getByText("Next: Squat");
        expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
    });
});

test("looking over a finished workout logs nothing until she taps Finish", async () => {
    const account = await renderAsMember("/workout", { prepare: playToReview });
    await pass(2_000);
    expect(logsOf(account)).toEqual([]);
    await press("Finish workout");
    expect(logsOf(account)).toHaveLength(1);
});
