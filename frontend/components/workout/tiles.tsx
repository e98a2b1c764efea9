import { effortOf, itemAt, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { EXTRA_REST_SECONDS } from "@fitness/core/player/reducer";
import { fromStored } from "@fitness/core/units";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { usePlayer } from "@/state/workout_under_way";
import { radius, spacing, useTheme } from "@/styles/theme";
import { formatNumber } from "@/util/format";
import { useSecondsLeft } from "./player_clock";
import { useShortScreen } from "./use_short_screen";
import { clockText, useWeightUnit } from "./words";

/** The figures that she reads from the floor: the timer, or reps and weight. */
export function Tiles({ active, onChange }: { active: ActiveWorkout; onChange: () => void }) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const unit = useWeightUnit();
    const short = useShortScreen();
    const item = itemAt(active);
    const { reps, weightKg } = effortOf(item, active.set);
    const resting = active.phase === "rest";
    const timed = resting || item.seconds !== null;

    const effortTile = (figure: number | null, caption: string) => (
        <Tile
            value={figure === null ? "–" : formatNumber(figure)}
            caption={caption}
            label={t(figure === null ? "tile.add" : "tile.change", { value: figure, unit: caption })}
            onPress={onChange}
        />
    );

    return (
        <View style={[styles.tiles, { minHeight: short ? 0 : 92 }]}>
            {timed ? (
                <Timer active={active} />
            ) : (
                effortTile(reps, t(item.exercise.sided ? "tile.repsEachSide" : "tile.reps"))
            )}
            {resting ? (
                <Tile
                    value={t("tile.extra", { seconds: EXTRA_REST_SECONDS })}
                    caption={t("tile.seconds")}
                    label={t("tile.extend", { seconds: EXTRA_REST_SECONDS })}
                    onPress={() => player.dispatch({ type: "extend_rest" })}
                />
            ) : (
                item.exercise.weighted &&
                effortTile(weightKg === null ? null : fromStored(weightKg, unit), unit.symbol)
            )}
        </View>
    );
}

function Timer({ active }: { active: ActiveWorkout }) {
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    const secondsLeft = useSecondsLeft(active);
    const { phase, timer, paused, side } = active;
    if (phase === "review") return null;
    const seconds = timer ? secondsLeft : (itemAt(active).seconds ?? 0);
    const share = timer ? (secondsLeft * 1000) / timer.totalMs : 1;
    const caption = paused ? "paused" : phase === "countdown" && side === "right" ? "switch" : phase;
    const ground = phase === "work" ? colors.tint : colors.fill;
    return (
        <View
            accessible
            role="timer"
            style={[styles.tile, styles.timer, { backgroundColor: colors.card, borderColor: colors.text }]}
        >
            <View style={[styles.share, { width: `${share * 100}%`, backgroundColor: ground }]} />
            <Figure
                value={phase === "countdown" ? String(seconds) : clockText(seconds).replace(/^0/, "")}
                caption={t(`tile.${caption}`)}
            />
        </View>
    );
}

type FigureProps = { value: string; caption: string };

function Tile({ label, onPress, ...figure }: FigureProps & { label: string; onPress: () => void }) {
    const { colors } = useTheme();
    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            style={[styles.tile, { backgroundColor: colors.card, borderColor: colors.text }]}
        >
            <Figure {...figure} />
        </Touchable>
    );
}

function Figure({ value, caption }: FigureProps) {
    return (
        <>
            <Text variant="title" role="none" color="text" style={styles.figure}>
                {value}
            </Text>
            <Text color="muted" center>
                {caption}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: "row", justifyContent: "center", gap: 14 },
    tile: {
        minWidth: 100,
        alignItems: "center",
        justifyContent: "center",
        flexShrink: 1,
        paddingHorizontal: spacing.md,
        paddingVertical: 2,
        borderWidth: 1,
        borderRadius: radius.card,
        overflow: "hidden",
    },
    timer: { minWidth: 164 },
    share: { position: "absolute", top: 0, bottom: 0, left: 0 },
    figure: { fontVariant: ["tabular-nums"] },
});
