import { daysBetween, type PlainDate } from "@fitness/core/time/dates";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { z } from "zod";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { FormTextField } from "@/components/general/form_text_field";
import { Select } from "@/components/general/select";
import { toast } from "@/components/general/toast";
import { useToday } from "@/state/hooks";
import { messageOf } from "@/util/failure";
import { formatDate } from "@/util/format";
import { countField } from "@/util/typed_fields";

type Props = {
    /** Names its strings. */
    kind: "entry" | "simulated";
    /** The days to choose from, newest first. */
    dates: PlainDate[];
    /** The day that it opens on, if not today. */
    opensOn?: PlainDate;
    /** Why steps cannot be saved for a day, if they cannot. */
    problemWith?: (date: PlainDate) => string | undefined;
    max: number;
    save: (date: PlainDate, steps: number) => Promise<unknown>;
};

export function StepsForm({ kind, dates, opensOn, problemWith, max, save }: Props) {
    const { t } = useTranslation("activity");
    const today = useToday();
    // Only she changes it: not midnight, and not a sync.
    const [date, setDate] = useState(opensOn ?? today);
    const problem = problemWith?.(date);
    const { control, handleSubmit, reset, setError } = useForm({
        resolver: zodResolver(z.object({ steps: countField({ min: 0, max }) })),
        defaultValues: { steps: "" },
    });
    const nameOf = (day: PlainDate) =>
        [t("entry.today"), t("entry.yesterday")][daysBetween(day, today)] ?? formatDate(day, "short");

    const submit = handleSubmit(async ({ steps }) => {
        if (problem) return;
        try {
            await save(date, steps);
        } catch (error) {
            return setError("steps", { message: messageOf(error) });
        }
        reset();
        Keyboard.dismiss();
        toast(t(`${kind}.saved`, { steps, date: formatDate(date, "short") }));
    });

    return (
        <>
            <Select
                label={t(`${kind}.day`)}
                options={dates.map((value) => ({ value, label: nameOf(value) }))}
                value={date}
                onChange={setDate}
            />
            {/* The form can open on such a day, before she has done anything wrong. */}
            {problem && <Banner message={problem} />}
            <FormTextField
                control={control}
                name="steps"
                keypad="number"
                label={t(`${kind}.steps`)}
                hint={t(`${kind}.hint`)}
                onSubmitEditing={submit}
            />
            <Button
                variant={kind === "entry" ? "primary" : "outline"}
                label={t(`${kind}.save`)}
                disabled={Boolean(problem)}
                onPress={submit}
            />
        </>
    );
}
