import { handlingOf, isUnderWay, type QueuedWrite } from "@/state/queue";

/** The most pressing first. */
export const HELD_STATES = ["question", "refused", "overtaken", "parked"] as const;
export type HeldState = (typeof HELD_STATES)[number];

/** Writes that the app makes by itself. Counted, they would make one workout look like several changes. */
function isAutomatic({ route, input }: QueuedWrite): boolean {
    return handlingOf(route).isAutomatic?.(input) ?? false;
}

/** Her work that goes out by itself as soon as it can. */
export function waitingIn(queue: readonly QueuedWrite[]): QueuedWrite[] {
    return queue.filter((write) => write.state === "waiting" && !isAutomatic(write));
}

/** What the server would not take: parked, set aside, overtaken or needing her answer. */
export function heldIn(queue: readonly QueuedWrite[]): QueuedWrite[] {
    return queue.filter((write) => !isUnderWay(write));
}
