import { ServerDownError, UnreachableError } from "@/api/errors";

/** With "failing", the server answers but sync does not get through, so she is not offline. */
export type Connection = "fine" | "slow" | "unreachable" | "failing";

export const isDown = (connection: Connection) => connection === "unreachable" || connection === "failing";

export interface SyncState {
    /**
     * - idle: nothing happens until a sync is asked for.
     * - running: a round of sending and fetching is under way.
     * - waitingToRetry: the last round failed, and a timer will ask again.
     * - stopped: the account is closed, for good.
     */
    phase: "idle" | "running" | "waitingToRetry" | "stopped";
    /** A sync was asked for after this round began, so another must follow it. */
    askedAgain: boolean;
    /** Failed rounds in a row. */
    failures: number;
    connection: Connection;
    /** The server no longer syncs with this version of the app. */
    updateRequired: boolean;
}

export type SyncEvent =
    | "asked"
    | "roundStarted"
    | "callTookLong"
    | "succeeded"
    | "failed"
    | "serverFailed"
    | "versionRefused"
    | "signedOut"
    | "stopped";

export const INITIAL_SYNC_STATE: SyncState = {
    phase: "idle",
    askedAgain: false,
    failures: 0,
    connection: "fine",
    updateRequired: false,
};

export function reduceSync(state: SyncState, event: SyncEvent): SyncState {
    if (state.phase === "stopped") return state;
    switch (event) {
        case "asked":
            return { ...state, phase: "running", askedAgain: state.phase === "running" };
        case "roundStarted":
            return { ...state, askedAgain: false };
        case "callTookLong":
            return state.connection === "fine" ? { ...state, connection: "slow" } : state;
        case "succeeded":
            return INITIAL_SYNC_STATE;
        case "failed":
        case "serverFailed":
            return {
                ...state,
                phase: "waitingToRetry",
                failures: state.failures + 1,
                connection: event === "failed" ? "unreachable" : "failing",
            };
        case "versionRefused":
            return { ...INITIAL_SYNC_STATE, updateRequired: true };
        case "signedOut":
            return { ...state, phase: "idle" };
        case "stopped":
            return { ...state, phase: "stopped" };
    }
}

/** The error to show for a sync that has just failed. */
export function failureOf({ connection }: SyncState): UnreachableError {
    return connection === "unreachable" ? new UnreachableError() : new ServerDownError();
}
