import { fits } from "@fitness/core/content/fitting";
import { lessonOf } from "@fitness/core/content/cues";
import { EQUIPMENT, GOALS, STRAINS } from "@fitness/core/content_kinds";
import { logOf } from "@fitness/core/player/finish";
import { reduceWorkout } from "@fitness/core/player/reducer";
import { beginWorkout, startNoteFor } from "@fitness/core/player/start";
import { addMs, instantOf } from "@fitness/core/time/instants";
import { herVersionOf, NO_CHOICES } from "@fitness/core/training/her_version";
import fc from "fast-check";
import { expect, test } from "vitest";
import { member } from "../../../core/tests/support/member";
import { readFixtures } from "../../domains/content/fixtures";
import { FIXTURES_FOLDER } from "../../settings/paths";

const fixtures = readFixtures(FIXTURES_FOLDER);
const workouts = fixtures.programs.flatMap((program) => program.workouts);
const byId = (items) => new Map(items.map((item) => [item.id, item]));
const content = {
    programs: byId(fixtures.programs),
    workouts: byId(workouts),
    exercises: byId(fixtures.exercises),
    achievementDefs: [],
};

function playThrough(her, workout, choices = NO_CHOICES) {
    let now = instantOf("2027-03-01T09:00Z");
    const beginning = { logId: "log", workout, sessionId: null, choices, today: "2027-03-01" };
    let active = beginWorkout(beginning, her.data, content, now);
    for (let taps = 0; taps < 2_000 && active.phase !== "review"; taps++)
        active = reduceWorkout(active, { type: "advance" }, (now = addMs(now, 600)));
    her.at(now).write("POST /logs", logOf(active));
    return active;
}

test("her version of any starter workout can be finished and paid, and marks all that does not fit", () => {
    const answers = fc.record({
        avoid: fc.subarray([...STRAINS]),
        equipment: fc.option(fc.subarray([...EQUIPMENT])),
        goal: fc.option(fc.constantFrom(...GOALS)),
    });
    for (const [seed, workout] of workouts.entries()) {
        const swappable = workout.items.flatMap(({ exerciseId }) =>
            content.exercises
                .get(exerciseId)
                .alternatives.map((replacementId) => ({ exerciseId, replacementId })),
        );
        const holds = (limits, swaps, short) => {
            const her = member({ content, ...limits });
            for (const swap of swaps) her.write("PUT /swaps/:exerciseId", swap);
            const { items, goals } = playThrough(her, workout, { short, swaps: {} });

            expect(her.rows("logs")).toMatchObject([{ outcome: "paid", completedItems: items.length }]);
            const forGoals = { postnatal: ["jumping", "crunches"], bones: ["crunches"] };
            const avoid = [
                ...limits.avoid,
                ...[limits.goal, ...goals].flatMap((goal) => forGoals[goal] ?? []),
            ];
            for (const item of items) expect(item.fits).toBe(fits(item.exercise, { ...limits, avoid }));
        };
        const swaps = fc.subarray(swappable, { maxLength: Math.min(2, swappable.length) });
        fc.assert(fc.property(answers, swaps, fc.boolean(), holds), { seed, numRuns: 4 });
    }
});

const [legs] = fixtures.programs.find(({ title }) => title === "Strong Start").workouts;
const strengthItem = legs.items.find(({ sets }) => sets > 1);
const exerciseAt = (version) => version.items.find(({ order }) => order === strengthItem.order).exerciseId;

test("a swap for today wins over her standing swap", () => {
    const { exerciseId } = strengthItem;
    const [replacementId] = content.exercises.get(exerciseId).alternatives;
    const her = member({ content });
    her.write("PUT /swaps/:exerciseId", { exerciseId, replacementId });
    expect(exerciseAt(herVersionOf(legs, her.data, content))).toBe(replacementId);
    const choices = { short: false, swaps: { [exerciseId]: exerciseId } };
    expect(exerciseAt(herVersionOf(legs, her.data, content, choices))).toBe(exerciseId);
});

test("the short version is as long as it was offered", () => {
    const { data } = member({ content });
    const { minutes, shortMinutes } = herVersionOf(legs, data, content);
    expect(shortMinutes).toBeLessThan(minutes);
    expect(herVersionOf(legs, data, content, { short: true, swaps: {} }).minutes).toBe(shortMinutes);
});

test("a program's note on when to start comes before its first workout only", () => {
    const programs = new Map([[legs.programId, { startNote: "Ask first." }]]);
    const her = member({ content });
    expect(startNoteFor(legs, her.data, { ...content, programs })).toBe("Ask first.");
    playThrough(her, legs);
    expect(startNoteFor(legs, her.data, { ...content, programs })).toBeNull();
});

test("every starter exercise teaches its set-up, movement, breathing and common mistake, in that order", () => {
    for (const { cues } of fixtures.exercises) {
        const labels = lessonOf(cues).map(({ label }) => label);
        expect(labels.slice(0, 4)).toEqual(["Set-up", null, "Breathing", "Common mistake"]);
    }
});
