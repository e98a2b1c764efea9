import { expect } from "vitest";
import { derivedId } from "../../ids";
import { newMember } from "../../profile/new_member";
import { Draft } from "../../sync/draft";
import { selectRows } from "../../sync/slice";
import { EMPTY_TABLES, tablesOf, withChanges } from "../../sync/tables";
import { sessionOn, inDateOrder } from "../../schedule/sessions";
import { streakOn } from "../../points/streak";
import { instantOf } from "../../time/instants";
import { localDate } from "../../time/zones";
import { applyToDraft, contextOf, sliceFor, WRITE_RULES } from "../../apply_write";

/** One program, "program", with workouts "workout-0", "workout-1"… worth 10 points each. */
export function contentWith({ weeks = 4, sessionsPerWeek = 3, workouts = 3, badges = [] } = {}) {
    const program = { id: "program", title: "Strong Start", weeks, sessionsPerWeek, published: true };
    const list = Array.from({ length: workouts }, (_, order) => ({
        id: `workout-${order}`,
        programId: program.id,
        order,
        title: `Workout ${order}`,
        pointsValue: 10,
        published: true,
    }));
    return {
        programs: new Map([[program.id, program]]),
        workouts: new Map(list.map((workout) => [workout.id, workout])),
        exercises: new Map(["squat", "row", "plank"].map((id) => [id, { id, name: id }])),
        achievementDefs: badges.map((badge) => ({
            title: badge.id,
            description: "",
            published: true,
            ...badge,
        })),
    };
}

/**
 * An onboarded member whose writes run as on the server: each rule sees only the slice that it asked for.
 * `at` moves the clock, and a write's `madeAt` option makes it arrive late.
 */
export function member({
    start = "2027-03-01T08:00Z",
    timezone = "UTC",
    content = contentWith(),
    ...settings
} = {}) {
    let now = instantOf(start);
    let count = 0;
    const newId = () => derivedId("test", count++);
    const her = {
        data: { ...newMember("her", "her@example.com", now), tables: EMPTY_TABLES },
        at(time) {
            now = instantOf(time);
            return her;
        },
        write(route, input, { madeAt = now, zone = her.data.user.timezone } = {}) {
            const write = { id: newId(), route, input, madeAt: instantOf(madeAt), timezone: zone };
            const context = contextOf(write, now, content);
            const rule = WRITE_RULES[route];
            const slice = sliceFor(her.data, write, context);
            const draft = new Draft(
                { ...her.data, tables: tablesOf(selectRows(her.data.tables, slice)) },
                slice,
            );
            applyToDraft(draft, write, context);
            const { data, changes } = draft.finish();
            her.data = { ...data, tables: withChanges(her.data.tables, changes) };
            return rule.reply(draft, input, her.today);
        },
        schedule: (input = {}) =>
            her.write("POST /schedules", {
                id: newId(),
                programId: "program",
                startDate: her.today,
                weekdays: [1, 3, 5],
                ...input,
            }).sessions,
        train({ session = undefined, startedAt = now, endedAt = startedAt, ...input } = {}, options = {}) {
            const log = {
                id: newId(),
                workoutId: session?.workoutId ?? "workout-0",
                sessionId: session?.id,
                startedAt: instantOf(startedAt),
                endedAt: instantOf(endedAt),
                completedItems: 10,
                totalItems: 10,
                ...input,
            };
            return her.write("POST /logs", log, options);
        },
        walk: (
            stepsByDate,
            { source = "health", deviceId = "phone", timezone = undefined, ...options } = {},
        ) =>
            her.write(
                "PUT /activity",
                {
                    deviceId,
                    timezone,
                    days: Object.entries(stepsByDate).map(([date, steps]) => ({ date, steps, source })),
                },
                options,
            ),
        rows: (table) => Object.values(her.data.tables[table]),
        day: (date) => her.data.tables.days[date],
        session: ({ id }) => sessionOn(her.data.tables.sessions[id], her.today),
        get sessions() {
            return her
                .rows("sessions")
                .map((session) => sessionOn(session, her.today))
                .sort(inDateOrder);
        },
        get today() {
            return localDate(now, her.data.user.timezone);
        },
        get points() {
            return her.data.totals.points;
        },
        get streak() {
            return streakOn(her.data, her.today);
        },
    };
    her.write("PATCH /me", { nickname: "her", timezone, ...settings });
    return her;
}

export const refusal = (code) => expect.objectContaining({ code });
