import {
    lastKnownEntitlementAt,
    NO_ENTITLEMENT,
    offersTrial,
    opensApp,
} from "@fitness/core/access/entitlement";
import type { Account } from "@/state/account";
import { now } from "@/state/clock";
import { onForeground } from "@/util/foreground";
import type { Plan, Storefront, StorePurchase } from "@/services/billing/types";
import { isDown } from "@/state/sync_state";
import type { Confirmation } from "./confirmations";
import type { Billing } from "./types";

const storedIn = (account: Account) => account.member.getState().data?.entitlement ?? NO_ENTITLEMENT;
const entitlementOf = (account: Account) => lastKnownEntitlementAt(storedIn(account), now());
const isActive = (account: Account) => opensApp(entitlementOf(account).status);

/** What is the same for every store: only our server grants access, and a purchase is finished after it has. */
export function createBilling(store: Storefront, currentAccount: () => Account): Billing {
    const confirm = (account: Account, purchase: StorePurchase) =>
        account.confirmations.confirm(store.name, purchase);

    async function getPlans(): Promise<Plan[]> {
        const entitlement = storedIn(currentAccount());
        const plans = await store.plans().catch(() => []);
        return plans.map((plan) => ({ ...plan, trial: offersTrial(entitlement, plan.trial) }));
    }

    return {
        getPlans,
        openManage: () => store.openManage(),

        getObstacle: () => store.obstacle().catch(() => undefined),

        async purchase(planId) {
            const account = currentAccount();
            if (account.confirmations.store.getState().waiting) return "unconfirmed";
            const plan = (await getPlans()).find(({ id }) => id === planId);
            const bought = plan && (await store.buy(plan, account.userId).catch(() => undefined));
            if (typeof bought !== "object") return bought ?? "unavailable";
            // A store can answer with an old purchase that was never finished, and charge nothing.
            const outcomes = { open: "purchased", ended: "unavailable", unconfirmed: "unconfirmed" } as const;
            return outcomes[await confirm(account, bought)];
        },

        async restore() {
            const account = currentAccount();
            const wasActive = isActive(account);
            const owned = await store.restore().catch(() => "unavailable" as const);
            if (typeof owned === "string") return owned;
            const results = await Promise.allSettled(owned.map((purchase) => confirm(account, purchase)));
            const gave = (confirmation: Confirmation) =>
                results.some((result) => result.status === "fulfilled" && result.value === confirmation);
            if (gave("open")) return wasActive ? "alreadyActive" : "restored";
            if (gave("unconfirmed")) return wasActive ? "alreadyActive" : "unconfirmed";
            const refused = results.find((result) => result.status === "rejected");
            if (refused) throw refused.reason;
            // She may have subscribed on another phone, in another store.
            await account.sync();
            if (isActive(account)) return "alreadyActive";
            return (await store.obstacle().catch(() => undefined)) ?? "nothing";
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
            const complete = (purchase: StorePurchase) => confirm(account, purchase).catch(() => undefined);
            async function completeUnfinished() {
                account.confirmations.retryNow();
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
