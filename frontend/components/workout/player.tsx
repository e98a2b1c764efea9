import { hasSetsLeft } from "@fitness/core/player/active_item";
import { itemAt, nextPosition, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { backStepOf, restAfterSet } from "@fitness/core/player/reducer";
import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useDeferredValue, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { Banner } from "@/components/general/banner";
import { DrawnAhead } from "@/components/general/drawn_ahead";
import { Screen } from "@/components/general/screen";
import { usePlayerState } from "@/state/workout_under_way";
import { Advice } from "./advice";
import { ClipPanel } from "./clip_panel";
import { Coach } from "./coach";
import { Controls, mainActionOf } from "./controls";
import { useRunningPlayer } from "./player_clock";
import { PlayerHeader } from "./player_header";
import { PlayerSheet } from "./player_sheet";
import { Rest } from "./rest";
import { RestColors } from "./rest_colors";
import { Review } from "./review";
import { CueBelow, StepWords } from "./step_words";
import { Tiles } from "./tiles";
import { useSheets } from "./use_sheets";

export function Player({ active }: { active: ActiveWorkout }) {
    const muted = usePlayerState((state) => state.preferences.muted);
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    useRunningPlayer();
    // Starting the voice would hold up the frame.
    const spoken = useDeferredValue(active);
    return (
        <>
            {active.phase === "review" ? <Review active={active} /> : <Step active={active} />}
            {!muted && <Coach active={spoken} />}
        </>
    );
}

function Step({ active }: { active: ActiveWorkout }) {
    const { t } = useTranslation("workout");
    const unsaved = usePlayerState((state) => state.unsaved);
    const { sheet, show, close } = useSheets(active);
    const item = itemAt(active);
    const resting = active.phase === "rest";
    const rest = resting ? active : restAfterSet(active);
    const back = backStepOf(active);
    const scrollRef = useRef<ScrollView>(null);

    // With large text she scrolls down to the tiles, which would hide the rest's timer or the next clip.
    useEffect(() => {
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [resting, active.position]);

    return (
        <Screen
            scrollRef={scrollRef}
            ground={resting ? "rest" : "ground"}
            banner={unsaved ? <Banner tone="danger" message={t("player.unsaved")} /> : null}
            footer={
                <Controls
                    main={mainActionOf(active)}
                    set={active.set}
                    resting={resting}
                    steppedAt={active.steppedAt}
                    onSwap={hasSetsLeft(item) ? show.swap : undefined}
                />
            }
        >
            <RestColors resting={resting}>
                <PlayerHeader active={active} onList={show.list} />
            </RestColors>
            {resting && <StatusBar style="light" />}
            <DrawnAhead shown={resting} fill>
                {rest && <Rest active={rest} begun={resting} onChange={show.effortAt} />}
                {rest && <Advice active={rest} onSwap={show.swap} />}
            </DrawnAhead>
            <DrawnAhead shown={!resting} fill>
                <ClipPanel
                    exercise={item.exercise}
                    upcoming={itemAt(active, nextPosition(active)).exercise}
                    side={active.side}
                    paused={active.paused || resting}
                    timed={item.seconds !== null}
                    back={back ? (back.undoesSet ? "undo" : "back") : null}
                    onHowTo={show.howTo}
                />
                <StepWords exercise={item.exercise} set={active.set} sets={item.sets} block={item.block} />
                <Tiles active={active} onType={show.effort} />
                <Advice active={active} onSwap={show.swap} />
                <CueBelow exercise={item.exercise} />
            </DrawnAhead>
            {sheet && <PlayerSheet key={sheet.opening} {...sheet} active={active} onClose={close} />}
        </Screen>
    );
}
