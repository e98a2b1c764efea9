import { Refusal } from "@fitness/core/refusal";
import pLimit from "p-limit";
import sharp from "sharp";

const MAX_MEGAPIXELS = 70;
/** With a fourth channel, this many take the memory of the largest RGB picture. */
const MAX_PROGRESSIVE_CMYK_MEGAPIXELS = 50;
const LONGEST_SIDE = 2_048;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const PNG_START = Buffer.from("\x89PNG\r\n\x1a\n", "latin1");
const MP4_BRAND = /^(iso\w|mp4[12]|avc1|M4V |MSNV|XAVC|dash)$/;

// A progressive JPEG is decoded whole, at 2 bytes a pixel and channel however small its file. So pictures take turns,
// and libvips keeps none of them afterwards.
const oneAtATime = pLimit(1);
sharp.cache(false);

export const isJpeg = (bytes: Buffer) => bytes.subarray(0, JPEG_START.length).equals(JPEG_START);
export const isPng = (bytes: Buffer) => bytes.subarray(0, PNG_START.length).equals(PNG_START);

/** Whether the bytes are a whole MP4: boxes that fill the file exactly, with an index and media among them. */
export function isMp4(bytes: Buffer): boolean {
    const textAt = (offset: number) => bytes.toString("latin1", offset, offset + 4);
    if (textAt(4) !== "ftyp" || !MP4_BRAND.test(textAt(8))) return false;
    const missing = new Set(["moov", "mdat"]);
    let offset = 0;
    while (offset + 8 <= bytes.length) {
        // A size of 0 runs to the end of the file, and 1 says that a 64-bit size follows.
        let size = bytes.readUInt32BE(offset) || bytes.length - offset;
        if (size === 1 && offset + 16 <= bytes.length) size = Number(bytes.readBigUInt64BE(offset + 8));
        if (size < 8) return false;
        missing.delete(textAt(offset + 4));
        offset += size;
    }
    return offset === bytes.length && missing.size === 0;
}

function threeByFour({ width, height }: { width: number; height: number }) {
    const unit = Math.max(1, Math.floor(Math.min(width / 3, height / 4, LONGEST_SIDE / 4)));
    return { width: 3 * unit, height: 4 * unit };
}

const damaged = (): never => {
    throw new Refusal(400, "damaged_file", "That picture is damaged. Please choose another.");
};

/** Encodes a picture as an upright JPEG, white where it was transparent. That drops its metadata, such as where it was taken. */
export async function cleanJpeg(bytes: Buffer, shape: "3:4" | "as it is"): Promise<Buffer> {
    // Phones write harmless oddities that the default level would refuse.
    const picture = sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: false });
    const { autoOrient: size, channels, isProgressive } = await picture.metadata().catch(damaged);
    const megapixels = isProgressive && channels > 3 ? MAX_PROGRESSIVE_CMYK_MEGAPIXELS : MAX_MEGAPIXELS;
    if (size.width * size.height > megapixels * 1e6) {
        throw new Refusal(413, "too_large", `A picture can have up to ${megapixels} megapixels.`);
    }
    if (shape === "3:4") picture.resize(threeByFour(size));
    else picture.resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: true });
    return oneAtATime(() => picture.flatten({ background: "white" }).jpeg({ quality: 85 }).toBuffer()).catch(
        damaged,
    );
}
