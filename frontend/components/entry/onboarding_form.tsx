import { WEIGHT_KG } from "@fitness/core/limits";
import { unitOf, type UnitSystem } from "@fitness/core/units";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { UnreachableError } from "@/api/errors";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { RowCard } from "@/components/general/row_card";
import { FormTextField } from "@/components/general/form_text_field";
import { LeaderboardSwitch, UnitsSelect } from "@/components/profile/preference_rows";
import {
    detailRules,
    HeightField,
    NameFields,
    StepGoalField,
    trainingRules,
    WeekdaysField,
} from "@/components/profile/profile_fields";
import { phone } from "@/state/current_account";
import { useAccount, useUser } from "@/state/hooks";
import { codeOf, messageOf } from "@/util/failure";
import { quantityField } from "@/util/typed_fields";

function formSchema(system: UnitSystem) {
    return z.object({
        ...detailRules(system),
        ...trainingRules(),
        leaderboardOptIn: z.boolean(),
        startWeightKg: quantityField(WEIGHT_KG, unitOf("weight", system)),
    });
}

export function OnboardingForm() {
    const { t } = useTranslation(["auth", "common"]);
    const account = useAccount();
    const user = useUser();
    const [unitSystem, setUnitSystem] = useState(user.unitSystem);
    const form = useForm({
        resolver: zodResolver(formSchema(unitSystem)),
        defaultValues: {
            displayName: user.displayName,
            nickname: "",
            leaderboardOptIn: false,
            heightCm: "",
            startWeightKg: "",
            stepGoal: String(user.stepGoal),
            preferredWeekdays: user.preferredWeekdays,
        },
    });
    const { control, handleSubmit, setError, formState } = form;

    // Not queued: the nickname must be hers before she goes on.
    const submit = handleSubmit(async (values) => {
        try {
            await account.call("PATCH /me", { ...values, unitSystem, timezone: phone.timezone() });
            if (!(await account.sync())) throw new UnreachableError();
        } catch (error) {
            const field = codeOf(error) === "nickname_taken" ? "nickname" : "root";
            setError(field, { message: messageOf(error) }, { shouldFocus: true });
        }
    });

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
                <UnitsSelect value={unitSystem} onChange={setUnitSystem} />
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
