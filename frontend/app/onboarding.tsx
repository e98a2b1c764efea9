import { useState } from "react";
import { useTranslation } from "react-i18next";
import { OnboardingForm } from "@/components/entry/onboarding_form";
import { TrainingStep } from "@/components/entry/training_step";
import { useOnboardingForm } from "@/components/entry/use_onboarding_form";
import { Button } from "@/components/general/button";
import { Screen } from "@/components/general/screen";
import { answersOf } from "@/components/profile/training_questions";
import { signOut } from "@/state/current_account";
import { useUser } from "@/state/hooks";

/** It holds what she has entered on both steps, so that going back loses nothing. */
export default function Onboarding() {
    const { t } = useTranslation("auth");
    const user = useUser();
    const [beganOnDetails] = useState(user.nickname === null);
    // Only Continue moves her on. A sync that gets through late must not take the form from under her.
    const [onDetails, setOnDetails] = useState(beganOnDetails);
    const details = useOnboardingForm(() => setOnDetails(false));
    const [answers, setAnswers] = useState(answersOf(user));

    if (!onDetails) {
        const onBack = beganOnDetails ? () => setOnDetails(true) : undefined;
        return <TrainingStep answers={answers} onChange={setAnswers} onBack={onBack} />;
    }
    return (
        <Screen title={t("onboarding.title")} subtitle={t("onboarding.subtitle")}>
            <OnboardingForm {...details} />
            <Button variant="text" label={t("otherAccount")} onPress={() => signOut()} />
        </Screen>
    );
}
