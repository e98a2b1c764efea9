import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Banner } from "@/components/general/banner";
import { useAccount } from "@/state/hooks";

export function SyncBanner() {
    const { t } = useTranslation(["sync", "common"]);
    const account = useAccount();
    const connection = useStore(account.network, (network) => network.connection);
    if (connection === "fine") return null;
    return (
        <Banner
            icon="cloud"
            message={t(connection)}
            action={{ label: t("common:retry"), onPress: account.sync }}
        />
    );
}
