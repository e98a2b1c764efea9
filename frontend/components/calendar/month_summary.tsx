import type { CalendarDay } from "@fitness/core/calendar/day";
import { monthTotals } from "@fitness/core/calendar/month";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { Text } from "@/components/general/text";
import { factLine } from "@/components/programs/describe";
import type { useMonth } from "./use_month";

type Props = Pick<ReturnType<typeof useMonth>, "state" | "refresh"> & { days: readonly CalendarDay[] };

/** The month's totals, or why there are none yet. */
export function MonthSummary({ days, state, refresh }: Props) {
    const { t } = useTranslation(["calendar", "programs", "common"]);
    if (state === "failed")
        return (
            <Banner
                icon="cloud"
                message={t("history.failed")}
                action={{ label: t("common:retry"), onPress: refresh }}
            />
        );
    const { workouts, minutes, goalDays } = monthTotals(days);
    return (
        <Text variant="caption" color="text" bold center testID="month-totals">
            {state === "loading"
                ? t("history.loading")
                : factLine(
                      t("totals.workouts", { count: workouts }),
                      t("programs:minutes", { count: minutes }),
                      t("totals.goalDays", { count: goalDays }),
                  )}
        </Text>
    );
}
