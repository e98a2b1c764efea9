import { downloadFailure } from "./download_failure";
import type { Area, PrivateFiles, PrivateFolder } from "./types";

/** Object URLs by folder and file. Each holds its file in memory until it is revoked. */
const addresses = new Map<string, string>();

function revokeUnder(prefix: string): void {
    for (const [key, address] of addresses) {
        if (!key.startsWith(prefix)) continue;
        URL.revokeObjectURL(address);
        addresses.delete(key);
    }
}

/** A browser has no file system, so each folder is a cache of the Cache API. */
function folder(userId: string, area: Area): PrivateFolder {
    const cacheName = `${userId}:${area}`;
    const keyOf = (name: string) => `/${cacheName}/${name}`;

    async function place(name: string, read: () => Promise<Blob>): Promise<void> {
        // Opened first, so that a file that arrives after an erase goes nowhere.
        const cache = await caches.open(cacheName);
        await cache.put(keyOf(name), new Response(await read()));
        revokeUnder(keyOf(name));
    }

    return {
        async find(name) {
            const key = keyOf(name);
            const blob = await (await caches.match(key, { cacheName }))?.blob();
            if (blob && !addresses.has(key)) addresses.set(key, URL.createObjectURL(blob));
            return blob && addresses.get(key);
        },
        copyIn: (name, uri) => place(name, async () => (await fetch(uri)).blob()),
        download: (name, url, headers) =>
            place(name, async () => {
                const noAnswer = () => Promise.reject(downloadFailure());
                const response = await fetch(url, { headers }).catch(noAnswer);
                if (!response.ok) throw downloadFailure(response.status);
                return response.blob().catch(noAnswer);
            }),
        async remove(name) {
            revokeUnder(keyOf(name));
            await (await caches.open(cacheName)).delete(keyOf(name));
        },
        async erase() {
            revokeUnder(keyOf(""));
            await caches.delete(cacheName);
        },
    };
}

export const privateFiles: PrivateFiles = {
    folder,
    async list(area) {
        const files = [];
        for (const cacheName of await caches.keys()) {
            if (!cacheName.endsWith(`:${area}`)) continue;
            const userId = cacheName.slice(0, cacheName.indexOf(":"));
            for (const { url } of await (await caches.open(cacheName)).keys())
                files.push({ userId, name: url.slice(url.lastIndexOf("/") + 1) });
        }
        return files;
    },
    async uploadForm(uri) {
        const form = new FormData();
        form.append("file", await (await fetch(uri)).blob(), "photo.jpg");
        return form;
    },
    dropTemporary: (uri) => URL.revokeObjectURL(uri),
    share: async (href, download) => Object.assign(document.createElement("a"), { href, download }).click(),
};
