import { readdirSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./run.mjs";

/** Each folder may import from the rows above its own, and never from its own row or one below. */
const IMPORT_ORDER = {
    core: [
        ["time"],
        ["contract"],
        ["sync", "access", "content"],
        ["points", "schedule", "recipes"],
        ["steps", "body", "training"],
        ["player", "profile", "calendar"],
        ["reminders", "home"],
        ["apply_write.ts"],
    ],
    backend: [
        ["settings"],
        ["database"],
        ["models", "services"],
        ["domains"],
        ["middleware", "legal"],
        ["routes"],
        ["app.ts"],
        ["production", "stand_in"],
    ],
    frontend: [
        ["api", "locales", "styles"],
        ["auth", "util"],
        ["services"],
        ["state"],
        ["components"],
        ["app"],
    ],
    "frontend/components": [
        ["general"],
        ["achievements", "activity", "admin", "billing", "body", "crash", "leaderboard", "passkeys"],
        ["record"],
        ["permissions", "photos", "profile", "recipes", "schedule", "sync", "workout"],
        ["gate", "library", "programs"],
        ["calendar", "celebration"],
        ["home"],
        ["entry"],
    ],
};

const NOT_SOURCE = /^(\.|(node_modules|tests|dist|android|ios|assets|plugins|scripts|fixtures|migrations)$)/;

function assertEveryFolderListed(parent, listed) {
    for (const entry of readdirSync(join(ROOT, parent), { withFileTypes: true })) {
        if (entry.isDirectory() && !NOT_SOURCE.test(entry.name) && !listed.includes(entry.name))
            throw new Error(`Give ${parent}/${entry.name} its row in scripts/lib/import_order.mjs.`);
    }
}

/** The order as zones for ESLint's `import/no-restricted-paths`. */
export const importZones = Object.entries(IMPORT_ORDER).flatMap(([parent, rows]) => {
    assertEveryFolderListed(parent, rows.flat());
    return rows
        .flatMap((row, place) =>
            row.map((name) => ({
                target: `${parent}/${name}`,
                from: rows
                    .slice(place)
                    .flat()
                    .filter((other) => other !== name)
                    .map((other) => `${parent}/${other}`),
                message: "Imports run one way: see scripts/lib/import_order.mjs.",
            })),
        )
        .filter(({ from }) => from.length > 0);
});
