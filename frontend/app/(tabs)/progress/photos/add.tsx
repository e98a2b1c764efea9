import { PhotoForm } from "@/components/photos/photo_form";

export default function AddPhoto() {
    return <PhotoForm />;
}
