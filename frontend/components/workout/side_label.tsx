import { itemAt, type ActiveWorkout } from "@fitness/core/player/active_workout";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/general/icon";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { usePlayer } from "@/state/workout_under_way";
import { radius, sizes, spacing, useTheme } from "@/styles/theme";

/** A timer changes sides by itself. In a counted set she can turn the clip round. */
export function SideLabel({ active }: { active: ActiveWorkout }) {
    const { t } = useTranslation("workout");
    const { colors } = useTheme();
    const player = usePlayer();
    const side = t(`player.${active.side}`);
    const look = [styles.label, { backgroundColor: colors.tint }];
    const words = (
        <Text variant="strong" color="onTint">
            {side}
        </Text>
    );
    if (itemAt(active).seconds !== null) return <View style={look}>{words}</View>;
    return (
        <Touchable
            aria-label={t("player.showOtherSide", { side })}
            onPress={() => player.dispatch({ type: "swap_side" })}
            style={look}
        >
            {words}
            <Icon name="right-left" color="onTint" />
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
