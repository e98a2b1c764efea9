import { mediaIdIn } from "@fitness/core/content/media_address";
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { extname } from "node:path";
import { FIXTURES_FOLDER } from "../../settings/paths";
import { starterMediaPaths } from "./fixtures";

export const digestOf = (data: string | Buffer) =>
    createHash("sha256").update(data).digest("hex").slice(0, 16);

/** The starter pictures and clips by media id. Each address changes when its file does. */
export const starterFiles = new Map(
    [...starterMediaPaths(FIXTURES_FOLDER)].map(([id, path]) => [
        id,
        { path, address: `/media/${id}.${digestOf(readFileSync(path))}${extname(path)}` },
    ]),
);

/** The item with today's address for each starter file that it names, so that no phone shows a cached old one. */
export function withCurrentMedia<Item extends object>(item: Item): Item {
    const addresses = Object.entries(item).flatMap(([field, value]) => {
        const file = field.endsWith("Url") && value && starterFiles.get(mediaIdIn(value) ?? "");
        return file ? [[field, file.address]] : [];
    });
    return { ...item, ...Object.fromEntries(addresses) };
}
