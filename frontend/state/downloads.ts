import { found } from "@fitness/core/refusal";
import { API_URL } from "@/api/address";
import { privateFiles } from "@/services/private_files";
import { session } from "./current_account";

/** Streams one of her own files from the API into her cache, and gives its address there. */
export async function download(userId: string, path: string, name: string): Promise<string> {
    const cache = privateFiles.folder(userId, "cache");
    await session.authorised(userId, (headers) => cache.download(name, API_URL + path, headers));
    return found(await cache.find(name), "file");
}
