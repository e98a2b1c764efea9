import { useTranslation } from "react-i18next";
import { Screen } from "@/components/general/screen";
import { NextBadgeCard } from "@/components/home/next_badge_card";
import { ProgramNews } from "@/components/home/program_news";
import { StepsCard } from "@/components/home/steps_card";
import { TrainingToday } from "@/components/home/training_today";
import { WeekCard } from "@/components/home/week_card";
import { TodaysLogs } from "@/components/record/todays_logs";
import { ResumeCard } from "@/components/workout/resume_card";
import { useToday } from "@/state/hooks";
import { formatDate } from "@/util/format";

export default function Home() {
    const { t } = useTranslation("home");
    return (
        <Screen title={t("title")} subtitle={formatDate(useToday(), "long")}>
            <ResumeCard />
            <ProgramNews />
            <TrainingToday />
            <TodaysLogs />
            <StepsCard />
            <WeekCard />
            <NextBadgeCard />
        </Screen>
    );
}
