import { ctx as routes } from "expo-router/_ctx";

const AFTER_START_MS = 1000;

/** The web build fetches each screen apart. Fetching the rest after the first lets them open offline. */
export function preloadRoutes(): void {
    setTimeout(() => {
        void Promise.allSettled(routes.keys().map((route) => routes<Promise<unknown>>(route)));
    }, AFTER_START_MS);
}
