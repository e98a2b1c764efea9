import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { inDateOrder, isUpcoming } from "@fitness/core/schedule/sessions";
import { daysBetween, type PlainDate } from "@fitness/core/time/dates";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/general/text";
import { i18n } from "@/locales/i18n";
import { useRows, useToday } from "@/state/hooks";
import { formatDate } from "@/util/format";

/** "today", "tomorrow", "Friday" or, from a week away, the date. */
export function describeDayAhead(date: PlainDate, today: PlainDate): string {
    const away = daysBetween(today, date);
    if (away < 2) return i18n.t(away === 0 ? "celebration:today" : "celebration:tomorrow");
    return formatDate(date, away < 7 ? "weekday" : "long");
}

/** What comes after Continue: the recap of a program that she has just finished, or else her next session. */
export function NextSession({ finishedRun }: { finishedRun: ProgramRun | undefined }) {
    const { t } = useTranslation("celebration");
    const today = useToday();
    const [next] = useRows("sessions")
        .filter((session) => isUpcoming(session, today))
        .sort(inDateOrder);
    const line = finishedRun
        ? t("finishedProgram", { title: finishedRun.schedule.programTitle })
        : next && t("next", { title: next.title, day: describeDayAhead(next.date, today) });
    if (!line) return null;
    return (
        <Text variant="caption" center style={{ marginTop: "auto" }}>
            {line}
        </Text>
    );
}
