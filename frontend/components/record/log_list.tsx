import { mergedById } from "@fitness/core/calendar/day";
import type { WorkoutLog } from "@fitness/core/contract/training";
import { byTime, startOfMonth, type PlainDate } from "@fitness/core/time/dates";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { EmptyState } from "@/components/general/empty_state";
import { Loading } from "@/components/general/loading";
import { Rows } from "@/components/general/row";
import { ScreenList } from "@/components/general/screen_list";
import { Text } from "@/components/general/text";
import { useMember, useRows, useUser } from "@/state/hooks";
import { useHorizon } from "@/state/reads/use_history_read";
import { useOlderLogs } from "@/state/reads/use_older_logs";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { LogRow } from "./log_row";

function byMonth(logs: WorkoutLog[]) {
    const months = new Map<PlainDate, WorkoutLog[]>();
    for (const log of logs.sort(byTime(({ date, startedAt }) => date + startedAt)).reverse()) {
        const month = startOfMonth(log.date);
        months.set(month, [...(months.get(month) ?? []), log]);
    }
    return [...months];
}

/** All her workouts, newest first: the recent ones from the phone, and the rest as she scrolls. */
export function LogList() {
    const { t } = useTranslation(["record", "common"]);
    const held = useRows("logs");
    const older = useOlderLogs();
    const mayHaveOlder = useUser().firstDay < useHorizon();
    const hasOutside = useMember((data) => data.totals.outsideDays > 0);
    const months = useMemo(() => byMonth(mergedById(older.logs, held)), [older.logs, held]);

    function footer() {
        if (mayHaveOlder && older.loading) return <Loading />;
        if (mayHaveOlder && older.failed) {
            const retry = { label: t("common:retry"), onPress: older.loadMore };
            return <Banner icon="cloud" message={t("logs.olderNotLoaded")} action={retry} />;
        }
        if (older.canLoadMore)
            return <Button variant="text" label={t("logs.more")} onPress={older.loadMore} />;
        if (months.length > 0) return null;
        return <EmptyState icon="dumbbell" title={t("logs.empty")} message={t("logs.emptyMessage")} />;
    }

    return (
        <ScreenList
            data={months}
            keyExtractor={([month]) => month}
            initialNumToRender={2}
            contentContainerStyle={{ gap: spacing.md }}
            renderItem={({ item: [month, logs] }) => (
                <Card title={formatDate(month, "month")}>
                    <Rows>
                        {logs.map((log) => (
                            <LogRow key={log.id} log={log} when={formatDate(log.date, "short")} />
                        ))}
                    </Rows>
                </Card>
            )}
            onEndReached={() => older.canLoadMore && older.loadMore()}
            ListHeaderComponent={hasOutside ? <Text variant="caption">{t("logs.outside")}</Text> : null}
            ListFooterComponent={footer()}
        />
    );
}
