import { mockCall, NOW, renderAsMember } from "../render_as_member";
import { addDays } from "@fitness/core/time/dates";
import { NO_METRICS } from "@fitness/core/body/writes";
import { File, Paths } from "expo-file-system";
import { requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { LineChart } from "react-native-gifted-charts";
import { ApiError, UnreachableError } from "@/api/errors";
import { privateFiles } from "@/services/private_files";
import { phone, signOut } from "@/state/current_account";
import { download } from "@/state/downloads";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-image-picker", () => ({ requestMediaLibraryPermissionsAsync: jest.fn() }));
jest.mock("expo-camera", () => {
    const { useEffect, useImperativeHandle } = require("react");
    return {
        useCameraPermissions: () => [null, async () => ({ granted: true })],
        CameraView: function CameraView({ ref, onCameraReady }) {
            useImperativeHandle(ref, () => ({ takePictureAsync: async () => mockPicture("shot.jpg") }));
            useEffect(() => onCameraReady(), [onCameraReady]);
            return null;
        },
    };
});
jest.mock("expo-image-manipulator", () => ({
    SaveFormat: { JPEG: "jpeg" },
    ImageManipulator: { manipulate: () => mockCropper },
}));

function mockPicture(name) {
    const file = new File(Paths.cache, name);
    file.write("picture");
    return file;
}

const mockCropper = {
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({
        width: 4032,
        height: 3024,
        release() {},
        saveAsync: async () => mockPicture("cropped.jpg"),
    }),
};

const press = async (name) => {
    const button = await screen.findByRole("button", { name });
    await act(async () => void fireEvent.press(button));
};

const weighIns = (count) => async (account) => {
    for (let day = 0; day < count; day++) {
        const date = addDays("2027-01-06", -day);
        await account.write("PUT /body-entries/:date", { ...NO_METRICS, date, weightKg: 60 + day / 100 });
    }
};

afterEach(() => jest.restoreAllMocks());

test("a long history draws a short chart and a short list", async () => {
    await renderAsMember("/progress/body", { prepare: weighIns(100) });
    fireEvent(await screen.findByLabelText(/^Weight chart: from 60.99 kg/), "layout", {
        nativeEvent: { layout: { width: 330 } },
    });
    expect(screen.UNSAFE_getByType(LineChart).props.data).toHaveLength(31);
    expect(screen.getAllByLabelText(/^Edit /).length).toBeLessThan(30);
});

test("a lapsed member reads and deletes her entries, and can add none", async () => {
    await renderAsMember("/progress/body", { status: "expired", prepare: weighIns(1) });
    await press("Delete 6 Jan 2027");
    expect(screen.queryByLabelText(/^Edit /)).toBeNull();
    await press("Delete");
    expect(await screen.findByText("Add your first weigh-in")).toBeTruthy();
    expect(screen.queryByText("Add entry")).toBeNull();
});

test("editing keeps a figure that she did not retype, even one that rounds out of range", async () => {
    const entry = { ...NO_METRICS, date: "2027-01-05", weightKg: 62.5, waistCm: 30 };
    const account = await renderAsMember("/progress/body/entry?date=2027-01-05", {
        user: { unitSystem: "imperial" },
        prepare: (her) => her.write("PUT /body-entries/:date", entry),
    });
    fireEvent.changeText(await screen.findByLabelText("Hips (in)"), "40");
    await press("Save");
    expect(account.member.getState().data.tables.bodyEntries[entry.date]).toMatchObject({
        ...entry,
        hipsCm: 101.6,
    });
});

test("with the library denied she takes a photo, which is kept until she deletes everything", async () => {
    const account = await renderAsMember("/progress/photos/add");
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    await press("Library");
    expect(screen.getByRole("button", { name: "Settings" })).toBeTruthy();
    await press("Camera");
    await press("Take photo");
    expect(mockCropper.crop).toHaveBeenCalledWith({ originX: 882, originY: 0, width: 2268, height: 3024 });
    await press("Save photo");
    expect(await screen.findByText(/^Saved on this phone/)).toBeTruthy();
    expect(["shot.jpg", "cropped.jpg"].map((name) => new File(Paths.cache, name).exists)).toEqual([
        false,
        false,
    ]);

    const uploads = account.photoUploads;
    const kept = new File(await uploads.fileOf(uploads.nextDue().id));
    await act(() => signOut());
    expect(kept.exists).toBe(true);
    await act(() => signOut("everything", account));
    expect(kept.exists).toBe(false);
});

test.each([
    [429, "too_many_at_once"],
    [503, "uploads_busy"],
])("a photo that gets %i %s says why it waits, and is sent again by itself", async (status, code) => {
    const account = await renderAsMember("/progress/photos");
    const uploads = account.photoUploads;
    jest.spyOn(account, "sync").mockResolvedValue(true);
    act(() => account.network.setState({ connection: "fine" }));
    mockCall.mockRejectedValue(new ApiError(status, code, "Try again shortly."));
    const details = { date: "2027-01-06", timezone: "UTC", pose: "front" };
    await act(() => uploads.add(mockPicture("cropped.jpg").uri, details));
    await act(uploads.send);
    expect(screen.getByText("Saved on this phone, but not uploaded. Try again shortly.")).toBeTruthy();

    mockCall.mockImplementation(async (route) =>
        route === "POST /sync" ? new Promise(() => {}) : { mediaId: "media" },
    );
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(uploads.store.getState().pending).toEqual([]);
});

test("an upload is repeated as of when it was taken, and a refusal holds up no other", async () => {
    const account = await renderAsMember("/progress/photos");
    const uploads = account.photoUploads;
    const details = { date: "2027-01-06", timezone: "UTC" };
    for (const pose of ["front", "side"])
        await act(() => uploads.add(mockPicture("cropped.jpg").uri, { ...details, pose }));
    await act(uploads.send);
    const [front, side] = uploads.store.getState().pending;

    jest.setSystemTime(Date.parse(NOW) + 60_000);
    jest.spyOn(account, "sync").mockResolvedValue(true);
    mockCall.mockReset().mockImplementation(async (route, _input, { headers }) => {
        if (route === "POST /sync") throw new UnreachableError();
        if (headers["Idempotency-Key"] === front.id)
            throw new ApiError(413, "too_large", "That is too large.");
        return { mediaId: "media" };
    });
    await act(uploads.send);
    expect(mockCall).toHaveBeenCalledWith(
        "POST /photos",
        { id: side.id, date: "2027-01-06", pose: "side", mediaId: "media" },
        { headers: expect.objectContaining({ "Idempotency-Key": side.id, "X-Made-At": side.madeAt }) },
    );
    expect(screen.getByText("That is too large.")).toBeTruthy();

    await press("Discard");
    await act(async () => void fireEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1)));
    expect(await account.storage.work.readAll("photo:")).toEqual([]);
    expect(await privateFiles.folder(account.userId, "work").find(`${front.id}.jpg`)).toBeUndefined();
});

test("an export renews a stale token, reaches the share sheet, and leaves the phone at sign-out", async () => {
    const account = await renderAsMember("/profile", { user: { timezone: phone.timezone() } });
    jest.spyOn(account, "sync").mockResolvedValue(true);
    const tokens = {
        userId: account.userId,
        token: "fresh",
        refreshToken: "next",
        expiresIn: 900,
    };
    mockCall.mockImplementation(async (route) =>
        route === "POST /auth/refresh" ? tokens : Promise.reject(new UnreachableError()),
    );
    jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, file, { headers }) => {
        if (headers.Authorization !== "Bearer fresh") throw new Error("response has status: 401");
        file.write("{}");
    });
    await press(/^Export my data/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const shared = new File(shareAsync.mock.calls[0][0]);
    expect([shared.name, shared.textSync()]).toEqual(["womens-fitness-data.json", "{}"]);
    await act(() => signOut());
    expect(shared.exists).toBe(false);
});

test("a download that breaks off leaves no file to be found", async () => {
    const { userId } = await renderAsMember("/progress");
    jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, file) => {
        file.write("half");
        throw new Error("unexpected end of stream");
    });
    await expect(download(userId, "/media/id", "id.jpg")).rejects.toBeInstanceOf(UnreachableError);
    expect(await privateFiles.folder(userId, "cache").find("id.jpg")).toBeUndefined();
});

test.each([
    ["member", 0],
    ["editor", 1],
])("the role %s gets %i Admin rows", async (role, rows) => {
    await renderAsMember("/profile", { user: { role } });
    expect(await screen.findByText("Delete account")).toBeTruthy();
    expect(screen.queryAllByText("Admin")).toHaveLength(rows);
});
