import { readdirSync } from "node:fs";

/** Every screen, as the address pattern of its route file, such as "/train/programs/[id]". */
export const ROUTES = readdirSync(new URL("../../frontend/app", import.meta.url), { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file}`.replace(/\/\(\w+\)/g, "").replace(/(\/index)?\.tsx$/, "") || "/")
    .sort();
