import { useTranslation } from "react-i18next";
import { Screen } from "@/components/general/screen";

export default function Progress() {
    const { t } = useTranslation();
    return <Screen title={t("tabs.progress")} />;
}
