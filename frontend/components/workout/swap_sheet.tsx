import { advantagesOf, type Advantage, type Limits } from "@fitness/core/content/fitting";
import { swapOptions } from "@fitness/core/content/swap_options";
import type { Exercise } from "@fitness/core/contract/content";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/general/button";
import { Icon } from "@/components/general/icon";
import { Rows } from "@/components/general/row";
import { Sheet } from "@/components/general/sheet";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { useAccount, useContent } from "@/state/hooks";
import { radius, spacing, useTheme } from "@/styles/theme";
import { Clip } from "./clip";

const MOST_REASONS = 2;

type Props = {
    open: boolean;
    onClose: () => void;
    /** The workout's own exercise. */
    written: Exercise;
    /** The one that she would do now, which may be the same. */
    current: Exercise;
    limits: Limits;
    /** With `always`, the sheet has also stored her standing swap. */
    onSwap: (to: Exercise, always: boolean) => void;
};

/** The alternatives that fit her, for the player and for a preview. */
export function SwapSheet({ open, onClose, written, current, limits, onSwap }: Props) {
    const { t } = useTranslation("workout");
    const account = useAccount();
    const options = swapOptions(written, current, useContent().exercises, limits);
    const [chosenId, setChosenId] = useState<string>();
    const chosen = options.find(({ id }) => id === chosenId) ?? options[0];

    function swap(to: Exercise, always: boolean) {
        if (always) {
            const stored =
                to.id === written.id
                    ? account.write("DELETE /swaps/:exerciseId", { exerciseId: written.id })
                    : account.write("PUT /swaps/:exerciseId", {
                          exerciseId: written.id,
                          replacementId: to.id,
                      });
            stored.catch(showFailure);
        }
        onSwap(to, always);
        onClose();
    }

    return (
        <Sheet
            open={open}
            onClose={onClose}
            title={t("swap.title", { name: current.name })}
            footer={
                chosen && (
                    <>
                        <Button label={t("swap.today")} onPress={() => swap(chosen, false)} />
                        <Button
                            variant="outline"
                            label={t(chosen.id === written.id ? "swap.alwaysWritten" : "swap.always")}
                            onPress={() => swap(chosen, true)}
                        />
                    </>
                )
            }
        >
            <Text variant="caption">{t(chosen ? "swap.countsInFull" : "swap.none")}</Text>
            <View role="radiogroup" aria-label={t("swap.options")}>
                <Rows>
                    {options.map((option) => (
                        <Option
                            key={option.id}
                            exercise={option}
                            advantages={advantagesOf(option, current)}
                            isWritten={option.id === written.id}
                            chosen={option === chosen}
                            onPress={() => setChosenId(option.id)}
                        />
                    ))}
                </Rows>
            </View>
        </Sheet>
    );
}

type OptionProps = {
    exercise: Exercise;
    advantages: Advantage[];
    isWritten: boolean;
    chosen: boolean;
    onPress: () => void;
};

const keyOf = (advantage: Advantage) =>
    advantage.kind === "strain"
        ? advantage.strain
        : advantage.kind === "equipment"
          ? advantage.equipment
          : advantage.kind;

function Option({ exercise, advantages, isWritten, chosen, onPress }: OptionProps) {
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    // "No equipment" already says that it needs no dumbbells.
    const worthSaying = advantages.filter(
        ({ kind }) => kind !== "equipment" || exercise.equipment.length > 0,
    );
    const keys = [...(isWritten ? (["written"] as const) : []), ...worthSaying.map(keyOf)];
    // That it is harder is never left off to make room.
    const shown = keys.filter((key, index) => index < MOST_REASONS || key === "harder");
    const reasons = (isWritten || advantages.length > 0 ? shown : (["change"] as const)).map((key) =>
        t(`swap.why.${key}`),
    );
    const kit =
        exercise.equipment.join(", ").replace(/^./, (first) => first.toUpperCase()) || t("swap.noKit");
    return (
        <Touchable
            role="radio"
            aria-checked={chosen}
            aria-label={[exercise.name, kit, ...reasons].join(". ")}
            onPress={onPress}
            style={styles.option}
        >
            <View aria-hidden style={[styles.clip, { backgroundColor: colors.clip }]}>
                <Clip exercise={exercise} notice="none" />
            </View>
            <View style={styles.words}>
                <Text bold>{exercise.name}</Text>
                <View style={styles.reasons}>
                    <Text variant="caption">{kit}</Text>
                    {reasons.map((reason) => (
                        <Text
                            key={reason}
                            variant="caption"
                            color="onTint"
                            style={[styles.reason, { backgroundColor: colors.tint }]}
                        >
                            {reason}
                        </Text>
                    ))}
                </View>
            </View>
            <View
                style={[
                    styles.radio,
                    chosen
                        ? { backgroundColor: colors.primary, borderColor: colors.primary }
                        : { borderColor: colors.outline },
                ]}
            >
                {chosen && <Icon name="check" size={11} color="onPrimary" />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    option: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 6 },
    clip: { width: 76, height: 76, borderRadius: spacing.sm, overflow: "hidden", pointerEvents: "none" },
    words: { flex: 1, gap: 2 },
    reasons: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, rowGap: 3 },
    reason: { paddingHorizontal: 5, borderRadius: 5, overflow: "hidden" },
    radio: {
        width: 24,
        height: 24,
        alignItems: "center",
        justifyContent: "center",
        borderWidth: 1.5,
        borderRadius: radius.round,
    },
});
