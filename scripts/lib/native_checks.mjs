// What Xcode and Gradle would be given, as far as it can be read without them.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./run.mjs";

const read = (...path) => readFileSync(join(...path), "utf8");
const library = (...path) => join(ROOT, "node_modules", ...path);

/** The text of every file that HealthKit's pod compiles. */
function healthKitSources() {
    const podspec = read(library("react-native-health/RNAppleHealthKit.podspec"));
    const excluded = /exclude_files = 'RCTAppleHealthKit\/\*(\w+)\*'/.exec(podspec)?.[1];
    const folder = library("react-native-health/RCTAppleHealthKit");
    return readdirSync(folder)
        .filter((name) => !excluded || !name.includes(excluded))
        .map((name) => read(folder, name))
        .join("\n");
}

/** Gradle takes Expo's other modules ready-built, so a patch to one of those changes nothing. */
function androidModulesBuiltFromSource() {
    const autolinking = library("expo/bin/autolinking");
    const reply = execFileSync(process.execPath, [autolinking, "resolve", "--platform=android", "--json"], {
        cwd: join(ROOT, "frontend"),
    });
    return JSON.parse(reply).configuration?.buildFromSource ?? [];
}

/** The promises that the native projects in `project`, or the installed libraries, do not keep. */
export function brokenNativePromises(project) {
    const app = join(project, "ios/WomensFitness");
    const infoPlist = read(app, "Info.plist");
    const manifest = read(project, "android/app/src/main/AndroidManifest.xml");
    const kotlin = join(project, "android/app/src/main/java");
    const application = readdirSync(kotlin, { recursive: true }).find((name) =>
        name.endsWith("MainApplication.kt"),
    );
    const healthKit = healthKitSources();
    const passkeys = read(library("react-native-passkeys/ios/ReactNativePasskeysModule.swift"));
    const speech = read(library("expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt"));

    const promises = {
        "iOS starts the app in a scene":
            infoPlist.includes("EXExpoAppSceneDelegate") &&
            !read(app, "AppDelegate.swift").includes("startReactNative"),
        "iOS declares no clinical records": !/Clinical|health-records/.test(
            infoPlist + read(app, "WomensFitness.entitlements"),
        ),
        "HealthKit's library compiles no clinical records": !/clinical|fhir|AllergyRecord/i.test(healthKit),
        "HealthKit's library does not call setBridge": !healthKit.includes("setBridge:"),
        "Passkeys need neither Face ID nor Touch ID": !passkeys.includes("throw BiometricException"),
        "Android's voice outlasts its activity":
            !/OnActivityDestroys \{[^}]*shutdown/.test(speech) &&
            androidModulesBuiltFromSource().includes("expo-speech"),
        "Both phones have the icons' font built in":
            infoPlist.includes("FontAwesome6_Solid.ttf") &&
            read(kotlin, application).includes('"FontAwesome6Free-Solid"'),
        "Android can be allowed exact alarms": manifest.includes("android.permission.SCHEDULE_EXACT_ALARM"),
    };
    return Object.keys(promises).filter((name) => !promises[name]);
}
