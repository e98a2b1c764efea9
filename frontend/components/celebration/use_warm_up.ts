import { useEffect } from "react";

const AFTER_MS = 1_500;

/** Starts the animation library early in a workout, so that her tap on Finish does not wait for it. */
export function useCelebrationWarmUp(): void {
    useEffect(() => {
        // If this fails, Celebration loads it as it would have anyway.
        const timer = setTimeout(() => import("react-native-reanimated").catch(() => undefined), AFTER_MS);
        return () => clearTimeout(timer);
    }, []);
}
