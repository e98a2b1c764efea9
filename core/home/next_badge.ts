import type { AchievementDef } from "../contract/content";
import { lockedAchievements, type AchievementProgress } from "../points/achievement_progress";
import { streakOn } from "../points/streak";
import type { MemberData } from "../sync/tables";
import type { PlainDate } from "../time/dates";

/** Onboarding's start weight is the entry of her first day. */
function hasChosenToWeighIn({ user, tables }: MemberData): boolean {
    return Object.values(tables.bodyEntries).some(
        ({ date, weightKg }) => weightKg !== null && date !== user.firstDay,
    );
}

/** The nearest badge. Until she weighs in by her own choice, it is one for workouts or the streak. */
export function nextBadge(
    definitions: readonly AchievementDef[],
    data: MemberData,
    today: PlainDate,
): AchievementProgress | undefined {
    const locked = lockedAchievements(
        definitions,
        data.tables.achievements,
        data.totals,
        streakOn(data, today).current,
    );
    if (hasChosenToWeighIn(data)) return locked[0];
    return locked.find(({ definition: { metric } }) => metric === "workouts" || metric === "streak");
}
