import { itemAt, nextPosition, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { useNetworkState } from "expo-network";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "@/components/general/icon_button";
import { useAccount } from "@/state/hooks";
import { usePlayer } from "@/state/workout_under_way";
import { radius, spacing, useTheme } from "@/styles/theme";
import { Clip } from "./clip";

/** The clip, with the next one loading unseen, and the controls that lie over it. */
export function ClipPanel({ active, onDetails }: { active: ActiveWorkout; onDetails: () => void }) {
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    const player = usePlayer();
    const unreachable = useStore(useAccount().network, (network) => network.connection === "unreachable");
    const offline = useNetworkState().isConnected === false || unreachable;
    const { exercise } = itemAt(active);
    const upcoming = itemAt(active, nextPosition(active)).exercise;
    const disc = [styles.disc, { backgroundColor: colors.card }];
    const atStart = active.position === 0 && active.set === 0;

    return (
        <View style={[styles.panel, { backgroundColor: colors.clip }]}>
            {(upcoming.id === exercise.id ? [exercise] : [exercise, upcoming]).map((each) => (
                <Clip
                    key={each.id}
                    exercise={each}
                    shown={each === exercise}
                    paused={active.paused}
                    mirrored={active.side === "right"}
                    offline={offline}
                />
            ))}
            <View style={styles.tools}>
                <View style={disc}>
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
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flexGrow: 1, minHeight: 150, borderRadius: radius.card, overflow: "hidden" },
    tools: {
        flexDirection: "row",
        justifyContent: "space-between",
        padding: spacing.sm,
        pointerEvents: "box-none",
    },
    disc: { borderRadius: radius.round },
});
