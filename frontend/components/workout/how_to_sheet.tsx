import { lessonOf, type Cue } from "@fitness/core/content/cues";
import type { Exercise } from "@fitness/core/contract/content";
import * as Speech from "expo-speech";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/general/button";
import { IconButton } from "@/components/general/icon_button";
import { Sheet } from "@/components/general/sheet";
import { Text } from "@/components/general/text";
import { usePlayer, usePlayerState } from "@/state/workout_under_way";
import { radius, spacing, typeScale, useTheme } from "@/styles/theme";
import { Clip } from "./clip";
import { say } from "./say";

const CLIP_SPEED = 0.5;
const READING_MS = { base: 2_000, perWord: 350 };
/** How much longer than the reading a caption waits for the voice. A phone with no voice never says that it is done. */
const VOICE_WAIT_MS = 4_000;

type Props = { open: boolean; onClose: () => void; exercise: Exercise };

/** The clip at half speed, while the cues follow one another as captions and in the voice. */
export function HowToSheet({ open, onClose, exercise }: Props) {
    const { t } = useTranslation("workout");
    return (
        <Sheet
            open={open}
            onClose={onClose}
            title={exercise.name}
            footer={<Button label={t("howTo.done")} onPress={onClose} />}
        >
            <Lesson key={exercise.id} exercise={exercise} open={open} />
        </Sheet>
    );
}

/** Speaks a caption, and calls `onOver` once it has been both read and said. Null keeps quiet. */
function useNarration(words: string | null, muted: boolean, onOver: () => void): void {
    const over = useEffectEvent(onOver);
    useEffect(() => {
        if (words === null) return;
        const readingMs = READING_MS.base + READING_MS.perWord * words.split(" ").length;
        let waitsFor = muted ? 1 : 2;
        const arrive = () => --waitsFor === 0 && over();
        const timers = [setTimeout(arrive, readingMs), setTimeout(arrive, readingMs + VOICE_WAIT_MS)];
        if (!muted) say(words, arrive);
        return () => {
            waitsFor = Infinity;
            timers.forEach(clearTimeout);
            void Speech.stop();
        };
    }, [words, muted]);
}

function Lesson({ exercise, open }: { exercise: Exercise; open: boolean }) {
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    const { height, fontScale } = useWindowDimensions();
    const player = usePlayer();
    const muted = usePlayerState((state) => state.preferences.muted);
    const [place, setPlace] = useState(0);
    const [state, setState] = useState<"playing" | "paused" | "over">("playing");
    const cues = lessonOf(exercise.cues);
    const cue = cues[place];
    const isLast = place === cues.length - 1;
    const labelOf = ({ label }: Cue) => label ?? t("howTo.movement");

    function show(next: number) {
        setPlace(next);
        if (state === "over") setState("playing");
    }

    const words = cue && open && state === "playing" ? `${labelOf(cue)}. ${cue.text}` : null;
    useNarration(words, muted, () => (isLast ? setState("over") : setPlace(place + 1)));

    const main = {
        playing: { icon: "pause", onPress: () => setState("paused") },
        paused: { icon: "play", onPress: () => setState("playing") },
        over: { icon: "rotate-left", onPress: () => show(0) },
    } as const;

    return (
        <>
            <View
                style={[
                    styles.clip,
                    {
                        height: Math.min(340, Math.round(height * 0.7 - 240 * fontScale)),
                        backgroundColor: colors.clip,
                    },
                ]}
            >
                <Clip exercise={exercise} speed={CLIP_SPEED} paused={state === "paused"} notice="brief" />
            </View>
            {cue ? (
                <>
                    <View aria-hidden style={styles.segments}>
                        {cues.map((_, index) => (
                            <View
                                key={index}
                                style={[
                                    styles.segment,
                                    { backgroundColor: colors[index <= place ? "primary" : "hairline"] },
                                ]}
                            />
                        ))}
                    </View>
                    <View aria-live={muted ? "polite" : "off"} style={styles.caption}>
                        <Text variant="subheading" color="primary">
                            {labelOf(cue)}
                        </Text>
                        <Text variant="subheading" role="none" style={styles.words}>
                            {cue.text}
                        </Text>
                    </View>
                    <View style={styles.controls}>
                        <IconButton
                            icon="chevron-left"
                            label={t("howTo.previous")}
                            disabled={place === 0}
                            onPress={() => show(place - 1)}
                        />
                        <IconButton {...main[state]} label={t(`howTo.${state}`)} />
                        <IconButton
                            icon="chevron-right"
                            label={t("howTo.next")}
                            disabled={isLast}
                            onPress={() => show(place + 1)}
                        />
                        <IconButton
                            icon={muted ? "volume-xmark" : "volume-high"}
                            label={t(muted ? "howTo.unmute" : "howTo.mute")}
                            onPress={() => player.prefer({ muted: !muted })}
                        />
                    </View>
                </>
            ) : (
                <Text color="muted">{t("howTo.none")}</Text>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    clip: { minHeight: 140, borderRadius: radius.card, overflow: "hidden" },
    segments: { flexDirection: "row", gap: spacing.xs },
    segment: { flex: 1, height: 4, borderRadius: radius.round },
    // Room for the longest caption, so that the sheet keeps its height.
    caption: { minHeight: 5 * typeScale.subheading.lineHeight, gap: 2 },
    words: { fontWeight: "400" },
    controls: { flexDirection: "row", justifyContent: "space-around" },
});
