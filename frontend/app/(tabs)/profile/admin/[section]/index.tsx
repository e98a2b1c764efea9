import { Redirect, useLocalSearchParams } from "expo-router";
import { SectionList } from "@/components/admin/section_list";
import { SECTION_NAMES } from "@/components/admin/sections";

export default function AdminSection() {
    const { section } = useLocalSearchParams();
    const name = SECTION_NAMES.find((each) => each === section);
    return name ? <SectionList name={name} /> : <Redirect href="/profile/admin" />;
}
