import { standInEndpoints, type StandInInput } from "@fitness/core/contract/endpoints/stand_in";
import type { Entitlement, EntitlementStatus } from "@fitness/core/contract/entitlement";
import { TRIAL_DAYS } from "@fitness/core/access/plans";
import { entitlementAt } from "@fitness/core/access/entitlement";
import { DAY_MS } from "@fitness/core/time/dates";
import { addMs, type Instant } from "@fitness/core/time/instants";
import type { FastifyInstance } from "fastify";
import { saveEntitlement, readAccess } from "../domains/access";
import { serve, type Call } from "../routes/route";
import { endLocalPurchases } from "./local_store";

type Name = keyof typeof standInEndpoints;

/** With no `expiresAt`, a trial lasts a week, and "active" and "grace" hold until they are changed. */
function defaultExpiry(status: EntitlementStatus, now: Instant): Instant | null {
    if (status === "trial") return addMs(now, TRIAL_DAYS * DAY_MS);
    return status === "expired" ? now : null;
}

export function standInRoutes(app: FastifyInstance, stopClock: (at: Instant | null) => void): void {
    const { context } = app;
    const route = <N extends Name>(name: N, handler: (call: Call<StandInInput<N>>) => unknown) =>
        serve(app, name, standInEndpoints[name], handler);

    route("PUT /stand-in/clock", ({ input }) => {
        stopClock(input.now);
        return { now: context.now() };
    });

    route("PUT /stand-in/entitlement", ({ input: { status, expiresAt, willRenew = false }, userId }) =>
        context.db.transaction(async (tx) => {
            const now = context.now();
            const entitlement: Entitlement = {
                status,
                expiresAt: expiresAt ?? defaultExpiry(status, now),
                trialUsed: (await readAccess(tx, userId)).trialUsed || status === "trial",
                willRenew,
                updatedAt: now,
            };
            await saveEntitlement(tx, userId, entitlement, now);
            await endLocalPurchases(tx, userId, now);
            return entitlementAt(entitlement, now);
        }),
    );
}
