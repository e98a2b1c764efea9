/**
 * Who may open a screen.
 * - member: anyone signed in, lapsed or not.
 * - history: the same, but read-only and under a lock banner when she is lapsed.
 * - workout: a subscriber, or a member with a workout under way.
 * - subscriber: a member with access now. A screen that is not in the table gets this one.
 * - editor: an editor, with or without a subscription.
 */
export type ScreenAccess = "member" | "history" | "workout" | "subscriber" | "editor";

/** The first match decides. "/*" covers a screen and all below it. */
const TABLE: [path: string, access: ScreenAccess][] = [
    ["/profile/admin/*", "editor"],
    ["/profile/*", "member"],
    ["/permissions", "member"],
    ["/paywall", "member"],
    ["/simulated_store", "member"],
    ["/sync", "member"],
    ["/train", "history"],
    ["/progress", "history"],
    ["/progress/activity", "history"],
    ["/progress/points", "history"],
    ["/progress/achievements", "history"],
    ["/progress/body", "history"],
    ["/progress/photos", "history"],
    ["/progress/photos/[id]", "history"],
    ["/progress/photos/compare", "history"],
    ["/logs/edit", "subscriber"],
    ["/logs/*", "history"],
    ["/exercises/*", "history"],
    ["/recap/[id]", "history"],
    ["/workout", "workout"],
];

/** `route` is a file's place under `app/` with no groups, such as "train/programs/index". */
export function accessOf(route: string): ScreenAccess {
    const path = `/${route}`.replace(/\/index$/, "");
    const covers = (entry: string) =>
        entry.endsWith("/*") ? `${path}/`.startsWith(entry.slice(0, -1)) : entry === path;
    return TABLE.find(([entry]) => covers(entry))?.[1] ?? "subscriber";
}
