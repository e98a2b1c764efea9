import { clipAddress } from "@fitness/core/content/media_address";
import { renderHook } from "@testing-library/react-native";
import { renderAsMember } from "../render_as_member";
import { AccountContext, useMediaSource } from "@/state/hooks";

async function sourceOf(address) {
    const account = await renderAsMember("/profile");
    const wrapper = ({ children }) => <AccountContext value={account}>{children}</AccountContext>;
    return renderHook(() => useMediaSource(address), { wrapper }).result.current;
}

test.each([
    ["a starter clip", "/media/id.digest.mp4", "/media/id.digest.mp4"],
    ["an uploaded clip", "/media/id", "/media/id.mp4"],
])("%s is cached under an address with an extension and without the weekly key", async (_, stored, uri) => {
    expect(await sourceOf(clipAddress(stored))).toEqual({ uri, headers: { "x-media-key": "key" } });
});

test("another site is not sent the key", async () => {
    expect(await sourceOf("https://example.com/a.mp4")).toEqual({ uri: "https://example.com/a.mp4" });
});
