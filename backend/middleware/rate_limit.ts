import rateLimit from "@fastify/rate-limit";
import { Refusal } from "@fitness/core/refusal";
import type { FastifyInstance } from "fastify";
import type { Settings } from "../domains/context";

/** Counts by network address, in each process apart. The limits on codes are in the database. */
export async function registerRateLimits(
    app: FastifyInstance,
    limits: NonNullable<Settings["rateLimits"]>,
): Promise<void> {
    await app.register(rateLimit, { global: false, timeWindow: 60_000 });
    const signIn = app.createRateLimit({ max: limits.signIn });
    const other = app.createRateLimit({ max: limits.other });

    app.addHook("onRequest", async (request, reply) => {
        const url = request.routeOptions.url ?? "";
        if (url === "/health") return;
        // Refreshes come by themselves, and from many phones behind one carrier's address.
        const count = await (url.startsWith("/auth/") && url !== "/auth/refresh" ? signIn : other)(request);
        if (count.isAllowed || !count.isExceeded) return;
        void reply.header("retry-after", count.ttlInSeconds);
        throw new Refusal(429, "too_often", "That was a lot of requests. Please try again in a minute.");
    });
}
