import fc from "fast-check";
import { expect, test } from "vitest";
import { daysOf, isOffered, KINDS } from "../../content/editing/library";
import { withRemoved } from "../../content/editing/remove";
import { withSaved } from "../../content/editing/save";
import { Refusal } from "../../refusal";

const EMPTY = Object.fromEntries([...KINDS, "released"].map((kind) => [kind, {}]));

const exercise = (id, rest = {}) => ({ id, name: id, videoUrl: "v", cues: "c", published: false, ...rest });
const day = (id, exerciseIds, published = false) => ({
    id,
    title: id,
    published,
    items: exerciseIds.map((exerciseId) => ({ exerciseId, reps: 10, seconds: null })),
});
const program = (published, workouts?) => ({ id: "Start", title: "Start", published, workouts });
const saving = (library, ...edits) =>
    edits.reduce((now, [kind, edit]) => withSaved(now, kind, edit), library);

const stocked = saving(
    EMPTY,
    ["exercises", exercise("Squat")],
    ["exercises", exercise("Plank", { videoUrl: null, cues: "" })],
);
const live = saving(stocked, ["programs", program(true, [day("Legs", ["Squat"]), day("Arms", ["Squat"])])]);

test("a draft may be unfinished, and publishing it names what is missing", () => {
    const draft = saving(stocked, ["programs", program(false, [day("Legs", []), day("Core", ["Plank"])])]);
    expect(() => saving(draft, ["programs", program(true)])).toThrow(
        "Start can't be published like this. Legs has no exercises. Plank has no video. Plank has no cues.",
    );
    expect(() => saving(stocked, ["programs", program(true, [])])).toThrow("no workout");
});

test("publishing a program publishes its workouts and their exercises, and nothing else", () => {
    const published = (shelf) => Object.keys(shelf).filter((id) => shelf[id].published);
    expect([published(live.workouts), published(live.exercises)]).toEqual([["Legs", "Arms"], ["Squat"]]);
});

test("a hidden workout stays hidden when its program is saved again, and the last cannot be hidden", () => {
    const hide = (id) => ["workouts", { ...day(id, ["Squat"]), programId: "Start" }];
    const hidden = saving(live, hide("Legs"), ["programs", program(true)]);
    expect(hidden.workouts.Legs).toMatchObject({ published: false, order: 0 });
    expect(() => saving(hidden, hide("Arms"))).toThrow("no workout");
});

test("a hidden workout stays hidden when its program is unpublished and published again", () => {
    const hidden = saving(live, ["workouts", { ...day("Legs", ["Squat"]), programId: "Start" }]);
    const again = saving(hidden, ["programs", program(false)], ["programs", program(true)]);
    expect(again.workouts).toMatchObject({ Legs: { published: false }, Arms: { published: true } });
});

test("a workout taken out of its program is retired if it was ever offered, and deleted if not", () => {
    const days = [day("Legs", ["Squat"], true), day("Arms", ["Squat"], true), day("Draft", [])];
    const after = saving(
        live,
        ["programs", program(true, days)],
        ["programs", program(true, days.slice(0, 1))],
    );
    expect(daysOf(after, "Start").map(({ id }) => id)).toEqual(["Legs"]);
    expect(Object.keys(after.workouts).sort()).toEqual(["Arms", "Legs"]);
    expect(
        saving(after, ["programs", program(false)], ["programs", program(true)]).workouts.Arms.published,
    ).toBe(false);
});

test.each([
    ["an alternative that does not exist", { alternatives: ["Lunge"] }, "no longer exists"],
    ["itself as an alternative", { alternatives: ["Squat"] }, "its own alternative"],
    ["both usual reps and usual seconds", { usualReps: 10, usualSeconds: 30 }, "not both"],
])("an exercise can't have %s", (_, fields, message) => {
    expect(() => saving(stocked, ["exercises", exercise("Squat", fields)])).toThrow(message);
});

test("deleting an exercise takes it out of the others' alternatives", () => {
    const linked = saving(stocked, ["exercises", exercise("Squat", { alternatives: ["Plank"] })]);
    expect(withRemoved(linked, "exercises", "Plank", false).exercises.Squat.alternatives).toEqual([]);
});

test("whatever editors do, a workout that was ever offered still exists and plays", () => {
    const exerciseId = fc.constantFrom("Squat", "Plank");
    const anyDay = fc
        .tuple(fc.constantFrom("Legs", "Arms", "Core"), fc.array(exerciseId, { maxLength: 2 }), fc.boolean())
        .map((parts) => day(...parts));
    const days = fc.option(fc.uniqueArray(anyDay, { selector: ({ id }) => id, maxLength: 3 }), {
        nil: undefined,
    });
    const save = (kind) => (edit) => (library) => withSaved(library, kind, edit);
    const anyEdit = fc.oneof(
        fc.tuple(fc.boolean(), days).map((parts) => save("programs")(program(...parts))),
        anyDay.map((each) => save("workouts")({ ...each, programId: "Start" })),
        fc
            .tuple(exerciseId, fc.constantFrom({}, { cues: "" }, { videoUrl: null }))
            .map((parts) => save("exercises")(exercise(...parts))),
        fc
            .constantFrom(
                ["programs", "Start"],
                ["workouts", "Legs"],
                ["exercises", "Squat"],
                ["exercises", "Plank"],
            )
            .map(
                ([kind, id]) =>
                    (library) =>
                        withRemoved(library, kind, id, false),
            ),
    );
    const property = fc.property(
        fc.constantFrom(stocked, live),
        fc.array(anyEdit, { size: "medium" }),
        (start, edits) => {
            let library = start;
            const everOffered = new Set(Object.keys(start.workouts));
            for (const edit of edits) {
                try {
                    library = edit(library);
                } catch (error) {
                    if (!(error instanceof Refusal)) throw error;
                }
                const offered = Object.values(library.workouts).filter((each) => isOffered(library, each));
                expect(offered.length > 0).toBe(library.programs.Start?.published ?? false);
                for (const { id } of offered) everOffered.add(id);
                for (const id of everOffered) {
                    const played = library.workouts[id].items.map(
                        (item) => library.exercises[item.exerciseId],
                    );
                    expect(
                        played.length > 0 && played.every((each) => each.videoUrl && each.cues),
                    ).toBeTruthy();
                }
            }
        },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
});
