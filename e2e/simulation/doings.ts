import { derivedId } from "@fitness/core/ids";
import { PROGRAM_IDS, workoutIdsOf } from "./editor";
import { dateIn, plusDays } from "./recount";

const RECIPES_TRIED = 3;
const EXERCISE_IDS = ["goblet-squat", "bent-over-row"].map((slug) => derivedId("exercise", slug));

/**
 * What a member does with a phone. Each gives a write and, in `note`, records it among the facts once
 * the phone has stored it. `data` is what that phone shows, which may be days out of date, and
 * `shownNow` is the time that the app believes. Writes are made by that time, and facts noted by the true one.
 */
export function doingsOf({ chance, facts, now, recipeIds }, phone, data, content, shownNow = now) {
    const today = dateIn(data.user.timezone, now);
    const open = Object.values(data.tables.sessions)
        .filter((session) => session.status !== "done")
        .sort((a, b) => a.date.localeCompare(b.date) || a.id.localeCompare(b.id));
    // Half the time she turns to the program that she scheduled last, which may not have synced yet.
    const newest = open.filter((session) => session.scheduleId === [...facts.shown.keys()].at(-1));
    const someOpen = () =>
        chance.pick((newest.length > 0 && chance.happens(0.5) ? newest : open).slice(0, 3));
    const someDays = () =>
        chance.pick([
            [1, 3, 5],
            [2, 4],
            [1, 2, 3, 4, 5, 6, 7],
        ]);

    const someSets = () =>
        Array.from({ length: chance.below(3) }, () => ({
            exerciseId: chance.pick(EXERCISE_IDS),
            reps: chance.pick([8, 10, null]),
            weightKg: 4 + chance.below(8),
        }));

    function train() {
        const session = chance.happens(0.7) ? someOpen() : undefined;
        const minutes = 5 + chance.below(80);
        const startBy = (end) => new Date(Date.parse(end) - minutes * 60_000).toISOString();
        const input = {
            id: chance.uuid(),
            workoutId: session?.workoutId ?? chance.pick(workoutIdsOf(PROGRAM_IDS[0])),
            sessionId: session?.id,
            startedAt: startBy(shownNow),
            endedAt: shownNow,
            completedItems: chance.pick([10, 10, 9, 8, 7, 2]),
            totalItems: 10,
            sets: someSets(),
            timezone: phone.zone,
        };
        const known = {
            date: dateIn(phone.zone, startBy(now)),
            trueStart: startBy(now),
            scheduleId: session?.scheduleId,
            phone: phone.name,
        };
        const note = () => facts.logs.set(input.id, { ...input, ...known });
        return { route: "POST /logs", input, note };
    }

    /** As "I did this" does, on the day of a session that she missed. */
    function recordMissed() {
        const session = open.findLast(({ date }) => date < today && date >= plusDays(today, -7));
        if (!session) return train();
        const startedAt = `${session.date}T12:00:00.000Z`;
        const { id: sessionId, workoutId, scheduleId, date } = session;
        const input = {
            id: chance.uuid(),
            workoutId,
            sessionId,
            startedAt: [startedAt, now].sort()[0],
            endedAt: now,
            completedItems: 10,
            totalItems: 10,
            timezone: "UTC",
        };
        const known = { date, trueStart: input.startedAt, scheduleId, phone: phone.name, sets: [] };
        return { route: "POST /logs", input, note: () => facts.logs.set(input.id, { ...input, ...known }) };
    }

    const outside = Object.values(data.tables.outsideWorkouts).sort((a, b) => a.id.localeCompare(b.id));

    function trainOutside(daysAgo = 0) {
        const date = plusDays(dateIn(data.user.timezone, shownNow), -daysAgo);
        if (outside.filter((each) => each.date === date).length === 5) return train();
        const input = { id: chance.uuid(), date, kind: "class", minutes: 40 };
        const note = () => facts.outsideDates.set(input.id, plusDays(today, -daysAgo));
        return { route: "POST /outside-workouts", input, note };
    }

    function changeOutside() {
        if (outside.length === 0 || chance.happens(0.7)) return trainOutside(chance.below(8));
        return { route: "DELETE /outside-workouts/:id", input: { id: chance.pick(outside).id } };
    }

    /** Mostly one of her last few workouts, and now and then any that the phone holds. */
    function changeLog() {
        const logs = Object.values(data.tables.logs).sort((a, b) => a.id.localeCompare(b.id));
        if (logs.length === 0) return train();
        const { id } = chance.pick(chance.happens(0.7) ? logs.slice(-3) : logs);
        if (chance.happens(0.5))
            return { route: "PATCH /logs/:id", input: { id, note: now, sets: someSets() } };
        return { route: "DELETE /logs/:id", input: { id }, note: () => facts.deletedLogs.add(id) };
    }

    function swap() {
        // A phone that holds only her own programs may not have these to show.
        if (!EXERCISE_IDS.every((id) => content.exercises.has(id))) return train();
        const [exerciseId, replacementId] = chance.happens(0.5) ? EXERCISE_IDS : EXERCISE_IDS.toReversed();
        if (chance.happens(0.3))
            return {
                route: "DELETE /swaps/:exerciseId",
                input: { exerciseId },
                note: () => facts.swaps.delete(exerciseId),
            };
        const note = () => facts.swaps.set(exerciseId, replacementId);
        return { route: "PUT /swaps/:exerciseId", input: { exerciseId, replacementId }, note };
    }

    function readHealth() {
        const days = Array.from({ length: 1 + chance.below(4) }, (_, back) => ({
            date: plusDays(dateIn(phone.zone, now), -back * chance.pick([1, 1, 1, 6])),
            steps: chance.pick([1500, 6500, 8000, 9000, 12500]),
            source: "health",
        }));
        const origin = `${phone.name} ${phone.zone}`;
        const note = () =>
            facts.readings.push(
                ...days.filter((day) => day.date <= today).map((day) => ({ ...day, origin })),
            );
        return { route: "PUT /activity", input: { deviceId: phone.name, timezone: phone.zone, days }, note };
    }

    function typeSteps() {
        const day = {
            date: plusDays(today, -chance.below(8)),
            steps: chance.pick([3000, 10000]),
            source: "manual",
        };
        return { route: "PUT /activity", input: { days: [day] }, note: () => facts.readings.push(day) };
    }

    function typeTodaysSteps() {
        const day = { steps: chance.pick([3000, 10000]), source: "manual" };
        const input = { days: [{ ...day, date: dateIn(data.user.timezone, shownNow) }] };
        return { route: "PUT /activity", input, note: () => facts.readings.push({ ...day, date: today }) };
    }

    const changeGoal = (field, values, history) => () => {
        const value = chance.pick(values);
        return {
            route: "PATCH /me",
            input: { [field]: value },
            note: () => history.push({ date: today, value }),
        };
    };

    function weighIn() {
        const [date, weightKg] = [plusDays(today, -chance.below(3)), 60 + chance.below(100) / 10];
        if (chance.happens(0.2)) {
            return {
                route: "DELETE /body-entries/:date",
                input: { date },
                note: () => facts.weights.delete(date),
            };
        }
        const input = {
            date,
            weightKg,
            waistCm: null,
            hipsCm: null,
            chestCm: null,
            bodyFatPct: null,
            note: null,
        };
        const note = () => facts.weights.set(date, weightKg);
        return { route: "PUT /body-entries/:date", input: { ...input, overwrite: true }, note };
    }

    function heart() {
        const [recipeId, saved] = [recipeIds[chance.below(RECIPES_TRIED)], chance.happens(0.6)];
        const note = () => facts.favourites[saved ? "add" : "delete"](recipeId);
        return { route: "PUT /favourites/:recipeId", input: { recipeId, saved }, note };
    }

    /** She asks for Replace or Keep both only if this phone knows of a clash. The server may know of more. */
    function schedule() {
        const program = content.programs.get(chance.pick(PROGRAM_IDS));
        const cycle = [...content.workouts.values()]
            .filter((workout) => program?.published && workout.programId === program.id && workout.published)
            .sort((a, b) => a.order - b.order);
        if (cycle.length === 0) return train();
        const { id: programId, weeks, sessionsPerWeek } = program;
        const clashes = open.some(
            (each) => each.programId === programId && each.status === "planned" && each.date >= today,
        );
        const input = {
            id: chance.uuid(),
            programId,
            startDate: plusDays(today, chance.below(4)),
            weekdays: someDays(),
            replace: clashes ? chance.happens(0.8) : undefined,
        };
        const workoutIds = Array.from(
            { length: weeks * sessionsPerWeek },
            (_, at) => cycle[at % cycle.length].id,
        );
        return {
            route: "POST /schedules",
            input,
            note: () => facts.shown.set(input.id, { workoutIds, sessionsPerWeek }),
        };
    }

    /** Often a workout that she has done today, which must not pay again. */
    function planSingle() {
        const done = Object.values(data.tables.logs).flatMap((log) =>
            log.date === today ? log.workoutId : [],
        );
        const workoutId = chance.pick([...done.sort(), chance.pick(workoutIdsOf(PROGRAM_IDS[0]))]);
        if (!content.workouts.has(workoutId)) return train();
        const date = plusDays(today, chance.pick([0, 0, 1, 3]));
        return { route: "POST /sessions", input: { id: chance.uuid(), workoutId, date } };
    }

    /** A shift or a break, after which the phone offers to put these schedules back as they are now. */
    function withUndo(route, input, scheduleIds) {
        const plans = [...new Set(scheduleIds)].map((id) => {
            const { startDate, weekdays } = data.tables.schedules[id];
            const rest = open.filter((each) => each.scheduleId === id && each.status === "planned");
            return { id, startDate, weekdays, sessions: rest.map(({ id, date }) => ({ id, date })) };
        });
        return { route, input, note: () => (phone.plansToUndo = plans) };
    }

    function takeBreak() {
        if (phone.plansToUndo.length > 0 && chance.happens(0.6))
            return { route: "POST /shifts/undo", input: { plans: phone.plansToUndo.splice(0) } };
        const backOn = plusDays(today, 1 + chance.below(10));
        const inTheWay = open.filter((each) => each.scheduleId && each.date < backOn);
        return withUndo(
            "POST /breaks",
            { backOn },
            inTheWay.map((each) => each.scheduleId),
        );
    }

    function changePlan() {
        const session = someOpen();
        if (!session) return schedule();
        const { id, scheduleId, previous } = session;
        const date = plusDays(today, chance.below(4));
        const shift = { id: scheduleId, startDate: date, weekdays: chance.pick([undefined, someDays()]) };
        return chance.pick([
            { route: "PATCH /sessions/:id", input: { id, date } },
            { route: "PATCH /sessions/:id", input: { id, status: "skipped" } },
            {
                route: "POST /sessions/:id/undo",
                input: { id, to: chance.pick([undefined, previous ?? undefined]) },
            },
            ...(scheduleId
                ? [
                      withUndo("POST /schedules/:id/shift", shift, [scheduleId]),
                      { route: "POST /schedules/:id/end", input: { id: scheduleId } },
                  ]
                : [{ route: "DELETE /sessions/:id", input: { id } }]),
        ]);
    }

    if (shownNow !== now) {
        // The app shows the wrong date, so she does only what needs no date of her choosing.
        const undated = [
            train,
            train,
            typeTodaysSteps,
            trainOutside,
            heart,
            changeGoal("stepGoal", [6000, 10000], facts.stepGoals),
        ];
        return { inBackground: heart, inForeground: () => chance.pick(undated)() };
    }
    return {
        inBackground: readHealth,
        inForeground: () =>
            chance.pick([
                ...[
                    train,
                    train,
                    train,
                    train,
                    readHealth,
                    readHealth,
                    typeSteps,
                    schedule,
                    changePlan,
                    changePlan,
                    changePlan,
                    planSingle,
                    planSingle,
                    takeBreak,
                    recordMissed,
                    changeOutside,
                    changeOutside,
                    changeLog,
                    changeLog,
                    swap,
                    weighIn,
                    heart,
                ],
                changeGoal("stepGoal", [6000, 8000, 10000], facts.stepGoals),
                changeGoal("workoutGoalPerWeek", [1, 2, 3], facts.weekGoals),
            ])(),
    };
}
