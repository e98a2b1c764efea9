import type { ScheduledSession } from "@fitness/core/contract/training";
import type { PlainDate } from "@fitness/core/time/dates";
import { useTranslation } from "react-i18next";
import { describeDayAhead } from "@/components/celebration/next_session";
import { Row } from "@/components/general/row";
import { i18n } from "@/locales/i18n";
import { formatDate } from "@/util/format";
import { useOpenCalendar } from "./links";

export function describeNext(next: ScheduledSession | undefined, today: PlainDate): string | undefined {
    return next && i18n.t("home:nextWorkout", { day: describeDayAhead(next.date, today) });
}

export function StillOpenRow({ session: { title, date } }: { session: ScheduledSession }) {
    const { t } = useTranslation("home");
    const openCalendar = useOpenCalendar();
    return (
        <Row
            icon="calendar-day"
            iconColor="primary"
            label={t("stillOpen", { title })}
            detail={formatDate(date, "long")}
            onPress={() => openCalendar({ date })}
        />
    );
}
