import { useLocalSearchParams } from "expo-router";
import { Unavailable } from "@/components/programs/unavailable";
import { WorkoutPreview } from "@/components/programs/workout_preview";
import { useContent } from "@/state/hooks";

export default function Workout() {
    const { id, sessionId } = useLocalSearchParams<{ id: string; sessionId?: string }>();
    const workout = useContent().workouts.get(id);
    return workout ? (
        <WorkoutPreview key={workout.id} workout={workout} sessionId={sessionId} />
    ) : (
        <Unavailable kind="workout" />
    );
}
