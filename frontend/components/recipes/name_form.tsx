import { collection } from "@fitness/core/contract/saved_recipes";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/general/button";
import { FormTextField } from "@/components/general/form_text_field";
import type { ButtonVariant } from "@/styles/button_variant";
import { messageOf } from "@/util/failure";
import { textField } from "@/util/typed_fields";

type Options = { title?: string; save: (title: string) => Promise<unknown> };

/** Call it outside the sheet that shows the form, so that closing the sheet keeps what she typed. */
export function useNameForm({ title = "", save }: Options) {
    const { t } = useTranslation("recipes");
    const schema = z.object({ title: textField(collection.shape.title, t("collections.name")) });
    const form = useForm({ resolver: zodResolver(schema), values: { title } });

    async function submit(onSaved?: () => void): Promise<void> {
        await form.handleSubmit(async (typed) => {
            try {
                await save(typed.title);
                form.reset();
                onSaved?.();
            } catch (error) {
                form.setError("title", { message: messageOf(error) });
            }
        })();
    }

    const { isSubmitting: busy, isDirty: typed } = form.formState;
    return { control: form.control, busy, typed, submit };
}

type Props = {
    form: ReturnType<typeof useNameForm>;
    label?: string;
    action: string;
    variant?: ButtonVariant;
};

export function NameForm({ form: { control, busy, submit }, label, action, variant }: Props) {
    const { t } = useTranslation("recipes");
    return (
        <>
            <FormTextField
                control={control}
                name="title"
                label={label ?? t("collections.name")}
                returnKeyType="done"
                onSubmitEditing={() => submit()}
            />
            <Button label={action} variant={variant} busy={busy} onPress={submit} />
        </>
    );
}
