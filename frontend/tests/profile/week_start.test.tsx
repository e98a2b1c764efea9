import { mockCall, renderAsMember } from "../render_as_member";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { UnreachableError } from "@/api/errors";

jest.setTimeout(180_000);

async function chooseSunday() {
    if (Platform.OS === "ios") fireEvent.press(await screen.findByText("Week starts on"));
    const picker = (await screen.findAllByLabelText("Week starts on")).at(-1);
    await act(async () => fireEvent(picker, "valueChange", "7"));
}

test("offline, the first day of her week stays, and nothing is queued", async () => {
    const account = await renderAsMember("/profile");
    const { queue } = account.member.getState();
    await chooseSunday();
    expect(screen.getByText(/^Changing this needs a connection/)).toBeTruthy();
    expect(account.member.getState().queue).toEqual(queue);
});

test("if the server takes a new first day and the sync fails, she is told that it will show later", async () => {
    await renderAsMember("/profile");
    mockCall.mockImplementation(
        async (route) => route === "PATCH /me" || Promise.reject(new UnreachableError()),
    );
    await chooseSunday();
    expect(await screen.findByText(/on Sunday after its next sync/)).toBeTruthy();
});
