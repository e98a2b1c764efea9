import { itemAt, nextPosition, type Play } from "@fitness/core/player/play";
import { useNetworkState } from "expo-network";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "@/components/general/icon";
import { IconButton } from "@/components/general/icon_button";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { useAccount } from "@/state/hooks";
import { usePlayer } from "@/state/workout_under_way";
import { radius, sizes, spacing, useTheme } from "@/styles/theme";
import { Clip } from "./clip";

/** The clip, with the next one loading unseen, and the controls that lie over it. */
export function Stage({ play, onDetails }: { play: Play; onDetails: () => void }) {
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    const player = usePlayer();
    const unreachable = useStore(useAccount().network, (network) => network.connection === "unreachable");
    const offline = useNetworkState().isConnected === false || unreachable;
    const { exercise, seconds } = itemAt(play);
    const upcoming = itemAt(play, nextPosition(play)).exercise;
    const side = t(`player.${play.side}`);
    const disc = [styles.disc, { backgroundColor: colors.card }];
    const atStart = play.position === 0 && play.set === 0;

    return (
        <View style={[styles.stage, { backgroundColor: colors.clip }]}>
            {(upcoming.id === exercise.id ? [exercise] : [exercise, upcoming]).map((each) => (
                <Clip
                    key={each.id}
                    exercise={each}
                    shown={each === exercise}
                    paused={play.paused}
                    mirrored={play.side === "right"}
                    offline={offline}
                />
            ))}
            <View style={styles.tools}>
                <View style={[disc, atStart && styles.unseen]}>
                    {!atStart && (
                        <IconButton
                            icon="backward-step"
                            label={t("player.back")}
                            onPress={() => player.dispatch({ type: "back" })}
                        />
                    )}
                </View>
                <View style={disc}>
                    <IconButton icon="circle-info" label={t("player.details")} onPress={onDetails} />
                </View>
            </View>
            {exercise.sided &&
                (seconds === null ? (
                    <Touchable
                        aria-label={t("player.showOtherSide", { side })}
                        onPress={() => player.dispatch({ type: "swap_side" })}
                        style={[disc, styles.side]}
                    >
                        <Text variant="strong">{side}</Text>
                        <Icon name="right-left" color="primary" />
                    </Touchable>
                ) : (
                    <View style={[disc, styles.side]}>
                        <Text variant="strong">{side}</Text>
                    </View>
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { flexGrow: 1, minHeight: 150, borderRadius: radius.card, overflow: "hidden" },
    tools: {
        flexDirection: "row",
        justifyContent: "space-between",
        padding: spacing.sm,
        pointerEvents: "box-none",
    },
    disc: { borderRadius: radius.round },
    unseen: { opacity: 0 },
    side: {
        position: "absolute",
        top: spacing.sm,
        alignSelf: "center",
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
    },
});
