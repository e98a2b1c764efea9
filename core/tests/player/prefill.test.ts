import { describe, expect, test } from "vitest";
import { isBestSoFar, needsQuery, openSuggestion } from "../../player/active_item";
import { itemAt } from "../../player/active_workout";
import { logOf } from "../../player/finish";
import { member } from "../support/member";
import { playing } from "../support/player";

const row = (reps) => ({ name: "row", weighted: true, sets: 2, reps });

/** Two days after she made every rep of `[reps, weightKg]`, the program asks for `repsNow`. */
function after([reps, weightKg], repsNow, options = {}) {
    const her = member();
    const first = playing([row(reps)], { her });
    first.tap("adjust", { position: 0, set: 0, effort: { reps, weightKg } }).tap().tap();
    her.at(first.now).write("POST /logs", logOf(first.active));
    return playing([row(repsNow)], { her, at: "2027-03-03T09:00Z", ...options });
}

const weightsLogged = (player) => logOf(player.tap().tap().active).sets.map((set) => set.weightKg);
const suggested = ({ active }) => openSuggestion(itemAt(active), active.set);
const setTo = (player, reps, weightKg) =>
    player.tap("adjust", { position: 0, set: player.active.set, effort: { reps, weightKg } });

describe("tapping through", () => {
    test("logs no gain that she did not accept", () => {
        expect(weightsLogged(after([10, 22], 6))).toEqual([22, 22]);
    });

    test("logs the lower weight when the program asks for more reps", () => {
        expect(weightsLogged(after([6, 24], 12))).toEqual([20, 20]);
    });

    test("logs a step less in a lighter week", () => {
        expect(weightsLogged(after([10, 10], 10, { lighter: true }))).toEqual([9, 9]);
    });
});

describe("a suggestion", () => {
    test("goes once she has accepted it", () => {
        const player = after([10, 8], 10);
        expect(suggested(player).weightKg).toBe(9);
        expect(suggested(setTo(player, 10, 9))).toBeNull();
    });

    test("of more goes once she misses reps today", () => {
        expect(suggested(setTo(after([10, 8], 10), 7, 8).tap())).toBeNull();
    });

    test("of how to choose a weight is not made for a move that usually has none", () => {
        expect(suggested(playing([{ reps: 10 }]))).toBeNull();
        expect(suggested(playing([row(10)])).reason).toBe("firstTime");
    });
});

test("a doubtful weight is queried once", () => {
    const player = after([10, 12.5], 10);
    expect(needsQuery(itemAt(player.active), 125)).toBe(true);
    player.tap("trust_weight", { exerciseId: "row", weightKg: 125 });
    expect(needsQuery(itemAt(player.active), 126)).toBe(false);
});

test("only the first of two equal sets is her best so far", () => {
    const player = setTo(after([10, 8], 10), 10, 9);
    const isBest = ({ active }, set) => isBestSoFar(active.items, itemAt(active), set);
    expect(isBest(player.tap(), 0)).toBe(true);
    expect(isBest(player.tap(), 1)).toBe(false);
});
