import { TabStack } from "@/components/gate/tab_stack";

export const unstable_settings = { anchor: "index" };

export default function ProgressLayout() {
    return <TabStack tab="progress" />;
}
