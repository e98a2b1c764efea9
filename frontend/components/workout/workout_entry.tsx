import { hasProgress, isIdle, isSameWorkout } from "@fitness/core/player/active_workout";
import { isPlayable } from "@fitness/core/player/start";
import { Redirect, router, useFocusEffect, useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/general/empty_state";
import { Screen } from "@/components/general/screen";
import { useClock } from "@/state/clock";
import { useContent, useHasAccess } from "@/state/hooks";
import { usePlayer, usePlayerState } from "@/state/workout_under_way";
import { AnotherWorkout } from "./another_workout";
import { IdleChoices } from "./idle_choices";
import { leavePlayer } from "./leave";
import { Player } from "./player";
import { SafetyNote } from "./safety_note";
import { UnderWayCard } from "./under_way_card";

type Props = { workoutId: string | undefined; sessionId: string | null };

/** Decides between starting the workout that the address names and going on with the one under way. */
export function WorkoutEntry({ workoutId, sessionId }: Props) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const { loaded, active, celebration, preferences } = usePlayerState((state) => state);
    const content = useContent();
    const hasAccess = useHasAccess();
    const focused = useIsFocused();
    const idle = useClock(({ phoneNow }) => active !== null && isIdle(active, phoneNow));

    const named = workoutId ? content.workouts.get(workoutId) : undefined;
    const wanted = hasAccess && isPlayable(named, content) ? named : undefined;
    const wantsAnother = wanted && active && !isSameWorkout(active, wanted.id, sessionId);

    // A screen plays one workout. When that is over, its address must not start it again.
    const [hasPlayed, setHasPlayed] = useState(false);
    if (active && !wantsAnother && !hasPlayed) setHasPlayed(true);

    const inTheWay = active && wantsAnother && hasProgress(active);
    const starting = loaded && !hasPlayed && !inTheWay && (!active || wantsAnother) ? wanted : undefined;
    useEffect(() => {
        if (starting && focused && preferences.readSafetyNote) player.start(starting, sessionId);
    }, [starting, focused, preferences.readSafetyNote, player, sessionId]);

    if (!loaded) return null;
    if (starting) return preferences.readSafetyNote ? null : <SafetyNote />;
    if (inTheWay && wanted && !hasPlayed)
        return <AnotherWorkout active={active} idle={idle} wanted={wanted} />;
    if (active && idle) {
        return (
            <Screen title={t("idle.title")} back>
                <UnderWayCard active={active} idle>
                    <IdleChoices active={active} />
                </UnderWayCard>
            </Screen>
        );
    }
    if (active) return focused ? <Player active={active} /> : null;
    if (hasPlayed) return celebration ? <Redirect href="/celebration" /> : <Leave />;

    const why = !hasAccess ? "locked" : workoutId ? "missing" : "nothing";
    return (
        <Screen back>
            <EmptyState
                icon={hasAccess ? "dumbbell" : "lock"}
                title={t(`cannotStart.${why}.title`)}
                message={t(`cannotStart.${why}.message`)}
                action={{
                    label: t(`cannotStart.${why}.action`),
                    onPress: () => router.dismissTo(hasAccess ? "/train" : "/paywall"),
                }}
            />
        </Screen>
    );
}

function Leave() {
    useFocusEffect(leavePlayer);
    return null;
}
