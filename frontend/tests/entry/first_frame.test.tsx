import { mockCall, renderAsMember } from "../render_as_member";
import { act, renderRouter, screen } from "expo-router/testing-library";

test("a launch shows Home first, and syncs once that frame is drawn", async () => {
    const account = await renderAsMember();
    screen.unmount();
    const sync = jest.spyOn(account, "syncInForeground");
    mockCall.mockClear();

    renderRouter("./app", { initialUrl: "/" });
    await act(async () => {});
    expect(screen.getByText("This week")).toBeTruthy();
    expect(sync).not.toHaveBeenCalled();
    expect(mockCall).not.toHaveBeenCalled();

    await act(async () => jest.advanceTimersByTime(100));
    expect(sync).toHaveBeenCalledTimes(1);
});
