import { useLocalSearchParams } from "expo-router";
import { useCelebrationWarmUp } from "@/components/celebration/use_warm_up";
import { WorkoutEntry } from "@/components/workout/workout_entry";

export default function WorkoutScreen() {
    const { workoutId, sessionId } = useLocalSearchParams<{ workoutId?: string; sessionId?: string }>();
    useCelebrationWarmUp();
    return (
        <WorkoutEntry key={`${workoutId} ${sessionId}`} workoutId={workoutId} sessionId={sessionId || null} />
    );
}
