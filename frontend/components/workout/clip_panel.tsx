import type { Exercise } from "@fitness/core/contract/content";
import type { ActiveWorkout } from "@fitness/core/player/active_workout";
import { memo, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/general/icon";
import { IconButton } from "@/components/general/icon_button";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { usePlayer } from "@/state/workout_under_way";
import { radius, spacing, useTheme } from "@/styles/theme";
import { Clip } from "./clip";
import { SideLabel } from "./side_label";
import { useFewLines } from "./use_short_screen";

type Props = Pick<ActiveWorkout, "side" | "paused"> & {
    exercise: Exercise;
    upcoming: Exercise;
    timed: boolean;
    back: "undo" | "back" | null;
    onHowTo: () => void;
};

/** The clip, with the next one loading unseen, and the controls that lie over it. */
export const ClipPanel = memo(function ClipPanel(props: Props) {
    const { exercise, side, paused, timed, back, onHowTo } = props;
    // Starting a video is slow, and this one is not needed yet.
    const upcoming = useDeferredValue(props.upcoming);
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    const player = usePlayer();
    // On a small clip, a button with words would cover her head.
    const isSmall = useFewLines();
    const pill = [styles.pill, { backgroundColor: colors.card }];

    return (
        <View style={[styles.panel, { backgroundColor: colors.clip }]}>
            {(upcoming.id === exercise.id ? [exercise] : [exercise, upcoming]).map((each) => (
                <Clip
                    key={each.id}
                    exercise={each}
                    shown={each === exercise}
                    paused={paused}
                    mirrored={side === "right"}
                />
            ))}
            <View style={styles.tools}>
                <View style={styles.start}>
                    {back && (
                        <View style={pill}>
                            <IconButton
                                icon="backward-step"
                                label={t(`player.${back}`)}
                                onPress={() => player.dispatch({ type: "back" })}
                            />
                        </View>
                    )}
                    {exercise.sided && <SideLabel side={side} timed={timed} />}
                </View>
                <Touchable aria-label={t("howTo.open")} onPress={onHowTo} style={[pill, styles.howTo]}>
                    <Icon name="circle-play" size={18} color="primary" />
                    {!isSmall && (
                        <Text variant="strong" color="primary" maxFontSizeMultiplier={1.3}>
                            {t("howTo.open")}
                        </Text>
                    )}
                </Touchable>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    panel: { flexGrow: 1, minHeight: 150, borderRadius: radius.card, overflow: "hidden" },
    tools: { flexDirection: "row", alignItems: "flex-start", padding: spacing.sm, pointerEvents: "box-none" },
    start: { flex: 1, alignItems: "flex-start", gap: spacing.xs, pointerEvents: "box-none" },
    pill: { borderRadius: radius.round },
    howTo: {
        flexDirection: "row",
        justifyContent: "center",
        alignItems: "center",
        gap: 6,
        paddingHorizontal: 12,
    },
});
