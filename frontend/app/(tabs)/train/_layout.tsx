import { Stack } from "expo-router";
import { TabStack } from "@/components/gate/tab_stack";

export const unstable_settings = { anchor: "index" };

export default function TrainLayout() {
    return (
        <TabStack tab="train">
            <Stack.Screen name="index" />
            {/* To her it is one of the tab's segments, so it does not slide in. */}
            <Stack.Screen name="programs/index" options={{ animation: "none" }} />
        </TabStack>
    );
}
