import { MEDIA_KEY_HEADER } from "@fitness/core/content/media_address";
import type { FastifyRequest } from "fastify";
import { holderOfKey } from "../domains/media/keys";

/** The member whose media key the request carries, in its header or its address, if the key works. */
export function findKeyHolder(request: FastifyRequest): string | undefined {
    const key = request.headers[MEDIA_KEY_HEADER] ?? (request.query as { key?: unknown } | undefined)?.key;
    return typeof key === "string" ? holderOfKey(request.server.context, key) : undefined;
}
