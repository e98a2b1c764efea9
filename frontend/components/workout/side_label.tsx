import type { ActiveWorkout } from "@fitness/core/player/active_workout";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { usePlayer } from "@/state/workout_under_way";
import { radius, sizes, spacing, useTheme } from "@/styles/theme";

/** A timer changes sides by itself. In a counted set she can turn the clip round. */
export function SideLabel({ side, timed }: { side: ActiveWorkout["side"]; timed: boolean }) {
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    const player = usePlayer();
    const name = t(`player.${side}`);
    const look = [styles.label, { backgroundColor: colors.card }];
    const words = (
        <Text variant="strong" color="primary">
            {name}
        </Text>
    );
    if (timed) return <View style={look}>{words}</View>;
    return (
        <Touchable
            aria-label={t("player.showOtherSide", { side: name })}
            onPress={() => player.dispatch({ type: "switch_side" })}
            style={look}
        >
            {words}
            <Icon name="right-left" color="primary" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    label: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: 12,
        borderRadius: radius.round,
    },
});
