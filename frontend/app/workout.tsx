import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { CelebrationScreen } from "@/components/celebration/celebration_screen";
import { choicesFrom, type ChoiceParams } from "@/components/workout/choice_params";
import { WorkoutEntry } from "@/components/workout/workout_entry";

type Params = ChoiceParams & { workoutId?: string; sessionId?: string; played?: string };

export default function WorkoutScreen() {
    const { workoutId, sessionId, short, swaps, played } = useLocalSearchParams<Params>();
    const choices = useMemo(() => choicesFrom({ short, swaps }), [short, swaps]);
    return (
        <WorkoutEntry
            key={`${workoutId} ${sessionId}`}
            workoutId={workoutId}
            sessionId={sessionId || null}
            choices={choices}
            played={played === "1"}
            celebrate={(workout) => <CelebrationScreen workout={workout} />}
        />
    );
}
