import { itemAt, nextPosition, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { useKeepAwake } from "expo-keep-awake";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { Screen } from "@/components/general/screen";
import { Sheet } from "@/components/general/sheet";
import { Text } from "@/components/general/text";
import { usePlayer, usePlayerState } from "@/state/workout_under_way";
import { useRunningPlayer } from "./player_clock";
import { Coach } from "./coach";
import { Controls } from "./controls";
import { EffortSheet } from "./effort_sheet";
import { ExerciseDetails } from "./exercise_details";
import { ExerciseList } from "./exercise_list";
import { PlayerHeader } from "./player_header";
import { Review } from "./review";
import { ClipPanel } from "./clip_panel";
import { StepWords } from "./step_words";
import { Tiles } from "./tiles";
import { useShortScreen } from "./use_short_screen";

export function Player({ active }: { active: ActiveWorkout }) {
    const muted = usePlayerState((state) => state.preferences.muted);
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    useRunningPlayer();
    return (
        <>
            {active.phase === "review" ? <Review active={active} /> : <Step active={active} />}
            {!muted && <Coach active={active} />}
        </>
    );
}

type SheetName = "list" | "details" | "effort";

function Step({ active }: { active: ActiveWorkout }) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const unsaved = usePlayerState((state) => state.unsaved);
    const short = useShortScreen();
    const [open, setOpen] = useState<SheetName>();
    // A sheet stays on the set that it was opened for, while timers run on beneath it.
    const [about, setAbout] = useState({ position: 0, set: 0, visit: 0 });
    const close = () => setOpen(undefined);
    const next = nextPosition(active);
    const { exercise } = itemAt(active, about.position);

    function show(sheet: SheetName) {
        setAbout({ position: active.position, set: active.set, visit: about.visit + 1 });
        setOpen(sheet);
    }

    function choose(position: number) {
        close();
        if (position !== active.position) player.dispatch({ type: "choose", position });
    }

    return (
        <Screen
            banner={unsaved ? <Banner tone="danger" message={t("player.unsaved")} /> : null}
            footer={
                <>
                    <Controls active={active} />
                    {!short && (
                        <Text variant="caption" center>
                            {next === undefined
                                ? t("player.last")
                                : t(active.phase === "rest" ? "player.then" : "player.next", {
                                      name: itemAt(active, next).exercise.name,
                                  })}
                        </Text>
                    )}
                </>
            }
        >
            <PlayerHeader active={active} onList={() => show("list")} />
            <ClipPanel active={active} onDetails={() => show("details")} />
            <StepWords active={active} />
            <Tiles active={active} onChange={() => show("effort")} />

            <Sheet open={open === "list"} onClose={close} title={t("list.title")}>
                <ExerciseList active={active} onChoose={choose} />
            </Sheet>
            <Sheet open={open === "details"} onClose={close} title={exercise.name}>
                <ExerciseDetails exercise={exercise} />
            </Sheet>
            <EffortSheet
                key={about.visit}
                open={open === "effort"}
                onClose={close}
                item={itemAt(active, about.position)}
                set={about.set}
                onSave={(effort) =>
                    player.dispatch({ type: "adjust", position: about.position, set: about.set, effort })
                }
            />
        </Screen>
    );
}
