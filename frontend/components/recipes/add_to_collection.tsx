import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Rows } from "@/components/general/row";
import { Sheet } from "@/components/general/sheet";
import { showFailure } from "@/components/general/show_failure";
import { SwitchRow } from "@/components/general/switch_row";
import { useAccount } from "@/state/hooks";
import { createCollection, keepInCollection, useOwnCollections } from "./collections";
import { NameForm, useNameForm } from "./name_form";

export function AddToCollection({ recipeId }: { recipeId: string }) {
    const { t } = useTranslation(["recipes", "common"]);
    const account = useAccount();
    const collections = useOwnCollections();
    const [open, setOpen] = useState(false);
    const close = () => setOpen(false);
    const form = useNameForm({
        save: async (title) =>
            keepInCollection(account, await createCollection(account, title), recipeId, true),
    });
    // A name that she typed and did not create is still meant.
    const finish = () => (form.typed ? form.submit(close) : close());
    return (
        <>
            <Button icon="folder-plus" label={t("collections.addTo")} onPress={() => setOpen(true)} />
            <Sheet
                open={open}
                onClose={close}
                title={t("collections.addTo")}
                footer={<Button label={t("common:done")} busy={form.busy} onPress={finish} />}
            >
                <Rows>
                    {collections.map(({ id, title, recipeIds }) => (
                        <SwitchRow
                            key={id}
                            label={title}
                            value={recipeIds.includes(recipeId)}
                            onChange={(saved) =>
                                keepInCollection(account, id, recipeId, saved).catch(showFailure)
                            }
                        />
                    ))}
                </Rows>
                <NameForm
                    form={form}
                    label={t("collections.new")}
                    action={t("collections.create")}
                    variant="outline"
                />
            </Sheet>
        </>
    );
}
