import { CATALOGUE, NOW, renderAsMember } from "../render_as_member";
import { derivedId } from "@fitness/core/ids";
import { unitOf } from "@fitness/core/units";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { describeSets } from "@/components/record/words";

const LOG_ID = derivedId("test", "log");
const SQUAT = derivedId("exercise", "squat");

const train = (account) =>
    account.write("POST /logs", {
        id: LOG_ID,
        workoutId: CATALOGUE.workouts[0].id,
        startedAt: "2027-01-06T08:59:00.000Z",
        endedAt: NOW,
        activeSeconds: 20,
        completedItems: 10,
        totalItems: 10,
        sets: [{ exerciseId: SQUAT, reps: 10, weightKg: 8 }],
    });

test("a done workout opens from the calendar, which gives its few seconds as a minute", async () => {
    await renderAsMember("/train", { prepare: train });
    await fireEvent.press(await screen.findByText(/10 of 10.* · 1 min$/));
    expect(await screen.findByLabelText("Set 1, 10 × 8 kg")).toBeTruthy();
});

test("a done workout leads to its preview, to do it again", async () => {
    await renderAsMember("/train", { prepare: train });
    await fireEvent.press(await screen.findByText(/10 of 10.* · 1 min$/));
    await fireEvent.press(await screen.findByText("Do it again"));
    expect(screen).toHavePathname(`/train/workouts/${CATALOGUE.workouts[0].id}`);
});

test("a phone that has not synced since its upgrade lets her change the note, and sends no sets", async () => {
    const account = await renderAsMember(`/logs/edit?id=${LOG_ID}`, {
        async prepare(her) {
            await train(her);
            her.member.setState(({ snapshot }) => ({ snapshot: { ...snapshot, completeTables: [] } }));
        },
    });
    expect(await screen.findByText(/^Its sets aren't on this phone yet/)).toBeTruthy();
    expect(screen.queryByText("Add a set")).toBeNull();
    await fireEvent.changeText(screen.getByLabelText("Note"), "Hot day");
    await act(async () => fireEvent.press(screen.getByText("Save")));
    await screen.findByText("Your note");
    const correction = account.member.getState().queue.find(({ route }) => route === "PATCH /logs/:id");
    expect(correction.input).toEqual({ id: LOG_ID, note: "Hot day" });
});

describe("an exercise that a finished workout lacks", () => {
    async function press(name) {
        await act(() => jest.advanceTimersByTimeAsync(600));
        await act(async () => fireEvent.press(screen.getByRole("button", { name })));
    }
    async function savedSets(account) {
        await press("Save");
        await screen.findByText("Delete workout");
        return account.member.getState().queue.find(({ route }) => route === "PATCH /logs/:id").input.sets;
    }

    test("is added with the sets that the workout asks for, after those that she logged", async () => {
        const item = CATALOGUE.workouts[0].items.find(
            ({ sets, exerciseId }) => sets > 1 && exerciseId !== SQUAT,
        );
        const { name } = CATALOGUE.exercises.find(({ id }) => id === item.exerciseId);
        const account = await renderAsMember(`/logs/edit?id=${LOG_ID}`, { prepare: train });
        await press("Add an exercise");
        await press(name);
        await fireEvent.changeText(screen.getByLabelText(`${name}, set 1: Weight, kg`), "6");
        expect(await savedSets(account)).toMatchObject([
            { exerciseId: SQUAT, reps: 10, weightKg: 8 },
            { exerciseId: item.exerciseId, reps: item.reps, weightKg: 6 },
            ...Array(item.sets - 1).fill({ exerciseId: item.exerciseId, reps: item.reps, weightKg: null }),
        ]);
    });

    test("is found by its name when the workout never had it", async () => {
        const account = await renderAsMember(`/logs/edit?id=${LOG_ID}`, { prepare: train });
        await press("Add an exercise");
        await fireEvent.changeText(screen.getByLabelText("Search all exercises"), "floor pr");
        await press("Floor press");
        expect((await savedSets(account)).at(-1).exerciseId).toBe(derivedId("exercise", "floor-press"));
    });
});

describe("a run counts among her workouts", () => {
    async function prepare(account) {
        await train(account);
        const run = { id: derivedId("test", "run"), date: "2027-01-06", kind: "run", minutes: 30 };
        await account.write("POST /outside-workouts", run);
    }

    test("on Progress", async () => {
        await renderAsMember("/progress", { prepare });
        expect(await screen.findByText("2 workouts")).toBeTruthy();
    });

    test("on the Paywall, after a lapse", async () => {
        const account = await renderAsMember("/", { prepare });
        await act(async () => {
            account.member.setState(({ data }) => ({
                data: { ...data, entitlement: { ...data.entitlement, status: "expired" } },
            }));
            router.push("/paywall");
        });
        expect(await screen.findByTestId("paywall")).toHaveTextContent(/\D2workouts/);
    });
});

const set = (reps, weightKg, seconds = null) => ({ reps, weightKg, seconds });

test.each([
    ["10, 9 × 10\u00a0kg", [set(10, 10), set(9, 10)]],
    ["10 × 8\u00a0kg · 8, 8 × 10\u00a0kg", [set(10, 8), set(8, 10), set(8, 10)]],
    ["1 rep", [set(1, null), set(0, null)]],
    ["40, 30 s × 4\u00a0kg", [set(null, 4, 40), set(null, 4, 30)]],
    ["2 timed sets", [set(null, null), set(null, null)]],
    ["Not done", [set(0, 8)]],
])("a workout's sets read as %s", (words, sets) => {
    expect(describeSets(sets, unitOf("weight", "metric"))).toBe(words);
});
