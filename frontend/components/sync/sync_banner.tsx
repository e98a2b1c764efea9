import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "@/components/general/banner";
import { useAccount, useMemberState } from "@/state/hooks";
import { HELD_STATES, heldIn, waitingIn } from "./unsent";

/** A send that is over sooner than this moves nothing on the screen. */
const PATIENCE_MS = 4_000;

export function SyncBanner() {
    return (
        <>
            <ConnectionBanner />
            <HeldBanner />
        </>
    );
}

/** Whether `condition` has held for some time without a break. */
function useHasLasted(condition: boolean): boolean {
    const [lasted, setLasted] = useState(false);
    if (lasted && !condition) setLasted(false);
    useEffect(() => {
        if (!condition) return;
        const timer = setTimeout(() => setLasted(true), PATIENCE_MS);
        return () => clearTimeout(timer);
    }, [condition]);
    return lasted && condition;
}

export function ConnectionBanner() {
    const { t } = useTranslation(["sync", "common"]);
    const account = useAccount();
    const connection = useStore(account.network, (network) => network.connection);
    const updateRequired = useStore(account.network, (network) => network.updateRequired);
    const count = useMemberState(({ queue }) => waitingIn(queue).length);
    const isBehind = useHasLasted(count > 0);
    const [trying, setTrying] = useState(false);

    async function retry() {
        setTrying(true);
        await account.sync();
        setTrying(false);
    }

    const waiting = t("waiting", { count });
    if (updateRequired)
        return (
            <Banner icon="download" message={`${t("update.notice")} ${count > 0 ? waiting : t("carryOn")}`} />
        );
    if (connection === "fine") return isBehind && <Banner icon="cloud-arrow-up" message={waiting} />;
    return (
        <Banner
            icon="cloud"
            message={`${t(connection === "failing" ? "common:failure.serverBrief" : connection)} ${count > 0 ? waiting : t("carryOn")}`}
            action={{ label: t(trying ? "trying" : "common:retry"), onPress: retry }}
        />
    );
}

/** Names the most pressing kind of held write. */
function HeldBanner() {
    const { t } = useTranslation("sync");
    const held = heldIn(useMemberState(({ queue }) => queue));
    const state = HELD_STATES.find((kind) => held.some((write) => write.state === kind));
    if (!state) return null;
    return (
        <Banner
            tone={state === "refused" ? "danger" : "info"}
            message={t(`notice.${state}`, { count: held.filter((write) => write.state === state).length })}
            action={{ label: t("review"), onPress: () => router.push("/sync") }}
        />
    );
}
