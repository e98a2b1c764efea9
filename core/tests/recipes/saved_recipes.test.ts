import { describe, expect, test } from "vitest";
import { member, refusal } from "../support/member";

const [EARLIER, LATER] = ["2027-03-01T07:00Z", "2027-03-01T07:30Z"];
const HEART = "PUT /favourites/:recipeId";
const KEEP = "PUT /collections/:id/recipes/:recipeId";

function withCollection() {
    const her = member();
    her.write("POST /collections", { id: "mine", title: "Mine" });
    return her;
}

describe("favourites", () => {
    test("hearting twice keeps one, and unhearting removes it", () => {
        const her = member();
        her.write(HEART, { recipeId: "soup", saved: true });
        her.write(HEART, { recipeId: "soup", saved: true });
        expect(her.rows("favourites")).toMatchObject([{ recipeId: "soup" }]);
        her.write(HEART, { recipeId: "soup", saved: false });
        expect(her.rows("favourites")).toEqual([]);
    });
});

describe("collections", () => {
    test("the 51st is refused until one is deleted, and repeating a create is no 51st", () => {
        const her = member();
        const create = (id) => her.write("POST /collections", { id: String(id), title: "Mine" });
        for (let id = 1; id <= 50; id++) create(id);
        expect(() => create(51)).toThrow(refusal("too_many_collections"));
        create(50);
        her.write("DELETE /collections/:id", { id: "1" });
        create(51);
        expect(her.rows("collections")).toHaveLength(50);
    });

    test("one holds a recipe once, and 500 at most", () => {
        const her = withCollection();
        const keep = (recipeId) => her.write(KEEP, { id: "mine", recipeId: String(recipeId), saved: true });
        for (let recipeId = 1; recipeId <= 500; recipeId++) keep(recipeId);
        expect(keep(7).recipeIds).toHaveLength(500);
        expect(() => keep(501)).toThrow(refusal("collection_full"));
    });

    test("a deleted one cannot be renamed or added to", () => {
        const her = withCollection();
        her.write("DELETE /collections/:id", { id: "mine" });
        const gone = refusal("not_found");
        expect(() => her.write("PATCH /collections/:id", { id: "mine", title: "Back" })).toThrow(gone);
        expect(() => her.write(KEEP, { id: "mine", recipeId: "soup", saved: true })).toThrow(gone);
    });
});

test.each([
    [EARLIER, LATER],
    [LATER, EARLIER],
])("the write made later stands when they arrive as %s, %s", (...times) => {
    const her = withCollection();
    for (const madeAt of times) {
        const saved = madeAt === LATER;
        her.write(HEART, { recipeId: "kept", saved }, { madeAt });
        her.write(HEART, { recipeId: "dropped", saved: !saved }, { madeAt });
        her.write(KEEP, { id: "mine", recipeId: "kept", saved }, { madeAt });
        her.write(KEEP, { id: "mine", recipeId: "dropped", saved: !saved }, { madeAt });
        her.write("PATCH /collections/:id", { id: "mine", title: madeAt }, { madeAt });
    }
    expect(her.rows("favourites")).toMatchObject([{ recipeId: "kept" }]);
    expect(her.rows("collections")).toMatchObject([{ title: LATER, recipeIds: ["kept"] }]);
});
