import { mockCall, NOW, renderAsMember } from "../render_as_member";
import { DAY_MS } from "@fitness/core/time/dates";
import { File, Paths } from "expo-file-system";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { UnreachableError } from "@/api/errors";

/** Puts her online, with a server whose time is NOW. `changes` gives what each sync's reply has besides. */
function serve(account, changes = (_writeIds) => ({})) {
    const { snapshot } = account.member.getState();
    const sent = [];
    mockCall.mockImplementation(async (route, input, options) => {
        sent.push(options?.headers?.["Idempotency-Key"]);
        if (route.startsWith("GET")) throw new UnreachableError();
        if (route === "POST /auth/refresh")
            return { userId: account.userId, token: "token", refreshToken: "next", expiresIn: 900 };
        if (route !== "POST /sync") return { mediaId: "media" };
        const applied = input.writeIds.filter((id) => sent.includes(id));
        return {
            ...snapshot,
            now: NOW,
            full: true,
            removals: [],
            applied,
            overtaken: [],
            ...changes(applied),
        };
    });
}

test("Home shows the true day once a sync has found the clock to be a day ahead", async () => {
    const account = await renderAsMember("/");
    jest.setSystemTime(Date.parse(NOW) + DAY_MS);
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(screen.getByText(/^Thursday,? 7 January/)).toBeTruthy();
    serve(account);
    await act(async () => void (await account.sync()));
    expect(screen.getByText(/^Wednesday,? 6 January/)).toBeTruthy();
});

test("a photo taken while the clock was a day ahead is sent for the true day", async () => {
    const account = await renderAsMember("/progress/photos");
    jest.setSystemTime(Date.parse(NOW) + DAY_MS);
    const picture = new File(Paths.cache, "ahead.jpg");
    picture.write("picture");
    serve(account);
    await act(() =>
        account.photoUploads.add(picture.uri, { date: "2027-01-07", timezone: "UTC", pose: "side" }),
    );
    await act(account.photoUploads.send);
    expect(mockCall).toHaveBeenCalledWith("POST /photos", expect.objectContaining({ date: "2027-01-06" }), {
        headers: expect.objectContaining({ "X-Made-At": NOW }),
    });
});

test("a change that gave way is named until she keeps the later one", async () => {
    const account = await renderAsMember("/sync");
    serve(account, (applied) => ({ overtaken: applied }));
    await act(async () => {
        await account.write("PATCH /me", { reminderTime: "07:00" });
        await account.sync();
    });
    expect(screen.getByText("Settings: reminders")).toBeTruthy();
    expect(screen.getByText("Make this change again")).toBeTruthy();
    await act(async () => fireEvent.press(screen.getByText("Keep the later change")));
    expect(screen.getByText("Everything is synced")).toBeTruthy();
});
