import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { programAfter } from "@fitness/core/content/programs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Icon } from "@/components/general/icon";
import { IconButton } from "@/components/general/icon_button";
import { Text } from "@/components/general/text";
import { describeProgram } from "@/components/programs/describe";
import { openProgram, openPrograms } from "@/components/programs/links";
import { useContent, useRows } from "@/state/hooks";
import { spacing } from "@/styles/theme";

export function FinishedCard({
    run: { schedule, done },
    onDismiss,
}: {
    run: ProgramRun;
    onDismiss: () => void;
}) {
    const { t } = useTranslation(["home", "programs", "common"]);
    const { programs } = useContent();
    const tried = useRows("schedules").map(({ programId }) => programId);
    const next = programAfter(programs.get(schedule.programId), programs.values(), tried);
    return (
        <Card>
            <View style={styles.trophy}>
                <Icon name="star" size={14} color="accent" />
                <Icon name="trophy" size={44} color="medal" />
                <Icon name="star" size={14} color="primary" />
            </View>
            <Text variant="heading" center>
                {t("finished.title", { title: schedule.programTitle })}
            </Text>
            <Text center>{t("finished.message", { count: done })}</Text>
            <Button
                label={next ? t("finished.next", { title: next.title }) : t("programs:browse")}
                onPress={() => (next ? openProgram(next.id) : openPrograms())}
                style={{ marginTop: spacing.xs }}
            />
            {next && (
                <Text variant="caption" center>
                    {describeProgram(next)}
                </Text>
            )}
            <View style={styles.close}>
                <IconButton icon="xmark" color="muted" label={t("common:close")} onPress={onDismiss} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    trophy: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.md },
    close: { position: "absolute", top: 0, right: 0 },
});
