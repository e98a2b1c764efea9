import Constants from "expo-constants";

/** Empty on the web build, which the backend itself serves. */
export const API_URL: string = (Constants.expoConfig?.extra?.apiUrl ?? "").replace(/\/$/, "");
