import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import type { Route } from "@fitness/core/contract/endpoints";
import { Refusal } from "@fitness/core/refusal";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Settings } from "../domains/context";
import { findKeyHolder } from "./media_key";
import { findBearer } from "./sign_in";

/** Each has its own count, by network address even when the caller has a token. */
const SIGN_IN_STEPS: Route[] = [
    "POST /auth/otp/request",
    "POST /auth/otp/verify",
    "POST /auth/passkeys/sign-in/options",
    "POST /auth/passkeys/sign-in",
];

/** Long enough for a whole gym to sign in at once, at a rate that stays low over the hour. */
const SIGN_IN_MINUTES = 10;

/** The member, by her token or her media key, or else the network address. */
function callerOf(request: FastifyRequest): string {
    return findBearer(request) ?? findKeyHolder(request) ?? normalizeIP(request.ip);
}

function tooOften(seconds: number): Refusal {
    const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : "a minute";
    return new Refusal(429, "too_often", `That was a lot of requests. Please try again in ${wait}.`);
}

/** Counts in each process apart. The limits on one e-mail address's codes are in the database. */
export async function registerRateLimits(
    app: FastifyInstance,
    limits: NonNullable<Settings["rateLimits"]>,
): Promise<void> {
    await app.register(rateLimit, { global: false });
    const signIn = { max: limits.signIn * SIGN_IN_MINUTES, timeWindow: SIGN_IN_MINUTES * 60_000 };
    const steps = new Map(SIGN_IN_STEPS.map((step) => [String(step), app.createRateLimit(signIn)]));
    const other = app.createRateLimit({ max: limits.other, timeWindow: 60_000, keyGenerator: callerOf });

    app.addHook("onRequest", async (request, reply) => {
        const { url } = request.routeOptions;
        if (url === "/health") return;
        const count = await (steps.get(`${request.method} ${url}`) ?? other)(request);
        if (count.isAllowed || !count.isExceeded) return;
        void reply.header("retry-after", count.ttlInSeconds);
        throw tooOften(count.ttlInSeconds);
    });
}
