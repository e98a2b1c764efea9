import type { Input } from "@fitness/core/contract/endpoints";
import type { Entitlement, StoreName } from "@fitness/core/contract/entitlement";
import { found, Refusal } from "@fitness/core/refusal";
import type { Context } from "../context";
import type { Notification } from "../../services/stores/store";
import { readAccess } from "../access";
import { inHerTurn } from "../turns";
import { recordReport } from "./record";
import { currentEntitlement, logStoreFailure } from "./renewals";

export async function verifyPurchase(
    context: Context,
    userId: string,
    { store: name, receipt }: Input<"POST /entitlements/verify">,
): Promise<Entitlement> {
    const store = context.stores[name];
    if (!store)
        throw new Refusal(422, "store_unknown", "This server doesn't take purchases from that store.");
    const report = await store.readReceipt(receipt, context.now(), userId);
    await inHerTurn(userId, () => recordReport(context, report, userId));
    // Her phone confirms it too, once it has this reply.
    await report.confirm?.().catch(logStoreFailure);
    const { role, contentVersion, ...stored } = await readAccess(context.db, userId);
    return currentEntitlement(context, userId, stored);
}

/** Whatever this throws, the store sends the notification again. */
export async function receiveNotification(context: Context, name: StoreName, notification: Notification) {
    const report = await found(context.stores[name], "store").readNotification?.(notification, context.now());
    if (report && (await recordReport(context, report))) await report.confirm?.();
    return {};
}
