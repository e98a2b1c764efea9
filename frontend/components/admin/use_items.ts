import type { Edited, Kind } from "@fitness/core/contract/admin";
import { nameOf } from "@fitness/core/content/editing/library";
import { createContext, use } from "react";
import { useRead } from "@/state/reads/use_read";

/** Every item of a kind, drafts included. */
export function useItems(kind: Kind, enabled = true) {
    const { value, ...rest } = useRead(`GET /admin/${kind}`, {}, { enabled });
    return { items: value?.items as Edited[] | undefined, ...rest };
}

/** The items that an open form can name, fetched once for all its fields. */
export const Choices = createContext<{ [K in Kind]?: Edited[] }>({});

export function useChoiceName(kind: Kind | undefined, id: unknown): string | undefined {
    const choices = use(Choices);
    const chosen = kind && choices[kind]?.find((item) => item.id === id);
    return chosen && nameOf(chosen);
}
