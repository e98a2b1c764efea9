import { launch, mockCall, NOW, renderAsMember } from "../render_as_member";
import { Picker } from "@react-native-picker/picker";
import { getCalendars, getLocales } from "expo-localization";
import { addNetworkStateListener } from "expo-network";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { ApiError, UnreachableError } from "@/api/errors";
import { toast } from "@/components/general/toast";
import { signOut } from "@/state/current_account";
import { createFirstSteps } from "@/state/first_steps";

jest.mock("expo-localization", () => ({
    ...jest.requireActual("expo-localization"),
    getLocales: jest.fn(),
    getCalendars: jest.fn(),
}));

const liveIn = (regionCode) => getLocales.mockReturnValue([{ languageTag: `en-${regionCode}`, regionCode }]);
/** A phone counts from Sunday as 1. */
const startWeeksOn = (firstWeekday) => getCalendars.mockReturnValue([{ timeZone: "UTC", firstWeekday }]);
beforeEach(() => {
    liveIn("GB");
    startWeeksOn(2);
});

const SERVER_ERROR = new ApiError(500, "internal", "Something went wrong.");

const press = async (name, role = "button") => {
    const control = await screen.findByRole(role, { name });
    await act(async () => void fireEvent.press(control));
};
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const sent = (route) => mockCall.mock.calls.filter(([each]) => each === route).map(([, input]) => input);

function serverAnswers(replies, otherwise = new UnreachableError()) {
    mockCall.mockImplementation(async (route) => replies[route] ?? Promise.reject(otherwise));
}

async function restart() {
    screen.unmount();
    await launch();
}

describe("her details", () => {
    async function fillIn(height, weight) {
        await renderAsMember("/", { user: { nickname: null } });
        await screen.findByText("About you");
        type("Nickname", "ana");
        type("Height (cm)", height);
        type("Start weight (kg)", weight);
    }

    async function choosePounds() {
        // iOS shows its picker only once the row is unfolded.
        if (!screen.UNSAFE_queryByType(Picker)) await press(/^Units/);
        await act(async () => screen.UNSAFE_getByType(Picker).props.onValueChange("imperial"));
    }

    test("a change of units converts what she has typed", async () => {
        await fillIn("165", "70");
        await choosePounds();
        expect(screen.getByLabelText("Start weight (lb)")).toHaveDisplayValue("154.32");
        expect(screen.getByLabelText("Height (ft and in)")).toHaveDisplayValue("5 ft 4.96 in");
        await press("Continue");
        expect(sent("PATCH /me")).toMatchObject([
            { startWeightKg: 70, heightCm: 165, unitSystem: "imperial" },
        ]);
    });

    test("a figure that only makes sense in the new unit stays as typed", async () => {
        await fillIn("65", "");
        await choosePounds();
        expect(screen.getByLabelText("Height (ft and in)")).toHaveDisplayValue("65");
    });

    test("an American phone starts in pounds, and takes her height in feet and inches", async () => {
        liveIn("US");
        await renderAsMember("/", { user: { nickname: null } });
        await screen.findByText("About you");
        type("Nickname", "ana");
        type("Height (ft and in)", "5 ft 6 in");
        await press("Continue");
        expect(sent("PATCH /me")).toMatchObject([
            { heightCm: expect.closeTo(167.64), unitSystem: "imperial" },
        ]);
    });

    test.each([
        ["Sunday", "Sunday", 1, 7],
        ["Saturday", "Saturday", 7, 6],
        ["Friday", "Monday", 6, 1],
    ])("on a phone whose weeks start on %s, hers starts on %s", async (_, __, onPhone, weekStartsOn) => {
        startWeeksOn(onPhone);
        await fillIn("", "");
        await press("Continue");
        expect(sent("PATCH /me")).toMatchObject([{ weekStartsOn }]);
    });

    test("after a failed sync she is told the true cause, and can send a corrected weight", async () => {
        await fillIn("", "70");
        serverAnswers({ "PATCH /me": {} }, SERVER_ERROR);
        await press("Continue");
        expect(screen.getByText(/^Our server is having trouble/)).toBeTruthy();
        type("Start weight (kg)", "67");
        await press("Continue");
        expect(sent("PATCH /me")).toMatchObject([{ startWeightKg: 70 }, { startWeightKg: 67 }]);
    });
});

describe("after her details", () => {
    const on = (step) => renderAsMember("/", { prepare: (account) => account.firstSteps.goTo(step) });

    test("skipping her training changes nothing and leads to the permissions", async () => {
        const account = await on("training");
        await press("Dumbbells", "checkbox");
        await press("Skip");
        expect(screen).toHavePathname("/permissions");
        expect(account.member.getState().data.user).toMatchObject({ equipment: null, avoid: [] });
    });

    test("the step that she has reached is there for the next launch", async () => {
        const account = await on("health");
        await press("Not now");
        const relaunched = createFirstSteps(account.storage);
        await act(async () => {});
        expect(relaunched.store.getState().step).toBe("reminders");
    });

    test("a launch opens on the step that she had reached", async () => {
        await on("reminders");
        expect(await screen.findByText("Turn on reminders")).toBeTruthy();
    });
});

describe("Welcome", () => {
    async function open() {
        await renderAsMember("/");
        await act(() => signOut());
    }

    async function askForCode() {
        await open();
        serverAnswers({ "POST /auth/otp/request": {} });
        type("E-mail", "bea@example.com");
        await press("Send code");
    }

    test("a restart while she fetches her code comes back to the code", async () => {
        await askForCode();
        await restart();
        expect(await screen.findByText("We sent a six-digit code to bea@example.com.")).toBeTruthy();
    });

    test("once the code has run out, a restart asks for her address again", async () => {
        await askForCode();
        screen.unmount();
        jest.setSystemTime(Date.parse(NOW) + 11 * 60_000);
        await launch();
        expect(screen.getByText("Send code")).toBeTruthy();
    });

    test("the passkey button appears when the connection returns", async () => {
        await open();
        expect(screen.queryByText("Sign in with a passkey")).toBeNull();
        serverAnswers({ "GET /auth/passkeys/domain": { domain: "fit.example.com" } });
        await act(async () => addNetworkStateListener.mock.lastCall[0]({ isConnected: true }));
        expect(screen.getByText("Sign in with a passkey")).toBeTruthy();
    });
});

test("a toast and its Undo go at sign-out", async () => {
    await renderAsMember("/");
    act(() => toast("Moved.", { action: { label: "Undo", onPress() {} } }));
    await screen.findByText("Undo");
    await act(() => signOut());
    expect(screen.queryByText("Undo")).toBeNull();
});

test("a server that answers 500 is not called offline", async () => {
    const account = await renderAsMember("/profile");
    serverAnswers({}, SERVER_ERROR);
    await act(() => account.sync());
    expect(screen.getByText("Our server is having trouble. You can carry on.")).toBeTruthy();
});
