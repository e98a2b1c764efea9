import { nextBadge } from "@fitness/core/home/next_badge";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { ProgressBar } from "@/components/general/progress_bar";
import { Row } from "@/components/general/row";
import { useContent, useMember, useToday } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { openProgress } from "./links";

export function NextBadgeCard() {
    const { t } = useTranslation("home");
    const data = useMember((all) => all);
    const next = nextBadge(useContent().achievementDefs, data, useToday());
    if (!next) return null;
    const { definition, progress, share } = next;
    return (
        <Card onPress={() => openProgress("achievements")} style={{ paddingTop: spacing.sm, gap: 0 }}>
            <Row
                icon="medal"
                iconColor="primary"
                label={t("next", { title: definition.title })}
                value={t("badge.progress", { value: progress, goal: definition.threshold })}
            />
            <ProgressBar progress={share} label={definition.description} />
        </Card>
    );
}
