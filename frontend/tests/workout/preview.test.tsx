import { CATALOGUE, PROGRAM_ID, renderAsMember } from "../render_as_member";
import { derivedId } from "@fitness/core/ids";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { randomUUID } from "node:crypto";

const WORKOUT = CATALOGUE.workouts[0];
const PREVIEW = `/train/workouts/${WORKOUT.id}`;

const press = async (name, role = "button") => {
    const control = await screen.findByRole(role, { name });
    await act(async () => void fireEvent.press(control));
};

/** Starts from the preview, and gives the items that the player has. */
async function start(account, label = "Start workout") {
    await press(label);
    await press("Got it, let's start");
    return account.player.store.getState().active.items;
}

/** As if an editor had given these exercises a strain and no alternative. */
function withoutAlternatives(items) {
    const ids = items.map((item) => item.exerciseId);
    const exercises = CATALOGUE.exercises.map((each) =>
        ids.includes(each.id) ? { ...each, strains: ["jumping"], alternatives: [] } : each,
    );
    jest.replaceProperty(CATALOGUE, "exercises", exercises);
    return renderAsMember(PREVIEW, { user: { avoid: ["jumping"] } });
}

afterEach(() => jest.restoreAllMocks());

test("it says what took an exercise's place, and why", async () => {
    await renderAsMember(PREVIEW, { user: { avoid: ["knees"] } });
    expect(await screen.findByText("Instead of Reverse lunge, which is hard on the knees")).toBeTruthy();
});

test("an exercise with no alternative is named as left out, and is not counted", async () => {
    await withoutAlternatives(WORKOUT.items.slice(2, 3));
    expect(await screen.findByText("Left out, as it has jumping")).toBeTruthy();
    expect(screen.getByText(/ · 9 exercises · /)).toBeTruthy();
});

test("what cannot be left out is marked, and another workout is offered", async () => {
    await withoutAlternatives(WORKOUT.items.slice(3, 6));
    expect(await screen.findByText("Doesn't fit: it has jumping")).toBeTruthy();
    await press(/^Try .* instead/);
    expect(screen).not.toHavePathname(PREVIEW);
    expect(screen.queryByText(/^This workout doesn't fit you/)).toBeNull();
});

test("a swap for today goes into the player, and is not kept", async () => {
    const account = await renderAsMember(PREVIEW);
    await press("Swap Squat");
    await press(/^Sit to stand/, "radio");
    await press("Swap for today");
    expect((await start(account))[2].exercise.name).toBe("Sit to stand");
    expect(account.member.getState().data.tables.standingSwaps).toEqual({});
});

test("a swap for always is kept, offline too", async () => {
    const account = await renderAsMember(PREVIEW);
    await press("Swap Squat");
    await press(/^Sit to stand/, "radio");
    await press("Always swap it");
    expect(Object.values(account.member.getState().data.tables.standingSwaps)).toMatchObject([
        { exerciseId: WORKOUT.items[2].exerciseId, replacementId: derivedId("exercise", "sit-to-stand") },
    ]);
});

test("the short version starts with a set fewer", async () => {
    const account = await renderAsMember(PREVIEW);
    await press(/^Short · \d+ min$/, "tab");
    expect((await start(account))[2].sets).toBe(WORKOUT.items[2].sets - 1);
});

test("Home starts the short version of today's session in one tap", async () => {
    const schedule = {
        id: randomUUID(),
        programId: PROGRAM_ID,
        startDate: "2027-01-06",
        weekdays: [1, 3, 5],
    };
    const account = await renderAsMember("/", {
        prepare: (account) => account.write("POST /schedules", schedule),
    });
    const items = await start(account, /^Short on time\? Do it in \d+ min$/);
    expect(items[2].sets).toBe(WORKOUT.items[2].sets - 1);
});

test("a program's page lists the equipment that is left after her swaps", async () => {
    await renderAsMember(`/train/programs/${PROGRAM_ID}`, { user: { equipment: [] } });
    expect(await screen.findByText(/ min · .*mat/)).not.toHaveTextContent(/dumbbell/);
});

test("a program's page gives its note on when to start", async () => {
    jest.replaceProperty(CATALOGUE.programs[0], "startNote", "Wait for your check-up.");
    await renderAsMember(`/train/programs/${PROGRAM_ID}`);
    expect(await screen.findByText("Wait for your check-up.")).toBeTruthy();
});
