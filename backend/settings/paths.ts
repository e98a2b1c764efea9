import { fileURLToPath } from "node:url";

// This file and the compiled entry points both lie one folder below backend/.
const inBackend = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_FOLDER = inBackend("migrations");
export const FIXTURES_FOLDER = inBackend("fixtures");
export const WEB_APP_FOLDER = inBackend("../frontend/dist");
