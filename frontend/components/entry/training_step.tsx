import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Screen } from "@/components/general/screen";
import { showFailure } from "@/components/general/show_failure";
import { TrainingQuestions, type Answers } from "@/components/profile/training_questions";
import { useAccount } from "@/state/hooks";

type Props = { answers: Answers; onChange: (answers: Answers) => void; onBack?: () => void };

export function TrainingStep({ answers, onChange, onBack }: Props) {
    const { t } = useTranslation(["auth", "profile"]);
    const account = useAccount();
    const goOn = () => account.firstSteps.goTo("health");
    return (
        <Screen
            title={t("profile:training.title")}
            subtitle={t("onboarding.trainingSubtitle")}
            back={onBack}
            right={<Button variant="text" label={t("onboarding.skip")} onPress={goOn} />}
            footer={
                <Button
                    label={t("onboarding.seePlan")}
                    onPress={() => account.write("PATCH /me", answers).then(goOn, showFailure)}
                />
            }
        >
            <TrainingQuestions answers={answers} onChange={onChange} />
        </Screen>
    );
}
