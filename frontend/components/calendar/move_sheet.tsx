import { sessionsTaking } from "@fitness/core/schedule/preview";
import type { ScheduledSession } from "@fitness/core/contract/training";
import { addDays, datesBetween, later, type PlainDate } from "@fitness/core/time/dates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { ChipGroup } from "@/components/general/chip_group";
import { DateField } from "@/components/general/date_field";
import { Sheet } from "@/components/general/sheet";
import { Text } from "@/components/general/text";
import { useRows, useToday } from "@/state/hooks";
import { formatDate } from "@/util/format";
import { plannableField } from "@/components/schedule/plannable";
import { useLastDefined } from "@/components/schedule/use_last_defined";

type Props = {
    /** Open while it has one. */
    session: ScheduledSession | undefined;
    onMove: (session: ScheduledSession, date: PlainDate) => void;
    onClose: () => void;
};

export function MoveSheet({ session: moving, onMove, onClose }: Props) {
    const { t } = useTranslation("calendar");
    const sessions = useRows("sessions");
    const today = useToday();
    const [choice, setChoice] = useState<{ session: ScheduledSession; date: PlainDate }>();
    const session = useLastDefined(moving);
    if (!session) return null;

    const date = choice?.session === session ? choice.date : later(today, addDays(session.date, 1));
    const choose = (day: string) => setChoice({ session, date: day as PlainDate });
    const field = plannableField(date, today);
    const from = later(today, addDays(session.date, -3));
    const nearby = datesBetween(from, addDays(from, 6)).filter((day) => day !== session.date);
    const titles = sessionsTaking(sessions, date).flatMap(({ id, title }) =>
        id === session.id ? [] : title,
    );
    return (
        <Sheet
            open={moving !== undefined}
            onClose={onClose}
            title={t("move.title", { title: session.title })}
            footer={
                <Button
                    label={t("move.save", { date: formatDate(date, "short") })}
                    disabled={field.error !== undefined}
                    onPress={() => {
                        onClose();
                        onMove(session, date);
                    }}
                />
            }
        >
            <ChipGroup
                label={t("move.nearby")}
                options={nearby.slice(0, 6).map((value) => ({
                    value,
                    label: value === today ? t("today") : formatDate(value, "short"),
                }))}
                value={date}
                onChange={choose}
            />
            <DateField label={t("move.date")} value={date} onChange={choose} {...field} />
            {!field.error && (
                <Text color="muted" aria-live="polite">
                    {titles.length > 0 ? t("move.shared", { titles: titles.join(", ") }) : t("move.free")}
                </Text>
            )}
        </Sheet>
    );
}
