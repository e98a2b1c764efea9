import type { Route } from "@fitness/core/contract/endpoints";
import type { Entitlement } from "@fitness/core/contract/entitlement";
import { currentAccount } from "@/state/current_account";

/** Has the stand-in change her entitlement, as a real store's notice would. */
export async function setLocalEntitlement(
    entitlement: Pick<Entitlement, "status" | "expiresAt" | "willRenew">,
): Promise<void> {
    const account = currentAccount();
    // The stand-in's routes are not in the contract.
    await account.call("PUT /stand-in/entitlement" as Route, entitlement);
    await account.sync();
}
