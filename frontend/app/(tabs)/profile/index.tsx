import { useTranslation } from "react-i18next";
import { Screen } from "@/components/general/screen";

export default function Profile() {
    const { t } = useTranslation();
    return <Screen title={t("tabs.profile")} />;
}
