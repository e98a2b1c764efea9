import { useLocalSearchParams } from "expo-router";
import { Screen } from "@/components/general/screen";
import { useTable } from "@/state/hooks";

export default function Log() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <Screen back="/progress" title={useTable("logs")[id]?.title} />;
}
