/** A phone's bundle holds every screen, so only the web twin has work to do. */
export function preloadRoutes(): void {}
