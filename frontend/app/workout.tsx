import { useLocalSearchParams } from "expo-router";
import { WorkoutEntry } from "@/components/workout/workout_entry";

export default function WorkoutScreen() {
    const { workoutId, sessionId } = useLocalSearchParams<{ workoutId?: string; sessionId?: string }>();
    return (
        <WorkoutEntry key={`${workoutId} ${sessionId}`} workoutId={workoutId} sessionId={sessionId || null} />
    );
}
