import { riseOf } from "@fitness/core/training/progress";
import { bestOf } from "@fitness/core/training/records";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/general/banner";
import { Card } from "@/components/general/card";
import { EmptyState } from "@/components/general/empty_state";
import { ExerciseThumbnail } from "@/components/general/exercise_thumbnail";
import { FiguresCard, type Figure } from "@/components/general/figures_card";
import { Row } from "@/components/general/row";
import { Screen } from "@/components/general/screen";
import { ScreenList } from "@/components/general/screen_list";
import { Segments } from "@/components/general/segments";
import { Text } from "@/components/general/text";
import { useToday, useWeightUnit } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatNumber } from "@/util/format";
import { useExerciseName, useHasSets } from "./hooks";
import { openLog } from "./links";
import { ListRowFrame } from "./list_row_frame";
import { TopSetChart } from "./top_set_chart";
import { PERIODS, useExerciseHistory, type Period } from "./use_exercise_history";
import { describeDay, describeGain, describeSets } from "./words";

export function ExercisePage({ id }: { id: string }) {
    const { t } = useTranslation(["record", "common"]);
    const [unit, today, hasSets] = [useWeightUnit(), useToday(), useHasSets()];
    const [period, setPeriod] = useState<Period>("quarter");
    const { held, workouts, isComplete, coversAll, failed, refresh } = useExerciseHistory(id, period);
    const name = useExerciseName(id, held.at(-1));

    function figures(): Figure[] {
        const [best, rise, count] = [bestOf(held), riseOf(held), workouts.length];
        const figure = isComplete ? formatNumber(count) : t("exercise.atLeast", { count });
        return [
            best && { value: describeSets([best], unit), label: t("exercise.best") },
            rise && {
                value: describeGain(rise, unit),
                label: t("exercise.since", { date: describeDay(rise.since, today, "dayShort") }),
            },
            coversAll || period === "all"
                ? { value: figure, label: t("exercise.workouts", { count }) }
                : {
                      value: t("exercise.times", { count, figure }),
                      label: t(`exercise.workoutsIn.${period}`),
                  },
        ].filter((each) => each !== undefined);
    }

    const header = (
        <>
            <View style={styles.title}>
                <Text variant="title" style={styles.name}>
                    {name}
                </Text>
                <ExerciseThumbnail exerciseId={id} width={76} />
            </View>
            {held.length === 0 ? (
                <EmptyState
                    icon="chart-line"
                    title={t("exercise.empty")}
                    message={t("exercise.emptyMessage")}
                />
            ) : (
                <>
                    <FiguresCard figures={figures()} />
                    <Card style={styles.chart} testID={isComplete ? "exercise-history" : undefined}>
                        <TopSetChart workouts={workouts} />
                        {isComplete && workouts.length === 0 && (
                            <Text color="muted">{t("exercise.noneInPeriod")}</Text>
                        )}
                        <Segments
                            label={t("exercise.period.label")}
                            options={PERIODS.map((value) => ({
                                value,
                                label: t(`exercise.period.${value}`),
                            }))}
                            value={period}
                            onChange={setPeriod}
                        />
                    </Card>
                </>
            )}
            {failed && (
                <Banner
                    icon="cloud"
                    message={t("exercise.olderNotLoaded")}
                    action={hasSets ? { label: t("common:retry"), onPress: refresh } : undefined}
                />
            )}
        </>
    );

    return (
        <Screen back="/progress" scroll={false}>
            <ScreenList
                data={workouts}
                keyExtractor={({ logId }) => logId}
                initialNumToRender={6}
                ListHeaderComponent={header}
                ListHeaderComponentStyle={styles.header}
                renderItem={({ item: { logId, date, sets }, index }) => (
                    <ListRowFrame index={index} count={workouts.length}>
                        <Row
                            label={describeDay(date, today)}
                            value={describeSets(sets, unit)}
                            onPress={hasSets ? () => openLog(logId) : undefined}
                        />
                    </ListRowFrame>
                )}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md, marginBottom: spacing.md },
    title: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    name: { flex: 1 },
    chart: { gap: spacing.md },
});
