import { useTranslation } from "react-i18next";
import { Screen } from "@/components/general/screen";
import { GoalsForm } from "@/components/profile/goals_form";

export default function Goals() {
    const { t } = useTranslation("profile");
    return (
        <Screen title={t("goals.title")} back="/profile">
            <GoalsForm />
        </Screen>
    );
}
