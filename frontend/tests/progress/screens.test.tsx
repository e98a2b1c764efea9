import { mockCall, renderAsMember } from "../render_as_member";
import { NO_METRICS } from "@fitness/core/body/writes";
import { getPermissionsAsync } from "expo-notifications";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { Dimensions } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { ApiError } from "@/api/errors";
import { DateField } from "@/components/general/date_field";
import { SwitchRow } from "@/components/general/switch_row";

const TODAY = "2027-01-06";
const MORNING = { ...NO_METRICS, date: TODAY, weightKg: 62.5, note: "Slept well" };

async function press(name) {
    const button = await screen.findByRole("button", { name });
    await act(async () => void fireEvent.press(button));
}
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const dataOf = (account) => account.member.getState().data;
const weighIn = (account) => account.write("PUT /body-entries/:date", MORNING);

describe("a body entry", () => {
    const open = (query = "") => renderAsMember(`/progress/body/entry${query}`, { prepare: weighIn });

    test("adding a figure keeps the rest of the day's entry", async () => {
        const account = await open();
        await type("Hips (cm)", "95");
        await press("Save");
        expect(dataOf(account).tables.bodyEntries[TODAY]).toMatchObject({ ...MORNING, hipsCm: 95 });
    });

    test("another date takes along what she typed, and none of the first day's figures", async () => {
        const account = await open();
        await type("Hips (cm)", "95");
        await act(async () => screen.UNSAFE_getByType(DateField).props.onChange("2027-01-05"));
        await press("Save");
        expect(dataOf(account).tables.bodyEntries["2027-01-05"]).toMatchObject({ ...NO_METRICS, hipsCm: 95 });
    });

    test("an edit asks before it loses what changed while the form was open, and names all that would go", async () => {
        const account = await open(`?date=${TODAY}`);
        await type("Note", "");
        await act(() =>
            account.write("PUT /body-entries/:date", { ...MORNING, waistCm: 70, overwrite: true }),
        );
        await press("Save");
        expect(screen.getByText(/You would lose: waist 70 cm, the note “Slept well”\.$/)).toBeTruthy();
    });
});

test("steps typed on a day with health data are saved to no other day, and she is told why", async () => {
    const account = await renderAsMember("/progress/activity", {
        prepare: (her) =>
            her.write("PUT /activity", { days: [{ date: TODAY, steps: 4200, source: "health" }] }),
    });
    await screen.findByText(/^This day has 4,200 steps from your health data/);
    await type("Steps", "9500");
    await act(async () => fireEvent(screen.getByLabelText("Steps"), "submitEditing"));
    expect(Object.keys(dataOf(account).tables.days)).toEqual([TODAY]);
});

describe("the leaderboard", () => {
    async function open(user = { leaderboardOptIn: true }, awaited = () => screen.findByTestId("own-rank")) {
        await renderAsMember("/progress/leaderboard", { user });
        const board = { items: [], me: { rank: 1, points: 15, listed: true }, endsAt: null };
        const offline = mockCall.getMockImplementation();
        mockCall.mockImplementation(async (route) => (route === "GET /leaderboard" ? board : offline()));
        await press("Refresh");
        await awaited();
    }

    test("a refresh that fails says that the ranks may be old, and offers to try again", async () => {
        await open();
        const working = mockCall.getMockImplementation();
        const failure = new ApiError(500, "internal", "Something went wrong.");
        mockCall.mockImplementation((route) =>
            route === "GET /leaderboard" ? Promise.reject(failure) : working(route),
        );
        await press("Refresh");
        await screen.findByText("These ranks may be out of date. Something went wrong.");
        mockCall.mockImplementation(working);
        // The banner about being offline, above it, has one too.
        await act(
            async () => void fireEvent.press(screen.getAllByRole("button", { name: "Try again" }).at(-1)),
        );
        await waitFor(() => expect(screen.queryByText(/^These ranks may be out of date/)).toBeNull());
    });

    test("a member who was taken off is told so, and is not invited to join", async () => {
        await open({ leaderboardBarred: true }, () => screen.findByText(/^We have taken you off/));
        expect(screen.queryByText("Join the leaderboard")).toBeNull();
    });

    test("leaving offline is shown as waiting, not as private", async () => {
        await open();
        await press("Leave the leaderboard");
        expect(screen.getByText(/^Waiting to leave: others still see you/)).toBeTruthy();
        expect(screen.queryByText(/^Private/)).toBeNull();
    });
});

describe("reminders", () => {
    const open = () => renderAsMember("/profile", { user: { reminderTime: "18:45" } });
    const turn = (on) =>
        act(() =>
            screen
                .UNSAFE_getAllByType(SwitchRow)
                .find((row) => row.props.label === "Workout reminders")
                .props.onChange(on),
        );

    test("her time comes back when she turns them off and on", async () => {
        const account = await open();
        await turn(false);
        await turn(true);
        expect(dataOf(account).user.reminderTime).toBe("18:45");
    });

    test("the warning that notifications are off shows without her touching the switch", async () => {
        getPermissionsAsync.mockResolvedValue({ granted: false });
        await open();
        expect(await screen.findByText(/^Notifications are off for this app/)).toBeTruthy();
    });
});

test("her height in feet and inches reads back as she typed it", async () => {
    await renderAsMember("/profile/details", { user: { unitSystem: "imperial", heightCm: 167.64 } });
    expect(await screen.findByLabelText("Height (ft and in)")).toHaveDisplayValue("5 ft 6 in");
});

test("at the largest size of text, a chart's axis is as much wider as its marks are larger", async () => {
    Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 3 } });
    await renderAsMember("/progress/body", { prepare: weighIn });
    fireEvent(await screen.findByLabelText(/^Weight chart/), "layout", {
        nativeEvent: { layout: { width: 330 } },
    });
    const { yAxisLabelWidth, yAxisTextStyle } = screen.UNSAFE_getByType(LineChart).props;
    const widestMarkInEms = 3;
    expect(yAxisLabelWidth).toBeGreaterThan(yAxisTextStyle.fontSize * 3 * widestMarkInEms);
});
