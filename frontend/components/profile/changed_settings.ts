import type { Settings, User } from "@fitness/core/contract/user";

/** Only what differs is sent, so that a form never undoes a change made on her other phone. */
export function changedSettings(opened: User, values: Partial<Settings>): Partial<Settings> {
    return Object.fromEntries(
        Object.entries(values).filter(
            ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name as keyof Settings]),
        ),
    );
}
