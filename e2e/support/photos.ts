import sharp from "sharp";

/** 400 × 300 with a location. It is red on the left, which its orientation tag turns to the top. */
export function sidewaysPhoto(): Promise<Buffer> {
    const red = { create: { width: 200, height: 300, channels: 3, background: "red" } };
    return sharp({ create: { width: 400, height: 300, channels: 3, background: "blue" } })
        .composite([{ input: red, left: 0, top: 0 }])
        .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();
}

export async function chooseFromLibrary(phone, buffer: Buffer) {
    const [chooser] = await Promise.all([phone.page.waitForEvent("filechooser"), phone.tap("Library")]);
    await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

/** From the timeline, and back to it. */
export async function addPhoto(phone) {
    await phone.tap("Add photo");
    await chooseFromLibrary(phone, await sidewaysPhoto());
    await phone.tap("Save photo");
    await phone.control("Add photo").waitFor();
}

/** The files that the web build keeps, as "/<user id>:<area>/<name>". */
export function filesOn(phone): Promise<string[]> {
    return phone.page.evaluate(async () => {
        const folders = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
        const requests = await Promise.all(folders.map((folder) => folder.keys()));
        return requests.flat().map(({ url }) => new URL(url).pathname);
    });
}
