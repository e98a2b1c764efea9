import { z } from "zod";
import type { EndpointGroup } from "./endpoint";
import { id, instant, nothing } from "./fields";

/** She always does `replacementId` where a workout has `exerciseId`. */
export const standingSwap = z.object({ exerciseId: id, replacementId: id, createdAt: instant });

export type StandingSwap = z.infer<typeof standingSwap>;

export const swapWriteEndpoints = {
    "PUT /swaps/:exerciseId": {
        summary: "Always do another exercise in this one's place",
        access: "subscriberWhenMade",
        params: z.object({ exerciseId: id }),
        body: z.object({ replacementId: id }),
        reply: nothing,
    },
    "DELETE /swaps/:exerciseId": {
        summary: "Remove a standing swap",
        access: "subscriberWhenMade",
        params: z.object({ exerciseId: id }),
        reply: nothing,
    },
} satisfies EndpointGroup;
