/** The id in `/media/<mediaId>`, whatever follows it after a dot. Undefined for an address elsewhere. */
export const mediaIdIn = (address: string) => /^\/media\/([^.]+)/.exec(address)?.[1];

/** iOS caches a clip only when its address has an extension, and an upload's has none. */
export const clipAddress = (address: string | null) => address?.replace(/^\/media\/[^.]+$/, "$&.mp4");

/** A starter file's address goes on after its id, and an upload's does not. */
export const isStarterMedia = (address: string) => /^\/media\/[^.]+\./.test(address);

/** Phones send the media key here. It changes every week, and in the address it would empty their caches. */
export const MEDIA_KEY_HEADER = "x-media-key";
