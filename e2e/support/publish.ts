import { bumpContentVersion } from "../../backend/domains/content/version";
import { articles } from "../../backend/models/articles";
import { recipes } from "../../backend/models/recipes";

/** Adds published content straight to the database, in greater numbers than Admin could in a test's time. */
export async function publish(app, kind: "recipes" | "articles", items) {
    const { db } = app.standIn.context;
    await db.insert({ recipes, articles }[kind]).values(items.map((item) => ({ ...item, published: true })));
    await bumpContentVersion(db);
}
