import { MAX_MP4_BYTES } from "@fitness/core/limits";
import { Refusal } from "@fitness/core/refusal";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, VideoExportPreset, type ImagePickerAsset } from "expo-image-picker";
import { Platform } from "react-native";
import type { Call } from "@/api/transport";
import { i18n } from "@/locales/i18n";

const LONGEST_SIDE = 2_048;
const CAMERA_FORMATS = /jpe?g|hei[cf]/;
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export type PickedContent = { uri: string; name: string; type: string; bytes?: number };

/**
 * The server takes JPEG and PNG, and a library holds more. Any picture but a camera's may be transparent, which a
 * JPEG made here would turn black, so it goes as a PNG.
 */
async function asPicture({ uri, width, height, mimeType = "" }: ImagePickerAsset): Promise<PickedContent> {
    const picture = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > LONGEST_SIDE)
        picture.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
    const format = CAMERA_FORMATS.test(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
    const saved = await (await picture.renderAsync()).saveAsync({ format, compress: 0.9 });
    return { uri: saved.uri, name: `picture.${format}`, type: `image/${format}` };
}

/** Undefined when she backs out. */
export async function pickContent(kind: "picture" | "clip"): Promise<PickedContent | undefined> {
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: kind === "clip" ? "videos" : "images",
        // With any preset but the default, iOS turns a QuickTime movie into an MP4.
        videoExportPreset: VideoExportPreset.H264_1280x720,
    });
    const asset = assets?.[0];
    if (!asset || kind === "picture") return asset && asPicture(asset);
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
