/** Exercises by id, from short entries such as `{ lunge: { strains: ["knees"] } }`. */
export function exercisesOf(entries) {
    const plain = { equipment: [], strains: [], alternatives: [], sided: false, difficulty: 3 };
    return new Map(
        Object.keys(entries).map((id) => [
            id,
            { ...plain, id, name: id, usualReps: 10, usualSeconds: null, ...entries[id] },
        ]),
    );
}

/** Items in order. An id alone is two sets of 8 with 30 seconds of rest. */
export function itemsOf(...items) {
    const plain = { sets: 2, reps: 8, seconds: null, restSeconds: 30, block: null, round: null };
    return items.map((item, order) => ({
        ...plain,
        order,
        ...(typeof item === "string" ? { exerciseId: item } : item),
    }));
}
