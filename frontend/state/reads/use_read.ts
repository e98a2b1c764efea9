import type { Input, Route } from "@fitness/core/contract/endpoints";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useAccount } from "@/state/hooks";
import type { Version } from "./stored_replies";

/**
 * A read that is not part of the snapshot, shown from the phone's cache first. With a `version` it is
 * fetched only when that changes; without, each time the screen opens.
 */
export function useRead<R extends Route>(
    route: R,
    input: Input<R>,
    { version, enabled = true }: { version?: Version; enabled?: boolean } = {},
) {
    const { reads } = useAccount();
    const { data, error, isFetching } = useQuery(
        { ...reads.optionsFor(route, input, version), enabled },
        reads.client,
    );

    // A query fetches when its key changes, and the version is no part of that.
    const load = useEffectEvent(() => reads.load(route, input, version));
    useEffect(() => {
        if (enabled && version !== undefined) void load();
    }, [enabled, version]);

    return {
        value: data?.value,
        error: isFetching ? null : error,
        fetching: isFetching,
        refresh: () => reads.refetch(route, input, version),
    };
}
