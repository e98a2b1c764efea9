import { WRITE_RULES, type Write } from "@fitness/core/apply_write";
import type { QueueHandling, WriteRoute } from "@fitness/core/sync/write_rule";
import type { ApiError } from "@/api/errors";
import type { WhenMade } from "./account_clock";

export interface QueuedWrite extends Write, WhenMade {
    sequence: number;
    /**
     * - waiting: to be sent, or sent again.
     * - sent: the server has it, and the next snapshot will.
     * - parked: refused for lack of access, and sent again when access returns.
     * - question: needs her answer.
     * - refused: set aside, with its reason.
     * - overtaken: a change that was made later stands instead. It stays until she has seen that.
     */
    state: "waiting" | "sent" | "parked" | "question" | "refused" | "overtaken";
    problem?: { code: string; message: string };
}

/** Each write is stored under a key of its own, so that no fault in one can cost another. */
export const QUEUE_PREFIX = "queue:";
export const queueKey = (write: Write) => `${QUEUE_PREFIX}${write.id}` as const;

export function handlingOf<R extends WriteRoute>(route: R): QueueHandling<R> {
    return WRITE_RULES[route].queue ?? {};
}

export const bySequence = (a: QueuedWrite, b: QueuedWrite) => a.sequence - b.sequence;

/** Whether the screen shows it as made. */
export function isUnderWay({ state }: QueuedWrite): boolean {
    return state === "waiting" || state === "sent";
}

export function afterRefusal(write: QueuedWrite, { status, code, message }: ApiError): QueuedWrite {
    const state = status === 402 ? "parked" : status === 409 ? "question" : "refused";
    return { ...write, state, problem: { code, message } };
}

export function waitingAgain({ problem: _, ...write }: QueuedWrite): QueuedWrite {
    return { ...write, state: "waiting" };
}
