import type { Input, Reply, Route } from "@fitness/core/contract/endpoints";
import type { PlainDate } from "@fitness/core/time/dates";
import {
    infiniteQueryOptions,
    noop,
    QueryClient,
    queryOptions,
    type InfiniteData,
    type QueryKey,
    type QueryPersister,
} from "@tanstack/react-query";
import type { BaseAccount } from "@/state/account";
import { createStoredReplies, type Version, type Versioned } from "./stored_replies";

const nameOf = ([route, input]: QueryKey) => `${route} ${JSON.stringify(input)}`;

const hasFailed = ({ state }: { state: { status: string } }) => state.status === "error";

/** A reply without a version is never current, so it is fetched each time that it is asked for. */
const isCurrent = (reply: Versioned | undefined, version: Version) =>
    version !== undefined && reply?.version === version;

/** One account's reads outside the snapshot. A failure is kept in its query, so nothing here rejects. */
export function createReads({ call, storage }: Pick<BaseAccount, "call" | "storage">) {
    const { persister, versionOf } = createStoredReplies(storage);
    const client = new QueryClient({
        defaultOptions: {
            queries: {
                queryKeyHashFn: nameOf,
                gcTime: Infinity,
                // Offline, a read fails at once and the screen says so. It is tried again when that may have changed.
                networkMode: "always",
                retry: false,
                refetchOnReconnect: hasFailed,
                refetchOnWindowFocus: hasFailed,
            },
        },
    });

    /** The version is not in the key, so a new reply replaces the old one, which is shown until then. */
    function optionsFor<R extends Route>(route: R, input: Input<R>, version?: Version, force = false) {
        type Data = Versioned<Reply<R>>;
        const suffices = (reply: Data | undefined) => !force && isCurrent(reply, version);
        return queryOptions<Data>({
            queryKey: [route, input],
            queryFn: async () => ({ value: await call(route, input), version }),
            staleTime: ({ state }) => (suffices(state.data) ? Infinity : 0),
            // By itself the persister ends the fetch with an old copy, and a form would open on that.
            async persister(fetch, context, query) {
                if (!query.state.data) {
                    const stored = await persister.retrieveQuery<Data>(query.queryHash);
                    if (stored && suffices(stored)) return stored;
                    if (stored && !query.state.data) client.setQueryData(query.queryKey, stored);
                }
                return persister.persisterFn(fetch, context, query);
            },
        });
    }

    /** Her logs, a page at a time. Each page carries the version at which it was fetched. */
    function logPagesOptions(version: Version) {
        type Page = Versioned<Reply<"GET /logs">>;
        return infiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, PlainDate | null>({
            queryKey: ["GET /logs", "pages"],
            queryFn: async ({ pageParam: to }) => ({
                value: await call("GET /logs", { to: to ?? undefined }),
                version,
            }),
            initialPageParam: null,
            getNextPageParam: ({ value }) => value.next,
            staleTime: Infinity,
            // It is typed for single queries. A paged one hands it a function that fetches all the pages.
            persister: persister.persisterFn as QueryPersister<Page, QueryKey, PlainDate | null>,
        });
    }

    /** Brings this version into memory, from the phone if it is there. Those who ask at once share a request. */
    async function load<R extends Route>(route: R, input: Input<R>, version: Version): Promise<void> {
        const query = () => client.query(optionsFor(route, input, version)).catch(noop);
        const reply = await query();
        // The request that it shared was for an earlier version.
        if (reply && reply.version !== version) await query();
    }

    /** Makes sure that the phone holds this version, without reading the reply if it does. */
    async function prefetch<R extends Route>(route: R, input: Input<R>, version: Version): Promise<void> {
        if ((await versionOf(nameOf([route, input]))) !== version) await load(route, input, version);
    }

    /** Fetches anew, as after an edit. A request under way may predate the edit, so its reply is dropped. */
    async function refetch<R extends Route>(route: R, input: Input<R>, version?: Version): Promise<void> {
        const options = optionsFor(route, input, version, true);
        void client.cancelQueries({ queryKey: options.queryKey, exact: true });
        await client.query(options).catch(noop);
    }

    return { client, optionsFor, logPagesOptions, load, prefetch, refetch };
}
