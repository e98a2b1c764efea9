import { celebrationOf } from "@fitness/core/player/celebration";
import * as Haptics from "expo-haptics";
import { Redirect, router } from "expo-router";
import { useEffect, useMemo } from "react";
import { useMember, useMemberState, useToday } from "@/state/hooks";
import type { FinishedWorkout } from "@/state/player_store";
import { isUnderWay } from "@/state/queue";
import { usePlayer } from "@/state/workout_under_way";
import { CelebrationView } from "./celebration_view";
import { UnjudgedWorkout } from "./unjudged_workout";

const goHome = () => router.dismissTo("/");

export function CelebrationScreen({ workout }: { workout: FinishedWorkout }) {
    const player = usePlayer();
    const { logId } = workout;
    const data = useMember((all) => all);
    const today = useToday();
    const celebration = useMemo(() => celebrationOf(logId, data, today), [logId, data, today]);
    const lastWrite = useMemberState(({ queue }) =>
        queue.filter(({ input }) => (input as { id?: string }).id === logId).at(-1),
    );

    useEffect(() => {
        if (!player.store.getState().preferences.muted)
            void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
        return player.endCelebration;
    }, [player]);

    if (celebration) return <CelebrationView celebration={celebration} onContinue={goHome} />;
    // She has deleted it since.
    if (!lastWrite || lastWrite.route === "DELETE /logs/:id") return <Redirect href="/" />;
    return (
        <UnjudgedWorkout
            workout={workout}
            reason={isUnderWay(lastWrite) ? "waiting" : "held"}
            onContinue={goHome}
        />
    );
}
