import type { Input } from "../contract/endpoints";
import { dayRunsFrom } from "../contract/tables";
import { backdateGoal, blankDay, judgeDay } from "../points/goal_days";
import { grantAchievements, pointsSlice } from "../points/ledger";
import { joinSlices } from "../sync/slice";
import { stepGoalOn } from "../points/goals";
import { assertManualEntry, isUsableHealthDay, originOf, countedFigures, withReading } from "./readings";
import { earlier, type PlainDate } from "../time/dates";
import { noReply, type WriteRule, type WriteRules } from "../sync/write_rule";

/** A health day that cannot be right is left out, and the rest of its sync goes in. */
function usableDays({ days }: Input<"PUT /activity">, today: PlainDate) {
    return days.filter((day) => day.source === "manual" || isUsableHealthDay(day, today));
}

const reportActivity: WriteRule<"PUT /activity"> = {
    slice(input, { today }) {
        const dates = usableDays(input, today).map((day) => day.date);
        const first = dates.reduce(earlier, today);
        const reported = [{ where: { date: dates } }];
        return joinSlices(pointsSlice(first), {
            days: reported,
            readings: reported,
            dayRuns: dayRunsFrom(first),
        });
    },

    apply(draft, input, context) {
        const { today, madeAt } = context;
        const days = usableDays(input, today);
        const totalsBefore = draft.head.totals;
        for (const { date, steps, distanceM, activeKcal, source } of days) {
            if (source === "manual") assertManualEntry({ date, steps }, today);
            const reading = {
                origin: originOf(source, input.deviceId ?? "", input.timezone ?? context.timezone),
                source,
                steps,
                distanceM: Math.round(distanceM ?? 0),
                activeKcal: Math.round(activeKcal ?? 0),
                madeAt,
            };
            const known = draft.get("readings", date)?.readings ?? [];
            const last = known.find(({ origin }) => origin === reading.origin);
            // A device's later reading of a day is only a fresher count of the same walk.
            const agrees = source === "health" || last?.steps === steps;
            if (draft.givesWayTo(last?.madeAt, context, { agrees })) continue;
            const readings = withReading(known, reading);
            draft.put("readings", { date, readings });
            draft.put("days", {
                ...(draft.get("days", date) ?? blankDay(date)),
                ...countedFigures(readings),
            });
        }
        const newlyMet: PlainDate[] = [];
        // Days are judged once all readings are in, so a date reported twice pays at most once.
        for (const { date, steps, source } of days) {
            const day = draft.get("days", date) ?? blankDay(date);
            judgeDay(draft, context, day, madeAt, "steps_corrected");
            if (!day.goalMet && draft.get("days", date)?.goalMet) newlyMet.push(date);
            if (source === day.source && steps >= stepGoalOn(draft.head.goalHistory, date))
                backdateGoal(draft, context, date, madeAt);
        }
        if (draft.head.totals !== totalsBefore)
            grantAchievements(draft, context, newlyMet.sort().at(-1) ?? today, madeAt);
    },

    reply: noReply,
    queue: {
        // A clock that is behind adds today's steps to an earlier day's in the health store, past telling apart.
        redate: ({ days }, to) => ({
            days: days.map((day) =>
                day.source === "manual" || to.wasAhead ? { ...day, date: to.day(day.date) } : day,
            ),
        }),
    },
};

export const stepWrites = {
    "PUT /activity": reportActivity,
} satisfies Partial<WriteRules>;
