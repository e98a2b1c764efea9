import { ask } from "@/util/ask";
import { i18n } from "@/locales/i18n";
import type { Account } from "@/state/account";
import { signOut } from "@/state/current_account";
import { heldIn, waitingIn } from "./unsent";

/** Signs her out, after a warning if the server lacks some of her work. Resolves to whether it did. */
export async function confirmSignOut(account: Account): Promise<boolean> {
    const { queue } = account.member.getState();
    const photos = account.photoUploads.store.getState().pending.length;
    const count =
        waitingIn(queue).length + heldIn(queue).filter(({ state }) => state !== "overtaken").length + photos;
    const agreed =
        count === 0 ||
        (await ask({
            title: i18n.t(count === photos ? "sync:signOut.photos" : "sync:signOut.title", { count }),
            message: i18n.t("sync:signOut.message"),
            choices: [{ label: i18n.t("sync:signOut.anyway"), value: true, variant: "danger" }],
            cancel: i18n.t("sync:signOut.stay"),
        }));
    if (agreed) await signOut();
    return Boolean(agreed);
}
