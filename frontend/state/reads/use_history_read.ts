import type { Input, Route } from "@fitness/core/contract/endpoints";
import { found } from "@fitness/core/refusal";
import type { PlainDate } from "@fitness/core/time/dates";
import { useMemberState } from "@/state/hooks";
import { useRead } from "./use_read";

/** The phone holds all her dated rows from this day on. */
export function useHorizon(): PlainDate {
    return useMemberState(({ snapshot }) => found(snapshot, "account").horizon);
}

export function useRevision(): number {
    return useMemberState(({ snapshot }) => found(snapshot, "account").revision);
}

/** A read of her history before the horizon. It is fetched again once any phone has changed her data. */
export function useHistoryRead<R extends Route>(route: R, input: Input<R>, enabled: boolean) {
    return useRead(route, input, { enabled, version: useRevision() });
}
