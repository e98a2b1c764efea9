import { isComplete } from "@fitness/core/player/active_item";
import { activeMsAt, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/general/icon_button";
import { Text } from "@/components/general/text";
import { usePlayer, usePlayerState } from "@/state/workout_under_way";
import { radius, spacing, useTheme, type ColorName } from "@/styles/theme";
import { usePlayerClock } from "./player_clock";
import { clockText } from "./words";

export function PlayerHeader({ active, onList }: { active: ActiveWorkout; onList: () => void }) {
    const { t } = useTranslation("workout");
    const total = active.items.length;
    return (
        <View style={styles.header}>
            <View style={styles.line}>
                <Text variant="strong" maxFontSizeMultiplier={1.4} style={styles.fill}>
                    {t("player.position", { position: active.position + 1, total })}
                </Text>
                <Elapsed active={active} />
                <Tools onList={onList} />
            </View>
            <View aria-hidden style={[styles.line, { gap: Math.min(spacing.xs, 60 / total) }]}>
                {active.items.map((item, position) => (
                    <Segment
                        key={position}
                        color={
                            position === active.position
                                ? "button"
                                : isComplete(item)
                                  ? "primary"
                                  : "hairline"
                        }
                    />
                ))}
            </View>
        </View>
    );
}

function Elapsed({ active }: { active: ActiveWorkout }) {
    const { t } = useTranslation("workout");
    const time = clockText(usePlayerClock(({ now }) => Math.floor(activeMsAt(active, now) / 1000)));
    return (
        <Text
            color="muted"
            aria-label={t("player.elapsed", { time })}
            maxFontSizeMultiplier={1.4}
            style={styles.time}
        >
            {time}
        </Text>
    );
}

const Tools = memo(function Tools({ onList }: { onList: () => void }) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const muted = usePlayerState((state) => state.preferences.muted);
    return (
        <View style={[styles.line, styles.fill, styles.tools]}>
            <IconButton
                icon={muted ? "volume-xmark" : "volume-high"}
                label={t(muted ? "player.unmute" : "player.mute")}
                onPress={() => player.prefer({ muted: !muted })}
            />
            <IconButton icon="list-ul" label={t("player.list")} onPress={onList} />
        </View>
    );
});

const Segment = memo(function Segment({ color }: { color: ColorName }) {
    const { colors } = useTheme();
    return <View style={[styles.segment, { backgroundColor: colors[color] }]} />;
});

const styles = StyleSheet.create({
    header: { marginTop: -spacing.md },
    line: { flexDirection: "row", alignItems: "center" },
    fill: { flex: 1 },
    time: { fontVariant: ["tabular-nums"] },
    tools: { justifyContent: "flex-end", left: 12 },
    segment: { flex: 1, height: 6, borderRadius: radius.round },
});
