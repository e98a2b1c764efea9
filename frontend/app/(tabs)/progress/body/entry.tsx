import { Redirect, useLocalSearchParams } from "expo-router";
import { EntryForm } from "@/components/body/entry_form";
import { useHasAccess, useRows } from "@/state/hooks";

export default function BodyEntry() {
    const { date } = useLocalSearchParams<{ date?: string }>();
    const entry = useRows("bodyEntries").find((each) => each.date === date);
    return useHasAccess() ? <EntryForm key={date} entry={entry} /> : <Redirect href="/progress/body" />;
}
