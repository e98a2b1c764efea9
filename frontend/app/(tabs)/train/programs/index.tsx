import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { PeriodHeader } from "@/components/calendar/period_header";
import { TrainSegments } from "@/components/calendar/train_segments";
import { Screen } from "@/components/general/screen";
import { ProgramList } from "@/components/programs/program_list";

export default function Programs() {
    const { t } = useTranslation("programs");
    return (
        <Screen>
            <TrainSegments
                value="programs"
                onCalendar={(params) => router.dismissTo({ pathname: "/train", params })}
            />
            <PeriodHeader title={t("title")} />
            <ProgramList />
        </Screen>
    );
}
