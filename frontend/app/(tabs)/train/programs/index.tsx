import { useTranslation } from "react-i18next";
import { Screen } from "@/components/general/screen";
import { ProgramList } from "@/components/programs/program_list";

export default function Programs() {
    const { t } = useTranslation("programs");
    return (
        <Screen back="/train" title={t("title")} subtitle={t("subtitle")}>
            <ProgramList />
        </Screen>
    );
}
