import { LEADERBOARD_PERIODS, type LeaderboardPeriod } from "@fitness/core/rules/leaderboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/general/empty_state";
import { IconButton } from "@/components/general/icon_button";
import { Loading } from "@/components/general/loading";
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
            right={
                <IconButton
                    icon="rotate-right"
                    label={t("refresh")}
                    disabled={refreshing}
                    onPress={onRefresh}
                />
            }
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
            {board ? (
                <Board {...board} />
            ) : error ? (
                <EmptyState
                    icon="cloud"
                    title={t("notLoaded")}
                    message={messageOf(error)}
                    action={{ label: t("common:retry"), onPress: onRefresh }}
                />
            ) : (
                <Loading />
            )}
        </Screen>
    );
}
