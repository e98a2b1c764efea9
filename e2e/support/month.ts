import { addDays, datesBetween, weekdayOf } from "@fitness/core/time/dates";
import { announceBadges } from "./badges";
import { finish, scheduled, walk } from "./calendar";

/** A Monday, in the last week of her program. */
export const MONTH_END = "2027-01-25";

const FIRST_DAY = "2027-01-04";
const MISSED = "2027-01-11";
const SLOW_DAYS = ["2027-01-07", "2027-01-10", MISSED, "2027-01-17"];

/**
 * A member three weeks into Strong Start, with steps, weigh-ins and one missed session. It leaves the
 * clock on the morning of MONTH_END, and gives her with that day's session.
 */
export async function memberWithAMonth(app, settings = {}) {
    await app.setTime(`${FIRST_DAY}T06:00:00Z`);
    const her = await app.member({ leaderboardOptIn: true, heightCm: 167, ...settings });
    const sessions = await scheduled(her, FIRST_DAY);
    const sessionOn = (date: string) => sessions.find((session) => session.date === date);
    for (const [day, date] of datesBetween(FIRST_DAY, addDays(MONTH_END, -1)).entries()) {
        await app.setTime(`${date}T20:00:00Z`);
        if (sessionOn(date) && date !== MISSED) await finish(her, sessionOn(date));
        await walk(her, date, (SLOW_DAYS.includes(date) ? 3200 : 8100) + ((day * 1237) % 3400));
        if ([1, 4].includes(weekdayOf(date)))
            await her.call(`PUT /body-entries/${date}`, {
                weightKg: (660 - day + (day % 4) * 2) / 10,
                waistCm: 78,
            });
    }
    await app.setTime(`${MONTH_END}T09:00:00Z`);
    await walk(her, MONTH_END, 5310);
    await announceBadges(her);
    return { her, session: sessionOn(MONTH_END) };
}
