import { useWindowDimensions } from "react-native";

const SHORT_BELOW = 640;

/** On the smallest phones the player gives up a little room, so that the timer stays in view. */
export function useShortScreen(): boolean {
    return useWindowDimensions().height < SHORT_BELOW;
}

/** True on a short screen, and on a taller one whose large text leaves as few lines. */
export function useFewLines(): boolean {
    const { height, fontScale } = useWindowDimensions();
    return height / Math.max(1, fontScale) < SHORT_BELOW;
}
