import { useWindowDimensions } from "react-native";

/** On the smallest phones the player gives up a little room, so that the timer stays in view. */
export function useShortScreen(): boolean {
    return useWindowDimensions().height < 640;
}
