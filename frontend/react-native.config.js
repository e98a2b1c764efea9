const { existsSync } = require("node:fs");
const path = require("node:path");

const hasFirebase = existsSync(path.join(__dirname, "GoogleService-Info.plist"));

// Crashlytics adds an Xcode build phase that uploads symbols, and it cannot work without a Firebase project.
module.exports = hasFirebase
    ? {}
    : {
          dependencies: {
              "@react-native-firebase/crashlytics": { platforms: { ios: { scriptPhases: [] } } },
          },
      };
