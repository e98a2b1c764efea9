import type { Need } from "@fitness/core/sync/write_rule";
import { handlingOf, type QueuedWrite } from "./queue";

type NeedsOf = (write: QueuedWrite) => Need[];

const needed: NeedsOf = ({ route, input }) => handlingOf(route).needs?.(input) ?? [];
const followed: NeedsOf = ({ route, input }) => handlingOf(route).follows?.(input) ?? [];

const isOnServer = ({ state }: QueuedWrite) => state === "sent" || state === "overtaken";

/** The writes that rely on an earlier one that `isRoot`, at first hand or through others. */
function relyingOn(queue: readonly QueuedWrite[], isRoot: (write: QueuedWrite) => boolean, needsOf: NeedsOf) {
    const missing = new Set<Need>();
    const relying: QueuedWrite[] = [];
    for (const write of queue) {
        const relies =
            missing.size > 0 && !isOnServer(write) && needsOf(write).some((need) => missing.has(need));
        if (relies) relying.push(write);
        if (relies || isRoot(write))
            handlingOf(write.route)
                .makes?.(write.input)
                .forEach((need) => missing.add(need));
    }
    return relying;
}

/** The writes that wait with one that awaits her answer or access. */
export function waitingWithHeld(queue: readonly QueuedWrite[]): Set<QueuedWrite> {
    const isHeld = ({ state }: QueuedWrite) => state === "question" || state === "parked";
    return new Set(relyingOn(queue, isHeld, (write) => [...needed(write), ...followed(write)]));
}

export function nextToSend(queue: readonly QueuedWrite[]): QueuedWrite | undefined {
    const held = waitingWithHeld(queue);
    return queue.find((write) => write.state === "waiting" && !held.has(write));
}

/** The writes that would mean nothing without this one. */
export function discardedWith(queue: readonly QueuedWrite[], { id }: QueuedWrite): QueuedWrite[] {
    return relyingOn(queue, (write) => write.id === id && !isOnServer(write), needed);
}
