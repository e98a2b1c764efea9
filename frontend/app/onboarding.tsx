import { useTranslation } from "react-i18next";
import { OnboardingForm } from "@/components/entry/onboarding_form";
import { Button } from "@/components/general/button";
import { Screen } from "@/components/general/screen";
import { signOut } from "@/state/current_account";

export default function Onboarding() {
    const { t } = useTranslation("auth");
    return (
        <Screen title={t("onboarding.title")} subtitle={t("onboarding.subtitle")}>
            <OnboardingForm />
            <Button variant="text" label={t("otherAccount")} onPress={() => signOut()} />
        </Screen>
    );
}
