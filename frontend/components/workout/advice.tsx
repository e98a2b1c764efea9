import type { Effort } from "@fitness/core/contract/training";
import { effortOf, openSuggestion } from "@fitness/core/player/active_item";
import { itemAt, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { compareWeights } from "@fitness/core/training/sets";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Action } from "@/components/general/button";
import { Icon, type IconName } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { useWeightUnit } from "@/state/hooks";
import { usePlayer } from "@/state/workout_under_way";
import { radius, sizes, spacing, useTheme } from "@/styles/theme";
import { formatQuantity } from "@/util/format";
import { effortText } from "./words";

/** The line under the tiles: the next weight with its reason, or else what she did last time. */
export function Advice({ active, onSwap }: { active: ActiveWorkout; onSwap: () => void }) {
    const { t } = useTranslation("workout");
    const unit = useWeightUnit();
    const { position, set } = active;
    const item = itemAt(active);
    const effort = effortOf(item, set);
    const suggestion = openSuggestion(item, set);

    if (!item.fits) {
        return (
            <Strip icon="triangle-exclamation" message={t("advice.notFitting")}>
                <StripAction label={t("advice.swap")} onPress={onSwap} />
            </Strip>
        );
    }

    if (suggestion) {
        const { reason, weightKg, reps, last } = suggestion;
        const asItIs = { position, set, ...effort };
        const isLighter = weightKg !== null && compareWeights(weightKg, effort.weightKg) < 0;
        const message = t(`advice.${reason}`, {
            last: last && effortText(last, unit),
            weight: formatQuantity(last?.weightKg ?? 0, unit),
            reps: item.reps,
        });
        return (
            <Strip
                icon={!last ? "lightbulb" : isLighter ? "arrow-trend-down" : "arrow-trend-up"}
                message={message}
                wide={weightKg !== null && reps !== null}
            >
                {weightKg !== null && (
                    <TryAction {...asItIs} weightKg={weightKg} what={formatQuantity(weightKg, unit)} />
                )}
                {reps !== null && (
                    <TryAction {...asItIs} reps={reps} what={t("effort.reps", { count: reps })} />
                )}
            </Strip>
        );
    }
    if (active.phase === "rest") return null;

    const last = item.lastTime[set];
    const lastTime = last && effortText(last, unit);
    const isLowered = last && compareWeights(effort.weightKg, last.weightKg) < 0;
    const asksForMoreReps = item.suggestion?.reason === "otherReps" && (item.reps ?? 0) > (last?.reps ?? 0);
    const whyLower = active.lighterWeek ? "lighterWeek" : asksForMoreReps && "moreReps";
    const facts = [
        isLowered && whyLower && t(`advice.${whyLower}`),
        lastTime && t("advice.lastTime", { effort: lastTime }),
        item.seconds === null &&
            item.reps !== null &&
            effort.reps !== item.reps &&
            t("advice.aim", { reps: item.reps }),
    ].filter(Boolean);
    if (item.seconds !== null && facts.length === 0) return null;
    // It keeps the strip's height, so that nothing moves under her finger when she accepts.
    return (
        <View style={styles.facts}>
            <Text variant="caption" center>
                {facts.join(" ")}
            </Text>
        </View>
    );
}

type TryActionProps = Effort & { position: number; set: number; what: string };

const TryAction = memo(function TryAction({ position, set, what, ...effort }: TryActionProps) {
    const { t } = useTranslation("workout");
    const player = usePlayer();
    return (
        <StripAction
            label={t("advice.try", { what })}
            onPress={() => player.dispatch({ type: "adjust", position, set, effort })}
        />
    );
});

/** `wide` gives the message a line of its own, above the actions. */
type StripProps = { icon: IconName; message: string; wide?: boolean; children: ReactNode };

function Strip({ icon, message, wide, children }: StripProps) {
    const { colors } = useTheme();
    return (
        <View style={[styles.strip, { backgroundColor: colors.tint }]}>
            <View style={[styles.reason, wide && styles.wide]}>
                <Icon name={icon} color="onTint" />
                <Text variant="caption" color="onTint" style={styles.message}>
                    {message}
                </Text>
            </View>
            {children}
        </View>
    );
}

function StripAction({ label, onPress }: Action) {
    return (
        <Touchable onPress={onPress} style={styles.action}>
            <Text variant="strong" color="onTint">
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    facts: { minHeight: sizes.control, justifyContent: "center" },
    strip: {
        minHeight: sizes.control,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "flex-end",
        paddingLeft: 12,
        paddingRight: spacing.xs,
        borderRadius: radius.card,
    },
    reason: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 160,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
    },
    wide: { flexBasis: "100%", marginBottom: -spacing.sm },
    message: { flex: 1, paddingVertical: 6, paddingRight: spacing.xs },
    action: { justifyContent: "center", paddingHorizontal: spacing.sm, borderRadius: radius.card },
});
