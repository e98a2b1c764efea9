import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import type { Program } from "@fitness/core/contract/content";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/general/card";
import { Text } from "@/components/general/text";
import { spacing } from "@/styles/theme";
import { describeKind, describePace } from "./describe";
import { openProgram } from "./links";
import { Picture } from "./picture";

export function ProgramCard({ program, run }: { program: Program; run?: ProgramRun }) {
    const { t } = useTranslation("programs");
    return (
        <Card onPress={() => openProgram(program.id)} style={styles.card}>
            <Picture url={program.coverUrl} contentPosition="right" style={styles.cover} />
            <View style={styles.words}>
                <Text variant="figure" color="primary" role="none">
                    {program.title}
                </Text>
                <Text variant="caption">{describeKind(program)}</Text>
                <Text variant="caption">{describePace(program)}</Text>
                {run && run.state !== "ended" && (
                    <Text variant="caption" color="text" bold>
                        {t(`run.tag.${run.state}`)}
                    </Text>
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", gap: spacing.card, padding: spacing.md },
    // A cover's right half is a square that holds the figure.
    cover: { width: "28%", aspectRatio: 1 },
    words: { flex: 1, gap: 2 },
});
