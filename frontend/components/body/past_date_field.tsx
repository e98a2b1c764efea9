import { plainDate } from "@fitness/core/contract/fields";
import type { PlainDate } from "@fitness/core/time/dates";
import { useTranslation } from "react-i18next";
import { DateField } from "@/components/general/date_field";
import { RowCard } from "@/components/general/row_card";
import { i18n } from "@/locales/i18n";
import { useToday } from "@/state/hooks";

/** A browser lets any date be typed. */
export function pastDateProblem(date: PlainDate, today: PlainDate): string | undefined {
    return date <= today && plainDate.safeParse(date).success ? undefined : i18n.t("body:entry.badDate");
}

export function PastDateField({
    value,
    onChange,
}: {
    value: PlainDate;
    onChange: (date: PlainDate) => void;
}) {
    const { t } = useTranslation("body");
    const today = useToday();
    return (
        <RowCard>
            <DateField
                label={t("entry.date")}
                value={value}
                max={today}
                error={pastDateProblem(value, today)}
                onChange={(date) => onChange(date as PlainDate)}
            />
        </RowCard>
    );
}
