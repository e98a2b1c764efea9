import { useTranslation } from "react-i18next";
import { Screen } from "@/components/general/screen";
import { NextBadgeCard } from "@/components/home/next_badge_card";
import { StepsCard } from "@/components/home/steps_card";
import { TrainingToday } from "@/components/home/training_today";
import { TrialCard } from "@/components/home/trial_card";
import { WeekCard } from "@/components/home/week_card";
import { useMember, useToday } from "@/state/hooks";
import { formatDate } from "@/util/format";

export default function Home() {
    const { t } = useTranslation("home");
    const name = useMember((data) => data.user.displayName.split(/\s/)[0]);
    return (
        <Screen
            title={name ? t("hello", { name }) : t("helloNoName")}
            subtitle={formatDate(useToday(), "long")}
        >
            <TrainingToday />
            <TrialCard />
            <WeekCard />
            <StepsCard />
            <NextBadgeCard />
        </Screen>
    );
}
