const { copyFileSync } = require("node:fs");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/** The build phase that uploads symbols reads Firebase's file from `ios/`. Firebase's plugin puts it a folder down. */
module.exports = function withCrashlyticsSymbols(config) {
    return withDangerousMod(config, [
        "ios",
        (mod) => {
            const { projectRoot, platformProjectRoot } = mod.modRequest;
            copyFileSync(
                path.join(projectRoot, mod.ios.googleServicesFile),
                path.join(platformProjectRoot, "GoogleService-Info.plist"),
            );
            return mod;
        },
    ]);
};
