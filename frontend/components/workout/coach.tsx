import { effortOf } from "@fitness/core/player/active_item";
import { itemAt, type ActiveWorkout } from "@fitness/core/player/active_workout";
import * as Haptics from "expo-haptics";
import * as Speech from "expo-speech";
import { useEffect, useEffectEvent } from "react";
import { i18n } from "@/locales/i18n";
import { useSecondsLeft } from "./player_clock";
import { say } from "./say";
import { setTargetText } from "./words";

const COUNT_FROM = 3;
const t = i18n.getFixedT(null, "workout");

function announcement(active: ActiveWorkout): string | undefined {
    const item = itemAt(active);
    const { name, sided } = item.exercise;
    switch (active.phase) {
        case "ready":
            return undefined;
        case "countdown":
            return active.side === "right" ? t("speech.switchSides") : t("speech.getReady", { name });
        case "work":
            if (item.seconds !== null)
                return t(sided && active.side === "left" ? "speech.goLeft" : "speech.go");
            return t("speech.counted", {
                name,
                dose: setTargetText({ ...item, reps: effortOf(item, active.set).reps }),
            });
        case "rest":
            return active.set > 0
                ? t("speech.restBetweenSets", { set: active.set + 1, sets: item.sets })
                : t("speech.rest", { name });
        case "review":
            return t("speech.review");
    }
}

/** The voice and the haptics, which let her leave the phone on the floor. Muting unmounts it. */
export function Coach({ active }: { active: ActiveWorkout }) {
    const step = `${active.position} ${active.set} ${active.phase} ${itemAt(active).exercise.id}`;

    const announce = useEffectEvent(() => {
        const words = active.paused ? undefined : announcement(active);
        if (!words) return;
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
        say(words);
    });
    useEffect(() => {
        announce();
        return () => void Speech.stop();
    }, [step]);

    const secondsLeft = useSecondsLeft(active);
    const count = active.timer && !active.paused && secondsLeft <= COUNT_FROM ? secondsLeft : 0;
    useEffect(() => {
        if (count === 0) return;
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
        say(String(count));
    }, [count]);

    return null;
}
