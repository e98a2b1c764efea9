import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/general/empty_state";
import { Loading } from "@/components/general/loading";
import { messageOf } from "@/util/failure";

export function NotLoaded({ error, refresh }: { error?: unknown; refresh: () => void }) {
    const { t } = useTranslation(["admin", "common"]);
    if (!error) return <Loading />;
    const action = { label: t("common:retry"), onPress: refresh };
    return (
        <EmptyState
            icon="plug-circle-xmark"
            title={t("notLoaded")}
            message={messageOf(error)}
            action={action}
        />
    );
}
