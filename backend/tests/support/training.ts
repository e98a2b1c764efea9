import { derivedId } from "@fitness/core/ids";
import { randomUUID } from "node:crypto";

export const STRONG_START = derivedId("program", "strong-start");

/** Signs in a new member with access and takes her through Onboarding. */
export async function onboarded(server, { status = "active", ...settings } = {}) {
    const her = await server.signIn({ status });
    await her.ok("PATCH /me", { nickname: randomUUID().slice(0, 18), ...settings });
    return her;
}

export function scheduleFrom(startDate: string, rest = {}) {
    return { id: randomUUID(), programId: STRONG_START, startDate, weekdays: [1, 3, 5], ...rest };
}

export function logOf(session, startedAt: string, rest = {}) {
    const { id: sessionId, workoutId } = session;
    const counts = { completedItems: 8, totalItems: 10 };
    return { id: randomUUID(), workoutId, sessionId, startedAt, endedAt: startedAt, ...counts, ...rest };
}
