import type { RefCallback } from "react";
import type { View } from "react-native";

/** Only a browser needs this. */
export const stopFlings: RefCallback<View> | undefined = undefined;
