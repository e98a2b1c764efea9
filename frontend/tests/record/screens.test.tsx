import { CATALOGUE, NOW, renderAsMember } from "../render_as_member";
import { derivedId } from "@fitness/core/ids";
import { unitOf } from "@fitness/core/units";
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

const set = (reps, weightKg, seconds = null) => ({ reps, weightKg, seconds });

test.each([
    ["10, 9 × 10 kg", [set(10, 10), set(9, 10)]],
    ["10 × 8 kg · 8, 8 × 10 kg", [set(10, 8), set(8, 10), set(8, 10)]],
    ["1 rep", [set(1, null), set(0, null)]],
    ["40, 30 s × 4 kg", [set(null, 4, 40), set(null, 4, 30)]],
    ["2 timed sets", [set(null, null), set(null, null)]],
    ["Not done", [set(0, 8)]],
])("a workout's sets read as %s", (words, sets) => {
    expect(describeSets(sets, unitOf("weight", "metric"))).toBe(words);
});
