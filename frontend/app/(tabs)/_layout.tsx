import { Tabs } from "expo-router/js-tabs";
import { startTransition, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gate } from "@/components/gate/gate";
import { hasStack } from "@/components/gate/tab_stack";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";

const BAR_HEIGHT = 58;
const SETTLED_AFTER_MS = 1_000;
const TABS = [
    { route: "index", label: "tabs.home", icon: "house" },
    { route: "train", label: "tabs.train", icon: "dumbbell" },
    { route: "explore", label: "tabs.explore", icon: "utensils" },
    { route: "progress", label: "tabs.progress", icon: "chart-line" },
    { route: "profile", label: "tabs.profile", icon: "user" },
] as const;

/** Turns true soon after the start, in a render that gives way to her taps. */
function useHasSettled(): boolean {
    const [hasSettled, setHasSettled] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => startTransition(() => setHasSettled(true)), SETTLED_AFTER_MS);
        return () => clearTimeout(timer);
    }, []);
    return hasSettled;
}

export default function TabsLayout() {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    const hasSettled = useHasSettled();
    return (
        <Tabs
            screenLayout={({ route, children }) =>
                hasStack(route.name) ? children : <Gate route={route.name}>{children}</Gate>
            }
            screenOptions={{
                headerShown: false,
                tabBarLabelPosition: "below-icon",
                tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2 },
                tabBarLabel: ({ focused, children }) => (
                    <Text
                        variant="small"
                        bold={focused}
                        color={focused ? "primary" : "muted"}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.1}
                    >
                        {children}
                    </Text>
                ),
            }}
        >
            {TABS.map(({ route, label, icon }) => (
                <Tabs.Screen
                    key={route}
                    name={route}
                    options={{
                        title: t(label),
                        // The calendar is drawn unseen. That also starts the animation library, which Celebration needs.
                        lazy: !(route === "train" && hasSettled),
                        tabBarIcon: ({ focused }) => (
                            <Icon name={icon} size={19} color={focused ? "primary" : "muted"} />
                        ),
                    }}
                />
            ))}
        </Tabs>
    );
}
