import { unitOf } from "@fitness/core/units";
import { Controller, FormProvider, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { RowCard } from "@/components/general/row_card";
import { FormTextField } from "@/components/general/form_text_field";
import { LeaderboardSwitch, UnitsSelect } from "@/components/profile/preference_rows";
import { HeightField, NameFields, StepGoalField, WeekdaysField } from "@/components/profile/profile_fields";
import type { useOnboardingForm } from "./use_onboarding_form";

export function OnboardingForm({
    form,
    unitSystem,
    changeUnits,
    submit,
}: ReturnType<typeof useOnboardingForm>) {
    const { t } = useTranslation(["auth", "common"]);
    const { control } = form;
    const formState = useFormState({ control });

    return (
        <FormProvider {...form}>
            <NameFields />
            <RowCard>
                <Controller
                    control={control}
                    name="leaderboardOptIn"
                    render={({ field }) => (
                        <LeaderboardSwitch value={field.value} onChange={field.onChange} />
                    )}
                />
                <UnitsSelect value={unitSystem} onChange={changeUnits} />
            </RowCard>
            <HeightField system={unitSystem} />
            <FormTextField
                control={control}
                name="startWeightKg"
                keypad="decimal"
                label={t("onboarding.weight", { unit: unitOf("weight", unitSystem).symbol })}
                hint={t("onboarding.weightHint")}
            />
            <StepGoalField />
            <WeekdaysField />
            {formState.errors.root?.message ? (
                <Banner tone="danger" message={formState.errors.root.message} />
            ) : null}
            <Button label={t("common:continue")} busy={formState.isSubmitting} onPress={submit} />
        </FormProvider>
    );
}
