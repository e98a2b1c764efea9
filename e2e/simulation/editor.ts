import { derivedId } from "@fitness/core/ids";
import { notInArray } from "drizzle-orm";
import { bumpContentVersion } from "../../backend/domains/content/version";
import { articles } from "../../backend/models/articles";
import { exercises } from "../../backend/models/exercises";
import { programs as storedPrograms } from "../../backend/models/programs";

const [SQUAT, WORKOUTS_EACH] = [derivedId("exercise", "squat"), 3];

export const PROGRAM_IDS = ["a", "b"].map((name) => derivedId("simulated program", name));
export const workoutIdsOf = (programId) =>
    Array.from({ length: WORKOUTS_EACH }, (_, place) => derivedId(programId, "workout", place));

const firstEdition = (id) => ({
    ...{ id, title: "Simulated", type: "strength", level: "beginner" },
    ...{ weeks: 4, sessionsPerWeek: 3, published: true },
    workouts: workoutIdsOf(id).map((workoutId, place) => ({
        ...{ id: workoutId, title: `Workout ${place}`, durationMin: 20, published: true },
        items: [{ exerciseId: SQUAT, reps: 10 }],
    })),
});

/** Each gives the fields of a program that it changes. */
export const EDITS = {
    unpublish: () => ({ published: false }),
    restore: ({ id }) => firstEdition(id),
    reorder: ({ workouts }) => ({ workouts: workouts.toReversed() }),
    dropWorkout: ({ workouts }) => ({ workouts: workouts.slice(workouts.length > 1 ? 1 : 0) }),
    resize: ({ sessionsPerWeek }) => ({ weeks: 3, sessionsPerWeek: sessionsPerWeek === 3 ? 2 : 3 }),
};

/** Publishes the programs afresh, so that no seed inherits the edits of another. */
export async function editorOf(server) {
    const editor = await server.signIn({ email: "editor@example.com" });
    const programs = new Map(PROGRAM_IDS.map((id) => [id, firstEdition(id)]));

    async function edit(id, change) {
        programs.set(id, { ...programs.get(id), ...change(programs.get(id)) });
        await editor.ok(`PUT /admin/programs/${id}`, programs.get(id));
    }
    for (const id of PROGRAM_IDS) await edit(id, EDITS.restore);
    return { edit };
}

/** Sending and storing the starter content, which she never uses here, would take most of a seed's time. */
export function dropUnusedContent({ context }) {
    const used = ["squat", "goblet-squat", "bent-over-row"].map((slug) => derivedId("exercise", slug));
    return context.db.transaction(async (tx) => {
        await bumpContentVersion(tx);
        await tx.delete(storedPrograms);
        await tx.delete(articles);
        await tx.delete(exercises).where(notInArray(exercises.id, used));
        await tx.update(exercises).set({ alternatives: [] });
    });
}
