import { useTranslation } from "react-i18next";
import { Screen } from "@/components/general/screen";
import { LogList } from "@/components/record/log_list";

export default function Logs() {
    const { t } = useTranslation("record");
    return (
        <Screen back="/progress" title={t("logs.title")} scroll={false}>
            <LogList />
        </Screen>
    );
}
