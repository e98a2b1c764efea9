import type { Input, Reply, Route } from "@fitness/core/contract/endpoints";
import { useEffect } from "react";
import { createStore, useStore, type StoreApi } from "zustand";
import type { Account } from "./account";
import { useAccount } from "./hooks";

interface Fetched<Value> {
    /** The last reply, from the phone's cache until a fresh one comes. */
    value?: Value;
    error?: unknown;
    fetching: boolean;
}

type Cached<Value> = { value: Value; version: unknown };
type Entry<Value> = {
    store: StoreApi<Fetched<Value>>;
    load(version: unknown, force: boolean): Promise<void>;
    /** Makes sure that the phone holds this version, without reading it if it does. */
    prefetch(version: number | string): Promise<void>;
};

const entries = new WeakMap<Account, Map<string, Entry<unknown>>>();

function createEntry<Value>({ storage }: Account, name: string, fetch: () => Promise<Value>): Entry<Value> {
    const store = createStore<Fetched<Value>>(() => ({ fetching: true }));
    let cached: Promise<Cached<Value> | undefined> | undefined;
    let latestLoad = 0;
    let underWay: { version: unknown; done: Promise<void> } | undefined;
    const versionName = `version of ${name}`;

    /** Those who ask for one version at once share a request. */
    function load(version: unknown, force: boolean): Promise<void> {
        if (!force && version !== undefined && underWay?.version === version) return underWay.done;
        const done: Promise<void> = loadAnew(version, force).finally(() => {
            if (underWay?.done === done) underWay = undefined;
        });
        underWay = { version, done };
        return done;
    }

    async function prefetch(version: number | string): Promise<void> {
        if ((await storage.cache.read(versionName)) !== version) await load(version, false);
    }

    async function loadAnew(version: unknown, force: boolean): Promise<void> {
        const thisLoad = ++latestLoad;
        const known = await (cached ??= storage.cache.read<Cached<Value>>(name));
        if (thisLoad !== latestLoad) return;
        const fresh = !force && version !== undefined && known?.version === version;
        store.setState({ value: known?.value, error: undefined, fetching: !fresh });
        if (fresh) return;
        try {
            const value = await fetch();
            if (thisLoad !== latestLoad) return;
            cached = Promise.resolve({ value, version });
            store.setState({ value, fetching: false });
            const stored = await storage.cache.write(name, { value, version });
            if (version !== undefined) await storage.cache.write(versionName, stored ? version : null);
        } catch (error) {
            if (thisLoad === latestLoad) store.setState({ error, fetching: false });
        }
    }
    return { store, load, prefetch };
}

/** One per account and request, so that screens share a reply. */
export function fetchedEntry<R extends Route>(account: Account, route: R, input: Input<R>): Entry<Reply<R>> {
    const name = `${route} ${JSON.stringify(input)}`;
    const ofAccount = entries.get(account) ?? new Map<string, Entry<unknown>>();
    entries.set(account, ofAccount);
    if (!ofAccount.has(name))
        ofAccount.set(
            name,
            createEntry(account, name, () => account.call(route, input)),
        );
    return ofAccount.get(name) as Entry<Reply<R>>;
}

/**
 * A read that is not part of the snapshot, shown from the phone's cache first. With a `version` it is
 * fetched only when that changes; without, each time the screen opens.
 */
export function useFetched<R extends Route>(
    route: R,
    input: Input<R>,
    { version, enabled = true }: { version?: number | string; enabled?: boolean } = {},
) {
    const { store, load } = fetchedEntry(useAccount(), route, input);
    useEffect(() => {
        if (enabled) void load(version, false);
    }, [load, version, enabled]);
    return { ...useStore(store), refresh: () => load(version, true) };
}
