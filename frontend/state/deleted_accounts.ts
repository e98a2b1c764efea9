import type { Call } from "@/api/transport";
import type { PrivateFiles } from "@/services/private_files/types";
import { createAccountStorage, storedAccountIds } from "./storage";
import type { KeyValueStore } from "./stored/key_value_store";

/**
 * Unsent work outlasts a sign-in, so the server is asked about each signed-out account that has left any.
 * Only its word that the account was deleted erases it. Without an answer, the next launch asks again.
 */
export async function eraseDeletedAccounts(
    call: Call,
    { store, files }: { store: KeyValueStore; files: PrivateFiles },
    signedInId: string | null,
): Promise<void> {
    for (const userId of await storedAccountIds(store)) {
        if (userId === signedInId) continue;
        const reply = await call("POST /auth/was-deleted", { userId }).catch(() => undefined);
        if (!reply?.deleted) continue;
        // Files first: after a kill, the keys that are left lead back here.
        await Promise.all([files.folder(userId, "work").erase(), files.folder(userId, "cache").erase()]);
        await createAccountStorage(store, userId).erase("everything");
    }
}
