import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { PurchaseOutcome, RestoreOutcome } from "@/state/billing/types";
import { messageOf } from "@/util/failure";

type Name = "purchase" | "restore";
type Notice = { message: string; tone: "info" | "danger" };

/** Runs one purchase or restore at a time, and keeps what to tell her of the last. */
export function useStoreAction() {
    const { t } = useTranslation("billing");
    const [busy, setBusy] = useState<Name>();
    const [notice, setNotice] = useState<Notice>();

    async function run(name: Name, action: () => Promise<PurchaseOutcome | RestoreOutcome>) {
        setBusy(name);
        setNotice(undefined);
        try {
            const outcome = await action();
            if (outcome === "purchased" || outcome === "cancelled") return;
            setNotice({
                message: t(`outcome.${outcome}`),
                tone: outcome === "unavailable" ? "danger" : "info",
            });
        } catch (error) {
            setNotice({ message: messageOf(error), tone: "danger" });
        } finally {
            setBusy(undefined);
        }
    }

    return { busy, notice, run };
}

export type StoreAction = ReturnType<typeof useStoreAction>;
