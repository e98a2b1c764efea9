import { threeByFourCrop } from "@fitness/core/body/photos";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { privateFiles } from "./private_files";

/** Sharp on any phone's screen, and far under the upload limit. */
const LARGEST = { width: 1200, height: 1600 };

/** An upright 3:4 JPEG in a temporary file. Re-encoding drops all metadata, and the source is let go. */
export async function cropPhoto(sourceUri: string): Promise<string> {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
        // Measured after loading, which applies the orientation tag.
        const upright = await context.renderAsync();
        const crop = threeByFourCrop(upright);
        context.crop(crop);
        if (crop.width > LARGEST.width) context.resize(LARGEST);
        const cropped = await context.renderAsync();
        const { uri } = await cropped.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
        for (const image of [upright, cropped]) image.release();
        return uri;
    } finally {
        context.release();
        privateFiles.dropTemporary(sourceUri);
    }
}
