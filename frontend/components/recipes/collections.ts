import type { Recipe } from "@fitness/core/contract/content";
import type { Collection } from "@fitness/core/contract/saved_recipes";
import { byTime } from "@fitness/core/time/dates";
import { useMemo } from "react";
import type { Account } from "@/state/account";
import { phone } from "@/state/current_account";
import { useRows } from "@/state/hooks";
import { usePublished } from "./published";

const oldestFirst = byTime((row: { createdAt: string }) => row.createdAt);

export function useOwnCollections(): Collection[] {
    const collections = useRows("collections");
    return useMemo(() => [...collections].sort(oldestFirst), [collections]);
}

/** The latest first. */
export function useFavouriteIds(): string[] {
    const favourites = useRows("favourites");
    return useMemo(
        () =>
            [...favourites]
                .sort(oldestFirst)
                .reverse()
                .map((row) => row.recipeId),
        [favourites],
    );
}

/** `recipesOf` leaves out what is no longer published. It is absent until the phone has the recipes. */
export function useRecipeLookup() {
    const { items, error } = usePublished("GET /recipes");
    const recipesOf = useMemo(() => {
        const byId = items && new Map(items.map((recipe) => [recipe.id, recipe]));
        return byId && ((ids: readonly string[]): Recipe[] => ids.flatMap((id) => byId.get(id) ?? []));
    }, [items]);
    return { recipesOf, error };
}

export async function createCollection(account: Account, title: string): Promise<string> {
    const id = phone.newId();
    await account.write("POST /collections", { id, title });
    return id;
}

export function keepInCollection(
    account: Account,
    id: string,
    recipeId: string,
    saved: boolean,
): Promise<void> {
    return account.write("PUT /collections/:id/recipes/:recipeId", { id, recipeId, saved });
}
