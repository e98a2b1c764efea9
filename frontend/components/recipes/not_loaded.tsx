import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/general/empty_state";
import { Loading } from "@/components/general/loading";
import { messageOf } from "@/util/failure";
import { usePublishedRefresh } from "./published";

/** Stands in for published content of which the phone has no copy yet. */
export function NotLoaded({ error }: { error: unknown }) {
    const { t } = useTranslation(["recipes", "common"]);
    const { refreshing, onRefresh } = usePublishedRefresh();
    if (!error || refreshing) return <Loading />;
    return (
        <EmptyState
            icon="cloud"
            title={t("notLoaded")}
            message={messageOf(error)}
            action={{ label: t("common:retry"), onPress: onRefresh }}
        />
    );
}
