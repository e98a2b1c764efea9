import { activeMsAt, isComplete, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/general/icon_button";
import { Text } from "@/components/general/text";
import { usePlayer, usePlayerState } from "@/state/workout_under_way";
import { radius, spacing, useTheme } from "@/styles/theme";
import { usePlayerClock } from "./player_clock";
import { clockText } from "./words";

export function PlayerHeader({ active, onList }: { active: ActiveWorkout; onList: () => void }) {
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    const player = usePlayer();
    const muted = usePlayerState((state) => state.preferences.muted);
    const time = clockText(usePlayerClock(({ now }) => Math.floor(activeMsAt(active, now) / 1000)));
    const total = active.items.length;
    return (
        <View style={styles.header}>
            <View style={styles.line}>
                <Text variant="strong" style={styles.fill}>
                    {t("player.position", { position: active.position + 1, total })}
                </Text>
                <Text color="muted" aria-label={t("player.elapsed", { time })} style={styles.time}>
                    {time}
                </Text>
                <View style={[styles.line, styles.fill, styles.tools]}>
                    <IconButton
                        icon={muted ? "volume-xmark" : "volume-high"}
                        label={t(muted ? "player.unmute" : "player.mute")}
                        onPress={() => player.prefer({ muted: !muted })}
                    />
                    <IconButton icon="list-ul" label={t("player.list")} onPress={onList} />
                </View>
            </View>
            <View aria-hidden style={[styles.line, { gap: Math.min(spacing.xs, 60 / total) }]}>
                {active.items.map((item, position) => {
                    const color =
                        position === active.position ? "button" : isComplete(item) ? "primary" : "hairline";
                    return (
                        <View key={position} style={[styles.segment, { backgroundColor: colors[color] }]} />
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { marginTop: -spacing.md },
    line: { flexDirection: "row", alignItems: "center" },
    fill: { flex: 1 },
    time: { fontVariant: ["tabular-nums"] },
    tools: { justifyContent: "flex-end", left: 12 },
    segment: { flex: 1, height: 6, borderRadius: radius.round },
});
