import { withReleases, type Library } from "@fitness/core/content/editing/library";
import { catalogueOf, publishedOf } from "../content/published";

const byId = <Item>(shelf: Readonly<Record<string, Item>>) => new Map(Object.entries(shelf));

/** The content that a phone can be sent. It includes unpublished workouts that a calendar may still name. */
export function membersView(library: Library) {
    const { programs, workouts, exercises, recipes, collections, articles, achievements } = library;
    const training = { programs: byId(programs), workouts: byId(workouts), exercises: byId(exercises) };
    const released = new Set(Object.keys(withReleases(library).released));
    return {
        catalogue: catalogueOf({ ...training, version: 0 }, released),
        recipes: publishedOf(byId(recipes)),
        collections: publishedOf(byId(collections)),
        articles: publishedOf(byId(articles)),
        achievements: publishedOf(byId(achievements)),
    };
}
