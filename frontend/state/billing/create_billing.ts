import type { Entitlement } from "@fitness/core/contract/entitlement";
import {
    lastKnownEntitlementAt,
    NO_ENTITLEMENT,
    offersTrial,
    opensApp,
} from "@fitness/core/access/entitlement";
import { isRefused } from "@/api/errors";
import type { Account } from "@/state/account";
import { now } from "@/state/clock";
import { onForeground } from "@/util/foreground";
import type { Plan, Storefront, StorePurchase } from "@/services/billing/types";
import { isDown } from "@/state/sync_state";
import type { Billing } from "./types";

const storedIn = (account: Account) => account.member.getState().data?.entitlement ?? NO_ENTITLEMENT;
const entitlementOf = (account: Account) => lastKnownEntitlementAt(storedIn(account), now());

/** What is the same for every store: only our server grants access, and a purchase is finished after it has. */
export function createBilling(store: Storefront, currentAccount: () => Account): Billing {
    async function present(account: Account, purchase: StorePurchase): Promise<Entitlement> {
        const entitlement = await account.call("POST /entitlements/verify", {
            store: store.name,
            receipt: purchase.receipt,
        });
        // If this fails the store offers the purchase again, which does no harm.
        if (!purchase.finished) await purchase.finish().catch(console.warn);
        await account.sync();
        return entitlement;
    }

    async function getPlans(): Promise<Plan[]> {
        const entitlement = storedIn(currentAccount());
        const plans = await store.plans().catch(() => []);
        return plans.map((plan) => ({ ...plan, trial: offersTrial(entitlement, plan.trial) }));
    }

    return {
        getPlans,
        openManage: () => store.openManage(),

        async purchase(planId) {
            const account = currentAccount();
            const plan = (await getPlans()).find(({ id }) => id === planId);
            const bought = plan && (await store.buy(plan, account.userId).catch(() => undefined));
            if (typeof bought !== "object") return bought ?? "unavailable";
            try {
                const { status } = await present(account, bought);
                // A store can answer with an old purchase that was never finished, and charge nothing.
                return opensApp(status) ? "purchased" : "unavailable";
            } catch (error) {
                if (isRefused(error)) throw error;
                // A sync that fails keeps trying, and `watch` presents the purchase when one gets through.
                void account.sync();
                return "unconfirmed";
            }
        },

        async restore() {
            const account = currentAccount();
            const owned = await store.restore().catch(() => "unavailable" as const);
            if (typeof owned === "string") return owned;
            const results = await Promise.allSettled(owned.map((purchase) => present(account, purchase)));
            if (results.some((result) => result.status === "fulfilled" && opensApp(result.value.status))) {
                return "restored";
            }
            const failure = results.find((result) => result.status === "rejected");
            if (failure) throw failure.reason;
            return "nothing";
        },

        async getEntitlement() {
            const account = currentAccount();
            await account.sync();
            return entitlementOf(account);
        },

        onEntitlementChange(listener) {
            const account = currentAccount();
            let last = JSON.stringify(storedIn(account));
            return account.member.subscribe(() => {
                const latest = JSON.stringify(storedIn(account));
                if (latest === last) return;
                last = latest;
                listener(entitlementOf(account));
            });
        },

        watch() {
            const account = currentAccount();
            const complete = (purchase: StorePurchase) => present(account, purchase).catch(() => undefined);
            async function completeUnfinished() {
                const owned = await store.owned().catch(() => []);
                for (const purchase of owned) if (!purchase.finished) await complete(purchase);
            }
            const stops = [
                store.onPurchase(complete),
                onForeground(completeUnfinished),
                account.network.subscribe(({ connection }, before) => {
                    if (connection === "fine" && isDown(before.connection)) void completeUnfinished();
                }),
            ];
            return () => stops.forEach((stop) => stop());
        },
    };
}
