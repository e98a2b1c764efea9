import sharp from "sharp";

/** A flat grey picture, for `.jpeg().toBuffer()`. */
export const picture = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 3, background: "#888" } });

export function formWith(bytes: Buffer, field = "file") {
    const form = new FormData();
    form.append(field, new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
    return form;
}
