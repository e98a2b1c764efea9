import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import type { Vault } from "./session";

const KEY = "credentials";
const INSTALLED_KEY = "installed";
// A background sync runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
    async read() {
        // The iOS keychain outlives the app, so what an earlier install left there is not a sign-in.
        if (!(await AsyncStorage.getItem(INSTALLED_KEY))) {
            await SecureStore.deleteItemAsync(KEY, OPTIONS);
            await AsyncStorage.setItem(INSTALLED_KEY, "1");
        }
        return JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? "null");
    },
    write: (credentials) =>
        credentials
            ? SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS)
            : SecureStore.deleteItemAsync(KEY, OPTIONS),
};
