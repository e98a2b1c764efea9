import { celebrationOf } from "@fitness/core/player/celebration";
import * as Haptics from "expo-haptics";
import { Redirect, router } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { CelebrationView } from "@/components/celebration/celebration_view";
import { UnjudgedWorkout } from "@/components/celebration/unjudged_workout";
import { useMember, useMemberState, useToday } from "@/state/hooks";
import type { FinishedWorkout } from "@/state/player_store";
import { isUnderWay } from "@/state/queue";
import { usePlayer, usePlayerState } from "@/state/workout_under_way";

export default function CelebrationScreen() {
    const player = usePlayer();
    const loaded = usePlayerState((state) => state.loaded);
    const latest = usePlayerState((state) => state.celebration);
    // It stays on show while the screen slides away.
    const [shown, setShown] = useState(latest);
    if (latest && latest !== shown) setShown(latest);
    useEffect(() => player.endCelebration, [player]);

    if (!shown) return loaded ? <Redirect href="/" /> : null;
    return <Finished workout={shown} />;
}

const goHome = () => router.dismissTo("/");

function Finished({ workout }: { workout: FinishedWorkout }) {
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
