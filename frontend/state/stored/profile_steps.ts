import type { Snapshot } from "../snapshot";

/** 0.1.0 did not ask about her goal, time, equipment or limits. */
export function withUnansweredQuestions(stored: Snapshot): Snapshot {
    const unanswered = { goal: null, experience: null, minutes: null, equipment: null, avoid: [] };
    return { ...stored, head: { ...stored.head, user: { ...stored.head.user, ...unanswered } } };
}

/** An earlier app stores the field too, once the server sends it. */
export function withLeaderboardBar(stored: Snapshot): Snapshot {
    const { leaderboardBarred = false } = stored.head.user;
    return { ...stored, head: { ...stored.head, user: { ...stored.head.user, leaderboardBarred } } };
}
