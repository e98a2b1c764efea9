import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { EmptyState } from "@/components/general/empty_state";
import { Loading } from "@/components/general/loading";
import { useAccount } from "@/state/hooks";

/** Stands in for workouts that the phone had no room for, while `useWholeCatalogue` fetches them. */
export function WorkoutsNotFetched() {
    const { t } = useTranslation(["programs", "common"]);
    const account = useAccount();
    const fetching = useStore(account.network, ({ phase }) => phase === "running");
    if (fetching) return <Loading />;
    return (
        <EmptyState
            icon="cloud"
            title={t("needsConnection.title")}
            message={t("needsConnection.message")}
            action={{ label: t("common:retry"), onPress: account.sync }}
        />
    );
}
