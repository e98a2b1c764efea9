import { MEASURE_NAMES, MEASURES, unitOfMeasure, type Measure } from "@fitness/core/body/measures";
import { lostByOverwriting } from "@fitness/core/body/overwriting";
import { bodyMetrics, type BodyEntry, type BodyMetrics } from "@fitness/core/contract/body";
import type { PlainDate } from "@fitness/core/time/dates";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { ask } from "@/util/ask";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { FormTextField } from "@/components/general/form_text_field";
import { Screen } from "@/components/general/screen";
import { useAccount, useTable, useToday, useUser } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { messageOf } from "@/util/failure";
import { formatDate } from "@/util/format";
import { quantityField, quantityText, textField } from "@/util/typed_fields";
import { useLeaveGuard } from "@/components/general/use_leave_guard";
import { describeLoss } from "./describe_figures";
import { PastDateField, pastDateProblem } from "./past_date_field";

function byMeasure<Value>(make: (measure: Measure) => Value) {
    return Object.fromEntries(MEASURE_NAMES.map((name) => [name, make(name)])) as Record<Measure, Value>;
}

/** Adds an entry, or edits the one given. Either way it opens with the figures that the day has. */
export function EntryForm(props: { entry?: BodyEntry }) {
    const { t } = useTranslation(["body", "common"]);
    const account = useAccount();
    const entries = useTable("bodyEntries");
    const today = useToday();
    // As they were on opening, so that a sync or a switch of units cannot change what her text means.
    const [{ entry, system }] = useState({ entry: props.entry, system: useUser().unitSystem });
    const [date, setDate] = useState(entry?.date ?? today);
    const [opened, setOpened] = useState(entries[date]);
    const units = byMeasure((measure) => unitOfMeasure(measure, system));
    const textsOf = (metrics: BodyMetrics | undefined) => ({
        ...byMeasure((measure) => quantityText(metrics?.[measure], units[measure])),
        note: metrics?.note ?? "",
    });
    const { control, handleSubmit, getValues, setValue, reset, setError, formState } = useForm({
        resolver: zodResolver(
            z.object({
                ...byMeasure((measure) =>
                    quantityField(MEASURES[measure].range, units[measure], opened?.[measure]),
                ),
                note: textField(bodyMetrics.shape.note.unwrap().unwrap(), t("entry.note")),
            }),
        ),
        defaultValues: textsOf(opened),
    });
    const leave = useLeaveGuard(formState.isDirty, "/progress/body");

    /** What she has typed stays, and the other fields show the new day's figures. */
    function changeDate(next: PlainDate) {
        const [typed, shown] = [getValues(), textsOf(opened)];
        setDate(next);
        setOpened(entries[next]);
        reset(textsOf(entries[next]));
        for (const name of [...MEASURE_NAMES, "note"] as const)
            if (typed[name] && typed[name] !== shown[name])
                setValue(name, typed[name], { shouldDirty: true });
    }

    const confirmOverwrite = (lost: Partial<BodyMetrics>) =>
        ask({
            title: t("entry.overwriteTitle", { date: formatDate(date, "withYear") }),
            message: t("entry.overwriteMessage", { lost: describeLoss(lost, system) }),
            choices: [{ label: t("entry.overwrite"), value: true }],
        });

    const save = handleSubmit(async (metrics) => {
        if (!entry && pastDateProblem(date, today)) return;
        const taken = entries[date];
        const lost = lostByOverwriting(taken, metrics);
        // An edit is meant to change what it showed her, so it asks only about another phone's changes.
        const needsAsking = lost && (!entry || lostByOverwriting(taken, metrics, opened));
        if (needsAsking && !(await confirmOverwrite(lost))) return;
        await account
            .write("PUT /body-entries/:date", {
                ...metrics,
                date,
                overwrite: Boolean(taken),
                replaces: taken,
            })
            .then(leave, (error) => setError("root", { message: messageOf(error) }));
    });

    const failure = formState.errors.root?.message;
    return (
        <Screen
            title={t(entry ? "entry.edit" : "entry.add")}
            subtitle={
                entry ? formatDate(entry.date, "withYear") : t(opened ? "entry.hasEntry" : "entry.hint")
            }
            back="/progress/body"
            footer={
                <>
                    {failure ? <Banner tone="danger" message={failure} /> : null}
                    <Button label={t("common:save")} busy={formState.isSubmitting} onPress={save} />
                </>
            }
        >
            {!entry && <PastDateField value={date} onChange={changeDate} />}
            <View style={styles.figures}>
                {MEASURE_NAMES.map((measure) => (
                    <View key={measure} style={measure === "weightKg" ? styles.whole : styles.half}>
                        <FormTextField
                            control={control}
                            name={measure}
                            keypad="decimal"
                            label={t("entry.figure", {
                                measure: t(`measure.${measure}`),
                                unit: units[measure].symbol,
                            })}
                        />
                    </View>
                ))}
            </View>
            <FormTextField control={control} name="note" label={t("entry.note")} multiline />
        </Screen>
    );
}

const styles = StyleSheet.create({
    figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
    whole: { width: "100%" },
    half: { width: "45%", flexGrow: 1 },
});
