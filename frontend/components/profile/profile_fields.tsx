import { settings } from "@fitness/core/contract/user";
import { STEP_GOAL } from "@fitness/core/limits";
import { WEEKDAYS, type Weekday } from "@fitness/core/time/dates";
import type { UnitSystem } from "@fitness/core/units";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormTextField } from "@/components/general/form_text_field";
import { WeekdayChips } from "@/components/general/weekday_chips";
import { i18n } from "@/locales/i18n";
import { countField, textField } from "@/util/typed_fields";
import { heightField } from "./height_field";

// The fields that Onboarding and Profile share, and their rules. Each needs a FormProvider above it.

export function detailRules(system: UnitSystem, storedHeightCm?: number | null) {
    return {
        displayName: textField(settings.shape.displayName, i18n.t("profile:details.name")),
        nickname: textField(settings.shape.nickname, i18n.t("profile:details.nickname")),
        heightCm: heightField(system, storedHeightCm),
    };
}

export function trainingRules() {
    return {
        stepGoal: countField(STEP_GOAL),
        preferredWeekdays: z.array(z.literal(WEEKDAYS)).min(1, i18n.t("field.noWeekday")),
    };
}

export function NameFields() {
    const { t } = useTranslation("profile");
    const { control } = useFormContext();
    return (
        <>
            <FormTextField control={control} name="displayName" label={t("details.name")} />
            <FormTextField
                control={control}
                name="nickname"
                autoCapitalize="none"
                autoCorrect={false}
                label={t("details.nickname")}
                hint={t("details.nicknameHint")}
            />
        </>
    );
}

export function HeightField({ system }: { system: UnitSystem }) {
    const { t } = useTranslation("profile");
    return (
        <FormTextField
            control={useFormContext().control}
            name="heightCm"
            // A decimal keypad has nothing to put between feet and inches.
            keypad={system === "metric" ? "decimal" : "text"}
            autoCorrect={false}
            placeholder={system === "metric" ? undefined : t("details.heightExample")}
            label={t(`details.height.${system}`)}
            hint={t("details.heightHint")}
        />
    );
}

export function StepGoalField({ hint }: { hint?: string }) {
    const { t } = useTranslation("profile");
    const { control } = useFormContext();
    return (
        <FormTextField
            control={control}
            name="stepGoal"
            keypad="number"
            label={t("goals.steps")}
            hint={hint}
        />
    );
}

export function WeekdaysField() {
    const { t } = useTranslation("profile");
    const { field, fieldState } = useController<{ preferredWeekdays: Weekday[] }, "preferredWeekdays">({
        name: "preferredWeekdays",
    });
    return (
        <WeekdayChips
            showLabel
            label={t("goals.weekdays")}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
        />
    );
}
