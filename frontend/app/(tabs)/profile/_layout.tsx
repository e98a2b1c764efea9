import { TabStack } from "@/components/gate/tab_stack";

export const unstable_settings = { anchor: "index" };

export default function ProfileLayout() {
    return <TabStack tab="profile" />;
}
