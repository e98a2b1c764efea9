import { effortOf, isBestSoFar, moveOf } from "@fitness/core/player/active_item";
import { itemAt, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { canAddSet } from "@fitness/core/player/item_changes";
import { REST_STEP_SECONDS } from "@fitness/core/player/reducer";
import { Image } from "expo-image";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon, type IconName } from "@/components/general/icon";
import { IconButton } from "@/components/general/icon_button";
import { Ring } from "@/components/general/ring";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { useMediaSource, useWeightUnit } from "@/state/hooks";
import { usePlayer } from "@/state/workout_under_way";
import { radius, spacing, useTheme } from "@/styles/theme";
import { useSecondsLeft } from "./player_clock";
import { useShortScreen } from "./use_short_screen";
import { effortText, setTargetText, timerText } from "./words";

type Props = { active: ActiveWorkout; onChange: (position: number, set: number) => void };

/** In text of the usual size. With less room, a card's buttons go below its words. */
const LEAST_WORDS_WIDTH = 90;

/** The countdown, the set just done and the one to come. The countdown stands still until it has `begun`. */
export function Rest({ active, begun, onChange }: Props & { begun: boolean }) {
    const short = useShortScreen();
    const { height } = useWindowDimensions();
    const size = short ? 150 : Math.min(250, Math.round(height * 0.29));
    const ring = <Countdown active={active} begun={begun} size={size} />;
    return (
        <>
            {short ? (
                <View style={[styles.timer, styles.line]}>
                    <RestChange bySeconds={-REST_STEP_SECONDS} />
                    {ring}
                    <RestChange bySeconds={REST_STEP_SECONDS} />
                </View>
            ) : (
                <View style={styles.timer}>
                    {ring}
                    <View style={styles.line}>
                        <RestChange bySeconds={-REST_STEP_SECONDS} />
                        <RestChange bySeconds={REST_STEP_SECONDS} />
                    </View>
                </View>
            )}
            {active.justDone !== null && (
                <SetJustDone active={active} position={active.justDone} onChange={onChange} />
            )}
            <NextSet active={active} onChange={onChange} />
        </>
    );
}

function Countdown({ active, begun, size }: { active: ActiveWorkout; begun: boolean; size: number }) {
    const { t } = useTranslation("workout");
    const secondsLeft = useSecondsLeft(begun ? active : { ...active, paused: true });
    const fontSize = Math.round(size * (secondsLeft < 600 ? 0.3 : 0.24));
    return (
        <Ring
            progress={(secondsLeft * 1000) / (active.timer?.totalMs ?? 1)}
            label={t("rest.left", { time: timerText(secondsLeft) })}
            size={size}
            thickness={size < 200 ? 9 : 12}
            color="restTimer"
            track="restTrack"
        >
            <Text variant="subheading" role="none" color="onRest" maxFontSizeMultiplier={1.3}>
                {t(active.paused ? "player.paused" : "rest.title")}
            </Text>
            <Text
                variant="display"
                role="none"
                color="onRest"
                allowFontScaling={false}
                style={[styles.time, { fontSize, lineHeight: Math.round(fontSize * 1.15) }]}
            >
                {timerText(secondsLeft)}
            </Text>
        </Ring>
    );
}

const RestChange = memo(function RestChange({ bySeconds }: { bySeconds: number }) {
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    const player = usePlayer();
    const short = useShortScreen();
    const [way, seconds] = [bySeconds < 0 ? "shorter" : "longer", Math.abs(bySeconds)] as const;
    return (
        <Touchable
            aria-label={t(`rest.${way}.spoken`, { seconds })}
            onPress={() => player.dispatch({ type: "change_rest", bySeconds })}
            style={[styles.pill, { borderColor: colors.onRest, paddingHorizontal: short ? spacing.sm : 20 }]}
        >
            <Text variant="strong" color="onRest" maxFontSizeMultiplier={short ? 1 : undefined}>
                {t(`rest.${way}.label`, { seconds })}
            </Text>
        </Touchable>
    );
});

function SetJustDone({ active, position, onChange }: Props & { position: number }) {
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    const player = usePlayer();
    const unit = useWeightUnit();
    const item = itemAt(active, position);
    const set = item.setsDone - 1;
    const move = moveOf(item, set);
    const isBest = isBestSoFar(active.items, item, set);
    const figures = [move.seconds !== null && setTargetText(move), effortText(effortOf(item, set), unit)];
    const { fontScale } = useWindowDimensions();
    const goesOn = position === active.position;
    return (
        <View style={[styles.card, { backgroundColor: colors.card }]}>
            <IconButton
                icon="backward-step"
                label={t("player.undo")}
                onPress={() => player.dispatch({ type: "back" })}
            />
            <View style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * fontScale }]}>
                <Text>
                    {item.sets > 1 && `${t("rest.set", { set: set + 1 })} `}
                    <Text bold>{figures.filter(Boolean).join(" · ")}</Text>
                </Text>
                <View style={styles.note}>
                    {isBest && <Icon name="trophy" size={12} color="medal" />}
                    <Text variant="caption" style={styles.shrink}>
                        {isBest ? t("rest.best") : move.exercise.name}
                    </Text>
                </View>
            </View>
            <View style={styles.actions}>
                <CardAction
                    label={t("rest.change")}
                    spoken={t("rest.changeDone")}
                    onPress={() => onChange(position, set)}
                />
                {!goesOn && <AddSet active={active} position={position} />}
            </View>
        </View>
    );
}

function NextSet({ active, onChange }: Props) {
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    const unit = useWeightUnit();
    const size = useShortScreen() ? 44 : 76;
    const { fontScale } = useWindowDimensions();
    const { position, set } = active;
    const item = itemAt(active);
    const effort = effortOf(item, set);
    const facts = [
        item.sets > 1 ? t("player.set", { set: set + 1, sets: item.sets }) : item.block,
        !(effort.reps && effort.weightKg) && setTargetText({ ...item, reps: effort.reps }),
        effort.weightKg && effortText(effort, unit),
    ];
    return (
        <View style={[styles.card, { backgroundColor: colors.card }]}>
            <Touchable
                accessibilityHint={t("rest.changeNext")}
                onPress={() => onChange(position, set)}
                style={[styles.next, { flexBasis: size + spacing.md + LEAST_WORDS_WIDTH * fontScale }]}
            >
                <Picture url={item.exercise.thumbnailUrl} size={size} />
                <View style={styles.shrink}>
                    <Text>
                        {t("rest.next")} <Text bold>{item.exercise.name}</Text>
                    </Text>
                    <Text variant="caption">{facts.filter(Boolean).join(" · ")}</Text>
                </View>
            </Touchable>
            {active.justDone === position && <AddSet active={active} position={position} />}
        </View>
    );
}

const Picture = memo(function Picture({ url, size }: { url: string | null; size: number }) {
    const { colors } = useTheme();
    const source = useMediaSource(url);
    return (
        <View style={[styles.picture, { width: size, height: size, backgroundColor: colors.clip }]}>
            {source && (
                <Image
                    source={source}
                    accessibilityLabel=""
                    contentFit="contain"
                    style={StyleSheet.absoluteFill}
                />
            )}
        </View>
    );
});

function AddSet({ active, position }: { active: ActiveWorkout; position: number }) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    const item = itemAt(active, position);
    if (!canAddSet(item)) return null;
    return (
        <CardAction
            icon="plus"
            label={t("rest.add")}
            spoken={t("rest.addTo", { name: item.exercise.name })}
            onPress={() => player.dispatch({ type: "add_set" })}
        />
    );
}

type CardActionProps = { icon?: IconName; label: string; spoken: string; onPress: () => void };

function CardAction({ icon, label, spoken, onPress }: CardActionProps) {
    return (
        <Touchable aria-label={spoken} onPress={onPress} style={styles.action}>
            {icon && <Icon name={icon} size={12} color="primary" />}
            <Text variant="strong" color="primary">
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    timer: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.card },
    line: { flexDirection: "row", gap: spacing.sm },
    time: { fontVariant: ["tabular-nums"] },
    pill: { justifyContent: "center", borderWidth: 1, borderRadius: radius.round },
    card: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "flex-end",
        padding: 6,
        borderRadius: radius.card,
    },
    words: { flexGrow: 1, flexShrink: 1 },
    note: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    shrink: { flexShrink: 1 },
    actions: { flexDirection: "row" },
    action: {
        flexDirection: "row",
        alignItems: "center",
        gap: 2,
        paddingHorizontal: 6,
        borderRadius: radius.card,
    },
    next: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        borderRadius: 6,
    },
    picture: { borderRadius: 6, overflow: "hidden" },
});
