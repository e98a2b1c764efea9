import {
    hasProgress,
    isExpired,
    isSameWorkout,
    type ActiveWorkout,
} from "@fitness/core/player/active_workout";
import { isPlayable, startNoteFor } from "@fitness/core/player/start";
import type { TodaysChoices } from "@fitness/core/training/her_version";
import { router, useFocusEffect, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AfterFirstFrame } from "@/components/general/after_first_frame";
import { EmptyState } from "@/components/general/empty_state";
import { Screen } from "@/components/general/screen";
import { showFailure } from "@/components/general/show_failure";
import { useClock } from "@/state/clock";
import { useContent, useHasAccess, useMember } from "@/state/hooks";
import type { FinishedWorkout } from "@/state/player_store";
import { usePlayer, usePlayerState } from "@/state/workout_under_way";
import { AnotherWorkout } from "./another_workout";
import { BeforeYouStart } from "./before_you_start";
import { endAction, saveQuietly } from "./endings";
import { leavePlayer } from "./leave";
import { Player } from "./player";
import { ResumeCard } from "./resume_card";

type Props = {
    workoutId: string | undefined;
    sessionId: string | null;
    choices: TodaysChoices;
    /** Whether this address has started its workout already. */
    played: boolean;
    /** Celebration takes the player's place, since opening a screen of its own draws every navigator again. */
    celebrate: (workout: FinishedWorkout) => ReactNode;
};

/** Until her first set, she can still change to the short version, or to other swaps. */
const canGoOnAs = (active: ActiveWorkout, choices: TodaysChoices) =>
    hasProgress(active) || JSON.stringify(active.choices) === JSON.stringify(choices);

/** Decides between starting the workout that the address names and going on with the one under way. */
export function WorkoutEntry({ workoutId, sessionId, choices, played, celebrate }: Props) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const loaded = usePlayerState((state) => state.loaded);
    const active = usePlayerState((state) => state.active);
    const celebration = usePlayerState((state) => state.celebration);
    const readSafetyNote = usePlayerState((state) => state.preferences.readSafetyNote);
    const content = useContent();
    const hasAccess = useHasAccess();
    const focused = useIsFocused();
    const expired = useClock(({ phoneNow }) => active !== null && isExpired(active, phoneNow));

    const named = workoutId ? content.workouts.get(workoutId) : undefined;
    const wanted = hasAccess && isPlayable(named, content) ? named : undefined;
    const wantsAnother =
        wanted &&
        active &&
        (expired || !isSameWorkout(active, wanted.id, sessionId) || !canGoOnAs(active, choices));

    // A screen plays one workout. When that is over, its address must not start it again.
    const [hasPlayed, setHasPlayed] = useState(played);
    if (active && !wantsAnother && !hasPlayed) setHasPlayed(true);
    const [finished, setFinished] = useState<FinishedWorkout>();
    if (hasPlayed && focused && !active && celebration && !finished) setFinished(celebration);

    const saveExpired = useEffectEvent(() => {
        if (active && hasPlayed) endAction(player, active).onPress();
        else saveQuietly(player).catch(showFailure);
    });
    useEffect(() => {
        if (expired && focused) saveExpired();
    }, [expired, focused]);

    const inTheWay = active && wantsAnother && hasProgress(active);
    const starting = loaded && !hasPlayed && !inTheWay && (!active || wantsAnother) ? wanted : undefined;
    const startNote = useMember((data) => (starting ? startNoteFor(starting, data, content) : null));
    const [confirmedNote, setConfirmedNote] = useState(false);
    const informed = readSafetyNote && (startNote === null || confirmedNote);
    useEffect(() => {
        if (starting && focused && informed) player.start(starting, sessionId, choices);
    }, [starting, focused, informed, player, sessionId, choices]);

    function confirm() {
        setConfirmedNote(true);
        player.prefer({ readSafetyNote: true });
    }

    if (!loaded) return null;
    if (finished) return celebrate(finished);
    if (starting) return informed ? null : <BeforeYouStart startNote={startNote} onConfirm={confirm} />;
    if (expired) {
        return (
            <Screen back>
                <ResumeCard />
            </Screen>
        );
    }
    if (inTheWay && wanted && !hasPlayed) return <AnotherWorkout active={active} wanted={wanted} />;
    if (active) {
        return (
            focused && (
                <>
                    <Player active={active} />
                    {!played && (
                        <AfterFirstFrame>
                            <MarkAddressPlayed />
                        </AfterFirstFrame>
                    )}
                </>
            )
        );
    }
    if (hasPlayed) return <Leave />;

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

/** A browser that reloads the address after the workout must not start it again. */
function MarkAddressPlayed() {
    useEffect(() => router.setParams({ played: "1" }), []);
    return null;
}

function Leave() {
    useFocusEffect(leavePlayer);
    return null;
}
