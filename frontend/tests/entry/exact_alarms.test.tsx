import { act, fireEvent, screen } from "expo-router/testing-library";
import { Linking, Platform } from "react-native";
import { renderAsMember } from "../render_as_member";

const SETTINGS = "android.settings.REQUEST_SCHEDULE_EXACT_ALARM";
const press = (name) => act(async () => void fireEvent.press(screen.getByRole("button", { name })));
const runOn = (version) => jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

async function turnOnReminders() {
    await renderAsMember("/", { prepare: (account) => account.firstSteps.goTo("reminders") });
    await screen.findByText("Turn on reminders");
    await press("Turn on reminders");
}

beforeEach(() => jest.spyOn(Linking, "sendIntent").mockReset().mockResolvedValue());

test("a phone that needs no permission for exact alarms does not ask", async () => {
    runOn(Platform.select({ android: 33, ios: "34.0" }));
    await turnOnReminders();
    expect(screen).toHavePathname("/");
    expect(screen.queryByText("Get your timers on time?")).toBeNull();
});

if (Platform.OS === "android") {
    test("Android 14 offers exact alarms once reminders are on", async () => {
        runOn(34);
        await turnOnReminders();
        await press("Open settings");
        expect(Linking.sendIntent).toHaveBeenCalledWith(SETTINGS);
    });

    test("Profile leads to the same setting", async () => {
        runOn(34);
        await renderAsMember("/profile");
        await press(/Timers on time/);
        expect(Linking.sendIntent).toHaveBeenCalledWith(SETTINGS);
    });
}
