import type { Edited, Kind } from "@fitness/core/contract/admin";
import type { Input } from "@fitness/core/contract/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ask } from "@/util/ask";
import { useAccount } from "@/state/hooks";
import { codeOf, messageOf } from "@/util/failure";
import type { FormValues } from "./field";

/** The server's copy of the item in a form, and the calls that change it. */
export function useStoredItem(kind: Kind, id: string, opened: Edited | undefined) {
    const { t } = useTranslation(["admin", "common"]);
    const account = useAccount();
    const [stored, setStored] = useState(opened);

    async function showChange(): Promise<void> {
        void account.sync();
        await account.reads.refetch(`GET /admin/${kind}`, {});
    }

    /** When another editor got there first, she chooses whose version stands. */
    async function save(
        edit: FormValues,
        version = stored?.version ?? 0,
    ): Promise<"saved" | "undecided" | Edited> {
        try {
            await account.call(`PUT /admin/${kind}/:id`, {
                ...edit,
                id,
                version,
            } as Input<`PUT /admin/${Kind}/:id`>);
            await showChange();
            return "saved";
        } catch (error) {
            if (codeOf(error) !== "stale") throw error;
            const { items } = await account.call(`GET /admin/${kind}`, {});
            const theirs = (items as Edited[]).find((item) => item.id === id);
            const choice = await ask({
                title: t("conflict.title"),
                message: messageOf(error),
                choices: [
                    { label: t("conflict.mine"), value: "mine" },
                    ...(theirs ? [{ label: t("conflict.theirs"), value: "theirs" }] : []),
                ],
                cancel: t("common:unsaved.keep"),
            });
            if (choice === "mine") return save(edit, theirs?.version ?? 0);
            if (!choice || !theirs) return "undecided";
            setStored(theirs);
            return theirs;
        }
    }

    async function remove(): Promise<void> {
        await account.call(`DELETE /admin/${kind}/:id`, { id, version: stored?.version }).catch((error) => {
            if (codeOf(error) !== "not_found") throw error;
        });
        await showChange();
    }

    return { stored, save, remove };
}
