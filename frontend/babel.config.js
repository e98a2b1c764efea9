// The screens of the core job. The rest are mostly forms, whose library changes its state in place.
const COMPILED = /components[\\/](calendar|celebration|general|home|workout)[\\/]/;

module.exports = (api) => {
    api.cache(true);
    return {
        presets: [["babel-preset-expo", { "react-compiler": { sources: (file) => COMPILED.test(file) } }]],
        // Bundles only the Paper components that are imported.
        env: { production: { plugins: ["react-native-paper/babel"] } },
    };
};
