import { experimental_createQueryPersister, type PersistedQuery } from "@tanstack/query-persist-client-core";
import type { AccountStorage } from "@/state/storage";

/** A number that changes whenever a reply would, such as the content's version. */
export type Version = number | string | undefined;

/** A reply, with the version that the phone knew of when it asked. */
export interface Versioned<Value = unknown> {
    value: Value;
    version: Version;
}

const PREFIX = "reply";
const nameOf = (persisterKey: string) => persisterKey.slice(`${PREFIX}-`.length);
const versionNameOf = (name: string) => `version of ${name}`;

/** Release 0.1.0 stored the bare reply under the same name. It is read as a query until it is next fetched. */
function asQuery(name: string, stored: PersistedQuery | Versioned): PersistedQuery {
    if ("state" in stored) return stored;
    const state = { data: stored, dataUpdatedAt: 1 } as PersistedQuery["state"];
    return { queryHash: name, queryKey: [name], buster: "", state };
}

/** Stores each reply by itself in the account's cache, so that launch reads none and a screen only its own. */
export function createStoredReplies({ cache }: AccountStorage) {
    async function write(name: string, query: PersistedQuery | null): Promise<void> {
        const stored = await cache.write(name, query);
        const version = (query?.state.data as Versioned | undefined)?.version;
        if (version !== undefined) await cache.write(versionNameOf(name), stored ? version : null);
    }

    const persister = experimental_createQueryPersister<PersistedQuery>({
        prefix: PREFIX,
        // Offline, an old reply is better than none.
        maxAge: Infinity,
        // The cache does its own encoding.
        serialize: (query) => query,
        deserialize: (query) => query,
        storage: {
            async getItem(key) {
                const stored = await cache.read<PersistedQuery | Versioned | null>(nameOf(key));
                return stored && asQuery(nameOf(key), stored);
            },
            setItem: (key, query) => write(nameOf(key), query),
            removeItem: (key) => write(nameOf(key), null),
        },
    });

    return {
        persister,
        /** The version of a stored reply, without reading the reply. */
        versionOf: (name: string) => cache.read<Version>(versionNameOf(name)),
    };
}
