import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useToast } from "./toast";

/** While its screen is in front, toasts rest this far up, clear of the heading and of what is fixed beneath. */
export function ToastFloor({ height }: { height: number }) {
    useFocusEffect(
        useCallback(() => {
            const floor = { height };
            useToast.setState({ floor });
            // The next screen may already have set its own.
            return () => useToast.setState((state) => (state.floor === floor ? { floor: undefined } : state));
        }, [height]),
    );
    return null;
}
