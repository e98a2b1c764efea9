import { plannableDays } from "@fitness/core/schedule/preview";
import { assertPlannable } from "@fitness/core/schedule/sessions";
import type { PlainDate } from "@fitness/core/time/dates";
import { messageOf } from "@/util/failure";

/** A DateField's limits for planning, and the rule's own words when `date` is outside them. */
export function plannableField(
    date: PlainDate,
    today: PlainDate,
): { min: string; max: string; error?: string } {
    const limits = plannableDays(today);
    try {
        assertPlannable(date, today);
        return limits;
    } catch (error) {
        return { ...limits, error: messageOf(error) };
    }
}
