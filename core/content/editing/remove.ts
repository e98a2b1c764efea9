import type { Kind } from "../../contract/admin";
import { found, Refusal } from "../../refusal";
import {
    nameOf,
    wasEverPublished,
    withItems,
    withoutItems,
    withReleases,
    workoutsOf,
    workoutsWith,
    type Library,
} from "./library";

const RELEASED = "members may have it on their calendars or in their history";

/** Why an item must stay, if it must. */
function useOf(library: Library, kind: Kind, id: string): string | undefined {
    const partOf = (holder?: { title: string }) => holder && `it is part of ${holder.title}`;
    switch (kind) {
        case "programs":
            return wasEverPublished(library, id) ? RELEASED : undefined;
        case "workouts":
            return library.released[id] && RELEASED;
        case "exercises":
            return partOf(workoutsWith(library, id)[0]);
        case "recipes":
            return partOf(Object.values(library.collections).find(({ recipeIds }) => recipeIds.includes(id)));
        default:
            return undefined;
    }
}

function withoutAlternative(library: Library, exerciseId: string): Library {
    const exercises = Object.values(library.exercises).map((exercise) => ({
        ...exercise,
        alternatives: exercise.alternatives.filter((id) => id !== exerciseId),
    }));
    return withItems(library, "exercises", exercises);
}

/** The library without this item. `heldByMembers` says that a member has saved, earned or trained it. */
export function withRemoved(library: Library, kind: Kind, id: string, heldByMembers: boolean): Library {
    const item = found(library[kind][id], "item");
    const use = useOf(withReleases(library), kind, id) ?? (heldByMembers && "members are using it");
    if (use) {
        const advice = item.published ? " You can unpublish it instead." : "";
        throw new Refusal(422, "in_use", `${nameOf(item)} can't be deleted: ${use}.${advice}`);
    }
    const days = kind === "programs" ? workoutsOf(library, id).map((day) => day.id) : [];
    const after = withoutItems(withoutItems(library, kind, [id]), "workouts", days);
    return kind === "exercises" ? withoutAlternative(after, id) : after;
}
