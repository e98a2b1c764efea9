import { pastOf } from "../../player/prefill";
import { reduceWorkout } from "../../player/reducer";
import { beginWorkout } from "../../player/start";
import { addMs, instantOf } from "../../time/instants";
import { NO_CHOICES } from "../../training/her_version";
import { exercisesOf } from "./exercises";
import { member } from "./member";

export const exerciseOf = (id, rest = {}) =>
    exercisesOf({ [id]: { weightStep: "dumbbell", ...rest } }).get(id);

/** A workout from short items such as `{ name: "squat", sets: 3, reps: 10, restSeconds: 60 }`. */
export function workoutOf(items, id = "workout-0") {
    const exercises = items.map(({ name, sided = false, weighted = false }, order) => {
        const exerciseId = name ?? `exercise-${order}`;
        return exerciseOf(exerciseId, { sided, weighted });
    });
    return {
        id,
        programId: "program",
        title: "Legs",
        lighter: false,
        exercises,
        items: items.map(({ sets = null, reps = null, seconds = null, restSeconds = 0 }, order) => ({
            ...{ sets, reps, seconds, restSeconds, order, block: null, round: null },
            exerciseId: exercises[order].id,
        })),
    };
}

/** A workout under way. `wait` moves the clock alone, as on a locked phone, and `tap` comes a second later. */
export function playing(
    items,
    {
        her = member(),
        at = "2027-03-01T09:00Z",
        sessionId = null,
        id = "workout-0",
        type = "strength",
        lighter = false,
    } = {},
) {
    const workout = { ...workoutOf(items, id), lighter };
    const content = {
        programs: new Map([["program", { type, goals: [] }]]),
        workouts: new Map([[id, workout]]),
        exercises: new Map(workout.exercises.map((each) => [each.id, each])),
    };
    const today = at.slice(0, 10);
    const player = {
        now: instantOf(at),
        active: beginWorkout(
            { logId: `log ${at}`, workout, sessionId, choices: NO_CHOICES, today },
            her.data,
            content,
            instantOf(at),
        ),
        wait(seconds) {
            player.now = addMs(player.now, seconds * 1000);
            return player;
        },
        send(type, rest = {}) {
            // Through JSON, as after a kill.
            player.active = reduceWorkout(
                JSON.parse(JSON.stringify(player.active)),
                { type, ...rest },
                player.now,
            );
            return player;
        },
        tap: (type = "advance", rest = {}) => player.wait(1).send(type, rest),
        swap: (writtenId, to) => player.tap("swap", { writtenId, to, past: pastOf(her.data, today) }),
        watch(seconds) {
            for (let second = 0; second < seconds; second++) player.wait(1).send("tick");
            return player;
        },
        get setsDone() {
            return player.active.items.map((item) => item.setsDone);
        },
    };
    return player;
}

export const counted = (count) => Array.from({ length: count }, () => ({ reps: 10 }));
