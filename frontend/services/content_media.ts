import { MAX_MP4_BYTES } from "@fitness/core/limits";
import { Refusal } from "@fitness/core/refusal";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, VideoExportPreset, type ImagePickerAsset } from "expo-image-picker";
import { Platform } from "react-native";
import type { Call } from "@/api/transport";
import { i18n } from "@/locales/i18n";

const WIDEST_PICTURE = 2_048;
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export type PickedContent = { uri: string; name: string; type: string; bytes?: number };

/** The server takes only JPEG, and a library also holds PNG and HEIC. */
async function asJpeg({ uri, width }: ImagePickerAsset): Promise<PickedContent> {
    const picture = ImageManipulator.manipulate(uri);
    if (width > WIDEST_PICTURE) picture.resize({ width: WIDEST_PICTURE });
    const saved = await (await picture.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
    return { uri: saved.uri, name: "picture.jpg", type: "image/jpeg" };
}

/** Undefined when she backs out. */
export async function pickContent(kind: "picture" | "clip"): Promise<PickedContent | undefined> {
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: kind === "clip" ? "videos" : "images",
        // With any preset but the default, iOS turns a QuickTime movie into an MP4.
        videoExportPreset: VideoExportPreset.H264_1280x720,
    });
    const asset = assets?.[0];
    if (!asset || kind === "picture") return asset && asJpeg(asset);
    return { uri: asset.uri, name: "clip.mp4", type: "video/mp4", bytes: asset.fileSize };
}

/** Gives the address to store in the content. */
export async function uploadContent(call: Call, { bytes = 0, ...file }: PickedContent): Promise<string> {
    if (bytes > MAX_MP4_BYTES) throw new Refusal(413, "too_large", i18n.t("admin:media.tooLarge"));
    const data = new FormData();
    // React Native reads the file itself, which the DOM's types do not know of.
    data.append(
        "file",
        Platform.OS === "web" ? await (await fetch(file.uri)).blob() : (file as unknown as Blob),
    );
    const { mediaId } = await call(
        "POST /media",
        { purpose: "content" },
        {
            data,
            params: { purpose: "content" },
            headers: { "Content-Type": "multipart/form-data" },
            timeout: UPLOAD_TIMEOUT_MS,
        },
    );
    return `/media/${mediaId}`;
}
