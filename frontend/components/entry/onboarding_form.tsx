import { settings } from "@fitness/core/contract/user";
import { HEIGHT_CM, STEP_GOAL, WEIGHT_KG } from "@fitness/core/limits";
import { WEEKDAYS } from "@fitness/core/time/dates";
import { unitOf, type UnitSystem } from "@fitness/core/units";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { UnreachableError } from "@/api/errors";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { FormTextField } from "@/components/general/form_text_field";
import { Select } from "@/components/general/select";
import { SwitchRow } from "@/components/general/switch_row";
import { WeekdayChips } from "@/components/general/weekday_chips";
import { i18n } from "@/locales/i18n";
import { phone } from "@/state/current_account";
import { useAccount, useUser } from "@/state/hooks";
import { codeOf, messageOf } from "@/util/failure";
import { countField, quantityField, textField } from "@/util/typed_fields";

function formSchema(system: UnitSystem) {
    return z.object({
        displayName: textField(settings.shape.displayName, i18n.t("auth:onboarding.name")),
        nickname: textField(settings.shape.nickname, i18n.t("auth:onboarding.nickname")),
        leaderboardOptIn: z.boolean(),
        heightCm: quantityField(HEIGHT_CM, unitOf("length", system)),
        startWeightKg: quantityField(WEIGHT_KG, unitOf("weight", system)),
        stepGoal: countField(STEP_GOAL),
        preferredWeekdays: z.array(z.literal(WEEKDAYS)).min(1, i18n.t("field.noWeekday")),
    });
}

export function OnboardingForm() {
    const { t } = useTranslation(["auth", "common"]);
    const account = useAccount();
    const user = useUser();
    const [unitSystem, setUnitSystem] = useState(user.unitSystem);
    const { control, handleSubmit, setError, formState } = useForm({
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
        <>
            <FormTextField control={control} name="displayName" label={t("onboarding.name")} />
            <FormTextField
                control={control}
                name="nickname"
                label={t("onboarding.nickname")}
                hint={t("onboarding.nicknameHint")}
            />
            <Card>
                <Controller
                    control={control}
                    name="leaderboardOptIn"
                    render={({ field }) => (
                        <SwitchRow
                            label={t("onboarding.listMe")}
                            value={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
                <Select
                    label={t("common:units.label")}
                    value={unitSystem}
                    onChange={setUnitSystem}
                    options={settings.shape.unitSystem.options.map((value) => ({
                        value,
                        label: t(`common:units.${value}`),
                    }))}
                />
            </Card>
            <FormTextField
                control={control}
                name="heightCm"
                keypad="decimal"
                label={t("onboarding.height", { unit: unitOf("length", unitSystem).symbol })}
                hint={t("onboarding.heightHint")}
            />
            <FormTextField
                control={control}
                name="startWeightKg"
                keypad="decimal"
                label={t("onboarding.weight", { unit: unitOf("weight", unitSystem).symbol })}
                hint={t("onboarding.weightHint")}
            />
            <FormTextField
                control={control}
                name="stepGoal"
                keypad="number"
                label={t("onboarding.stepGoal")}
            />
            <Controller
                control={control}
                name="preferredWeekdays"
                render={({ field, fieldState }) => (
                    <WeekdayChips
                        showLabel
                        label={t("onboarding.weekdays")}
                        value={field.value}
                        onChange={field.onChange}
                        error={fieldState.error?.message}
                    />
                )}
            />
            {formState.errors.root?.message ? (
                <Banner tone="danger" message={formState.errors.root.message} />
            ) : null}
            <Button label={t("common:continue")} busy={formState.isSubmitting} onPress={submit} />
        </>
    );
}
