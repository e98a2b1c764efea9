import { itemAt, nextPosition, type Play } from "@fitness/core/player/play";
import { useKeepAwake } from "expo-keep-awake";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { Screen } from "@/components/general/screen";
import { Sheet } from "@/components/general/sheet";
import { Text } from "@/components/general/text";
import { usePlayer, usePlayerState } from "@/state/workout_under_way";
import { useRunningPlayer } from "./beat";
import { Coach } from "./coach";
import { Controls } from "./controls";
import { EffortSheet } from "./effort_sheet";
import { ExerciseDetails } from "./exercise_details";
import { ExerciseList } from "./exercise_list";
import { PlayerHeader } from "./player_header";
import { Review } from "./review";
import { Stage } from "./stage";
import { StepWords } from "./step_words";
import { Tiles } from "./tiles";
import { useShortScreen } from "./use_short_screen";

export function Player({ play }: { play: Play }) {
    const muted = usePlayerState((state) => state.preferences.muted);
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    useRunningPlayer();
    return (
        <>
            {play.phase === "review" ? <Review play={play} /> : <Step play={play} />}
            {!muted && <Coach play={play} />}
        </>
    );
}

type SheetName = "list" | "details" | "effort";

function Step({ play }: { play: Play }) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const unsaved = usePlayerState((state) => state.unsaved);
    const short = useShortScreen();
    const [open, setOpen] = useState<SheetName>();
    // A sheet stays on the set that it was opened for, while timers run on beneath it.
    const [about, setAbout] = useState({ position: 0, set: 0, visit: 0 });
    const close = () => setOpen(undefined);
    const next = nextPosition(play);
    const { exercise } = itemAt(play, about.position);

    function show(sheet: SheetName) {
        setAbout({ position: play.position, set: play.set, visit: about.visit + 1 });
        setOpen(sheet);
    }

    function choose(position: number) {
        close();
        if (position !== play.position) player.dispatch({ type: "choose", position });
    }

    return (
        <Screen
            banner={unsaved ? <Banner tone="danger" message={t("player.unsaved")} /> : null}
            footer={
                <>
                    <Controls play={play} />
                    {!short && (
                        <Text variant="caption" center>
                            {next === undefined
                                ? t("player.last")
                                : t(play.phase === "rest" ? "player.then" : "player.next", {
                                      name: itemAt(play, next).exercise.name,
                                  })}
                        </Text>
                    )}
                </>
            }
        >
            <PlayerHeader play={play} onList={() => show("list")} />
            <Stage play={play} onDetails={() => show("details")} />
            <StepWords play={play} />
            <Tiles play={play} onChange={() => show("effort")} />

            <Sheet open={open === "list"} onClose={close} title={t("list.title")}>
                <ExerciseList play={play} onChoose={choose} />
            </Sheet>
            <Sheet open={open === "details"} onClose={close} title={exercise.name}>
                <ExerciseDetails exercise={exercise} />
            </Sheet>
            <EffortSheet
                key={about.visit}
                open={open === "effort"}
                onClose={close}
                item={itemAt(play, about.position)}
                set={about.set}
                onSave={(effort) =>
                    player.dispatch({ type: "adjust", position: about.position, set: about.set, effort })
                }
            />
        </Screen>
    );
}
