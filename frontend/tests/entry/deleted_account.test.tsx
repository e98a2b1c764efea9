import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";
import { act } from "expo-router/testing-library";
import { mockCall, renderAsMember } from "../render_as_member";
import { ApiError, UnreachableError } from "@/api/errors";
import { privateFiles } from "@/services/private_files";
import { session } from "@/state/current_account";

/** She has an unsent write and photo when the server stops honouring her sign-in. */
async function signedOutWithWork(wasDeleted) {
    const account = await renderAsMember("/profile");
    const { userId } = account;
    const picture = new File(Paths.cache, "picture.jpg");
    picture.write("picture");
    await act(async () => {
        await account.write("PATCH /me", { displayName: "Unsent" });
        await account.photoUploads.add(picture.uri, { date: "2027-01-06", pose: "front", timezone: "UTC" });
        await account.sync();
    });
    const [{ id }] = account.photoUploads.store.getState().pending;
    const server = { wasDeleted };
    mockCall.mockImplementation(async (route, input) => {
        if (route !== "POST /auth/was-deleted")
            throw new ApiError(401, "signed_out", "Please sign in again.");
        return { deleted: input.userId === userId && (await server.wasDeleted()) };
    });
    await act(() => account.sync());
    async function left() {
        const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(userId));
        return {
            anyKey: keys.length > 0,
            write: (await AsyncStorage.multiGet(keys)).some(([, value]) => value.includes("Unsent")),
            photo: Boolean(await privateFiles.folder(userId, "work").find(`${id}.jpg`)),
        };
    }
    return { server, left };
}

const ERASED = { anyKey: false, write: false, photo: false };
const KEPT = { anyKey: true, write: true, photo: true };

test("her unsent work and photos are erased when the phone learns that her account was deleted", async () => {
    const { left } = await signedOutWithWork(() => true);
    expect(await left()).toEqual(ERASED);
});

test("they stay when her sign-in has only run out", async () => {
    const { left } = await signedOutWithWork(() => false);
    expect(await left()).toEqual(KEPT);
});

test("with no answer they stay, until the phone next asks", async () => {
    const { server, left } = await signedOutWithWork(() => Promise.reject(new UnreachableError()));
    expect(await left()).toEqual(KEPT);
    server.wasDeleted = () => true;
    await act(() =>
        session.begin({ userId: "another", token: "token", refreshToken: "refresh", expiresIn: 900 }),
    );
    expect(await left()).toEqual(ERASED);
});
