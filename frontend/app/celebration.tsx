import { Redirect, router, useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { CelebrationView } from "@/components/celebration/celebration_view";
import { usePlayer, usePlayerState } from "@/state/workout_under_way";

export default function CelebrationScreen() {
    const player = usePlayer();
    const loaded = usePlayerState((state) => state.loaded);
    const latest = usePlayerState((state) => state.celebration);
    // It stays on show while the screen slides away.
    const [shown, setShown] = useState(latest);
    if (latest && latest !== shown) setShown(latest);
    useFocusEffect(useCallback(() => player.endCelebration, [player]));

    if (!shown) return loaded ? <Redirect href="/" /> : null;
    return <CelebrationView celebration={shown} onContinue={() => router.dismissTo("/")} />;
}
