import { isUnderWay, type QueuedWrite } from "@/state/queue";

/** The most pressing first. */
export const HELD_STATES = ["question", "refused", "parked"] as const;
export type HeldState = (typeof HELD_STATES)[number];

/** Writes that the app makes by itself. Counted, they would make one workout look like several changes. */
function isHousekeeping({ route, input }: QueuedWrite): boolean {
    return (
        route === "POST /achievements/announced" ||
        (route === "PATCH /me" && Object.keys(input as object).join() === "timezone")
    );
}

/** Her work that goes out by itself as soon as it can. */
export function waitingIn(queue: readonly QueuedWrite[]): QueuedWrite[] {
    return queue.filter((write) => write.state === "waiting" && !isHousekeeping(write));
}

/** What the server would not take: parked, set aside or needing her answer. */
export function heldIn(queue: readonly QueuedWrite[]): QueuedWrite[] {
    return queue.filter((write) => !isUnderWay(write));
}
