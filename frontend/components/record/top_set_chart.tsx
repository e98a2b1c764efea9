import { topSetSeries, type ExerciseWorkout } from "@fitness/core/training/progress";
import { fromStored } from "@fitness/core/units";
import { useTranslation } from "react-i18next";
import { DatedLineChart } from "@/components/general/dated_line_chart";
import { Text } from "@/components/general/text";
import { useWeightUnit } from "@/state/hooks";
import { formatDate } from "@/util/format";

export function TopSetChart({ workouts }: { workouts: readonly ExerciseWorkout[] }) {
    const { t } = useTranslation("record");
    const unit = useWeightUnit();
    const { of, points = [] } = topSetSeries(workouts) ?? {};
    const series =
        of === "weightKg"
            ? points.map(({ date, value }) => ({ date, value: fromStored(value, unit) }))
            : points;
    const [first, last] = [series[0], series.at(-1)];
    if (!of || !first || !last) return null;

    const title = t(`exercise.chart.${of}`, { unit: unit.symbol });
    return (
        <>
            <Text variant="subheading">{title}</Text>
            <DatedLineChart
                series={series}
                smallestStep={of === "weightKg" ? undefined : 1}
                averagedNote={t("exercise.chart.averaged")}
                label={t("exercise.chart.spoken", {
                    title,
                    first: first.value,
                    last: last.value,
                    from: formatDate(first.date, "withYear"),
                    to: formatDate(last.date, "withYear"),
                })}
            />
        </>
    );
}
