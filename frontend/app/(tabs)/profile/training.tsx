import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Screen } from "@/components/general/screen";
import { showFailure } from "@/components/general/show_failure";
import { useLeaveGuard } from "@/components/general/use_leave_guard";
import { changedSettings } from "@/components/profile/changed_settings";
import { StandingSwaps } from "@/components/profile/standing_swaps";
import { answersOf, TrainingQuestions } from "@/components/profile/training_questions";
import { useAccount, useUser } from "@/state/hooks";

export default function Training() {
    const { t } = useTranslation(["profile", "common"]);
    const account = useAccount();
    const [opened] = useState(useUser());
    const [answers, setAnswers] = useState(answersOf(opened));
    const changes = changedSettings(opened, answers);
    const isChanged = Object.keys(changes).length > 0;
    const leave = useLeaveGuard(isChanged, "/profile");
    const save = () => (isChanged ? account.write("PATCH /me", changes).then(leave, showFailure) : leave());
    return (
        <Screen
            title={t("training.title")}
            subtitle={t("training.subtitle")}
            back="/profile"
            footer={<Button label={t("common:save")} onPress={save} />}
        >
            <TrainingQuestions answers={answers} onChange={setAnswers} />
            <StandingSwaps />
        </Screen>
    );
}
