import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { renderAsMember } from "../render_as_member";

const greeting = (name) => screen.queryByText(`Hello, ${name}`, { includeHiddenElements: true });

async function renamedWhileHomeIsCovered() {
    const account = await renderAsMember("/");
    await act(async () => router.push("/sync"));
    await act(() => account.write("PATCH /me", { displayName: "Bea" }));
}

test("a covered screen is not drawn again for a change, until a second has passed", async () => {
    await renamedWhileHomeIsCovered();
    expect(greeting("Ana")).not.toBeNull();
    await act(async () => jest.advanceTimersByTime(1_000));
    expect(greeting("Bea")).not.toBeNull();
});

test("a covered screen shows the change as soon as she returns to it", async () => {
    await renamedWhileHomeIsCovered();
    await act(async () => router.back());
    expect(greeting("Bea")).not.toBeNull();
});
