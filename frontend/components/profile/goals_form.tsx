import { ACTIVE_CAL_GOAL, WEEKLY_WORKOUT_GOAL } from "@fitness/core/limits";
import { found } from "@fitness/core/refusal";
import { stepGoalOn } from "@fitness/core/points/goals";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/general/button";
import { FormTextField } from "@/components/general/form_text_field";
import { showFailure } from "@/components/general/show_failure";
import { toast } from "@/components/general/toast";
import { useAccount, useToday, useUser } from "@/state/hooks";
import { countField } from "@/util/typed_fields";
import { useLeaveGuard } from "@/components/general/use_leave_guard";
import { changedSettings } from "./changed_settings";
import { StepGoalField, trainingRules, WeekdaysField } from "./profile_fields";

export function GoalsForm() {
    const { t } = useTranslation(["profile", "common"]);
    const account = useAccount();
    const today = useToday();
    const [opened] = useState(useUser());
    const form = useForm({
        resolver: zodResolver(
            z.object({
                ...trainingRules(),
                activeCalGoal: countField(ACTIVE_CAL_GOAL),
                workoutGoalPerWeek: countField(WEEKLY_WORKOUT_GOAL),
            }),
        ),
        defaultValues: {
            stepGoal: String(opened.stepGoal),
            activeCalGoal: String(opened.activeCalGoal),
            workoutGoalPerWeek: String(opened.workoutGoalPerWeek),
            preferredWeekdays: opened.preferredWeekdays,
        },
    });
    const leave = useLeaveGuard(form.formState.isDirty, "/profile");

    function sayWhenItCounts(stepGoal: number) {
        const steps = stepGoalOn(found(account.member.getState().data, "account").goalHistory, today);
        toast(t(steps < stepGoal ? "goals.stepsTomorrow" : "goals.stepsToday", { steps }));
    }

    const save = form.handleSubmit((values) => {
        const changes = changedSettings(opened, values);
        return account.write("PATCH /me", changes).then(() => {
            if (changes.stepGoal) sayWhenItCounts(changes.stepGoal);
            leave();
        }, showFailure);
    });

    return (
        <FormProvider {...form}>
            <StepGoalField hint={t("goals.stepsHint")} />
            <FormTextField
                control={form.control}
                name="activeCalGoal"
                keypad="number"
                label={t("goals.calories")}
            />
            <FormTextField
                control={form.control}
                name="workoutGoalPerWeek"
                keypad="number"
                label={t("goals.workouts")}
                hint={t("goals.workoutsHint")}
            />
            <WeekdaysField />
            <Button label={t("common:save")} busy={form.formState.isSubmitting} onPress={save} />
        </FormProvider>
    );
}
