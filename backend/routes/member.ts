import { writeHeaders } from "@fitness/core/contract/endpoints/writes";
import { WRITE_RULES } from "@fitness/core/apply_write";
import type { WriteRoute } from "@fitness/core/sync/write_rule";
import type { FastifyInstance } from "fastify";
import { retryAfterAskingStore } from "../domains/billing/renewals";
import { calendarOf } from "../domains/member/calendar";
import { bodyEntriesOf, pointsOf, profileOf, summaryOf } from "../domains/member/history";
import { syncMember } from "../domains/member/sync";
import { performWrite } from "../domains/member/write";
import { parseInput } from "../middleware/input";
import { route } from "./route";

function writeRoute<R extends WriteRoute>(app: FastifyInstance, name: R): void {
    route(app, name, ({ input, userId, request }) => {
        const headers = parseInput(writeHeaders, request.headers);
        const { "idempotency-key": key, "x-made-at": madeAt, "x-time-zone": timezone } = headers;
        const write = { route: name, input, key, madeAt, timezone };
        return retryAfterAskingStore(app.context, userId, () => performWrite(app.context, userId, write));
    });
}

export function memberRoutes(app: FastifyInstance): void {
    const { context } = app;
    route(app, "GET /me", ({ userId }) => profileOf(context, userId));
    route(app, "GET /me/summary", ({ userId }) => summaryOf(context, userId));
    route(app, "GET /calendar", ({ userId, input }) => calendarOf(context, userId, input));
    route(app, "GET /points", ({ userId, input }) => pointsOf(context, userId, input));
    route(app, "GET /body-entries", ({ userId }) => bodyEntriesOf(context, userId));
    route(app, "POST /sync", async ({ userId, input }) => ({
        ...(await syncMember(context, userId, input)),
        // Read last, so that it is as fresh as it can be when the phone gets it.
        now: context.now(),
    }));
    for (const name of Object.keys(WRITE_RULES) as WriteRoute[]) writeRoute(app, name);
}
