import { SETTLE_MS } from "@fitness/core/player/reducer";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";

/** Its buttons appear where the last screen's were, so they wait out the second half of a double tap. */
export function DoubleTapSafeFooter({ children }: { children: ReactNode }) {
    const [settled, setSettled] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(true), SETTLE_MS);
        return () => clearTimeout(timer);
    }, []);
    return <View pointerEvents={settled ? "auto" : "none"}>{children}</View>;
}
