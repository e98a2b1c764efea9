import { CATALOGUE, mockCall, NOW, PROGRAM_ID, renderAsMember } from "../render_as_member";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { scheduleNotificationAsync } from "expo-notifications";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { defineTask } from "expo-task-manager";
import { randomUUID } from "node:crypto";
import { Linking, Platform } from "react-native";
import { ApiError, UnreachableError } from "@/api/errors";
import { confirmSignOut } from "@/components/sync/confirm_sign_out";
import { healthStore } from "@/services/health";
import "@/state/background_task";
import { phone } from "@/state/current_account";
import { fakeHealthConnect, fakeHealthKit, fakeSteps, hour } from "./native_replies";

const TODAY = "2027-01-06";
const STORE = Platform.select({ ios: "Apple Health", android: "Health Connect" });
async function press(label) {
    const button = await screen.findByRole("button", { name: label });
    await act(async () => void fireEvent.press(button));
}
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const stateOf = (account) => account.member.getState();
const train = (account) =>
    account.write("POST /logs", {
        id: randomUUID(),
        workoutId: CATALOGUE.workouts[0].id,
        startedAt: NOW,
        endedAt: NOW,
        completedItems: 10,
        totalItems: 10,
    });

afterEach(() => jest.restoreAllMocks());

/** The clocks go back on its second day. */
const RANGE = { from: "2027-11-06", to: "2027-11-08", timezone: "America/New_York" };

if (Platform.OS === "ios") {
    describe("HealthKit", () => {
        test("merged hours are summed by local date, and phone and watch are never added up", async () => {
            const kit = fakeHealthKit({
                steps: [
                    hour("2027-11-07T23:00:00.000-0500", 100),
                    hour("2027-11-07T01:00:00.000-0500", 20),
                    hour("2027-11-07T01:00:00.000-0400", 3),
                    hour("2027-11-06T23:00:00.000-0400", 5300, [5000, 5200]),
                ],
                metres: [hour("2027-11-06T23:00:00.000-0400", 3700.5)],
                kcal: [hour("2027-11-06T23:00:00.000-0400", 212.25)],
            });
            expect(await healthStore.read(RANGE)).toEqual([
                { date: "2027-11-07", steps: 123 },
                { date: "2027-11-06", steps: 5300, distanceM: 3700.5, activeKcal: 212.25 },
            ]);
            expect(kit.getDailyStepCountSamples.mock.calls[0][0]).toEqual({
                startDate: "2027-11-06T04:00:00.000Z",
                endDate: "2027-11-09T04:59:59.999Z",
                period: 60,
            });
        });

        test("it asks only to read, a denial gives no days, and an error is not an empty read", async () => {
            const kit = fakeHealthKit();
            await healthStore.requestPermission();
            expect(kit.initHealthKit.mock.calls[0][0].permissions).toEqual({
                read: ["StepCount", "DistanceWalkingRunning", "ActiveEnergyBurned"],
                write: [],
            });
            expect(await healthStore.read(RANGE)).toEqual([]);
            kit.getActiveEnergyBurned.mockImplementation((_, done) => done({ message: "Locked" }));
            await expect(healthStore.read(RANGE)).rejects.toThrow("HealthKit failed");
            fakeHealthKit({ available: false });
            expect(await healthStore.read(RANGE)).toBe("unavailable");
        });
    });
} else {
    describe("Health Connect", () => {
        test("days come in metres and kilocalories, and one without data is left out", async () => {
            const library = fakeHealthConnect({
                Steps: { "2027-11-06": 5300, "2027-11-07": null, "2027-11-08": 123 },
                Distance: { "2027-11-06": 3700.5, "2027-11-08": null },
                ActiveCaloriesBurned: { "2027-11-06": 212.25 },
            });
            expect(await healthStore.read(RANGE)).toEqual([
                { date: "2027-11-06", steps: 5300, distanceM: 3700.5, activeKcal: 212.25 },
                { date: "2027-11-08", steps: 123 },
            ]);
            expect(library.aggregateGroupByPeriod.mock.calls[0][0]).toMatchObject({
                timeRangeFilter: {
                    startTime: "2027-11-06T04:00:00.000Z",
                    endTime: "2027-11-09T05:00:00.000Z",
                },
                timeRangeSlicer: { period: "DAYS", length: 1 },
            });
        });

        test("steps alone are enough, and only then does it ask to read in the background", async () => {
            const library = fakeHealthConnect({ Steps: { "2027-11-06": 5300 } });
            await healthStore.requestPermission();
            expect(library.requestPermission).toHaveBeenLastCalledWith([
                { accessType: "read", recordType: "BackgroundAccessPermission" },
            ]);
            expect(await healthStore.read(RANGE)).toEqual([{ date: "2027-11-06", steps: 5300 }]);

            fakeHealthConnect({ Distance: { "2027-11-06": 3700 } });
            await healthStore.requestPermission();
            expect(library.requestPermission).toHaveBeenCalledTimes(1);
            expect(await healthStore.read(RANGE)).toBe("denied");
        });

        test("a phone without it is led to the store", async () => {
            const library = fakeHealthConnect({}, 2);
            const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
            await healthStore.requestPermission();
            expect(library.requestPermission).not.toHaveBeenCalled();
            expect(await healthStore.read(RANGE)).toBe("unavailable");
            await healthStore.openSettings();
            expect(openURL).toHaveBeenCalledWith(expect.stringContaining("apps.healthdata"));
        });
    });
}

test("granting both permissions brings her steps and sets a reminder time", async () => {
    fakeSteps({ [TODAY]: 5300 });
    const account = await renderAsMember("/permissions", { user: { reminderTime: null } });
    await press(`Connect ${STORE}`);
    await press("Turn on reminders");
    await pass(10);
    expect(screen).toHavePathname("/");
    expect(stateOf(account).data.user.reminderTime).toBe("08:00");
    expect(registerTaskAsync).toHaveBeenCalled();

    act(() => router.push("/progress/activity"));
    expect(await screen.findByLabelText("5,300 of 8,000 steps today")).toBeTruthy();
    expect(screen.queryByText("Save steps")).toBeNull();
    const chart = screen.getByLabelText(/^Steps\. .*Tue 5 Jan: No data; Wed 6 Jan: 5,300$/);
    fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });
    expect(screen.getByText("8k", { includeHiddenElements: true })).toBeTruthy();
});

test("when the store gives nothing, Activity offers manual entry and the settings", async () => {
    fakeSteps({});
    const account = await renderAsMember("/progress/activity");
    await press(`Connect ${STORE}`);
    expect(await screen.findByText(/No steps have come from/)).toBeTruthy();
    expect(screen.getByText("Open health settings")).toBeTruthy();
    fireEvent.changeText(screen.getByLabelText("Steps"), "9 000");
    await press("Save steps");
    expect(await screen.findByLabelText("9,000 of 8,000 steps today")).toBeTruthy();
    expect(stateOf(account).data.totals.points).toBe(5);
});

test("two phones, two zones: a background sync sends the phone's days and leaves her zone", async () => {
    fakeSteps({});
    const account = await renderAsMember("/sync", { prepare: (her) => her.healthSync.connect() });
    const { timezone } = stateOf(account).data.user;
    screen.unmount();
    jest.spyOn(phone, "timezone").mockReturnValue("Asia/Tokyo");
    fakeSteps({ [TODAY]: 5300 });
    const [, run] = defineTask.mock.calls[0];

    expect(await run()).toBe(BackgroundTaskResult.Failed);
    expect(stateOf(account).queue.at(-1).input).toMatchObject({
        timezone: "Asia/Tokyo",
        days: [{ steps: 5300 }],
    });
    expect(stateOf(account).data.user.timezone).toBe(timezone);
});

test("a background sync rebuilds her reminders", async () => {
    fakeSteps({});
    const account = await renderAsMember("/sync", { user: { reminderTime: "18:00" } });
    screen.unmount();
    await account.write("POST /schedules", {
        id: randomUUID(),
        programId: PROGRAM_ID,
        startDate: TODAY,
        weekdays: [1, 3, 5],
    });
    scheduleNotificationAsync.mockClear();
    await defineTask.mock.calls[0][1]();
    const sessions = Object.keys(stateOf(account).data.tables.sessions);
    expect(sessions.length).toBeGreaterThan(0);
    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(sessions.length);
});

test("a sign-in that the server ends takes her cached data, and leaves her unsent work", async () => {
    const account = await renderAsMember("/sync", { prepare: train });
    screen.unmount();
    await pass(10);
    mockCall.mockRejectedValue(new ApiError(401, "signed_out", "Please sign in again."));
    await defineTask.mock.calls[0][1]();
    await pass(10);
    const hers = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(account.userId));
    expect(hers.sort()).toEqual(
        stateOf(account)
            .queue.map(({ id }) => `${account.userId}:work:queue:${id}`)
            .sort(),
    );
    expect(stateOf(account).queue[0].route).toBe("POST /logs");
});

test("a new badge is announced once, never on the way in, and its points are explained", async () => {
    const account = await renderAsMember("/permissions", { prepare: train });
    const announcements = () =>
        stateOf(account).queue.filter(({ route }) => route === "POST /achievements/announced");
    await pass(5_000);
    expect(announcements()).toEqual([]);

    act(() => router.replace("/progress/achievements"));
    await pass(1_000);
    expect(await screen.findByText("New badge: First workout")).toBeTruthy();
    expect(screen.getByText("1 of 20 earned")).toBeTruthy();
    expect(screen.getByText("1 / 3")).toBeTruthy();
    expect(screen.getByText("You're offline. 1 waiting to sync.")).toBeTruthy();
    await pass(20_000);
    expect(announcements()).toHaveLength(1);

    act(() => router.push("/progress/points"));
    expect(await screen.findByText("Wed 6 Jan · You worked out")).toBeTruthy();
    expect(screen.getByText("+10")).toBeTruthy();
});

test("held writes show their reasons, and each can be answered, tried again or discarded", async () => {
    const account = await renderAsMember("/sync", {
        async prepare(her) {
            await train(her);
            await her.write("POST /schedules", {
                id: randomUUID(),
                programId: PROGRAM_ID,
                startDate: TODAY,
                weekdays: [1],
            });
            await her.write("PATCH /me", { nickname: "bea", stepGoal: 9000 });
            await her.write("POST /collections", { id: randomUUID(), title: "Soups" });
        },
    });
    expect(await screen.findByText("Schedule Strong Start from Wed 6 Jan")).toBeTruthy();
    const refusals = {
        "POST /schedules": new ApiError(409, "already_scheduled", "Replace it?"),
        "PATCH /me": new ApiError(409, "nickname_taken", "That nickname is taken."),
        "POST /logs": new ApiError(402, "no_access", "Subscribe."),
        "POST /collections": new ApiError(422, "too_many", "You have 50 collections."),
    };
    mockCall.mockImplementation(async (route, input) => {
        if (!input.timezone) throw refusals[route] ?? new UnreachableError();
    });
    await act(() => account.sync());
    mockCall.mockRejectedValue(new UnreachableError());
    expect(screen.getByText("You have 50 collections.")).toBeTruthy();
    expect(screen.getByText("See plans")).toBeTruthy();

    await press("Keep both");
    await press("Keep ana");
    fireEvent.press(screen.getAllByText("Discard")[0]);
    expect(await screen.findByText("“New collection: Soups” will be gone for good.")).toBeTruthy();
    await press("Keep it");
    const queued = (route) => stateOf(account).queue.findLast((write) => write.route === route);
    expect(queued("POST /schedules")).toMatchObject({ state: "waiting", input: { replace: false } });
    expect(stateOf(account).data.user).toMatchObject({ nickname: "ana", stepGoal: 9000 });
    expect(queued("POST /collections").state).toBe("refused");
    await act(async () => fireEvent.press(screen.getAllByText("Try again").at(-1)));
    expect(queued("POST /collections").state).toBe("waiting");

    let signedOut;
    act(() => void (signedOut = confirmSignOut(account)));
    expect(await screen.findByText("4 changes haven't synced")).toBeTruthy();
    await press("Stay signed in");
    expect(await signedOut).toBe(false);
});
