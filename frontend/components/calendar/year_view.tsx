import { yearsBack, yearTotals } from "@fitness/core/calendar/year";
import type { MonthRecord } from "@fitness/core/contract/endpoints/record";
import { later, shiftMonth, type PlainDate } from "@fitness/core/time/dates";
import { trainedMinutes } from "@fitness/core/training/sets";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/general/banner";
import { Card } from "@/components/general/card";
import { FiguresCard } from "@/components/general/figures_card";
import { Text } from "@/components/general/text";
import { useToday, useUser } from "@/state/hooks";
import { spacing, useTheme } from "@/styles/theme";
import { formatDate, formatNumber } from "@/util/format";
import { PeriodHeader } from "./period_header";
import { useYear } from "./use_year";
import { DAY_LOOKS, YearMonth } from "./year_month";

/** Below this, whole hours would say too little. */
const MINUTES_BEFORE_HOURS = 300;

/** It opens on the twelve months that hold `date`. */
export function YearView({ date, onOpen }: { date?: PlainDate; onOpen: (month: PlainDate) => void }) {
    const { t } = useTranslation(["calendar", "common"]);
    const { colors } = useTheme();
    const today = useToday();
    const { firstDay } = useUser();
    const [back, setBack] = useState(() => yearsBack(later(date ?? today, firstDay), today));
    const lastMonth = shiftMonth(today, -12 * back);
    const { months, failed, refresh } = useYear(lastMonth);
    const records = months.flatMap(({ record }) => record ?? []);
    const isWhole = records.length === months.length;
    const range = {
        from: formatDate(shiftMonth(lastMonth, -11), "monthAndYearShort"),
        to: formatDate(lastMonth, "monthAndYearShort"),
    };
    return (
        <>
            <PeriodHeader
                title={back === 0 ? t("year.latest") : t("year.range", range)}
                previous={
                    back < yearsBack(firstDay, today)
                        ? { label: t("year.earlier"), onPress: () => setBack(back + 1) }
                        : undefined
                }
                next={back > 0 ? { label: t("year.later"), onPress: () => setBack(back - 1) } : undefined}
            />
            {!isWhole && failed ? (
                <Banner
                    icon="cloud"
                    message={t("year.failed")}
                    action={{ label: t("common:retry"), onPress: refresh }}
                />
            ) : (
                <YearFigures records={isWhole ? records : undefined} />
            )}
            <Card style={styles.card}>
                <View style={styles.months}>
                    {months.map((each) => (
                        <YearMonth key={each.month} {...each} onOpen={onOpen} />
                    ))}
                </View>
                <View aria-hidden style={styles.legend}>
                    {(["workout", "stepGoal"] as const).map((name) => (
                        <View key={name} style={styles.entry}>
                            <View
                                style={[
                                    styles.swatch,
                                    {
                                        backgroundColor: colors[DAY_LOOKS[name].color],
                                        opacity: DAY_LOOKS[name].opacity,
                                    },
                                ]}
                            />
                            <Text variant="caption">{t(`year.${name}`)}</Text>
                        </View>
                    ))}
                </View>
            </Card>
        </>
    );
}

/** Without `records` it holds its place, so that the months do not jump when they arrive. */
function YearFigures({ records }: { records?: MonthRecord[] }) {
    const { t } = useTranslation("calendar");
    const { workouts, seconds, longestStreak } = yearTotals(records ?? []);
    const minutes = trainedMinutes(seconds);
    const inHours = !records || minutes >= MINUTES_BEFORE_HOURS;
    const time = inHours ? Math.round(minutes / 60) : minutes;
    const shown = (count: number) => (records ? formatNumber(count) : "…");
    return (
        <FiguresCard
            testID={records && "year-totals"}
            figures={[
                { value: shown(workouts), label: t("year.workouts", { count: workouts }) },
                { value: shown(time), label: t(inHours ? "year.hours" : "year.minutes", { count: time }) },
                { value: shown(longestStreak), label: t("year.longestStreak") },
            ]}
        />
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
    months: { flexDirection: "row", flexWrap: "wrap" },
    legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.card },
    entry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    swatch: { width: 12, height: 12, borderRadius: 3 },
});
