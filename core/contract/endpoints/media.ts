import { z } from "zod";
import type { EndpointGroup } from "../endpoint";
import { id } from "../fields";

const byMediaId = z.object({ mediaId: id });

/** What follows a dot is only for caches, so an address that names an older file still opens. */
const suffixedId = z
    .string()
    .overwrite((name) => name.replace(/\..*/, ""))
    .pipe(id);

export const mediaEndpoints = {
    "POST /media": {
        summary: "Upload the multipart field `file`: a private photo, or content from an editor",
        // Checked by purpose: a photo needs access, and content needs an editor.
        access: "member",
        query: z.object({ purpose: z.enum(["photo", "content"]).default("photo") }),
        reply: byMediaId,
    },
    "GET /media/:mediaId": {
        summary: "A file, for a bearer token or a signed key in `key` or the `X-Media-Key` header",
        // Checked by file, since a player may have a key and no token.
        access: "public",
        params: z.object({ mediaId: suffixedId }),
        query: z.object({ key: z.string().max(500).optional() }),
    },
} satisfies EndpointGroup;
