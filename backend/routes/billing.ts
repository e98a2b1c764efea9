import { ownedBy } from "@fitness/core/sync/replies";
import type { FastifyInstance } from "fastify";
import { receiveNotification, verifyPurchase } from "../domains/billing/purchases";
import { route } from "./route";

export function billingRoutes(app: FastifyInstance): void {
    const { context } = app;
    route(app, "POST /entitlements/verify", async ({ userId, input }) =>
        ownedBy(userId, await verifyPurchase(context, userId, input)),
    );
    route(app, "POST /stores/apple/notifications", ({ input }) =>
        receiveNotification(context, "apple", { payload: input.signedPayload }),
    );
    route(app, "POST /stores/google/notifications", ({ input, request: { headers } }) =>
        receiveNotification(context, "google", {
            payload: input.message.data,
            authorization: headers.authorization,
        }),
    );
}
