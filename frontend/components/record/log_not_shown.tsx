import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/general/empty_state";
import { LoadState } from "@/components/general/load_state";
import { Screen } from "@/components/general/screen";
import type { useLog } from "./use_log";

type Props = Pick<ReturnType<typeof useLog>, "isGone" | "error" | "refresh"> & { failedTitle: string };

export function LogNotShown({ isGone, error, refresh, failedTitle }: Props) {
    const { t } = useTranslation("record");
    return (
        <Screen back="/logs">
            {isGone ? (
                <EmptyState icon="dumbbell" title={t("log.gone")} message={t("log.goneMessage")} />
            ) : (
                <LoadState failedTitle={failedTitle} error={error} onRetry={refresh} />
            )}
        </Screen>
    );
}
