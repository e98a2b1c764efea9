import { seriesOf } from "@fitness/core/body/measures";
import { streakOn } from "@fitness/core/points/streak";
import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/general/row";
import { Screen } from "@/components/general/screen";
import { RowCard } from "@/components/general/row_card";
import { useListing } from "@/components/leaderboard/use_listing";
import { StrongerCard } from "@/components/record/stronger_card";
import { TrainingCard } from "@/components/record/training_card";
import { useMember, useRows, useToday, useWeightUnit } from "@/state/hooks";
import { formatNumber, formatQuantity } from "@/util/format";

export default function Progress() {
    const { t } = useTranslation(["body", "common"]);
    const today = useToday();
    const steps = useMember((data) => data.tables.days[today]?.steps ?? 0);
    const streak = useMember((data) => streakOn(data, today).current);
    const points = useMember((data) => data.totals.points);
    const listing = useListing();
    const unit = useWeightUnit();
    const entries = useRows("bodyEntries");
    const weight = useMemo(() => seriesOf(entries, "weightKg").at(-1), [entries]);
    const photos = useRows("photos").length;
    const badges = useRows("achievements").length;
    return (
        <Screen title={t("common:tabs.progress")}>
            <TrainingCard />
            <StrongerCard />
            <RowCard>
                <Row
                    icon="weight-scale"
                    iconColor="primary"
                    label={t("title")}
                    detail={entries.length === 0 ? t("empty.title") : undefined}
                    value={weight && formatQuantity(weight.value, unit)}
                    onPress={() => router.push("/progress/body")}
                />
                <Row
                    icon="camera"
                    iconColor="primary"
                    label={t("photos.title")}
                    detail={t("photos.private")}
                    value={photos > 0 ? formatNumber(photos) : undefined}
                    onPress={() => router.push("/progress/photos")}
                />
                <Row
                    icon="shoe-prints"
                    iconColor="primary"
                    label={t("hub.activity")}
                    detail={streak > 0 ? t("hub.streak", { count: streak }) : undefined}
                    value={t("hub.steps", { count: steps })}
                    onPress={() => router.push("/progress/activity")}
                />
                <Row
                    icon="star"
                    iconColor="primary"
                    label={t("hub.points")}
                    value={formatNumber(points)}
                    onPress={() => router.push("/progress/points")}
                />
                <Row
                    icon="medal"
                    iconColor="primary"
                    label={t("hub.achievements")}
                    value={t("hub.earned", { count: badges })}
                    onPress={() => router.push("/progress/achievements")}
                />
                <Row
                    icon="ranking-star"
                    iconColor="primary"
                    label={t("hub.leaderboard")}
                    value={t(`hub.${listing}`)}
                    onPress={() => router.push("/progress/leaderboard")}
                />
            </RowCard>
        </Screen>
    );
}
