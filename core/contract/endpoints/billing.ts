import { z } from "zod";
import type { EndpointGroup } from "../endpoint";
import { entitlement, storeName } from "../entitlement";
import { nothing, owned, text } from "../fields";

const MAX_SIGNED_CHARACTERS = 100_000;

export const billingEndpoints = {
    "POST /entitlements/verify": {
        summary: "Present a purchase: Apple's signed transaction or Google's purchase token",
        access: "member",
        body: z.object({ store: storeName, receipt: text(MAX_SIGNED_CHARACTERS) }),
        reply: owned(entitlement),
    },
    "POST /stores/apple/notifications": {
        summary: "App Store Server Notifications, version 2; needs Apple's signature",
        access: "public",
        body: z.object({ signedPayload: text(MAX_SIGNED_CHARACTERS) }),
        reply: nothing,
    },
    "POST /stores/google/notifications": {
        summary: "Google Play's notifications, pushed by Pub/Sub; needs the push's bearer token",
        access: "public",
        body: z.object({ message: z.object({ data: z.string().max(MAX_SIGNED_CHARACTERS).default("") }) }),
        reply: nothing,
    },
} satisfies EndpointGroup;
