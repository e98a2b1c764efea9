import type { z } from "zod";

/**
 * Who may call an endpoint.
 * - public: anyone.
 * - member: anyone signed in, lapsed or not.
 * - subscriber: a member with access now. An endpoint that names no level gets this one.
 * - subscriberWhenMade: a queued write, from a member who had access when she made it or has it now.
 * - editor: an editor, with or without a subscription.
 */
export type Access = "public" | "member" | "subscriber" | "subscriberWhenMade" | "editor";

export interface Endpoint {
    summary: string;
    access?: Access;
    params?: z.ZodType;
    query?: z.ZodType;
    body?: z.ZodType;
    /** Absent when the reply is not JSON. */
    reply?: z.ZodType;
}

export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
export type EndpointGroup = Record<`${Method} /${string}`, Endpoint>;
