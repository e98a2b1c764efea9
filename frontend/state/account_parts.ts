import { healthStore } from "@/services/health";
import type { BaseAccount, Phone } from "./account";
import { createConfirmations } from "./billing/confirmations";
import { createFirstSteps } from "./first_steps";
import { createHealthSync } from "./health_sync";
import { createHomeNotes } from "./home_notes";
import { createPhotoUploads } from "./photo_uploads";
import { createPlayerStore } from "./player_store";
import { createReads } from "./reads/create_reads";

/** Adds the parts that the app's screens use. Each is made once, and goes when the account does. */
export function withParts(account: BaseAccount, phone: Phone) {
    let open = true;
    const { close } = account;
    const confirmations = createConfirmations(account);
    return Object.assign(account, {
        confirmations,
        player: createPlayerStore(account, phone),
        photoUploads: createPhotoUploads(account, phone, () => open),
        healthSync: createHealthSync(account, healthStore, phone),
        reads: createReads(account),
        homeNotes: createHomeNotes(account.storage),
        firstSteps: createFirstSteps(account.storage),
        close(): void {
            open = false;
            confirmations.stop();
            close();
        },
    });
}
