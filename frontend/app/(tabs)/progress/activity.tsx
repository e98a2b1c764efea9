import { useState } from "react";
import { useTranslation } from "react-i18next";
import { HistoryCard } from "@/components/activity/history_card";
import { SimulatedCard } from "@/components/activity/simulated_card";
import { SourceCard } from "@/components/activity/source_card";
import { StreakCard } from "@/components/activity/streak_card";
import { TodayCard } from "@/components/activity/today_card";
import { Screen } from "@/components/general/screen";
import { SIMULATED } from "@/services/simulated";
import { useAccount, useHasAccess, useToday } from "@/state/hooks";
import { formatDate } from "@/util/format";

export default function Activity() {
    const { t } = useTranslation("activity");
    const account = useAccount();
    const today = useToday();
    const hasAccess = useHasAccess();
    const [refreshing, setRefreshing] = useState(false);

    async function refresh() {
        setRefreshing(true);
        void account.sync();
        await account.healthSync.sync();
        setRefreshing(false);
    }

    return (
        <Screen
            back="/progress"
            title={t("title")}
            subtitle={formatDate(today, "long")}
            onRefresh={refresh}
            refreshing={refreshing}
        >
            <TodayCard />
            {hasAccess && <SourceCard />}
            <StreakCard />
            <HistoryCard />
            {hasAccess && SIMULATED && <SimulatedCard />}
        </Screen>
    );
}
