import { MAX_COLLECTIONS } from "@fitness/core/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { Sheet } from "@/components/general/sheet";
import { useAccount, useRows } from "@/state/hooks";
import { createCollection } from "./collections";
import { NameForm, useNameForm } from "./name_form";

export function NewCollection() {
    const { t } = useTranslation("recipes");
    const account = useAccount();
    const full = useRows("collections").length >= MAX_COLLECTIONS;
    const [open, setOpen] = useState(false);
    const close = () => setOpen(false);
    const form = useNameForm({ save: (title) => createCollection(account, title).then(close) });
    return (
        <>
            {full ? (
                <Banner message={t("collections.full", { max: MAX_COLLECTIONS })} />
            ) : (
                <Button icon="plus" label={t("collections.new")} onPress={() => setOpen(true)} />
            )}
            <Sheet open={open} onClose={close} title={t("collections.new")}>
                <NameForm form={form} action={t("collections.create")} />
            </Sheet>
        </>
    );
}
