import { expect, test } from "vitest";
import { member } from "../support/member";

const [SET, REMOVE] = ["PUT /swaps/:exerciseId", "DELETE /swaps/:exerciseId"];

function withSwap() {
    const her = member();
    her.at("2027-03-02T09:00Z").write(SET, { exerciseId: "squat", replacementId: "row" });
    return her;
}

test("an exercise has one standing swap, the latest", () => {
    const her = withSwap();
    her.write(SET, { exerciseId: "squat", replacementId: "plank" });
    expect(her.rows("standingSwaps")).toMatchObject([{ exerciseId: "squat", replacementId: "plank" }]);
});

test("a swap that was made earlier and arrives later does not undo a removal", () => {
    const her = withSwap();
    her.at("2027-03-03T09:00Z").write(REMOVE, { exerciseId: "squat" });
    her.write(SET, { exerciseId: "squat", replacementId: "plank" }, { madeAt: "2027-03-02T12:00Z" });
    expect(her.rows("standingSwaps")).toEqual([]);
});

test.each([
    ["itself", "squat", /for itself/],
    ["an exercise that does not exist", "nothing", /exercise/],
])("a swap for %s is refused", (_, replacementId, message) => {
    expect(() => member().write(SET, { exerciseId: "squat", replacementId })).toThrow(message);
});
