import { Redirect } from "expo-router";
import { PhotoForm } from "@/components/photos/photo_form";
import { useHasAccess } from "@/state/hooks";

export default function AddPhoto() {
    return useHasAccess() ? <PhotoForm /> : <Redirect href="/progress/photos" />;
}
