import { useTranslation } from "react-i18next";
import { IconButton } from "./icon_button";

/** For a screen's header, since a browser cannot pull to refresh. */
export function RefreshButton({ refreshing, onRefresh }: { refreshing: boolean; onRefresh: () => void }) {
    const { t } = useTranslation();
    return <IconButton icon="rotate-right" label={t("refresh")} disabled={refreshing} onPress={onRefresh} />;
}
