import type { Collection } from "@fitness/core/contract/saved_recipes";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ask } from "@/util/ask";
import { EmptyState } from "@/components/general/empty_state";
import { IconButton } from "@/components/general/icon_button";
import { Sheet } from "@/components/general/sheet";
import { showFailure } from "@/components/general/show_failure";
import { toast } from "@/components/general/toast";
import { useAccount } from "@/state/hooks";
import { keepInCollection } from "./collections";
import { NameForm, useNameForm } from "./name_form";
import { RecipeShelf } from "./recipe_shelf";

export function OwnCollection({ id, title, recipeIds }: Collection) {
    const { t } = useTranslation(["recipes", "common"]);
    const account = useAccount();
    const [renaming, setRenaming] = useState(false);
    const close = () => setRenaming(false);
    const form = useNameForm({
        title,
        save: (name) => account.write("PATCH /collections/:id", { id, title: name }).then(close),
    });

    async function deleteIfSure() {
        const sure = await ask({
            title: t("collections.deleteQuestion", { title }),
            message: t("collections.deleteHelp"),
            choices: [{ label: t("common:delete"), value: true, variant: "danger" }],
        });
        if (!sure) return;
        router.dismissTo("/explore");
        await account.write("DELETE /collections/:id", { id }).catch(showFailure);
    }

    function takeOut(recipeId: string) {
        const keep = (saved: boolean) => keepInCollection(account, id, recipeId, saved);
        const undo = { label: t("common:undo"), onPress: () => keep(true).catch(showFailure) };
        keep(false).then(() => toast(t("collections.removed", { title }), { action: undo }), showFailure);
    }

    return (
        <>
            <RecipeShelf
                title={title}
                recipeIds={recipeIds}
                empty={
                    <EmptyState
                        icon="folder-open"
                        title={t("collections.empty")}
                        message={t("collections.emptyHelp")}
                    />
                }
                right={
                    <>
                        <IconButton
                            icon="pen"
                            label={t("collections.rename")}
                            onPress={() => setRenaming(true)}
                        />
                        <IconButton
                            icon="trash"
                            color="danger"
                            label={t("common:delete")}
                            onPress={deleteIfSure}
                        />
                    </>
                }
                actionFor={(recipe) => (
                    <IconButton
                        icon="xmark"
                        color="muted"
                        label={t("collections.remove", { title: recipe.title })}
                        onPress={() => takeOut(recipe.id)}
                    />
                )}
            />
            <Sheet open={renaming} onClose={close} title={t("collections.rename")}>
                <NameForm form={form} action={t("common:save")} />
            </Sheet>
        </>
    );
}
