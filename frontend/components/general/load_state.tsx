import { useTranslation } from "react-i18next";
import { messageOf } from "@/util/failure";
import { EmptyState } from "./empty_state";
import { Loading } from "./loading";

type Props = { failedTitle: string; error?: unknown; onRetry: () => void };

/** Stands in for what has not arrived: a spinner, or why it failed and a way to try again. */
export function LoadState({ failedTitle, error, onRetry }: Props) {
    const { t } = useTranslation();
    if (!error) return <Loading />;
    const action = { label: t("retry"), onPress: onRetry };
    return <EmptyState icon="cloud" title={failedTitle} message={messageOf(error)} action={action} />;
}
