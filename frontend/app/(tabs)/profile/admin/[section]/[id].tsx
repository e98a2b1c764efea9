import { Redirect, useLocalSearchParams } from "expo-router";
import { ItemEditor } from "@/components/admin/item_editor";
import { SECTION_NAMES } from "@/components/admin/sections";

export default function AdminItem() {
    const { section, id } = useLocalSearchParams<{ section: string; id: string }>();
    const name = SECTION_NAMES.find((each) => each === section);
    if (!name) return <Redirect href="/profile/admin" />;
    return <ItemEditor key={`${name} ${id}`} name={name} id={id === "new" ? undefined : id} />;
}
