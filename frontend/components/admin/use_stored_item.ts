import type { Edited, Kind } from "@fitness/core/contract/admin";
import type { Input } from "@fitness/core/contract/endpoints";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { isRefused } from "@/api/errors";
import { phone } from "@/state/current_account";
import { ask } from "@/util/ask";
import { useAccount } from "@/state/hooks";
import { codeOf, messageOf } from "@/util/failure";
import type { FormValues } from "./field";

type SentSave = { edit: FormValues; version: number; key: string };

/** The server's copy of the item in a form, and the calls that change it. */
export function useStoredItem(kind: Kind, id: string, opened: Edited | undefined) {
    const { t } = useTranslation(["admin", "common"]);
    const account = useAccount();
    const [stored, setStored] = useState(opened);
    const unanswered = useRef<SentSave[]>([]);

    async function showChange(): Promise<void> {
        void account.sync();
        await account.reads.refetch(`GET /admin/${kind}`, {});
    }

    function put({ edit, version, key }: SentSave): Promise<Edited> {
        const input = { ...edit, id, version } as Input<`PUT /admin/${Kind}/:id`>;
        return account.call(`PUT /admin/${kind}/:id`, input, { headers: { "Idempotency-Key": key } });
    }

    /**
     * The stored item, if its latest change is a save of hers whose reply was lost. Call it once the version has
     * proved stale: a repeat then stores nothing, and is answered only if the save had arrived.
     */
    async function ownLostSave(): Promise<Edited | undefined> {
        for (const sent of unanswered.current) {
            const item = await put(sent).catch((error) => {
                if (!isRefused(error)) throw error;
            });
            if (item?.version === sent.version + 1) return item;
        }
        return undefined;
    }

    /** Makes a call with the version that she saw, and again if only a save of her own has outdated that. */
    async function withHerVersion(
        version: number,
        call: (version: number) => Promise<unknown>,
    ): Promise<void> {
        try {
            await call(version);
        } catch (error) {
            const own = codeOf(error) === "stale" && (await ownLostSave());
            if (!own) throw error;
            unanswered.current = [];
            setStored(own);
            await call(own.version);
        }
    }

    /** When another editor got there first, she chooses whose version stands. */
    async function save(
        edit: FormValues,
        seen = stored?.version ?? 0,
    ): Promise<"saved" | "undecided" | Edited> {
        try {
            await withHerVersion(seen, (version) => {
                const sent = { edit, version, key: phone.newId() };
                return put(sent).catch((error) => {
                    if (!isRefused(error)) unanswered.current.push(sent);
                    throw error;
                });
            });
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
        const call = (version: number) => account.call(`DELETE /admin/${kind}/:id`, { id, version });
        await withHerVersion(stored?.version ?? 0, call).catch((error) => {
            if (codeOf(error) !== "not_found") throw error;
        });
        await showChange();
    }

    return { stored, save, remove };
}
