// Stands in for the native modules that jest-expo leaves out. A test file's own jest.mock wins over these.
import "react-native-gesture-handler/jestSetup";
import "@/locales/i18n";
import { notifyManager } from "@tanstack/react-query";

// Queries tell screens of a reply through a timer, and timers are fake here.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("@react-native-community/datetimepicker", () => require("react-native").View);

jest.mock("@/api/transport", () => ({ createTransport: () => require("./mock_call").mockCall }));

const REMARKS_OF_LIBRARIES = [
    // Views have no native handles here, which the bottom sheet remarks on at every render.
    "scrollable node handle",
    // react-native-draggable-flatlist still uses it.
    "InteractionManager has been deprecated",
];
const { warn } = console;
console.warn = (...parts) => {
    if (!REMARKS_OF_LIBRARIES.some((remark) => String(parts[0]).includes(remark))) warn(...parts);
};

jest.mock("expo-crypto", () => ({
    ...jest.requireActual("expo-crypto"),
    randomUUID: () => require("node:crypto").randomUUID(),
}));

jest.mock("expo-secure-store", () => {
    const kept = new Map();
    return {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
        getItemAsync: jest.fn(async (key) => kept.get(key) ?? null),
        setItemAsync: jest.fn(async (key, value) => void kept.set(key, value)),
        deleteItemAsync: jest.fn(async (key) => void kept.delete(key)),
    };
});

jest.mock("expo-network", () => {
    const online = { isConnected: true, isInternetReachable: true };
    return {
        getNetworkStateAsync: jest.fn(async () => online),
        useNetworkState: jest.fn(() => online),
        addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
    };
});

jest.mock("expo-video", () => {
    const { useState } = require("react");
    const createPlayer = (setup) => {
        const player = {
            status: "readyToPlay",
            play: jest.fn(),
            pause: jest.fn(),
            replaceAsync: jest.fn(async () => {}),
            addListener: jest.fn(() => ({ remove: jest.fn() })),
        };
        setup?.(player);
        return player;
    };
    return {
        VideoView: require("react-native").View,
        useVideoPlayer: jest.fn(function useVideoPlayer(_source, setup) {
            return useState(() => createPlayer(setup))[0];
        }),
    };
});

jest.mock("expo-notifications", () => {
    const granted = async () => ({ status: "granted", granted: true, canAskAgain: true });
    return {
        ...jest.requireActual("expo-notifications/build/Notifications.types"),
        ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
        getPermissionsAsync: jest.fn(granted),
        requestPermissionsAsync: jest.fn(granted),
        setNotificationHandler: jest.fn(),
        setNotificationChannelAsync: jest.fn(async () => null),
        scheduleNotificationAsync: jest.fn(async (request) => request.identifier ?? "notification"),
        getAllScheduledNotificationsAsync: jest.fn(async () => []),
        cancelScheduledNotificationAsync: jest.fn(async () => {}),
        cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
        dismissAllNotificationsAsync: jest.fn(async () => {}),
        getLastNotificationResponse: jest.fn(() => null),
        clearLastNotificationResponse: jest.fn(),
        addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    };
});

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

jest.mock("expo-task-manager", () => ({
    defineTask: jest.fn(),
    isTaskRegisteredAsync: jest.fn(async () => false),
}));
jest.mock("expo-background-task", () => ({
    ...jest.requireActual("expo-background-task/build/BackgroundTask.types"),
    registerTaskAsync: jest.fn(async () => {}),
    unregisterTaskAsync: jest.fn(async () => {}),
}));

jest.mock("react-native-health-connect", () => ({
    ...jest.requireActual("react-native-health-connect/lib/commonjs/constants"),
    getSdkStatus: jest.fn(async () => 3),
    initialize: jest.fn(async () => true),
    requestPermission: jest.fn(async () => []),
    getGrantedPermissions: jest.fn(async () => []),
    aggregateGroupByPeriod: jest.fn(async () => []),
    openHealthConnectSettings: jest.fn(),
}));

jest.mock("react-native-passkeys", () => ({
    isSupported: jest.fn(() => true),
    create: jest.fn(async () => null),
    get: jest.fn(async () => null),
}));

jest.mock("@react-native-firebase/app", () => ({ getApps: jest.fn(() => []) }));
jest.mock("@react-native-firebase/crashlytics", () => ({
    getCrashlytics: jest.fn(() => ({})),
    recordError: jest.fn(),
}));

jest.mock("expo-iap", () => ({
    ErrorCode: jest.requireActual("expo-iap/build/types").ErrorCode,
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => []),
    isEligibleForIntroOfferIOS: jest.fn(async () => true),
    requestPurchase: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => {}),
    restorePurchases: jest.fn(async () => {}),
    getAvailablePurchases: jest.fn(async () => []),
    getPendingTransactionsIOS: jest.fn(async () => []),
    deepLinkToSubscriptions: jest.fn(async () => {}),
    purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
    purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
}));
