import { WEIGHT_KG } from "@fitness/core/limits";
import { unitOf, type UnitSystem } from "@fitness/core/units";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { heightField, heightText } from "@/components/profile/height_field";
import { detailRules, trainingRules } from "@/components/profile/profile_fields";
import { phone } from "@/state/current_account";
import { useAccount, useUser } from "@/state/hooks";
import { failureOf } from "@/state/sync_state";
import { codeOf, messageOf } from "@/util/failure";
import { phoneUnits } from "@/util/phone_units";
import { phoneWeekStart } from "@/util/phone_week_start";
import { quantityField, quantityText } from "@/util/typed_fields";

const startWeightField = (system: UnitSystem, exactKg?: number | null) =>
    quantityField(WEIGHT_KG, unitOf("weight", system), exactKg);

const startWeightText = (weightKg: number, system: UnitSystem) =>
    quantityText(weightKg, unitOf("weight", system));

const MEASURES = [
    { name: "heightCm", field: heightField, text: heightText },
    { name: "startWeightKg", field: startWeightField, text: startWeightText },
] as const;

/** The exact figures behind those that a change of units rounded for display. */
type Converted = Partial<Record<(typeof MEASURES)[number]["name"], number | null>>;

function formSchema(system: UnitSystem, converted: Converted) {
    return z.object({
        ...detailRules(system, converted.heightCm),
        ...trainingRules(),
        leaderboardOptIn: z.boolean(),
        startWeightKg: startWeightField(system, converted.startWeightKg),
    });
}

export function useOnboardingForm(onSaved: () => void) {
    const account = useAccount();
    const user = useUser();
    const [unitSystem, setUnitSystem] = useState(user.nickname ? user.unitSystem : phoneUnits);
    const [converted, setConverted] = useState<Converted>({});
    const form = useForm({
        resolver: zodResolver(formSchema(unitSystem, converted)),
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

    /** A figure that makes no sense in the old unit stays as typed, since she probably meant the new one. */
    function changeUnits(next: UnitSystem) {
        const exact: Converted = {};
        for (const { name, field, text } of MEASURES) {
            exact[name] = field(unitSystem, converted[name]).safeParse(form.getValues(name)).data;
            if (exact[name]) form.setValue(name, text(exact[name], next));
            form.clearErrors(name);
        }
        setConverted(exact);
        setUnitSystem(next);
    }

    // Not queued: the nickname must be hers before she goes on.
    const submit = form.handleSubmit(async (values) => {
        try {
            await account.firstSteps.goTo("training");
            await account.call("PATCH /me", {
                ...values,
                unitSystem,
                timezone: phone.timezone(),
                weekStartsOn: phoneWeekStart(),
            });
            if (await account.sync()) return onSaved();
            throw failureOf(account.network.getState());
        } catch (error) {
            const field = codeOf(error)?.startsWith("nickname_") ? "nickname" : "root";
            form.setError(field, { message: messageOf(error) }, { shouldFocus: true });
        }
    });

    return { form, unitSystem, changeUnits, submit };
}
