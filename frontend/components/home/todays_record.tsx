import { byTime } from "@fitness/core/time/dates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/general/row";
import { RowCard } from "@/components/general/row_card";
import { LogRow } from "@/components/record/log_row";
import { useRows, useToday } from "@/state/hooks";
import { useOpenCalendar } from "./links";

/** A row for each workout, run or class that she has done today. */
export function useTodaysRows(): ReactElement[] {
    const { t } = useTranslation(["record", "calendar"]);
    const today = useToday();
    const openCalendar = useOpenCalendar();
    const logs = useRows("logs").filter(({ date }) => date === today);
    const outside = useRows("outsideWorkouts").filter(({ date }) => date === today);
    return [
        ...logs
            .sort(byTime((log) => log.startedAt))
            .map((log) => <LogRow key={log.id} log={log} when={t("log.today")} />),
        ...outside
            .sort(byTime((workout) => workout.createdAt))
            .map(({ id, kind, minutes }) => (
                <Row
                    key={id}
                    icon="person-running"
                    iconColor="primary"
                    label={t(`calendar:outsideKind.${kind}`)}
                    detail={t("log.today")}
                    value={t("log.row", { minutes })}
                    onPress={() => openCalendar({ date: today })}
                />
            )),
    ];
}

export function TodaysRecordCard() {
    const rows = useTodaysRows();
    return rows.length > 0 ? <RowCard>{rows}</RowCard> : null;
}
