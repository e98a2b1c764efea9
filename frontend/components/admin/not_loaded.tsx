import { useTranslation } from "react-i18next";
import { LoadState } from "@/components/general/load_state";

export function NotLoaded({ error, refresh }: { error?: unknown; refresh: () => void }) {
    const { t } = useTranslation("admin");
    return <LoadState failedTitle={t("notLoaded")} error={error} onRetry={refresh} />;
}
