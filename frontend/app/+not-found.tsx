import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/general/empty_state";
import { Screen } from "@/components/general/screen";

export default function NotFound() {
    const { t } = useTranslation();
    return (
        <Screen>
            <EmptyState
                icon="compass"
                title={t("notFound.title")}
                message={t("notFound.message")}
                action={{ label: t("notFound.action"), onPress: () => router.replace("/") }}
            />
        </Screen>
    );
}
