import { renderAsMember } from "../render_as_member";
import { derivedId } from "@fitness/core/ids";
import { act, fireEvent, screen } from "expo-router/testing-library";

const press = async (name, role = "button") => {
    const control = await screen.findByRole(role, { name });
    await act(async () => void fireEvent.press(control));
};
const dataOf = (account) => account.member.getState().data;

test("offline, she can say that she has no equipment", async () => {
    const account = await renderAsMember("/profile/training");
    await press("None of these", "checkbox");
    await press("Save");
    expect(dataOf(account).user.equipment).toEqual([]);
});

test("choosing a piece of equipment takes the place of none", async () => {
    const account = await renderAsMember("/profile/training", { user: { equipment: [] } });
    await press("A band", "checkbox");
    await press("Save");
    expect(dataOf(account).user.equipment).toEqual(["band"]);
});

test("what her goal leaves out shows as locked, and is not saved as her own choice", async () => {
    const account = await renderAsMember("/profile/training");
    await press("Strong bones", "radio");
    expect(screen.getByRole("checkbox", { name: "Crunches", checked: true })).toBeDisabled();
    await press("Jumping", "checkbox");
    await press("Save");
    expect(dataOf(account).user).toMatchObject({ goal: "bones", avoid: ["jumping"] });
});

test("she can remove a standing swap, and undo that", async () => {
    const swap = {
        exerciseId: derivedId("exercise", "goblet-squat"),
        replacementId: derivedId("exercise", "glute-bridge"),
    };
    const account = await renderAsMember("/profile/training", {
        prepare: (account) => account.write("PUT /swaps/:exerciseId", swap),
    });
    await press("Stop swapping Goblet squat");
    expect(dataOf(account).tables.standingSwaps).toEqual({});
    await press("Undo");
    expect(Object.values(dataOf(account).tables.standingSwaps)).toMatchObject([swap]);
});
