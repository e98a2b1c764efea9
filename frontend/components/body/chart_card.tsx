import { MEASURE_NAMES, seriesOf, unitOfMeasure, type Measure } from "@fitness/core/body/measures";
import type { BodyEntry } from "@fitness/core/contract/body";
import { addDays } from "@fitness/core/time/dates";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { ChipGroup } from "@/components/general/chip_group";
import { Segments } from "@/components/general/segments";
import { Text } from "@/components/general/text";
import { useToday, useUser } from "@/state/hooks";
import { MeasureChart } from "./measure_chart";
import { Trend } from "./trend";

const PERIOD_DAYS = { month: 30, halfYear: 183, all: null };
type Period = keyof typeof PERIOD_DAYS;
const PERIODS = Object.keys(PERIOD_DAYS) as Period[];

export function ChartCard({ entries }: { entries: readonly BodyEntry[] }) {
    const { t } = useTranslation("body");
    const today = useToday();
    const [measure, setMeasure] = useState<Measure>("weightKg");
    const [period, setPeriod] = useState<Period>("all");
    const unit = unitOfMeasure(measure, useUser().unitSystem);
    const whole = useMemo(() => seriesOf(entries, measure), [entries, measure]);
    const series = useMemo(() => {
        const days = PERIOD_DAYS[period];
        const before = days ? addDays(today, -days) : "";
        return whole.filter(({ date }) => date > before);
    }, [whole, period, today]);

    return (
        <>
            <ChipGroup
                layout="fill"
                label={t("measure.label")}
                options={MEASURE_NAMES.map((value) => ({
                    value,
                    label: t(`measure.${value === "bodyFatPct" ? "fat" : value}`),
                    spoken: t(`measure.${value}`),
                }))}
                value={measure}
                onChange={setMeasure}
            />
            <Card>
                {series.length === 0 && (
                    <Text color="muted">{t(whole.length === 0 ? "chart.none" : "chart.noneInPeriod")}</Text>
                )}
                <Trend series={series} unit={unit} />
                <MeasureChart name={t(`measure.${measure}`)} series={series} unit={unit} />
                {whole.length > 0 && (
                    <Segments
                        label={t("period.label")}
                        options={PERIODS.map((value) => ({ value, label: t(`period.${value}`) }))}
                        value={period}
                        onChange={setPeriod}
                    />
                )}
            </Card>
        </>
    );
}
