import {
    APIException,
    AutoRenewStatus,
    Environment,
    OfferDiscountType,
    SignedDataVerifier,
    Status,
    VerificationException,
    VerificationStatus,
    type AppStoreServerAPIClient,
    type LastTransactionsItem,
} from "@apple/app-store-server-library";
import { planOfProduct } from "@fitness/core/access/plans";
import { merged, type Subscription } from "@fitness/core/access/subscriptions";
import { instantOf } from "@fitness/core/time/instants";
import { inTime, notFromStore, notGenuine, notOurs, storeUnreachable, type Store } from "./store";

/** The library's other two environments check no signature. App Review buys in Sandbox. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;
type SignedEnvironment = (typeof ENVIRONMENTS)[number];

export interface AppleOptions {
    bundleId: string;
    appAppleId: number;
    rootCertificates: Buffer[];
    /** Whether to ask Apple if a signing certificate has been revoked. */
    onlineChecks: boolean;
    api(environment: SignedEnvironment): AppStoreServerAPIClient;
}

const failedWith = (error: unknown, ...statuses: VerificationStatus[]) =>
    error instanceof VerificationException && statuses.includes(error.status);

const isMisplaced = (error: unknown) =>
    failedWith(error, VerificationStatus.INVALID_ENVIRONMENT, VerificationStatus.INVALID_APP_IDENTIFIER);

const STOPPED: unknown[] = [Status.EXPIRED, Status.BILLING_RETRY, Status.REVOKED];

/** Nothing for a product that is not one of our plans. */
async function decode(verifier: SignedDataVerifier, signed: LastTransactionsItem) {
    const transaction = await verifier.verifyAndDecodeTransaction(signed.signedTransactionInfo ?? "");
    const { originalTransactionId: id, purchaseDate, expiresDate, revocationDate, signedDate } = transaction;
    if (!planOfProduct(transaction.productId) || !id || !purchaseDate || !expiresDate || !signedDate) return;
    const renewal =
        signed.signedRenewalInfo && (await verifier.verifyAndDecodeRenewalInfo(signed.signedRenewalInfo));
    const trial = transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL;
    const graceEnd = renewal ? (renewal.gracePeriodExpiresDate ?? 0) : 0;
    const subscription: Subscription = {
        store: "apple",
        id,
        replaces: null,
        hadTrial: trial,
        term: {
            startsAt: instantOf(purchaseDate),
            endsAt: instantOf(Math.min(expiresDate, revocationDate ?? Infinity)),
            trial,
            revoked: revocationDate !== undefined,
            accountId: transaction.appAccountToken ?? null,
            reportedAt: instantOf(signedDate),
        },
        renewal: renewal
            ? {
                  willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
                  graceEndsAt: graceEnd > expiresDate ? instantOf(graceEnd) : null,
                  stopped: STOPPED.includes(signed.status),
                  reportedAt: instantOf(renewal.signedDate ?? signedDate),
              }
            : null,
    };
    return subscription;
}

export function appleStore(options: AppleOptions): Store {
    const { rootCertificates, onlineChecks, bundleId, appAppleId } = options;
    const sides = ENVIRONMENTS.map((environment) => ({
        verifier: new SignedDataVerifier(rootCertificates, onlineChecks, environment, bundleId, appAppleId),
        api: options.api(environment),
    }));
    type Side = (typeof sides)[number];

    /** Runs `read` in the environment that signed the data. */
    async function verified<Result>(read: (side: Side) => Promise<Result>, forged: () => Error) {
        for (const side of sides) {
            try {
                return await inTime(read(side));
            } catch (error) {
                if (isMisplaced(error)) continue;
                const retryable = failedWith(error, VerificationStatus.RETRYABLE_VERIFICATION_FAILURE);
                throw retryable || !(error instanceof VerificationException)
                    ? storeUnreachable(error)
                    : forged();
            }
        }
        throw notOurs();
    }

    async function statusOf({ api, verifier }: Side, id: string): Promise<Subscription> {
        const { data = [] } = await api.getAllSubscriptionStatuses(id);
        const latest = data
            .flatMap((group) => group.lastTransactions ?? [])
            .find((item) => item.originalTransactionId === id);
        const subscription = latest && (await decode(verifier, latest));
        if (!subscription) throw notOurs();
        return subscription;
    }

    return {
        async readReceipt(receipt) {
            const { side, presented } = await verified(
                async (side) => ({
                    side,
                    presented: await decode(side.verifier, { signedTransactionInfo: receipt }),
                }),
                notGenuine,
            );
            if (!presented) throw notOurs();
            // A receipt knows of no later refund or cancellation, but it is proof enough when Apple is out of reach.
            const latest = await inTime(statusOf(side, presented.id)).catch(() => presented);
            return { subscription: merged(presented, latest) };
        },

        async lookUp({ id }) {
            const [production, sandbox] = sides as [Side, Side];
            const status = statusOf(production, id).catch((error: unknown) =>
                error instanceof APIException && error.httpStatusCode < 500
                    ? statusOf(sandbox, id)
                    : Promise.reject(error),
            );
            return {
                subscription: await inTime(status).catch((error) => Promise.reject(storeUnreachable(error))),
            };
        },

        async readNotification({ payload }) {
            const subscription = await verified(async ({ verifier }) => {
                const { data } = await verifier.verifyAndDecodeNotification(payload);
                return data?.signedTransactionInfo ? decode(verifier, data) : undefined;
            }, notFromStore);
            return subscription && { subscription };
        },
    };
}
