import { planOfProduct } from "@fitness/core/access/plans";
import { Refusal } from "@fitness/core/refusal";
import { stoppedAt } from "@fitness/core/access/subscriptions";
import { instantOf, type Instant } from "@fitness/core/time/instants";
import type { androidpublisher_v3 } from "@googleapis/androidpublisher";
import type { OAuth2Client } from "google-auth-library";
import { z } from "zod";
import {
    inTime,
    notFromStore,
    notGenuine,
    notOurs,
    storeUnreachable,
    type Report,
    type Store,
} from "./store";

export interface GoogleOptions {
    packageName: string;
    publisher: androidpublisher_v3.Androidpublisher;
    /** Checks the token that Pub/Sub sends with each push. */
    pushVerifier: OAuth2Client;
    pushAudience: string;
    pushEmail: string;
}

const RUNNING = ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"];
const TOKEN = /^\w[\w.:-]{0,1999}$/;

const withToken = z.object({ purchaseToken: z.string() }).optional();
const message = z.object({
    packageName: z.string(),
    subscriptionNotification: withToken,
    voidedPurchaseNotification: withToken,
});

function parseMessage(base64: string) {
    try {
        return message.parse(JSON.parse(Buffer.from(base64, "base64").toString()));
    } catch {
        return undefined;
    }
}

const tooOld = () => new Refusal(422, "receipt_expired", "That subscription ended a while ago.");
const pending = () => new Refusal(422, "purchase_pending", "That purchase hasn't been paid for yet.");

function refusalOf(error: { status?: number }): Refusal {
    if (error.status === 410) return tooOld();
    // 401 and 403 are about our own key, and say nothing of her purchase.
    return error.status === 400 || error.status === 404 ? notGenuine() : storeUnreachable(error);
}

export function googleStore({
    packageName,
    publisher,
    pushVerifier,
    pushAudience,
    pushEmail,
}: GoogleOptions): Store {
    const { subscriptions, subscriptionsv2 } = publisher.purchases;

    async function read(token: string, now: Instant): Promise<Report> {
        if (!TOKEN.test(token)) throw notGenuine();
        const { data: purchase } = await inTime(
            subscriptionsv2.get({ packageName, token }, { retry: false }),
        ).catch((error) => Promise.reject(refusalOf(error)));
        const state = purchase.subscriptionState?.replace("SUBSCRIPTION_STATE_", "") ?? "";
        if (state.startsWith("PENDING")) throw pending();
        const items = (purchase.lineItems ?? []).filter((item) => planOfProduct(item.productId));
        // After a deferred change of plan there are two, and the one that has not begun has no expiry.
        const endOf = (item: (typeof items)[number]) => Date.parse(item.expiryTime ?? "") || 0;
        const [item] = items.sort((a, b) => endOf(b) - endOf(a));
        if (!item?.expiryTime || !item.productId || !purchase.startTime) throw notOurs();

        const running = RUNNING.includes(state);
        const renews = items.some(
            (each) => each.autoRenewingPlan?.autoRenewEnabled || each.deferredItemReplacement,
        );
        const trial = Boolean(item.offerPhase?.freeTrial);
        const endsAt = instantOf(item.expiryTime);
        const { expiredExternalAccountIdentifiers, expiredPurchaseToken } =
            purchase.outOfAppPurchaseContext ?? {};
        const account = purchase.externalAccountIdentifiers ?? expiredExternalAccountIdentifiers;
        const acknowledgement = { packageName, subscriptionId: item.productId, token };

        async function confirm() {
            await inTime(subscriptions.acknowledge(acknowledgement)).catch((error) =>
                Promise.reject(storeUnreachable(error)),
            );
        }

        return {
            subscription: {
                store: "google",
                id: token,
                replaces: purchase.linkedPurchaseToken ?? null,
                hadTrial: trial,
                term: {
                    startsAt: instantOf(purchase.startTime),
                    endsAt,
                    trial,
                    revoked: false,
                    accountId: account?.obfuscatedExternalAccountId ?? null,
                    reportedAt: now,
                },
                renewal: {
                    willRenew: renews && state !== "CANCELED",
                    // Google moves the expiry to the end of the grace period.
                    graceEndsAt: state === "IN_GRACE_PERIOD" ? endsAt : null,
                    stopped: !running,
                    reportedAt: now,
                },
            },
            follows: purchase.linkedPurchaseToken ?? expiredPurchaseToken ?? undefined,
            // Google refunds what is not acknowledged in three days, and she may not open the app that soon.
            confirm:
                running && purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING"
                    ? confirm
                    : undefined,
        };
    }

    async function authenticate(authorization = ""): Promise<void> {
        const [, idToken] = /^Bearer (\S+)$/i.exec(authorization) ?? [];
        if (!idToken) throw notFromStore();
        const ticket = await inTime(pushVerifier.verifyIdToken({ idToken, audience: pushAudience })).catch(
            () => undefined,
        );
        // Anyone's service account can get a token for our audience, and the library does not check whose it is.
        const sender = ticket?.getPayload();
        if (sender?.email !== pushEmail || sender.email_verified !== true) throw notFromStore();
    }

    return {
        readReceipt: read,

        lookUp: (known, now) =>
            read(known.id, now).catch((error: Refusal) =>
                error.code === tooOld().code
                    ? { subscription: stoppedAt(known, now) }
                    : Promise.reject(error),
            ),

        async readNotification({ payload, authorization }, now) {
            await authenticate(authorization);
            const told = parseMessage(payload);
            const about = told?.subscriptionNotification ?? told?.voidedPurchaseNotification;
            if (!about || told?.packageName !== packageName) return undefined;
            // A notification only says that something changed. What is true now comes from Google's API.
            return read(about.purchaseToken, now).catch((error: Refusal) =>
                error.status === 422 ? undefined : Promise.reject(error),
            );
        },
    };
}
