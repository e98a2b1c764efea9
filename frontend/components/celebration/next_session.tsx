import { inDateOrder, isUpcoming } from "@fitness/core/schedule/sessions";
import { daysBetween } from "@fitness/core/time/dates";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/general/text";
import { useRows, useToday } from "@/state/hooks";
import { formatDate } from "@/util/format";

export function NextSession() {
    const { t } = useTranslation("celebration");
    const today = useToday();
    const [next] = useRows("sessions")
        .filter((session) => isUpcoming(session, today))
        .sort(inDateOrder);
    if (!next) return null;
    const away = daysBetween(today, next.date);
    const day =
        away < 2
            ? t(away === 0 ? "today" : "tomorrow")
            : formatDate(next.date, away < 7 ? "weekday" : "long");
    return (
        <Text variant="caption" center style={{ marginTop: "auto" }}>
            {t("next", { title: next.title, day })}
        </Text>
    );
}
