import { FEELINGS } from "@fitness/core/content_kinds";
import type { PerformedSet } from "@fitness/core/contract/training";
import { doubtfulCorrections, type LoggedExercise } from "@fitness/core/training/log_detail";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useFieldArray, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { ChipGroup } from "@/components/general/chip_group";
import { FormTextField } from "@/components/general/form_text_field";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { useLeaveGuard } from "@/components/general/use_leave_guard";
import { useAccount, useRows, useToday, useWeightUnit } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { ask } from "@/util/ask";
import { messageOf } from "@/util/failure";
import { formatQuantity } from "@/util/format";
import { AddExercise } from "./add_exercise";
import { allSets, correctionOf, logFormSchema, typedExercise, typedLog } from "./log_form_values";
import { SetFields } from "./set_fields";
import { changeLog, type LogDetail } from "./use_log";
import { describeDay } from "./words";

/** `detail` must stay as it was on opening, so that a sync cannot change what her text means. */
export function LogForm({ detail }: { detail: LogDetail }) {
    const { t } = useTranslation(["record", "common"]);
    const { log, exercises, isOlder } = detail;
    const account = useAccount();
    const entries = useRows("exerciseLogs");
    const today = useToday();
    const [unit] = useState(useWeightUnit());
    const form = useForm({
        resolver: zodResolver(logFormSchema(unit)),
        defaultValues: typedLog(detail, unit),
    });
    const { control, formState } = form;
    const { field: feeling } = useController({ control, name: "feeling" });
    const { append } = useFieldArray({ control, name: "exercises" });
    const [shown, setShown] = useState(exercises ?? []);
    const leave = useLeaveGuard(formState.isDirty, { pathname: "/logs/[id]", params: { id: log.id } });

    function addExercise(exercise: LoggedExercise) {
        append(typedExercise(exercise, unit), { shouldFocus: false });
        setShown([...shown, exercise]);
    }

    async function confirmWeights(sets: PerformedSet[]): Promise<boolean> {
        for (const set of doubtfulCorrections(log.id, allSets(exercises), sets, entries)) {
            const name = shown.find(({ exerciseId }) => exerciseId === set.exerciseId)?.name;
            const isRight = await ask({
                title: t("edit.doubtTitle", { weight: formatQuantity(set.weightKg ?? 0, unit) }),
                message: t("edit.doubtMessage", { name }),
                choices: [{ label: t("edit.doubtYes"), value: true }],
                cancel: t("edit.doubtNo"),
            });
            if (!isRight) return false;
        }
        return true;
    }

    const save = form.handleSubmit(async (parsed) => {
        const correction = correctionOf(detail, parsed);
        if (Object.keys(correction).length === 0) return leave();
        if (!(await confirmWeights(correction.sets ?? []))) return;
        await changeLog(account, "PATCH /logs/:id", { id: log.id, ...correction }).then(leave, (error) =>
            form.setError("root", { message: messageOf(error) }),
        );
    });

    const { root, ...fieldErrors } = formState.errors;
    const failure = Object.keys(fieldErrors).length > 0 ? t("edit.invalid") : root?.message;
    return (
        <Screen
            back={{ pathname: "/logs/[id]", params: { id: log.id } }}
            title={t("edit.title")}
            subtitle={`${log.title} · ${describeDay(log.date, today)}`}
            footer={
                <>
                    {failure ? <Banner tone="danger" message={failure} /> : null}
                    <Button label={t("common:save")} busy={formState.isSubmitting} onPress={save} />
                </>
            }
        >
            {isOlder && <Banner icon="cloud" message={t("log.olderNeedsConnection")} />}
            {!exercises && <Banner icon="cloud" message={t("log.setsUnknown")} />}
            {shown.map((exercise, place) => (
                <SetFields key={place} form={form} exercise={exercise} place={place} unit={unit} />
            ))}
            {exercises && <AddExercise workoutId={log.workoutId} logged={shown} onAdd={addExercise} />}
            <Card style={{ gap: spacing.md }}>
                <FormTextField control={control} name="minutes" keypad="number" label={t("edit.minutes")} />
                <ChipGroup
                    showLabel
                    layout="fill"
                    label={t("feeling.label")}
                    options={FEELINGS.map((value) => ({ value, label: t(`feeling.${value}`) }))}
                    value={feeling.value}
                    // Tapping the chosen one again takes it back.
                    onChange={(value) => feeling.onChange(value === feeling.value ? null : value)}
                />
                <FormTextField control={control} name="note" label={t("edit.note")} multiline />
            </Card>
            <Text variant="caption">{t("edit.keeps")}</Text>
        </Screen>
    );
}
