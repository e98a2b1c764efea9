import { builtinModules } from "node:module";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import typescript from "typescript-eslint";
import { importZones } from "./scripts/lib/import_order.mjs";

const workspace = (name) => ({
    regex: `^(@fitness/|(\\.\\./)+)${name}(/|$)${name === "frontend" ? "|^@/" : ""}`,
    message: "Imports run one way: frontend → core ← backend ← tools.",
});
const standIn = {
    regex: "(^|/)stand_in(/|$)",
    message: "Only the stand-in, tests and benchmarks may import the stand-in.",
};
const impure = {
    regex: `^(node:|react|expo|(${builtinModules.join("|")})$)`,
    message: "core is pure: no React and no I/O.",
};
const forbid = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });

const COLOUR = String.raw`/^(#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})|white|black)$|\b(rgb|hsl)a?\(|px #[\da-f]{3}/i`;

export default defineConfig(
    globalIgnores([
        "**/dist/",
        "**/.expo/",
        "**/.data/",
        "frontend/android/",
        "frontend/ios/",
        "e2e/artifacts/",
    ]),
    expo,
    { files: ["**/*.{ts,tsx,mts}"], extends: [typescript.configs.recommended] },
    {
        files: ["**/*.{ts,tsx,mts}"],
        rules: {
            "@typescript-eslint/no-unused-vars": [
                "error",
                { argsIgnorePattern: "^_", ignoreRestSiblings: true },
            ],
        },
    },
    {
        // tsc checks the same, without parsing every package again.
        rules: Object.fromEntries(
            [
                "no-unresolved",
                "namespace",
                "named",
                "default",
                "export",
                "no-named-as-default",
                "no-named-as-default-member",
            ].map((rule) => [`import/${rule}`, "off"]),
        ),
    },
    {
        files: ["**/*.{js,mjs}"],
        languageOptions: { globals: { __dirname: "readonly", Buffer: "readonly" } },
    },
    {
        ignores: ["frontend/**"],
        rules: {
            "react-hooks/rules-of-hooks": "off",
            "expo/no-env-var-destructuring": "off",
            "expo/no-dynamic-env-var": "off",
        },
    },
    {
        files: ["**/*.{ts,tsx,mts,js,mjs}"],
        ignores: ["**/tests/**", "**/bench/**", "e2e/**", "backend/stand_in/**"],
        rules: forbid(standIn),
    },
    {
        files: ["core/**/*.ts"],
        ignores: ["core/tests/**"],
        rules: forbid(workspace("frontend"), workspace("backend"), workspace("tools"), impure),
    },
    { files: ["backend/**/*.ts"], rules: forbid(workspace("frontend"), workspace("tools")) },
    {
        files: ["backend/**/*.ts"],
        ignores: ["backend/{stand_in,tests,bench}/**"],
        rules: forbid(workspace("frontend"), workspace("tools"), standIn),
    },
    {
        files: ["frontend/**/*.{ts,tsx}"],
        ignores: ["frontend/tests/**"],
        rules: forbid(workspace("backend"), workspace("tools")),
    },
    {
        files: ["{core,backend,frontend}/**/*.{ts,tsx}"],
        settings: { "import/resolver": { typescript: { project: "frontend/tsconfig.json" } } },
        rules: { "import/no-restricted-paths": ["error", { zones: importZones }] },
    },
    {
        files: ["frontend/**/*.{ts,tsx}"],
        ignores: ["frontend/{styles,tests}/**"],
        rules: {
            "no-restricted-syntax": [
                "error",
                {
                    selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
                    message: "Take colours from useTheme(). New ones go in styles/palette.json.",
                },
            ],
        },
    },
    {
        files: ["frontend/**/*.tsx"],
        // Admin's panel is an iPhone's only Modal. It needs one to part its list from the form's scroll view.
        ignores: ["frontend/tests/**", "frontend/components/{general/layer,admin/panel}.tsx"],
        rules: {
            "@typescript-eslint/no-restricted-imports": [
                "error",
                {
                    name: "react-native",
                    importNames: ["Modal"],
                    message: "Use Sheet, ask or Layer. Two Modals at once can freeze an iPhone.",
                },
            ],
        },
    },
    {
        // jest.mock factories can only use require.
        files: ["frontend/tests/**/*.{ts,tsx}"],
        rules: { "@typescript-eslint/no-require-imports": "off" },
    },
);
