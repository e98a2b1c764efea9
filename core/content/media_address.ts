/** The id in `/media/<mediaId>`, whatever follows it after a dot. Undefined for an address elsewhere. */
export const mediaIdIn = (address: string) => /^\/media\/([^.]+)/.exec(address)?.[1];

/** iOS caches a clip only when its address has an extension, and an upload's has none. */
export const clipAddress = (address: string | null) => address?.replace(/^\/media\/[^.]+$/, "$&.mp4");
