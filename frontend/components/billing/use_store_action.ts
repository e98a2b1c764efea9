import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { PurchaseOutcome, RestoreOutcome } from "@/state/billing/types";
import { useAccount } from "@/state/hooks";
import { messageOf } from "@/util/failure";

type Name = "purchase" | "restore";
type Outcome = PurchaseOutcome | RestoreOutcome;
type Notice = { message: string; tone: "info" | "danger" };

/** Runs one purchase or restore at a time, and keeps what to tell her of the last. `onDone` follows each. */
export function useStoreAction(onDone?: () => void) {
    const { t } = useTranslation("billing");
    const { waiting, refusal } = useStore(useAccount().confirmations.store);
    const [busy, setBusy] = useState<Name>();
    const [last, setLast] = useState<{ outcome?: Outcome; error?: unknown }>({});

    async function run(name: Name, action: () => Promise<Outcome>) {
        setBusy(name);
        setLast({});
        setLast(
            await action().then(
                (outcome) => ({ outcome }),
                (error: unknown) => ({ error }),
            ),
        );
        setBusy(undefined);
        onDone?.();
    }

    function notice(): Notice | undefined {
        const { outcome, error = refusal } = last;
        if (error) return { message: messageOf(error), tone: "danger" };
        if (!outcome || outcome === "purchased" || outcome === "cancelled") return undefined;
        if (outcome === "unconfirmed" && !waiting) return undefined;
        return { message: t(`outcome.${outcome}`), tone: outcome === "unavailable" ? "danger" : "info" };
    }

    return { busy, run, notice: notice(), outcome: last.outcome, unconfirmed: waiting && !busy };
}

export type StoreAction = ReturnType<typeof useStoreAction>;
