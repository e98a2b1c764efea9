import { useLocalSearchParams } from "expo-router";
import { Screen } from "@/components/general/screen";
import { useContent } from "@/state/hooks";

export default function Exercise() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <Screen back="/progress" title={useContent().exercises.get(id)?.name} />;
}
