import { useLocalSearchParams } from "expo-router";
import { ExercisePage } from "@/components/record/exercise_page";

export default function Exercise() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <ExercisePage id={id} />;
}
