import { existsSync } from "node:fs";
import path from "node:path";
import type { ConfigContext, ExpoConfig } from "expo/config";
import palette from "./styles/palette.json";

type Plugins = NonNullable<ExpoConfig["plugins"]>;

const CAMERA_REASON = "The camera takes your progress photos, which only you can see.";

const inter = Object.entries({ 400: "Regular", 600: "SemiBold", 700: "Bold" }).map(([weight, name]) => ({
    path: require.resolve(`@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`),
    weight: Number(weight),
}));

const icons =
    require.resolve("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome6_Solid.ttf");

/** Xcode and Gradle bundle through `export:embed`. Plain `expo export` also makes the web build, which needs none. */
function isPhoneRelease(): boolean {
    const commands = ["export:embed", "run:ios", "run:android"];
    return process.env.NODE_ENV === "production" && process.argv.some((word) => commands.includes(word));
}

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
    const apiUrl = process.env.EXPO_PUBLIC_API_URL || undefined;
    // Phones refuse plain HTTP in a release, so either fault would look like being offline for ever.
    if (isPhoneRelease() && !apiUrl?.startsWith("https://"))
        throw new Error(
            "A release build needs EXPO_PUBLIC_API_URL, starting with https://. Set it in frontend/.env.",
        );
    const ifPresent = (file: string) => (existsSync(path.join(projectRoot, file)) ? file : undefined);
    const firebaseIos = ifPresent("./GoogleService-Info.plist");
    const firebaseAndroid = ifPresent("./google-services.json");
    // Firebase's plugins stop a prebuild when the project's file is missing.
    const firebase: Plugins =
        firebaseIos || firebaseAndroid
            ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"]
            : [];

    return {
        name: "Women's Fitness",
        slug: "womens-fitness",
        scheme: "womensfitness",
        version: "0.2.0",
        orientation: "portrait",
        userInterfaceStyle: "automatic",
        icon: "./assets/icon.png",
        ios: {
            bundleIdentifier: process.env.IOS_BUNDLE_ID || "com.example.womensfitness",
            associatedDomains: process.env.PASSKEY_DOMAIN
                ? [`webcredentials:${process.env.PASSKEY_DOMAIN}`]
                : undefined,
            googleServicesFile: firebaseIos,
            config: { usesNonExemptEncryption: false },
        },
        android: {
            package: process.env.ANDROID_PACKAGE || "com.example.womensfitness",
            googleServicesFile: firebaseAndroid,
            adaptiveIcon: {
                foregroundImage: "./assets/adaptive_icon.png",
                monochromeImage: "./assets/adaptive_icon.png",
                backgroundColor: palette.light.primary,
            },
            // Her data comes back from the server. A backup would only restore stale reminders and tasks.
            allowBackup: false,
            // The template asks to draw over other apps, which only development tools do.
            blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
            // Health Connect's plugin declares none of these.
            permissions: [
                "android.permission.health.READ_STEPS",
                "android.permission.health.READ_DISTANCE",
                "android.permission.health.READ_ACTIVE_CALORIES_BURNED",
                "android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND",
                // Without it, Android may deliver the end of a rest minutes late.
                "android.permission.SCHEDULE_EXACT_ALARM",
            ],
        },
        web: { output: "single", favicon: "./assets/splash.png" },
        experiments: { baseUrl: "/app", reactCompiler: true },
        extra: { apiUrl },
        plugins: [
            ["expo-router", { sitemap: false }],
            [
                "expo-build-properties",
                {
                    android: { minSdkVersion: 26 },
                    ios: {
                        // Firebase is linked whether or not it is set up, and its pods need dynamic frameworks.
                        useFrameworks: "dynamic",
                        // Built with the iOS 27 SDK, an app without scenes stops at launch.
                        enableSceneSupport: true,
                    },
                },
            ],
            [
                "expo-splash-screen",
                {
                    image: "./assets/splash.png",
                    imageWidth: 160,
                    backgroundColor: palette.light.ground,
                    dark: { backgroundColor: palette.dark.ground },
                },
            ],
            [
                "expo-font",
                {
                    ios: { fonts: [...inter.map((font) => font.path), icons] },
                    android: {
                        fonts: [
                            { fontFamily: "Inter", fontDefinitions: inter },
                            {
                                fontFamily: "FontAwesome6Free-Solid",
                                fontDefinitions: [{ path: icons, weight: 400 }],
                            },
                        ],
                    },
                },
            ],
            [
                "react-native-health",
                {
                    healthSharePermission:
                        "Your steps, distance and active calories count towards your daily goal and streak.",
                    healthUpdatePermission:
                        "Women's Fitness only reads your activity and adds nothing to Health.",
                },
            ],
            ["./plugins/health_policy", { url: `${apiUrl?.replace(/\/$/, "") ?? ""}/legal/privacy` }],
            "react-native-health-connect",
            [
                "expo-camera",
                {
                    cameraPermission: CAMERA_REASON,
                    microphonePermission: false,
                    recordAudioAndroid: false,
                    barcodeScannerEnabled: false,
                },
            ],
            [
                "expo-image-picker",
                {
                    photosPermission:
                        "Choose a picture to add to your progress photos, which only you can see.",
                    cameraPermission: CAMERA_REASON,
                    microphonePermission: false,
                },
            ],
            "./plugins/no_push",
            ["expo-notifications", { icon: "./assets/notification_icon.png", color: palette.light.primary }],
            ["expo-secure-store", { faceIDPermission: false }],
            "expo-background-task",
            "expo-iap",
            "expo-image",
            "expo-localization",
            "expo-video",
            "expo-web-browser",
            "@react-native-community/datetimepicker",
            ...firebase,
            ...(firebaseIos ? ["./plugins/crashlytics_symbols"] : []),
        ],
    };
}
