import type { Input } from "@fitness/core/contract/endpoints";
import type { WorkoutLog } from "@fitness/core/contract/training";
import { loggedExercises, type LoggedExercise } from "@fitness/core/training/log_detail";
import { newBestsIn, type NewBest } from "@fitness/core/training/records";
import { useMemo } from "react";
import { ApiError } from "@/api/errors";
import type { Account } from "@/state/account";
import { useMember, useRows } from "@/state/hooks";
import { useHistoryRead, useHorizon } from "@/state/reads/use_history_read";
import { useHasSets } from "./hooks";

export interface LogDetail {
    log: WorkoutLog;
    /** Null while the phone does not know the log's sets. */
    exercises: LoggedExercise[] | null;
    bests: NewBest[];
    /** Whether it is from before the horizon, where only the server can change it. */
    isOlder: boolean;
}

/** A log from the phone or, if it is older than what the phone holds, from the server. */
export function useLog(id: string) {
    const held = useMember((data) => data.tables.logs[id]);
    const entries = useRows("exerciseLogs");
    const [horizon, hasSets] = [useHorizon(), useHasSets()];
    const { value, error, fetching, refresh } = useHistoryRead("GET /logs/:id", { id }, !held);
    // A recent log that the phone lacks was deleted, even if the server has yet to hear of it.
    const isGone =
        !held &&
        ((error instanceof ApiError && [400, 404].includes(error.status)) ||
            (value !== undefined && value.date >= horizon));

    const detail = useMemo((): LogDetail | undefined => {
        if (held) {
            const exercises = hasSets ? loggedExercises(entries.filter(({ logId }) => logId === id)) : null;
            return { log: held, exercises, bests: newBestsIn(entries, id), isOlder: false };
        }
        if (!value || isGone) return undefined;
        return { log: value, exercises: loggedExercises(value.exercises), bests: value.bests, isOlder: true };
    }, [id, held, entries, hasSets, value, isGone]);
    return { detail, isGone, error, fetching, refresh };
}

/** Queues the change of a log that the phone holds. That of an older one goes straight to the server. */
export async function changeLog<R extends "PATCH /logs/:id" | "DELETE /logs/:id">(
    account: Account,
    route: R,
    input: Input<R> & { id: string },
): Promise<void> {
    const { id } = input;
    if (account.member.getState().data?.tables.logs[id]) return account.write(route, input);
    await account.call(route, input);
    await account.sync();
    if (route === "PATCH /logs/:id")
        await account.reads.refetch("GET /logs/:id", { id }, account.member.getState().snapshot?.revision);
}
