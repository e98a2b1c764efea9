import { PROGRAM_ID, renderAsMember } from "../render_as_member";
import * as Haptics from "expo-haptics";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { randomUUID } from "node:crypto";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { CELL_HEIGHT } from "@/components/calendar/grid_geometry";

jest.mock("expo-haptics", () => ({
    ...jest.requireActual("expo-haptics"),
    impactAsync: jest.fn(),
    selectionAsync: jest.fn(),
    notificationAsync: jest.fn(),
}));

// Every part of the grid draws text, so this counts the grid's renders.
const mockRendered = jest.fn();
jest.mock("@/components/general/text", () => {
    const { Text } = jest.requireActual("@/components/general/text");
    return { Text: (props) => (mockRendered(), Text(props)) };
});

// The first test compiles the sheet and the gesture libraries, which is slow on a cold cache.
jest.setTimeout(180_000);

const CELL_WIDTH = 50;
const press = (name) => act(async () => fireEvent.press(screen.getAllByRole("button", { name }).at(-1)));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const labelOf = (date) => screen.getByTestId(`day-${date}`).props.accessibilityLabel;
const prepare = (account) =>
    account.write("POST /schedules", {
        id: randomUUID(),
        programId: PROGRAM_ID,
        startDate: "2027-01-06",
        weekdays: [1, 3, 5],
    });

/** Sends the drag what the phone's gesture system would, at a column and row of the grid. */
function touch(column, row, [oldState, state] = [undefined, State.ACTIVE]) {
    const { handlerTag } = getByGestureTestId("drag-session");
    const event = { handlerTag, state, x: (column + 0.5) * CELL_WIDTH, y: (row + 0.5) * CELL_HEIGHT };
    return act(async () => {
        if (oldState === undefined) DeviceEventEmitter.emit("onGestureHandlerEvent", event);
        else DeviceEventEmitter.emit("onGestureHandlerStateChange", { ...event, oldState });
        await jest.advanceTimersByTimeAsync(16);
    });
}
const HOLD = [State.BEGAN, State.ACTIVE];
const LET_GO = [State.ACTIVE, State.END];

async function openCalendar(options = {}) {
    await renderAsMember("/train", { prepare, ...options });
    fireEvent(await screen.findByTestId("month-grid"), "layout", {
        nativeEvent: { layout: { width: 7 * CELL_WIDTH } },
    });
    await wait(100);
}

beforeEach(() => {
    jest.clearAllMocks();
});

test("offline, she schedules a program from Home and lands on her calendar", async () => {
    await renderAsMember("/");
    await screen.findByText("8,000 steps or a workout starts a streak.");
    await press("Choose another program");
    await press(/^Strong Start/);
    await press("Schedule");
    expect(await screen.findByText("12 sessions, ending Mon 1 Feb")).toBeTruthy();
    await press("Save to calendar");
    expect(screen).toHavePathname("/train");
    expect(labelOf("2027-01-08")).toBe("Friday 8 January, Back and arms planned");
    await press(/^Legs and glutes/);
    expect(await screen.findByText("Counts as your session of Wednesday 6 January.")).toBeTruthy();
});

test("a drag lifts with a haptic, renders nothing while it moves, and drops on the day under her finger", async () => {
    await openCalendar();
    await touch(4, 1, HOLD);
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
    expect(mockRendered).toHaveBeenCalled();

    mockRendered.mockClear();
    for (let frame = 1; frame <= 20; frame++) await touch(4 - frame / 20, 1 + frame / 10);
    expect(Haptics.selectionAsync).toHaveBeenCalled();
    expect(mockRendered).not.toHaveBeenCalled();

    await touch(3, 3, LET_GO);
    expect(labelOf("2027-01-21")).toBe("Thursday 21 January, Back and arms planned");
});

test("a drag that the system interrupts moves nothing, and returns from the month that it turned to", async () => {
    await openCalendar();
    await touch(4, 1, HOLD);
    await touch(6.5, 1);
    await wait(750);
    expect(screen.getByText("February 2027")).toBeTruthy();
    await touch(3, 1, [State.ACTIVE, State.CANCELLED]);
    await wait(2000);
    expect(labelOf("2027-01-08")).toMatch(/planned/);
});

test("the grid follows a week that starts on Sunday", async () => {
    await openCalendar({ user: { weekStartsOn: 7 } });
    await touch(5, 1, HOLD);
    await touch(0, 2, LET_GO);
    expect(labelOf("2027-01-10")).toBe("Sunday 10 January, Back and arms planned");
});

test("after two misses, Home leads to the shift in the calendar", async () => {
    await renderAsMember("/", { prepare });
    jest.setSystemTime(Date.parse("2027-01-09T09:00:00Z"));
    await wait(60_000);
    await press("Carry on");
    await press("Shift 12 sessions");
    expect(labelOf("2027-01-11")).toBe("Monday 11 January, Legs and glutes planned");
    expect(labelOf("2027-01-06")).toBe("Wednesday 6 January");
});

test("the toast about her plan does not follow her into the player", async () => {
    await renderAsMember("/");
    await press("Start my plan");
    await screen.findByText("Strong Start is on your calendar.");
    await press("Start workout");
    expect(screen.queryByText("Strong Start is on your calendar.")).toBeNull();
});

test("Home tells two runs of one program apart", async () => {
    async function prepareBoth(account) {
        await prepare(account);
        const again = { programId: PROGRAM_ID, startDate: "2027-01-06", weekdays: [3, 6], replace: false };
        await account.write("POST /schedules", { id: randomUUID(), ...again });
    }
    await renderAsMember("/", { prepare: prepareBoth });
    expect(screen.getByText("Strong Start (From 6 Jan · Mon, Wed and Fri) · week 1 of 4")).toBeTruthy();
    expect(screen.getByText("Strong Start (From 6 Jan · Wed and Sat) · week 1 of 4")).toBeTruthy();
});

test("lapsed, she reads her calendar but can change nothing", async () => {
    await openCalendar({ status: "expired" });
    await touch(4, 1, HOLD);
    await touch(3, 3, LET_GO);
    expect(labelOf("2027-01-08")).toMatch(/planned/);
    expect(screen.getByText("Planned")).toBeTruthy();
    expect(screen.queryByRole("button", { name: /^(Do today|Move|Skip|Shift)/ })).toBeNull();
});

test.each([
    ["active", 1],
    ["expired", 0],
])("a member who is %s is told %d times what would meet today's goal", async (status, times) => {
    await openCalendar({ status });
    expect(screen.queryAllByText(/meets today's goal/)).toHaveLength(times);
});
