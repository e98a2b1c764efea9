import { useTranslation } from "react-i18next";
import { Screen } from "@/components/general/screen";
import { DetailsForm } from "@/components/profile/details_form";

export default function Details() {
    const { t } = useTranslation("profile");
    return (
        <Screen title={t("details.title")} back="/profile">
            <DetailsForm />
        </Screen>
    );
}
