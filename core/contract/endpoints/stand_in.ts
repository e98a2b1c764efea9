import { z } from "zod";
import type { EndpointGroup } from "../endpoint";
import { entitlement, entitlementStatus } from "../entitlement";
import { instant } from "../fields";

/** Not part of `endpoints`: production has none of these. */
export const standInEndpoints = {
    "PUT /stand-in/clock": {
        summary: "Stop the rules' clock at a time, or pass null for the real time",
        access: "public",
        body: z.object({ now: instant.nullable() }),
        reply: z.object({ now: instant }),
    },
    "PUT /stand-in/entitlement": {
        summary: "Set the caller's entitlement, as a store would",
        access: "member",
        body: z.object({
            status: entitlementStatus,
            expiresAt: instant.nullish(),
            willRenew: z.boolean().optional(),
        }),
        reply: entitlement,
    },
} satisfies EndpointGroup;

export type StandInInput<Name extends keyof typeof standInEndpoints> = z.output<
    (typeof standInEndpoints)[Name]["body"]
>;
