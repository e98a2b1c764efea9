import { useTranslation } from "react-i18next";
import { LoadState } from "@/components/general/load_state";
import { usePublishedRefresh } from "./published";

/** Stands in for published content of which the phone has no copy yet. */
export function NotLoaded({ error }: { error: unknown }) {
    const { t } = useTranslation("recipes");
    const { refreshing, onRefresh } = usePublishedRefresh();
    return <LoadState failedTitle={t("notLoaded")} error={!refreshing && error} onRetry={onRefresh} />;
}
