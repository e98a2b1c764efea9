import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const frontend = fileURLToPath(new URL("./frontend/", import.meta.url));

export default defineConfig({
    resolve: { alias: [{ find: /^@\//, replacement: frontend }] },
    test: {
        projects: [
            {
                extends: true,
                test: { name: "core", include: ["core/tests/**/*.test.ts"], testTimeout: 30_000 },
            },
            {
                extends: true,
                test: {
                    name: "backend",
                    include: ["backend/tests/**/*.test.ts"],
                    testTimeout: 60_000,
                    hookTimeout: 60_000,
                },
            },
            {
                extends: true,
                test: { name: "tools", include: ["tools/tests/**/*.test.ts"], testTimeout: 60_000 },
            },
            {
                extends: true,
                test: { name: "frontend", include: ["frontend/tests/**/*.test.ts"], testTimeout: 30_000 },
            },
            {
                extends: true,
                test: {
                    name: "e2e",
                    globalSetup: "e2e/support/global_setup.ts",
                    include: ["e2e/*.test.ts"],
                    testTimeout: 240_000,
                    hookTimeout: 120_000,
                    expect: { poll: { timeout: 30_000 } },
                },
            },
            {
                extends: true,
                test: {
                    name: "simulation",
                    include: ["e2e/simulation/*.test.ts"],
                    testTimeout: 120_000,
                    hookTimeout: 120_000,
                },
            },
        ],
    },
});
