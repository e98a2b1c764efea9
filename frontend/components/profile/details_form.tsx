import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { UnreachableError } from "@/api/errors";
import { Button } from "@/components/general/button";
import { showFailure } from "@/components/general/show_failure";
import { useAccount, useUser } from "@/state/hooks";
import { messageOf } from "@/util/failure";
import { useLeaveGuard } from "@/components/general/use_leave_guard";
import { changedSettings } from "./changed_settings";
import { heightText } from "./height_field";
import { detailRules, HeightField, NameFields } from "./profile_fields";

export function DetailsForm() {
    const { t } = useTranslation(["profile", "common"]);
    const account = useAccount();
    const [opened] = useState(useUser());
    const form = useForm({
        resolver: zodResolver(z.object(detailRules(opened.unitSystem, opened.heightCm))),
        defaultValues: {
            displayName: opened.displayName,
            nickname: opened.nickname ?? "",
            heightCm: heightText(opened.heightCm, opened.unitSystem),
        },
    });
    const leave = useLeaveGuard(form.formState.isDirty, "/profile");

    const save = form.handleSubmit(async (values) => {
        const changes = changedSettings(opened, values);
        if (!changes.nickname) return account.write("PATCH /me", changes).then(leave, showFailure);
        try {
            // Not queued: only the server knows whether a nickname is free.
            await account.call("PATCH /me", changes);
            await account.sync();
            leave();
        } catch (error) {
            const message =
                error instanceof UnreachableError ? t("details.nicknameOffline") : messageOf(error);
            form.setError("nickname", { message }, { shouldFocus: true });
        }
    });

    return (
        <FormProvider {...form}>
            <NameFields />
            <HeightField system={opened.unitSystem} />
            <Button label={t("common:save")} busy={form.formState.isSubmitting} onPress={save} />
        </FormProvider>
    );
}
