import { lockedAchievements } from "@fitness/core/points/achievement_progress";
import { streakOn } from "@fitness/core/points/streak";
import { useTranslation } from "react-i18next";
import { EarnedBadges, LockedBadges } from "@/components/achievements/badge_cards";
import { EmptyState } from "@/components/general/empty_state";
import { Screen } from "@/components/general/screen";
import { useContent, useMember, useRows, useToday } from "@/state/hooks";

export default function Achievements() {
    const { t } = useTranslation("activity");
    const data = useMember((all) => all);
    const { current } = streakOn(data, useToday());
    const earned = useRows("achievements");
    const locked = lockedAchievements(
        useContent().achievementDefs,
        data.tables.achievements,
        data.totals,
        current,
    );
    const all = earned.length + locked.length;
    return (
        <Screen
            back="/progress"
            title={t("achievements.title")}
            subtitle={t("achievements.summary", { earned: earned.length, all })}
        >
            {all === 0 && (
                <EmptyState
                    icon="medal"
                    title={t("achievements.emptyTitle")}
                    message={t("achievements.emptyMessage")}
                />
            )}
            <LockedBadges title={t("achievements.next")} badges={locked.slice(0, 1)} />
            <EarnedBadges badges={earned} />
            <LockedBadges title={t("achievements.locked")} badges={locked.slice(1)} />
        </Screen>
    );
}
