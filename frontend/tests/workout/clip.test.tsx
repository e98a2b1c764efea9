import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { useVideoPlayer } from "expo-video";
import { CATALOGUE, renderAsMember } from "../render_as_member";

const failClips = () =>
    act(async () => {
        for (const { value: video } of useVideoPlayer.mock.results)
            video.addListener.mock.lastCall?.[1]({ status: "error" });
    });

/** A workout is under way, online, and the server has not given its clip. */
async function withFailedClip(status) {
    async function prepare({ player }) {
        await player.loaded;
        player.prefer({ readSafetyNote: true });
        player.start(CATALOGUE.workouts[0], null);
    }
    useVideoPlayer.mockClear();
    const account = await renderAsMember("/workout", { status, prepare });
    await act(async () => account.network.setState({ connection: "fine" }));
    await failClips();
    return account;
}

test("a clip that fails can be tried again", async () => {
    await withFailedClip("active");
    expect(screen.getByText("This video didn't load")).toBeTruthy();
    expect(screen.getByRole("button", { name: "Try again" })).toBeTruthy();
});

test("after a lapse the player says why a clip is missing, and offers no retry", async () => {
    await withFailedClip("expired");
    expect(screen.getByText("Videos need a subscription. You can still finish this workout.")).toBeTruthy();
    expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
});

test("offline, How to says why its clip is missing", async () => {
    const account = await withFailedClip("active");
    await act(async () => account.network.setState({ connection: "unreachable" }));
    await act(async () => fireEvent.press(screen.getByRole("button", { name: "How to" })));
    await failClips();
    expect(
        within(screen.getByLabelText("March in place")).getByText("Video unavailable offline"),
    ).toBeTruthy();
});

test("a second try goes round the cache", async () => {
    await withFailedClip("active");
    expect(useVideoPlayer.mock.calls[0][0].useCaching).toBe(true);
    useVideoPlayer.mockClear();
    fireEvent.press(screen.getByRole("button", { name: "Try again" }));
    expect(useVideoPlayer.mock.calls[0][0].useCaching).toBe(false);
});
