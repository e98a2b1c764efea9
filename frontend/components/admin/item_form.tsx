import type { Edited } from "@fitness/core/contract/admin";
import { nameOf } from "@fitness/core/content/editing/library";
import { zodResolver } from "@hookform/resolvers/zod";
import { use, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ask } from "@/util/ask";
import { Banner } from "@/components/general/banner";
import { Button, ButtonRow } from "@/components/general/button";
import { IconButton } from "@/components/general/icon_button";
import { Screen } from "@/components/general/screen";
import { toast } from "@/components/general/toast";
import { phone } from "@/state/current_account";
import { messageOf } from "@/util/failure";
import { useLeaveGuard } from "@/components/general/use_leave_guard";
import type { FormValues } from "./field";
import { Fields } from "./fields";
import { formSchema, formValuesOf } from "./form_values";
import { UploadCountContext } from "./media_input";
import { PROGRAM_STEPS, ProgramSteps, type ProgramStep } from "./program_steps";
import { SECTIONS, type SectionName } from "./sections";
import { Choices } from "./use_items";
import { useStoredItem } from "./use_stored_item";

/** The form of every kind of content. Without `item` it makes a new one. */
export function ItemForm({ name, item }: { name: SectionName; item?: Edited }) {
    const { t } = useTranslation(["admin", "common"]);
    const section = SECTIONS[name];
    const [id] = useState(() => item?.id ?? phone.newId());
    const { stored, save, remove } = useStoredItem(section.kind, id, item);
    const { programs } = use(Choices);
    const form = useForm<FormValues>({
        resolver: zodResolver(formSchema(section)),
        defaultValues: formValuesOf(section.fields, { ...item, id }),
    });
    const { isDirty, isSubmitting, errors } = form.formState;
    const [step, setStep] = useState<ProgramStep>("details");
    const [uploads, setUploads] = useState(0);
    const [failure, setFailure] = useState<string>();
    const list = `/profile/admin/${name}`;
    const leave = useLeaveGuard(isDirty || uploads > 0, list);

    function attempt(action: () => Promise<void>) {
        setFailure(undefined);
        return action().catch((error) => setFailure(messageOf(error)));
    }

    function finish(message: string) {
        toast(message);
        leave();
    }

    function savedMessage({ published, programId }: FormValues): string {
        if (!published) return t("savedDraft");
        const program = programs?.find((each) => each.id === programId);
        return t(program && !program.published ? "savedInDraft" : "savedPublished");
    }

    const submit = form.handleSubmit(
        async (edit) => {
            const outcome = await save(edit);
            if (outcome === "saved") finish(savedMessage(edit));
            else if (outcome !== "undecided") form.reset(formValuesOf(section.fields, outcome));
        },
        ({ workouts, ...details }) => setStep(Object.keys(details).length > 0 ? "details" : "days"),
    );

    async function confirmDelete(doomed: Edited) {
        const choices = [{ label: t("common:delete"), value: true, variant: "danger" }] as const;
        if (
            !(await ask({
                title: t("deleteAsk", { name: nameOf(doomed) }),
                message: t("deleteWarning"),
                choices,
            }))
        )
            return;
        await remove();
        finish(t("deleted"));
    }

    const next = name === "programs" ? PROGRAM_STEPS[PROGRAM_STEPS.indexOf(step) + 1] : undefined;
    const problem = Object.keys(errors).length > 0 ? t("checkFields") : failure;
    const footer = (
        <>
            {problem && <Banner tone="danger" message={problem} />}
            <ButtonRow>
                <Button
                    variant={next ? "outline" : "primary"}
                    label={uploads > 0 ? t("media.uploading") : t("common:save")}
                    busy={isSubmitting || uploads > 0}
                    onPress={() => attempt(submit)}
                />
                {next && <Button label={t("common:continue")} onPress={() => setStep(next)} />}
            </ButtonRow>
        </>
    );
    const bin = stored && (
        <IconButton
            icon="trash"
            color="danger"
            label={t("common:delete")}
            onPress={() => attempt(() => confirmDelete(stored))}
        />
    );
    return (
        <FormProvider {...form}>
            <UploadCountContext value={(change) => setUploads((count) => count + change)}>
                <Screen
                    title={t(`section.${name}.${stored ? "edit" : "new"}`)}
                    back={list}
                    right={bin}
                    footer={footer}
                >
                    {name === "programs" ? (
                        <ProgramSteps
                            step={step}
                            onStep={setStep}
                            everPublished={
                                stored !== undefined && "everPublished" in stored && stored.everPublished
                            }
                        />
                    ) : (
                        <Fields layout={section.fields} />
                    )}
                </Screen>
            </UploadCountContext>
        </FormProvider>
    );
}
