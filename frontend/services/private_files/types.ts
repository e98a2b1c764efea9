/** As in `state/storage.ts`: `work` is what only this phone has, and `cache` can be fetched again. */
export type Area = "work" | "cache";

/** One account's files in one area. */
export interface PrivateFolder {
    /** An address that an image or the share sheet can open, if the file is here. */
    find(name: string): Promise<string | undefined>;
    copyIn(name: string, uri: string): Promise<void>;
    /** Keeps the whole reply or nothing. Rejects with `downloadFailure`. */
    download(name: string, url: string, headers: Record<string, string>): Promise<void>;
    remove(name: string): Promise<void>;
    erase(): Promise<void>;
}

export interface PrivateFiles {
    folder(userId: string, area: Area): PrivateFolder;
    /** The files of every account in that area. */
    list(area: Area): Promise<{ userId: string; name: string }[]>;
    /** A JPEG as the body of `POST /media`. */
    uploadForm(uri: string): Promise<FormData>;
    /** Lets go of a copy that the camera, the picker or the cropper made. */
    dropTemporary(uri: string): void;
    /** Hands a file to the share sheet, or to a browser's downloads. */
    share(uri: string, name: string, type: "json" | "csv"): Promise<void>;
}
