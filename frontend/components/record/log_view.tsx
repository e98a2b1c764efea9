import type { WorkoutLog } from "@fitness/core/contract/training";
import { trainedMinutes } from "@fitness/core/training/sets";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/general/banner";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { FiguresCard } from "@/components/general/figures_card";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { useContent, useHasAccess, useMember, useToday } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatNumber } from "@/util/format";
import { editLog, previewAgain } from "./links";
import { SetsCard } from "./sets_card";
import type { LogDetail } from "./use_log";
import { describeDay } from "./words";

function useProgramTitle({ sessionId, workoutId }: WorkoutLog): string | undefined {
    const { programs, workouts } = useContent();
    const scheduled = useMember(
        ({ tables }) => tables.schedules[tables.sessions[sessionId ?? ""]?.scheduleId ?? ""]?.programTitle,
    );
    return scheduled ?? programs.get(workouts.get(workoutId)?.programId ?? "")?.title;
}

type Props = { detail: LogDetail; deleting: boolean; onDelete: () => void };

export function LogView({ detail: { log, exercises, bests }, deleting, onDelete }: Props) {
    const { t } = useTranslation(["record", "programs", "common"]);
    const hasAccess = useHasAccess();
    const isInCatalogue = useContent().workouts.has(log.workoutId);
    const { completedItems, totalItems, pointsAwarded, outcome, feeling } = log;
    const facts = [
        describeDay(log.date, useToday()),
        useProgramTitle(log),
        feeling && t(`log.felt.${feeling}`),
    ];
    const minutes = trainedMinutes(log.activeSeconds);
    return (
        <Screen
            back="/logs"
            title={log.title}
            subtitle={facts.filter(Boolean).join(" · ")}
            right={
                hasAccess && (
                    <Button variant="text" label={t("common:edit")} onPress={() => editLog(log.id)} />
                )
            }
        >
            <FiguresCard
                figures={[
                    { value: formatNumber(minutes), label: t("log.minutes", { count: minutes }) },
                    { value: t("log.done", { completedItems, totalItems }), label: t("log.exercises") },
                    { value: pointsAwarded > 0 ? `+${pointsAwarded}` : "0", label: t("log.points") },
                ]}
            />
            {outcome !== "paid" && <Text variant="caption">{t(`log.outcome.${outcome}`)}</Text>}
            {log.note ? (
                <Card title={t("log.note")}>
                    <Text>{log.note}</Text>
                </Card>
            ) : null}
            {!exercises && <Banner icon="cloud" message={t("log.setsUnknown")} />}
            {exercises?.length === 0 && <Text color="muted">{t("log.noSets")}</Text>}
            {exercises?.map((exercise, place) => (
                <SetsCard
                    key={place}
                    exercise={exercise}
                    setBest={bests.some(({ exerciseId }) => exerciseId === exercise.exerciseId)}
                />
            ))}
            <View style={styles.actions}>
                {hasAccess && isInCatalogue && (
                    <Button
                        variant="outline"
                        label={t("programs:workout.again")}
                        onPress={() => previewAgain(log)}
                    />
                )}
                <Button variant="danger" label={t("delete.action")} busy={deleting} onPress={onDelete} />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({ actions: { gap: spacing.md, marginTop: spacing.md } });
