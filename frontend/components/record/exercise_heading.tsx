import type { LoggedExercise } from "@fitness/core/training/log_detail";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ExerciseThumbnail } from "@/components/general/exercise_thumbnail";
import { Text } from "@/components/general/text";
import { spacing } from "@/styles/theme";

export function ExerciseHeading({ exercise }: { exercise: LoggedExercise }) {
    const { t } = useTranslation("record");
    const { exerciseId, name, inPlaceOfName } = exercise;
    return (
        <View style={styles.heading}>
            <ExerciseThumbnail exerciseId={exerciseId} />
            <View style={styles.words}>
                <Text variant="strong">{name}</Text>
                {inPlaceOfName ? (
                    <Text variant="caption">{t("log.inPlaceOf", { name: inPlaceOfName })}</Text>
                ) : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
    words: { flex: 1 },
});
