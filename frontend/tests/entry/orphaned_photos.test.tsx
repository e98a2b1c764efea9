import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";
import { act } from "expo-router/testing-library";
import { renderAsMember } from "../render_as_member";
import { privateFiles } from "@/services/private_files";
import { session } from "@/state/current_account";

/** Whether her unsent photo's file is still there after `happen` is done to its key and the app opens again. */
async function photoOutlasts(happen) {
    const account = await renderAsMember("/profile");
    const picture = new File(Paths.cache, "picture.jpg");
    picture.write("picture");
    await act(() =>
        account.photoUploads.add(picture.uri, { date: "2027-01-06", pose: "front", timezone: "UTC" }),
    );
    const [{ id }] = account.photoUploads.store.getState().pending;
    await happen(`${account.userId}:work:photo:${id}`);
    await act(() => session.begin({ userId: id, token: "token", refreshToken: "refresh", expiresIn: 900 }));
    return Boolean(await privateFiles.folder(account.userId, "work").find(`${id}.jpg`));
}

test("a photo that a backup brought back without its details is erased", async () => {
    expect(await photoOutlasts(() => AsyncStorage.clear())).toBe(false);
});

test("an unsent photo waits for its signed-out owner", async () => {
    expect(await photoOutlasts(() => {})).toBe(true);
});

test("a photo whose details are damaged stays", async () => {
    expect(await photoOutlasts((key) => AsyncStorage.setItem(key, "{"))).toBe(true);
});
