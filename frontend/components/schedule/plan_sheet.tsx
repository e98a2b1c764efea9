import { previewOf } from "@fitness/core/schedule/preview";
import type { ScheduledSession } from "@fitness/core/contract/training";
import type { PlainDate, Weekday } from "@fitness/core/time/dates";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { DateField } from "@/components/general/date_field";
import { Sheet } from "@/components/general/sheet";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { WeekdayChips } from "@/components/general/weekday_chips";
import { useToday } from "@/state/hooks";
import { PlanPreview } from "./plan_preview";
import { plannableField } from "./plannable";

export type Plan = { startDate: PlainDate; weekdays: Weekday[] };

type Props = {
    open: boolean;
    onClose: () => void;
    title: string;
    message?: string;
    saveLabel: string;
    entries: readonly { title: string }[];
    sessionsPerWeek: number;
    /** What else is on her calendar. */
    others: readonly ScheduledSession[];
    defaults: Plan;
    onSave: (plan: Plan, firstDate: PlainDate) => Promise<void>;
    /** Takes the form's place while it waits for an answer. A dialog over a sheet can freeze iOS. */
    question?: { title: string; content: ReactNode };
};

/** Takes a start date and weekdays, and shows what they give as she changes them. */
export function PlanSheet(props: Props) {
    const {
        open,
        onClose,
        title,
        message,
        saveLabel,
        entries,
        sessionsPerWeek,
        others,
        defaults,
        onSave,
        question,
    } = props;
    const { t } = useTranslation(["calendar", "common"]);
    const [chosen, setChosen] = useState<Partial<Plan>>({});
    const [wasOpen, setWasOpen] = useState(open);
    // Frozen from the tap on, or the new sessions would show as sharing their days with themselves.
    const [othersAtSave, setOthersAtSave] = useState<Props["others"]>();
    const [saving, setSaving] = useState(false);
    if (open !== wasOpen) {
        setWasOpen(open);
        if (open) setChosen({});
    }

    const plan = { ...defaults, ...chosen };
    const start = plannableField(plan.startDate, useToday());
    const around = (saving || !open) && othersAtSave ? othersAtSave : others;
    const preview = start.error ? undefined : previewOf(entries, { ...plan, sessionsPerWeek }, around);

    async function save() {
        if (!preview) return;
        setOthersAtSave(others);
        setSaving(true);
        await onSave(plan, preview.firstDate).catch(showFailure);
        setSaving(false);
    }

    const form = (
        <>
            {message ? <Text color="muted">{message}</Text> : null}
            <DateField
                label={t("plan.start")}
                value={plan.startDate}
                onChange={(date) => setChosen({ ...chosen, startDate: date as PlainDate })}
                {...start}
            />
            <WeekdayChips
                label={t("plan.weekdays")}
                value={plan.weekdays}
                onChange={(weekdays) => setChosen({ ...chosen, weekdays })}
                error={plan.weekdays.length === 0 ? t("common:field.noWeekday") : undefined}
            />
            {preview && <PlanPreview preview={preview} perWeek={sessionsPerWeek} />}
        </>
    );
    return (
        <Sheet
            open={open}
            onClose={onClose}
            title={question?.title ?? title}
            footer={
                !question && <Button label={saveLabel} disabled={!preview} busy={saving} onPress={save} />
            }
        >
            {question?.content ?? form}
        </Sheet>
    );
}
