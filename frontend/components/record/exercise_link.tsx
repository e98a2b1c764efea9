import type { ExerciseLog } from "@fitness/core/contract/training";
import { StyleSheet, View } from "react-native";
import { ExerciseThumbnail } from "@/components/general/exercise_thumbnail";
import { Row } from "@/components/general/row";
import { Touchable } from "@/components/general/touchable";
import { Icon } from "@/components/general/icon";
import { spacing } from "@/styles/theme";
import { useExerciseName } from "./hooks";
import { openExercise } from "./links";

type Props = { latest: ExerciseLog; value: string; detail?: string };

/** A row that opens an exercise's page. `latest` is her last workout with it. */
export function ExerciseLink({ latest, value, detail }: Props) {
    const { exerciseId } = latest;
    const name = useExerciseName(exerciseId, latest);
    return (
        <Touchable onPress={() => openExercise(exerciseId)} style={styles.link}>
            <ExerciseThumbnail exerciseId={exerciseId} />
            <View style={styles.words}>
                <Row
                    label={name}
                    detail={detail}
                    value={value}
                    right={<Icon name="chevron-right" size={12} color="muted" />}
                />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 6 },
    words: { flex: 1 },
});
