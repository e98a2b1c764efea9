import type { ActiveWorkout } from "@fitness/core/player/active_workout";
import type { z } from "zod/mini";
import type { QueuedWrite } from "../queue";
import { withFittingFields } from "./content_steps";
import { withSwapsAndSuggestions } from "./player_steps";
import { firstVersion, type Versions } from "./versions";
import {
    activeWorkout,
    healthConnection,
    pendingPhoto,
    playerPreferences,
    queuedWrite,
} from "./work_schemas";

export interface WorkFormat<Value> {
    versions: Versions<Value>;
    /** Today's shape. It is a function so that zod loads only once there is a value to check. */
    schema: () => z.ZodMiniType<NoInfer<Value>>;
}

const format = <Value>(versions: Versions<Value>, schema: WorkFormat<Value>["schema"]) => ({
    versions,
    schema,
});

/**
 * All that only this phone has. A kind that ends in a colon is a list, with each item under its own name.
 * When a shape changes, add `.next(step)` to its versions and change its schema.
 */
export const WORK_KINDS = {
    "queue:": format(firstVersion<QueuedWrite>(), () => queuedWrite),
    "photo:": format(firstVersion<z.infer<typeof pendingPhoto>>(), () => pendingPhoto),
    workout: format(
        firstVersion<ActiveWorkout>()
            .next((active) => ({
                ...active,
                items: active.items.map((item) => ({ ...item, exercise: withFittingFields(item.exercise) })),
            }))
            .next(withSwapsAndSuggestions),
        () => activeWorkout,
    ),
    player_preferences: format(firstVersion<z.infer<typeof playerPreferences>>(), () => playerPreferences),
    health: format(firstVersion<z.infer<typeof healthConnection>>(), () => healthConnection),
};

export type WorkKind = keyof typeof WORK_KINDS;
export type ListKind = Extract<WorkKind, `${string}:`>;
export type SingleKind = Exclude<WorkKind, ListKind>;
export type WorkName = SingleKind | `${ListKind}${string}`;

type KindOf<Name> = Name extends `${infer List}:${string}` ? `${List}:` : Name;
export type WorkValue<Name extends WorkName> = ReturnType<
    (typeof WORK_KINDS)[KindOf<Name> & WorkKind]["versions"]["upgrade"]
>;

export const kindOf = (name: WorkName) => name.replace(/:.*/, ":") as WorkKind;
