import { reduceWorkout } from "../../player/reducer";
import { beginWorkout } from "../../player/start";
import { addMs, instantOf } from "../../time/instants";
import { member } from "./member";

/** A workout from short items such as `{ name: "squat", sets: 3, reps: 10, restSeconds: 60 }`. */
export function workoutOf(items, id = "workout-0") {
    const exercises = items.map(({ name, sided = false, weighted = false }, order) => {
        const exerciseId = name ?? `exercise-${order}`;
        return { id: exerciseId, name: exerciseId, sided, weighted };
    });
    return {
        id,
        title: "Legs",
        exercises,
        items: items.map(({ sets = null, reps = null, seconds = null, restSeconds = 0 }, order) => ({
            ...{ sets, reps, seconds, restSeconds, order, block: null },
            exerciseId: exercises[order].id,
        })),
    };
}

/** A workout under way. `wait` moves the clock alone, as on a locked phone, and `tap` comes a second later. */
export function playing(
    items,
    { her = member(), at = "2027-03-01T09:00Z", sessionId = null, id = "workout-0", others = [] } = {},
) {
    const workout = workoutOf(items, id);
    const content = {
        workouts: new Map([workout, ...others].map((each) => [each.id, each])),
        exercises: new Map(workout.exercises.map((each) => [each.id, each])),
    };
    const player = {
        now: instantOf(at),
        active: beginWorkout({ logId: `log ${at}`, workout, sessionId }, her.data, content, instantOf(at)),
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
