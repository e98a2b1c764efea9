import { earlier, later, shiftMonth, startOfMonth, type PlainDate } from "@fitness/core/time/dates";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { PointsMonth } from "@/components/activity/points_month";
import { PointsRules } from "@/components/activity/points_rules";
import { Screen } from "@/components/general/screen";
import { useMember, useRows, useToday } from "@/state/hooks";
import { spacing } from "@/styles/theme";

function monthsBack(newest: PlainDate, oldest: PlainDate): PlainDate[] {
    const months: PlainDate[] = [];
    for (let month = startOfMonth(newest); month >= startOfMonth(oldest); month = shiftMonth(month, -1))
        months.push(month);
    return months;
}

export default function Points() {
    const { t } = useTranslation(["activity", "common"]);
    const today = useToday();
    const total = useMember((data) => data.totals.points);
    const firstDay = useMember((data) => data.user.firstDay);
    // After a flight west, points can be dated later than today.
    const dates = useRows("pointsEvents").map((event) => event.date);
    return (
        <Screen
            back="/progress"
            title={t("common:points", { count: total })}
            subtitle={t("points.subtitle")}
            scroll={false}
        >
            <FlatList
                data={monthsBack(dates.reduce(later, today), dates.reduce(earlier, firstDay))}
                keyExtractor={(month) => month}
                renderItem={({ item }) => <PointsMonth month={item} />}
                ListHeaderComponent={PointsRules}
                initialNumToRender={2}
                maxToRenderPerBatch={2}
                windowSize={5}
                style={styles.list}
                contentContainerStyle={styles.content}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    // Out to the screen's edges, so that the cards' shadows are not cut off.
    list: { marginHorizontal: -spacing.lg },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
