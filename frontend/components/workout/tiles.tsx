import type { Effort } from "@fitness/core/contract/training";
import { SET_REPS } from "@fitness/core/limits";
import { effortOf, needsQuery, takesWeight } from "@fitness/core/player/active_item";
import { itemAt, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { stepAbove, stepBelow } from "@fitness/core/training/weight_steps";
import { fromStored } from "@fitness/core/units";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { useWeightUnit } from "@/state/hooks";
import { usePlayer } from "@/state/workout_under_way";
import { radius, sizes, spacing, useTheme } from "@/styles/theme";
import { ask } from "@/util/ask";
import { formatNumber } from "@/util/format";
import { useSecondsLeft } from "./player_clock";
import { useShortScreen } from "./use_short_screen";
import { timerText, weightQuery } from "./words";

const FIGURE_SIZE = { usual: 48, short: 38 };
/** The width of one of Inter's bold digits, as a share of the font's size. */
const DIGIT_WIDTH = 0.65;
/** Above this text size, two tiles no longer fit side by side. */
const SIDE_BY_SIDE_UP_TO = 1.3;

/** The figures that she reads from the floor: the timer or the reps, and the weight. */
export function Tiles({ active, onType }: { active: ActiveWorkout; onType: () => void }) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const unit = useWeightUnit();
    const window = useWindowDimensions();
    const { position, set } = active;
    const item = itemAt(active);
    const effort = effortOf(item, set);
    const { weightKg } = effort;
    const reps = effort.reps ?? 0;
    const rack = { weightStep: item.exercise.weightStep, unit };
    const hasWeight = takesWeight(item, active) || weightKg !== null;
    const sideBySide = hasWeight && window.fontScale <= SIDE_BY_SIDE_UP_TO;
    const row = Math.min(window.width, sizes.page) - 2 * spacing.lg;
    const width = sideBySide ? (row - spacing.md) / 2 : row;

    const change = (to: Partial<Effort>) =>
        player.dispatch({ type: "adjust", position, set, effort: { ...effort, ...to } });

    // The question comes with the step, since a timed set ends without a tap.
    async function stepUp() {
        const heavierKg = stepAbove(weightKg, rack);
        if (!heavierKg) return;
        if (needsQuery(item, heavierKg)) {
            const { title, message, confirm } = weightQuery(heavierKg, item.best, unit);
            const choices = [{ label: confirm, value: true }];
            if (!(await ask({ title, message, choices, cancel: t("query.change") }))) return;
            player.dispatch({ type: "trust_weight", exerciseId: item.exercise.id, weightKg: heavierKg });
        }
        change({ weightKg: heavierKg });
    }

    return (
        <View style={[styles.tiles, sideBySide && styles.line]}>
            {item.seconds === null ? (
                <NumberTile
                    value={effort.reps}
                    caption={t(item.exercise.sided ? "tile.repsEachSide" : "tile.reps")}
                    name="reps"
                    width={width}
                    onLess={() => change({ reps: Math.max(SET_REPS.min, reps - 1) })}
                    onMore={() => change({ reps: Math.min(SET_REPS.max, reps + 1) })}
                    onType={onType}
                />
            ) : (
                <Timer active={active} width={width} />
            )}
            {hasWeight && (
                <NumberTile
                    value={weightKg === null ? null : fromStored(weightKg, unit)}
                    caption={unit.symbol}
                    name="weight"
                    width={width}
                    onLess={() => change({ weightKg: stepBelow(weightKg, rack) })}
                    onMore={stepUp}
                    onType={onType}
                />
            )}
        </View>
    );
}

function Timer({ active, width }: { active: ActiveWorkout; width: number }) {
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    const secondsLeft = useSecondsLeft(active);
    const { phase, timer, paused, side } = active;
    if (phase === "review" || phase === "rest") return null;
    const { seconds: setSeconds } = itemAt(active);
    const seconds = timer ? secondsLeft : (setSeconds ?? 0);
    const share = timer ? (secondsLeft * 1000) / timer.totalMs : 1;
    const caption = paused ? "paused" : phase === "countdown" && side === "right" ? "switch" : phase;
    const ground = phase === "work" ? colors.tint : colors.fill;
    return (
        <View
            accessible
            role="timer"
            style={[styles.tile, { width, backgroundColor: colors.card, borderColor: colors.text }]}
        >
            <View style={[styles.share, { width: `${share * 100}%`, backgroundColor: ground }]} />
            <View style={styles.middle}>
                <Figure
                    text={phase === "countdown" ? String(seconds) : timerText(seconds)}
                    caption={t(`tile.${caption}`, { seconds: setSeconds })}
                    room={width}
                />
            </View>
        </View>
    );
}

type NumberTileProps = {
    value: number | null;
    caption: string;
    name: "reps" | "weight";
    width: number;
    onLess: () => void;
    onMore: () => void;
    onType: () => void;
};

function NumberTile({ value, caption, name, width, onLess, onMore, onType }: NumberTileProps) {
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    return (
        <View style={[styles.tile, { width, backgroundColor: colors.card, borderColor: colors.text }]}>
            <StepButton icon="minus" label={t(`tile.less.${name}`)} onPress={onLess} />
            <Touchable
                aria-label={t(value === null ? "tile.add" : "tile.change", { value, unit: caption })}
                onPress={onType}
                style={styles.middle}
            >
                <Figure
                    text={value === null ? "–" : formatNumber(value)}
                    caption={caption}
                    room={width - 2 * sizes.touch - 2}
                />
            </Touchable>
            <StepButton icon="plus" label={t(`tile.more.${name}`)} onPress={onMore} />
        </View>
    );
}

function StepButton({
    icon,
    label,
    onPress,
}: {
    icon: "minus" | "plus";
    label: string;
    onPress: () => void;
}) {
    const { colors } = useTheme();
    return (
        <Touchable aria-label={label} onPress={onPress} style={styles.step}>
            <View style={[styles.disc, { backgroundColor: colors.tint }]}>
                <Icon name={icon} size={14} color="onTint" />
            </View>
        </Touchable>
    );
}

/** The number is as large as its `room` allows, so it does not also grow with the phone's text size. */
function Figure({ text, caption, room }: { text: string; caption: string; room: number }) {
    const largest = FIGURE_SIZE[useShortScreen() ? "short" : "usual"];
    const fontSize = Math.min(largest, Math.floor(room / (DIGIT_WIDTH * text.length)));
    return (
        <>
            <Text
                variant="title"
                role="none"
                color="text"
                allowFontScaling={false}
                style={[styles.figure, { fontSize, lineHeight: Math.round(largest * 1.15) }]}
            >
                {text}
            </Text>
            <Text variant="caption" center style={styles.caption}>
                {caption}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    tiles: { gap: spacing.md },
    line: { flexDirection: "row" },
    tile: { flexDirection: "row", borderWidth: 1, borderRadius: radius.card, overflow: "hidden" },
    middle: { flex: 1, alignItems: "center", justifyContent: "center", paddingVertical: spacing.xs },
    step: { alignItems: "center", justifyContent: "center" },
    disc: {
        width: 34,
        height: 34,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
    },
    share: { position: "absolute", top: 0, bottom: 0, left: 0 },
    figure: { fontVariant: ["tabular-nums"] },
    caption: { marginTop: -spacing.xs },
});
