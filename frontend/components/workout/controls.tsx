import { effortOf } from "@fitness/core/player/active_item";
import { itemAt, type ActiveWorkout } from "@fitness/core/player/active_workout";
import type { Instant } from "@fitness/core/time/instants";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/general/button";
import { Icon, type IconName } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { usePlayer } from "@/state/workout_under_way";
import { radius, spacing } from "@/styles/theme";
import { DoubleTapGuard } from "./double_tap_guard";
import { askHowToEnd } from "./endings";
import { RestColors } from "./rest_colors";
import { skipWithUndo } from "./skip";

export function mainActionOf(active: ActiveWorkout) {
    const item = itemAt(active);
    if (active.paused) return "resume";
    if (active.phase === "ready") return "start";
    if (active.phase === "rest" && item.sets > 1) return "startSet";
    if (active.phase !== "work") return "startNow";
    if (item.exercise.sided && item.seconds !== null && active.side === "left") return "switchSides";
    return effortOf(item, active.set).reps === 0 ? "leaveOut" : "setDone";
}

type Props = {
    main: ReturnType<typeof mainActionOf>;
    set: number;
    resting: boolean;
    steppedAt: Instant;
    /** Undefined on an exercise whose sets are all done. */
    onSwap: (() => void) | undefined;
};

export const Controls = memo(function Controls({ main, set, resting, steppedAt, onSwap }: Props) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const paused = main === "resume";

    return (
        <DoubleTapGuard steppedAt={steppedAt}>
            <Button
                label={t(`player.main.${main}`, { set: set + 1 })}
                onPress={() => player.dispatch({ type: "advance" })}
            />
            <RestColors resting={resting}>
                <View style={styles.tools}>
                    <Tool
                        icon="pause"
                        label={t(paused ? "player.paused" : "player.pause")}
                        onPress={paused ? undefined : () => player.dispatch({ type: "pause" })}
                    />
                    <Tool icon="right-left" label={t("player.swap")} onPress={onSwap} />
                    <Tool icon="forward-step" label={t("player.skip")} onPress={() => skipWithUndo(player)} />
                    <Tool icon="stop" label={t("player.end")} onPress={() => askHowToEnd(player)} />
                </View>
            </RestColors>
        </DoubleTapGuard>
    );
});

type ToolProps = { icon: IconName; label: string; onPress: (() => void) | undefined };

function Tool({ icon, label, onPress }: ToolProps) {
    return (
        <Touchable
            disabled={!onPress}
            onPress={() => onPress?.()}
            style={[styles.tool, !onPress && styles.disabled]}
        >
            <Icon name={icon} color="primary" />
            <Text variant="caption" bold color="primary" maxFontSizeMultiplier={1.4}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tools: { flexDirection: "row", marginBottom: -spacing.sm },
    tool: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: 2,
        paddingVertical: spacing.xs,
        borderRadius: radius.card,
    },
    disabled: { opacity: 0.45 },
});
