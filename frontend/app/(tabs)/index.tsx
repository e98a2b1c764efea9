import { useTranslation } from "react-i18next";
import { Screen } from "@/components/general/screen";

export default function Home() {
    const { t } = useTranslation();
    return <Screen title={t("tabs.home")} />;
}
