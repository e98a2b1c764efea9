import { useLocalSearchParams } from "expo-router";
import { EntryForm } from "@/components/body/entry_form";
import { useRows } from "@/state/hooks";

export default function BodyEntry() {
    const { date } = useLocalSearchParams<{ date?: string }>();
    const entry = useRows("bodyEntries").find((each) => each.date === date);
    return <EntryForm key={date} entry={entry} />;
}
