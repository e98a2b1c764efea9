import { useTranslation } from "react-i18next";
import { ask } from "@/components/general/ask";
import { Button } from "@/components/general/button";
import { confirmSignOut } from "@/components/sync/confirm_sign_out";
import { useAccount } from "@/state/hooks";
import { photoUploadsOf } from "@/state/photo_uploads";
import { showFailure } from "@/util/failure";

export function SignOutButton() {
    const { t } = useTranslation(["profile", "sync"]);
    const account = useAccount();

    async function signOut() {
        const count = photoUploadsOf(account).store.getState().pending.length;
        const goOn =
            count === 0 ||
            (await ask({
                title: t("unsentPhotos.title", { count }),
                message: t("unsentPhotos.message", { count }),
                choices: [{ label: t("sync:signOut.anyway"), value: true, variant: "danger" }],
                cancel: t("sync:signOut.stay"),
            }));
        if (goOn) await confirmSignOut(account).catch(showFailure);
    }

    return <Button variant="outline" label={t("signOut")} onPress={signOut} />;
}
