import type { Account } from "@/state/account";
import { phone } from "@/state/current_account";
import { SIMULATED } from "../simulated";
import { createHealthSync, type HealthSync } from "./health_sync";
import { platformStore } from "./platform_store";
import { simulatedStore } from "./simulated_store";

export const healthStore = SIMULATED ? simulatedStore : platformStore;

const syncs = new WeakMap<Account, HealthSync>();

export function healthSyncOf(account: Account): HealthSync {
    const sync = syncs.get(account) ?? createHealthSync(account, healthStore, phone);
    syncs.set(account, sync);
    return sync;
}
