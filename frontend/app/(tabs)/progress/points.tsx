import { earlier, later, shiftMonth, startOfMonth, type PlainDate } from "@fitness/core/time/dates";
import { useTranslation } from "react-i18next";
import { PointsMonth } from "@/components/activity/points_month";
import { PointsRules } from "@/components/activity/points_rules";
import { Screen } from "@/components/general/screen";
import { ScreenList } from "@/components/general/screen_list";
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
            <ScreenList
                data={monthsBack(dates.reduce(later, today), dates.reduce(earlier, firstDay))}
                keyExtractor={(month) => month}
                renderItem={({ item }) => <PointsMonth month={item} />}
                ListHeaderComponent={PointsRules}
                ListHeaderComponentStyle={null}
                initialNumToRender={2}
                maxToRenderPerBatch={2}
                contentContainerStyle={{ gap: spacing.md, paddingBottom: spacing.lg }}
                // With no control in it, a keyboard could not scroll it otherwise.
                tabIndex={0}
            />
        </Screen>
    );
}
