import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const useSetting = create(() => ({ reduced: false }));
const remember = (reduced: boolean) => useSetting.setState({ reduced });

void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced && remember(true));
AccessibilityInfo.addEventListener("reduceMotionChanged", remember);

export function useReducedMotion(): boolean {
    return useSetting((setting) => setting.reduced);
}
