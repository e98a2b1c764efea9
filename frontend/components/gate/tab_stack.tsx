import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { Gate } from "./gate";

const STACKED_TABS = ["train", "explore", "progress", "profile"] as const;

/** These tabs gate each of their screens. Any other is gated as a whole. */
export const hasStack = (tab: string) => STACKED_TABS.some((name) => name === tab);

export function TabStack({
    tab,
    children: screens,
}: {
    tab: (typeof STACKED_TABS)[number];
    children?: ReactNode;
}) {
    return (
        <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) => <Gate route={`${tab}/${route.name}`}>{children}</Gate>}
        >
            {screens}
        </Stack>
    );
}
