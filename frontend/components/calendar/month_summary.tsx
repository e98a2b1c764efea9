import type { CalendarDay } from "@fitness/core/calendar/day";
import { monthTotals } from "@fitness/core/calendar/month";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { Text } from "@/components/general/text";
import { factLine } from "@/components/programs/describe";
import { useToday } from "@/state/hooks";
import type { useMonth } from "./use_month";

type Props = Pick<ReturnType<typeof useMonth>, "state" | "refresh"> & { days: readonly CalendarDay[] };

/** What she did in the month, or has planned in one still to come. */
export function MonthSummary({ days, state, refresh }: Props) {
    const { t } = useTranslation(["calendar", "programs", "common"]);
    const today = useToday();
    if (state === "failed" || state === "noPoints")
        return (
            <Banner
                icon="cloud"
                message={t(`history.${state}`)}
                action={{ label: t("common:retry"), onPress: refresh }}
            />
        );
    const { workouts, minutes, goalDays, planned } = monthTotals(days);
    const totals = days.every(({ date }) => date > today)
        ? t("totals.planned", { count: planned })
        : factLine(
              t("totals.workouts", { count: workouts }),
              t("programs:minutes", { count: minutes }),
              t("totals.goalDays", { count: goalDays }),
          );
    return (
        <Text variant="caption" color="text" bold center testID="month-totals">
            {state === "loading" ? t("history.loading") : totals}
        </Text>
    );
}
