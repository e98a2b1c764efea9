import { found } from "@fitness/core/refusal";
import { zoneName } from "@fitness/core/time/zones";
import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getCalendars } from "expo-localization";
import { create } from "zustand";
import { API_URL } from "@/api/address";
import { createTransport } from "@/api/transport";
import { createSession } from "@/auth/session";
import { vault } from "@/auth/vault";
import { privateFiles } from "@/services/private_files";
import { crashReports } from "@/services/crash_reports";
import { openAccount, type Account, type Phone } from "./account";
import { withParts } from "./account_parts";
import { followClock, phoneNow } from "./clock";
import { eraseDeletedAccounts } from "./deleted_accounts";
import { eraseOrphanedPhotos } from "./orphaned_photos";
import { forgetSentCode } from "./sent_code";

export const phone: Phone = {
    keyValueStore: AsyncStorage,
    now: phoneNow,
    uptimeMs: () => performance.now(),
    newId: randomUUID,
    timezone: () => zoneName(getCalendars()[0].timeZone ?? ""),
    appVersion: Constants.expoConfig?.version,
    onSyncFailure: crashReports.syncFailed,
    onUnreadableWork: crashReports.workUnreadable,
};

/** For calls that need no sign-in. */
export const publicCall = createTransport({ baseURL: API_URL });
export const session = createSession(publicCall, vault);

/** `account` is undefined until the stored sign-in has been read, and null when there is none. */
export const useCurrentAccount = create<{ account: Account | null | undefined }>(() => ({
    account: undefined,
}));

/** However her sign-in ended, the copies of her data go with it. Her unsent work waits for her. */
async function dropCache({ userId, storage }: Account): Promise<void> {
    await Promise.all([storage.erase("cache"), privateFiles.folder(userId, "cache").erase()]);
}

session.store.subscribe(({ userId }) => {
    const { account } = useCurrentAccount.getState();
    if (account?.userId === userId) return;
    account?.close();
    if (account) dropCache(account).catch(console.warn);
    if (userId) forgetSentCode();
    const opened = userId ? withParts(openAccount(userId, session.callsFor(userId), phone), phone) : null;
    followClock(opened?.clock);
    useCurrentAccount.setState({ account: opened });
    eraseDeletedAccounts(publicCall, { store: AsyncStorage, files: privateFiles }, userId).catch(
        console.warn,
    );
    eraseOrphanedPhotos(AsyncStorage, privateFiles).catch(console.warn);
});

/** For event handlers and services. Components read through the hooks in `hooks.ts`. */
export function currentAccount(): Account {
    return found(useCurrentAccount.getState().account, "account");
}

/** Pass the account when its sign-in may have ended already, as it can once she has deleted it. */
export async function signOut(
    erase: "cache" | "everything" = "cache",
    { userId, storage } = currentAccount(),
): Promise<void> {
    await session.signOut();
    await storage.erase(erase);
    if (erase === "everything") await privateFiles.folder(userId, "work").erase();
}
