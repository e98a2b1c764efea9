// First, so that its stand-in for the network is the one that the app loads.
import { CATALOGUE, mockCall, NOW, PROGRAM_ID, renderAsMember } from "../render_as_member";
import { derivedId } from "@fitness/core/ids";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { ApiError } from "@/api/errors";
import { phone } from "@/state/current_account";

const [legs] = CATALOGUE.workouts;
const LIFTS = CATALOGUE.exercises.filter(({ weighted }) => weighted).slice(0, 5);
const setsAt = (weightKg, count = 1) =>
    LIFTS.slice(0, count).map(({ id }) => ({ exerciseId: id, reps: 10, weightKg }));
const tablesOf = (account) => account.member.getState().data.tables;

async function log(account, { minutesAgo = 25, ...rest } = {}) {
    const startedAt = new Date(Date.parse(NOW) - minutesAgo * 60_000).toISOString();
    const endedAt = new Date(Date.parse(startedAt) + 25 * 60_000).toISOString();
    const input = {
        id: phone.newId(),
        workoutId: legs.id,
        startedAt,
        endedAt,
        completedItems: 10,
        totalItems: 10,
        ...rest,
    };
    await account.write("POST /logs", input);
    return input;
}

/** Celebration for the log that `train` makes last. */
function celebrating(train, options = {}) {
    async function prepare(account) {
        const { id: logId, completedItems, totalItems } = await train(account);
        await account.player.loaded;
        account.player.store.setState({
            celebration: { logId, savedAt: NOW, title: legs.title, completedItems, totalItems },
        });
    }
    return renderAsMember("/workout?played=1", { ...options, prepare });
}

async function press(name, role = "button") {
    await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

test("the weight lifted is in her unit", async () => {
    await celebrating((account) => log(account, { sets: setsAt(10) }), { user: { unitSystem: "imperial" } });
    screen.getByText("220");
    screen.getByText("lb lifted");
});

test("a workout with no weights shows its exercises instead", async () => {
    await celebrating((account) => log(account, { sets: setsAt(null) }));
    screen.getByText("exercises");
    expect(screen.queryByText("kg lifted")).toBeNull();
});

test("how it felt is saved with the log, offline", async () => {
    const account = await celebrating(log);
    await press("Too hard", "radio");
    expect(Object.values(tablesOf(account).logs)).toMatchObject([{ feeling: "hard" }]);
});

test("a badge that it shows is not announced again", async () => {
    const account = await celebrating(log);
    screen.getByText(/^New badge: /);
    expect(Object.values(tablesOf(account).achievements)).toMatchObject([{ announced: true }]);
});

test("a partial workout says what it would have taken, and shows no points", async () => {
    await celebrating((account) => log(account, { completedItems: 5 }));
    screen.getByText("Saved");
    screen.getByText(/counts from 8 exercises/);
    expect(screen.queryByText(/^\+/)).toBeNull();
});

test("a workout past the day's limit says so, and shows no points", async () => {
    await celebrating(async (account) => {
        for (const [index, { id: workoutId }] of CATALOGUE.workouts.slice(1, 6).entries())
            await log(account, { workoutId, minutesAgo: 300 - 30 * index });
        return log(account);
    });
    screen.getByText(/^5 workouts have earned points that day/);
    expect(screen.queryByText(/^\+/)).toBeNull();
});

test("a workout that the server turns away takes its results back, and says that it is kept", async () => {
    const account = await celebrating(log);
    screen.getByText("+10 points");
    mockCall.mockRejectedValue(new ApiError(422, "too_many_logs", "One day holds up to 50 workouts."));
    await act(() => account.sync());
    screen.getByText(/^This workout is safe on your phone, but it couldn't be added/);
    expect(screen.queryByText(/^\+/)).toBeNull();
});

test("many bests fold away until she asks for them", async () => {
    await celebrating(async (account) => {
        await log(account, { minutesAgo: 90, sets: setsAt(6, 5) });
        return log(account, { sets: setsAt(7, 5) });
    });
    await press("Show 3 more bests");
    expect(screen.getAllByText(/^New best: /)).toHaveLength(5);
});

test("a workout that the phone's catalogue has lost claims no results", async () => {
    await celebrating((account) => log(account, { workoutId: phone.newId() }));
    screen.getByText(/Its results will appear once it has synced/);
});

test("once she has deleted the workout, its Celebration gives way to Home", async () => {
    const account = await celebrating(log);
    const [id] = Object.keys(tablesOf(account).logs);
    await act(() => account.write("DELETE /logs/:id", { id }));
    expect(screen).toHavePathname("/");
});

test("a program's last session leads to its recap, where one tap repeats a program with no next", async () => {
    const account = await celebrating(async (hers) => {
        const id = phone.newId();
        const shown = { sessionsPerWeek: 1, workoutIds: [legs.id] };
        await hers.write("POST /schedules", {
            id,
            programId: PROGRAM_ID,
            startDate: "2027-01-06",
            weekdays: [1, 3, 5],
            shown,
        });
        return log(hers, { sessionId: derivedId(id, 0) });
    });
    await press("Continue");
    screen.getByText("1 of 1");
    screen.getByText("From Friday, on your days");
    await press("Repeat Strong Start");
    expect(Object.values(tablesOf(account).schedules).map(({ startDate }) => startDate)).toEqual([
        "2027-01-06",
        "2027-01-08",
    ]);
});
