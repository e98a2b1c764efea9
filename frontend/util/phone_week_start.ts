import { MONDAY, WEEK_STARTS, type WeekStart } from "@fitness/core/time/dates";
import { firstWeekday } from "./first_weekday";

/** The phone's first day of the week, if it is one that her week can start on. */
export function phoneWeekStart(): WeekStart {
    return WEEK_STARTS.find((day) => day === firstWeekday()) ?? MONDAY;
}
