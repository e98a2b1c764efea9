import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { downloadFailure } from "./download_failure";
import type { Area, PrivateFiles, PrivateFolder } from "./types";

const SHARED_TYPES = {
    json: { mimeType: "application/json", UTI: "public.json" },
    csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
};

function discard(entry: File | Directory): void {
    if (entry.exists) entry.delete();
}

// Paths are made afresh each time, since an iOS update moves the app's folders.
const rootOf = (area: Area) => new Directory(area === "work" ? Paths.document : Paths.cache, "members");

const entriesOf = (entry: File | Directory) =>
    entry instanceof Directory && entry.exists ? entry.list() : [];

function folder(userId: string, area: Area): PrivateFolder {
    const directory = new Directory(rootOf(area), userId);
    const file = (name: string) => new File(directory, name);

    /** Writes under another name first, so that a kill or a failure never leaves half a file to be found. */
    async function place(name: string, write: (part: File) => Promise<unknown>): Promise<void> {
        directory.create({ intermediates: true, idempotent: true });
        const part = file(`${name}.part`);
        discard(part);
        await write(part);
        await part.move(file(name), { overwrite: true });
    }

    return {
        find: async (name) => (file(name).exists ? file(name).uri : undefined),
        copyIn: (name, uri) => place(name, (part) => new File(uri).copy(part)),
        download: (name, url, headers) =>
            place(name, (part) =>
                File.downloadFileAsync(url, part, { headers }).catch(({ message }: Error) => {
                    // Both platforms give the status only in the message.
                    throw downloadFailure(Number(/has status:? (\d+)/.exec(message)?.[1]));
                }),
            ),
        remove: async (name) => discard(file(name)),
        erase: async () => discard(directory),
    };
}

export const privateFiles: PrivateFiles = {
    folder,
    list: async (area) =>
        entriesOf(rootOf(area)).flatMap((member) =>
            entriesOf(member).map(({ name }) => ({ userId: member.name, name })),
        ),
    async uploadForm(uri) {
        const form = new FormData();
        // React Native reads the file itself, which the DOM's types do not know of.
        form.append("file", { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob);
        return form;
    },
    dropTemporary(uri) {
        // Never an original in her library.
        if (uri.startsWith(Paths.cache.uri)) discard(new File(uri));
    },
    share: (uri, name, type) => shareAsync(uri, { ...SHARED_TYPES[type], dialogTitle: name }),
};
