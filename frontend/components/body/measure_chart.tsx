import type { Point } from "@fitness/core/body/measures";
import { fromStored, type Unit } from "@fitness/core/units";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { DatedLineChart } from "@/components/general/dated_line_chart";
import { formatDate, formatQuantity } from "@/util/format";

type Props = { name: string; series: readonly Point[]; unit: Unit };

export function MeasureChart({ name, series, unit }: Props) {
    const { t } = useTranslation("body");
    const inHerUnit = useMemo(
        () => series.map(({ date, value }) => ({ date, value: fromStored(value, unit) })),
        [series, unit],
    );
    const [first, last] = [series[0], series.at(-1)];
    if (!first || !last) return null;
    return (
        <DatedLineChart
            series={inHerUnit}
            averagedNote={t("chart.averaged")}
            label={t(first === last ? "chart.one" : "chart.many", {
                measure: name,
                first: formatQuantity(first.value, unit),
                last: formatQuantity(last.value, unit),
                from: formatDate(first.date, "withYear"),
                to: formatDate(last.date, "withYear"),
            })}
        />
    );
}
