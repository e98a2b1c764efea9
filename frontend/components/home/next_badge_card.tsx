import { nextAchievement } from "@fitness/core/points/achievement_progress";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { ProgressBar } from "@/components/general/progress_bar";
import { Row } from "@/components/general/row";
import { useContent, useMember, useTable } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { openProgress } from "./links";
import { useStreak } from "./use_streak";

export function NextBadgeCard() {
    const { t } = useTranslation("home");
    const { achievementDefs } = useContent();
    const totals = useMember((data) => data.totals);
    const next = nextAchievement(achievementDefs, useTable("achievements"), totals, useStreak().current);
    if (achievementDefs.length === 0) return null;
    return (
        <Card onPress={() => openProgress("achievements")} style={{ paddingTop: spacing.sm, gap: 0 }}>
            <Row
                icon="medal"
                label={next ? t("next", { title: next.definition.title }) : t("badge.allEarned")}
                value={next && t("badge.progress", { value: next.progress, goal: next.definition.threshold })}
            />
            <ProgressBar
                progress={next?.share ?? 1}
                label={next?.definition.description ?? t("badge.allEarned")}
            />
        </Card>
    );
}
