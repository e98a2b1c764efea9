import { z } from "zod";
import { LEADERBOARD_PERIODS } from "../../content_kinds";
import type { EndpointGroup } from "../endpoint";
import { instant } from "../fields";

const leaderboard = z.object({
    items: z.array(z.object({ rank: z.int(), nickname: z.string(), points: z.int() })),
    /** Unless she is `listed`, which takes opting in and a point, this is the rank that she would have. */
    me: z.object({ rank: z.int(), points: z.int(), listed: z.boolean() }),
    /** The week's last moment. Null for all time. */
    endsAt: instant.nullable(),
});

export type Leaderboard = z.infer<typeof leaderboard>;

export const leaderboardEndpoints = {
    "GET /leaderboard": {
        summary: "The top 50, and her own rank",
        query: z.object({ period: z.enum(LEADERBOARD_PERIODS).default("weekly") }),
        reply: leaderboard,
    },
} satisfies EndpointGroup;
