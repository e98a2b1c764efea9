import { mockCall, renderAsMember } from "../render_as_member";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { UnreachableError } from "@/api/errors";

const recipe = (id, title, kcal) => ({
    ...{
        id,
        title,
        kcal,
        dishType: "lunch",
        difficulty: "easy",
        timeMin: 10,
        servings: 2,
        imageUrl: `/media/${id}`,
    },
    ...{ proteinG: 10, carbsG: 20, fatG: 5, steps: ["Stir."] },
    ingredients: [{ name: "garlic", qty: 2, unit: "clove" }],
});

const REPLIES = {
    "GET /recipes": { items: [recipe("soup", "Soup", 200), recipe("stew", "Stew", 600)] },
    "GET /editorial-collections": { items: [{ id: "warm", title: "Warming", recipeIds: ["stew"] }] },
    "GET /articles": {
        items: [
            {
                id: "squat",
                title: "Squat",
                topic: "technique",
                videoUrl: "/media/v",
                body: "## Steps\n1. Sit <b>back</b>",
            },
        ],
    },
    "GET /leaderboard": {
        items: [{ rank: 1, nickname: "bea", points: 40 }],
        me: { rank: 2, points: 15, listed: false },
        endsAt: "2027-01-10T23:59:59.999Z",
    },
};

/** The phone fetched these earlier, and is offline now. */
async function holdReplies(account) {
    for (const [route, reply] of Object.entries(REPLIES)) {
        mockCall.mockImplementation(async (asked) =>
            asked === route ? reply : Promise.reject(new UnreachableError()),
        );
        await account.reads.refetch(route, route === "GET /leaderboard" ? { period: "weekly" } : {}, 1);
    }
    mockCall.mockRejectedValue(new UnreachableError());
}

const press = async (name, role = "button") => {
    const control = await screen.findByRole(role, { name });
    await act(async () => fireEvent.press(control));
};

test("offline, she searches, hearts a recipe and keeps it in a new collection", async () => {
    const account = await renderAsMember("/explore", { prepare: holdReplies });
    await press("Filters");
    fireEvent.changeText(screen.getByLabelText("Search recipes"), "SOU");
    expect(await screen.findByText("1 recipe")).toBeTruthy();
    await press("Favourite: Soup", "checkbox");
    await press(/^Soup/);
    expect(await screen.findByText("2 cloves")).toBeTruthy();
    await press("Add to collection");
    fireEvent.changeText(await screen.findByLabelText("New collection"), " Lunches ");
    await press("Create");

    const { favourites, collections } = account.member.getState().data.tables;
    expect(Object.keys(favourites)).toEqual(["soup"]);
    expect(Object.values(collections)).toMatchObject([{ title: "Lunches", recipeIds: ["soup"] }]);
});

test("offline, collections, an article and the last leaderboard stay readable", async () => {
    await renderAsMember("/explore", { prepare: holdReplies });
    await press("Collections", "tab");
    expect(await screen.findByRole("button", { name: "Warming, 1 recipe" })).toBeTruthy();
    await press("Library", "tab");
    // At time zero the renderer takes its first drawing for one too many, and warns.
    act(() => jest.advanceTimersByTime(1_000));
    await press(/^Squat/);
    expect(await screen.findByText("Sit <b>back</b>")).toBeTruthy();
    expect(screen.getByText("Video unavailable offline")).toBeTruthy();

    await act(async () => router.push("/progress/leaderboard"));
    expect(await screen.findByText(/^The week ends \w+ 1[01] Jan/)).toBeTruthy();
    expect(screen.getByLabelText("Rank 2, ana (you), 15 points")).toBeTruthy();
    expect(screen.getByText("Private: only you see this")).toBeTruthy();
});

test("a saved recipe that is no longer published is said to be missing, and her shelf is not called empty", async () => {
    const account = await renderAsMember("/explore", { prepare: holdReplies });
    await act(() => account.write("PUT /favourites/:recipeId", { recipeId: "withdrawn", saved: true }));
    await press("Collections", "tab");
    await press("Favourites, 0 recipes · 1 not available");
    expect(await screen.findByText(/^One recipe here isn't available now/)).toBeTruthy();
    expect(screen.queryByText("No favourites yet")).toBeNull();
});
