import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useAccount } from "@/state/hooks";
import { useHorizon, useRevision } from "./use_history_read";

/** Her logs from before the horizon, newest first, a page at a time. */
export function useOlderLogs() {
    const { reads } = useAccount();
    const [horizon, revision] = [useHorizon(), useRevision()];
    const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery(
        reads.logPagesOptions(revision),
        reads.client,
    );

    const isOutdated = data !== undefined && data.pages[0]?.version !== revision;
    useEffect(() => {
        if (isOutdated) void refetch();
    }, [isOutdated, revision, refetch]);

    const logs = useMemo(
        () => data?.pages.flatMap(({ value }) => value.items.filter(({ date }) => date < horizon)) ?? [],
        [data, horizon],
    );
    const hasMore = !data || hasNextPage;
    return {
        logs,
        loading: hasMore && isFetching,
        failed: hasMore && !isFetching && error !== null,
        /** Whether a further page can be asked for now. */
        canLoadMore: hasNextPage && !isFetching && error === null,
        loadMore: () => void (data && !isOutdated ? fetchNextPage() : refetch()),
    };
}
