import type { Reply } from "@fitness/core/contract/endpoints";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import type { Account } from "@/state/account";
import { useAccount, useHasAccess, useMemberState } from "@/state/hooks";
import { useRead } from "@/state/reads/use_read";
import { isDown } from "@/state/sync_state";

// What editors publish for the Explore tab. It changes only with the content's version.

const ROUTES = ["GET /recipes", "GET /editorial-collections", "GET /articles"] as const;
type PublishedRoute = (typeof ROUTES)[number];
type ItemOf = { [R in PublishedRoute]: Reply<R> extends { items: (infer Item)[] } ? Item : never };

/** `items` is absent until the phone has a copy, and then `error` says why if it could not get one. */
export type Published<Item> = { items: Item[] | undefined; error: unknown };

const useContentVersion = () => useMemberState((state) => state.snapshot?.contentVersion);

export function usePublished<R extends PublishedRoute>(route: R): Published<ItemOf[R]> {
    const options = { version: useContentVersion(), enabled: useHasAccess() };
    const { value, error } = useRead<PublishedRoute>(route, {}, options);
    return { items: value?.items as ItemOf[R][] | undefined, error };
}

/** Syncs first, since that is how the phone learns of a new version. */
async function refreshPublished(account: Account): Promise<void> {
    await account.sync();
    const version = account.member.getState().snapshot?.contentVersion;
    await Promise.all(ROUTES.map((route) => account.reads.load(route, {}, version)));
}

export function usePublishedRefresh() {
    const account = useAccount();
    const [refreshing, setRefreshing] = useState(false);
    function onRefresh() {
        setRefreshing(true);
        void refreshPublished(account).finally(() => setRefreshing(false));
    }
    return { refreshing, onRefresh };
}

/** Keeps it all readable offline, even if she never opens the tab while online. */
export function PublishedPrefetch() {
    const account = useAccount();
    const version = useContentVersion();
    const online = useStore(account.network, (network) => !isDown(network.connection));
    const wanted = useHasAccess() && online;
    useEffect(() => {
        if (!wanted || version === undefined) return;
        for (const route of ROUTES) void account.reads.prefetch(route, {}, version);
    }, [account, version, wanted]);
    return null;
}
