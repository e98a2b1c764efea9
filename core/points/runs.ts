import type { Draft } from "../sync/draft";
import { addDays, daysBetween, type PlainDate } from "../time/dates";

const STEP_DAYS = { dayRuns: 1, weekRuns: 7 };

/** Puts a day or a week in the runs, or takes it out. Only its neighbours join or split. */
export function setInRuns(draft: Draft, table: keyof typeof STEP_DAYS, date: PlainDate, met: boolean): void {
    const step = STEP_DAYS[table];
    const [before, after] = [addDays(date, -step), addDays(date, step)];
    const runs = draft.rows(table);
    const holding = runs.find((run) => run.first <= date && date <= run.last);
    const put = (first: PlainDate, last: PlainDate) => {
        if (first <= last) draft.put(table, { first, last, length: daysBetween(first, last) / step + 1 });
    };

    if (met && !holding) {
        const next = runs.find((run) => run.first === after);
        if (next) draft.remove(table, next.first);
        put(runs.find((run) => run.last === before)?.first ?? date, next?.last ?? date);
    } else if (!met && holding) {
        draft.remove(table, holding.first);
        put(holding.first, before);
        put(after, holding.last);
    }
}
