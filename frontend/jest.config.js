// Packages that ship JSX or ES modules, by the start of their names.
const UNCOMPILED = [
    "react-native",
    "@react-native",
    "expo",
    "@expo",
    "standard-navigation",
    "@gorhom",
    "@native-html",
    "gifted-charts-core",
    "stringify-entities",
    "character-entities",
    "micromark",
    "decode-named-character-reference",
    "devlop",
    "uuid",
];

const project = (platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    // vitest runs the `.test.ts` files.
    testMatch: ["<rootDir>/tests/**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/tests/setup.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
        "^@/(.*)$": "<rootDir>/$1",
        // As in Metro, worklets are compiled from source: the CommonJS builds capture all of react-native.
        "^(@gorhom/bottom-sheet|react-native-draggable-flatlist)$": "$1/src",
        // The router's test helpers ask for the mock, which is too thin for the bottom sheet.
        "^react-native-reanimated/mock$": "<rootDir>/tests/real_reanimated.js",
    },
    transformIgnorePatterns: [
        `/node_modules/(?!(${UNCOMPILED.join("|")}))`,
        "/node_modules/react-native-reanimated/plugin/",
        "/node_modules/@react-native/babel-preset/",
    ],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 60_000 };
