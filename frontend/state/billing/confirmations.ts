import { opensApp } from "@fitness/core/access/entitlement";
import type { StoreName } from "@fitness/core/contract/entitlement";
import { createStore } from "zustand/vanilla";
import { isRefused, type ApiError } from "@/api/errors";
import type { StorePurchase } from "@/services/billing/types";
import type { BaseAccount } from "@/state/account";
import { retryDelay } from "@/state/sync";

/** "ended" is a purchase that the server accepted, but whose time is over. */
export type Confirmation = "open" | "ended" | "unconfirmed";

interface Waiting {
    attempt?: Promise<Confirmation>;
    failures: number;
    retryTimer?: ReturnType<typeof setTimeout>;
    retry(): void;
}

/** Takes purchases to our server, again and again until it has judged them and the phone has heard the result. */
export function createConfirmations(account: Pick<BaseAccount, "call" | "sync">) {
    const byReceipt = new Map<string, Waiting>();
    /** `refusal` is that of a later try, which no tap is waiting for. */
    const store = createStore<{ waiting: boolean; refusal?: ApiError }>(() => ({ waiting: false }));
    let stopped = false;

    async function present(storeName: StoreName, purchase: StorePurchase): Promise<Confirmation> {
        const { status } = await account.call("POST /entitlements/verify", {
            store: storeName,
            receipt: purchase.receipt,
        });
        // If this fails the store offers the purchase again, which does no harm.
        if (!purchase.finished) await purchase.finish().catch(console.warn);
        const heard = await account.sync();
        if (!opensApp(status)) return "ended";
        return heard ? "open" : "unconfirmed";
    }

    function forget({ receipt }: StorePurchase, refusal?: ApiError): void {
        byReceipt.delete(receipt);
        store.setState({ waiting: byReceipt.size > 0, refusal });
    }

    async function attempt(storeName: StoreName, purchase: StorePurchase, waiting: Waiting) {
        const confirmation = await present(storeName, purchase).catch((error: unknown) => {
            if (!isRefused(error)) return "unconfirmed" as const;
            forget(purchase, waiting.failures > 0 ? error : undefined);
            throw error;
        });
        waiting.attempt = undefined;
        if (confirmation !== "unconfirmed") forget(purchase);
        else if (!stopped) waiting.retryTimer = setTimeout(waiting.retry, retryDelay(++waiting.failures));
        return confirmation;
    }

    /** Gives the result of one try, and rejects if the server refuses the receipt. */
    function confirm(storeName: StoreName, purchase: StorePurchase): Promise<Confirmation> {
        const waiting: Waiting = byReceipt.get(purchase.receipt) ?? {
            failures: 0,
            retry: () => void confirm(storeName, purchase).catch(() => undefined),
        };
        byReceipt.set(purchase.receipt, waiting);
        store.setState({ waiting: true, refusal: undefined });
        clearTimeout(waiting.retryTimer);
        return (waiting.attempt ??= attempt(storeName, purchase, waiting));
    }

    function stop(): void {
        stopped = true;
        byReceipt.forEach(({ retryTimer }) => clearTimeout(retryTimer));
    }

    return { store, confirm, retryNow: () => byReceipt.forEach(({ retry }) => retry()), stop };
}
