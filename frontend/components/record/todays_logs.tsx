import { byTime } from "@fitness/core/time/dates";
import { useTranslation } from "react-i18next";
import { RowCard } from "@/components/general/row_card";
import { useRows, useToday } from "@/state/hooks";
import { LogRow } from "./log_row";

export function TodaysLogs() {
    const { t } = useTranslation("record");
    const today = useToday();
    const logs = useRows("logs").filter(({ date }) => date === today);
    if (logs.length === 0) return null;
    return (
        <RowCard>
            {logs.sort(byTime((log) => log.startedAt)).map((log) => (
                <LogRow key={log.id} log={log} when={t("log.today")} />
            ))}
        </RowCard>
    );
}
