import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Vault } from "./session";

const KEY = "credentials";

/** A browser has no keychain. */
export const vault: Vault = {
    read: async () => JSON.parse((await AsyncStorage.getItem(KEY)) ?? "null"),
    write: (credentials) => AsyncStorage.setItem(KEY, JSON.stringify(credentials)),
};
