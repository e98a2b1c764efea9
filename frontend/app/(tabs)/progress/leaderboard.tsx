import { LEADERBOARD_PERIODS, type LeaderboardPeriod } from "@fitness/core/content_kinds";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { LoadState } from "@/components/general/load_state";
import { RefreshButton } from "@/components/general/refresh_button";
import { Screen } from "@/components/general/screen";
import { Segments } from "@/components/general/segments";
import { Board } from "@/components/leaderboard/board";
import { OwnRank } from "@/components/leaderboard/own_rank";
import { useLeaderboard } from "@/components/leaderboard/use_leaderboard";
import { messageOf } from "@/util/failure";

export default function LeaderboardScreen() {
    const { t } = useTranslation(["leaderboard", "common"]);
    const [period, setPeriod] = useState<LeaderboardPeriod>("weekly");
    const { value: board, error, refreshing, onRefresh } = useLeaderboard(period);
    return (
        <Screen
            title={t("title")}
            back="/progress"
            right={<RefreshButton refreshing={refreshing} onRefresh={onRefresh} />}
            refreshing={refreshing}
            onRefresh={onRefresh}
            footer={board && <OwnRank {...board.me} />}
        >
            <Segments
                label={t("period.label")}
                options={LEADERBOARD_PERIODS.map((value) => ({ value, label: t(`period.${value}`) }))}
                value={period}
                onChange={setPeriod}
            />
            {board && error && (
                <Banner
                    tone="danger"
                    message={t("outdated", { reason: messageOf(error) })}
                    action={{ label: t("common:retry"), onPress: onRefresh }}
                />
            )}
            {board ? (
                <Board {...board} />
            ) : (
                <LoadState failedTitle={t("notLoaded")} error={error} onRetry={onRefresh} />
            )}
        </Screen>
    );
}
