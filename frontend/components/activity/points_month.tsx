import type { PointsEvent } from "@fitness/core/contract/activity";
import { newestFirst } from "@fitness/core/points/history_order";
import { endOfMonth, startOfMonth, type PlainDate } from "@fitness/core/time/dates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Loading } from "@/components/general/loading";
import { Row, Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { useRows } from "@/state/hooks";
import { useHistoryRead, useHorizon } from "@/state/reads/use_history_read";
import { formatDate, formatNumber } from "@/util/format";

const ICONS = { workout: "dumbbell", goal: "fire", achievement: "medal" } as const;

const signed = (amount: number) => (amount < 0 ? "−" : "+") + formatNumber(Math.abs(amount));

/** One month of her points: from the phone if it holds that month, and otherwise from the server. */
export function PointsMonth({ month }: { month: PlainDate }) {
    const { t } = useTranslation(["activity", "common"]);
    const isHeld = month >= useHorizon();
    const older = useHistoryRead("GET /points", { from: month, to: endOfMonth(month) }, !isHeld);
    const held = useRows("pointsEvents").filter((event) => startOfMonth(event.date) === month);
    const events = isHeld ? held : older.value?.items;

    if (!events) {
        return (
            <MonthCard month={month}>
                {older.fetching ? (
                    <View style={styles.loading}>
                        <Loading />
                    </View>
                ) : (
                    <>
                        <Text color="muted">{t("points.notLoaded")}</Text>
                        <Button variant="outline" label={t("common:retry")} onPress={older.refresh} />
                    </>
                )}
            </MonthCard>
        );
    }
    return (
        <MonthCard month={month} total={events.reduce((sum, event) => sum + event.amount, 0)}>
            {events.length === 0 && <Text color="muted">{t("points.noneInMonth")}</Text>}
            <Rows>
                {newestFirst(events).map((event) => (
                    <EventRow key={event.id} event={event} />
                ))}
            </Rows>
        </MonthCard>
    );
}

function MonthCard({ month, total, children }: { month: PlainDate; total?: number; children: ReactNode }) {
    const { t } = useTranslation();
    return (
        <Card>
            <View style={styles.heading}>
                <Text variant="subheading">{formatDate(month, "month")}</Text>
                {total ? (
                    <Text variant="strong" color="primary">
                        {t("points", { count: total })}
                    </Text>
                ) : null}
            </View>
            {children}
        </Card>
    );
}

function EventRow({ event: { reason, amount, title, date, cause, steps } }: { event: PointsEvent }) {
    const { t } = useTranslation("activity");
    const isTakenBack = amount < 0;

    function goalLabel() {
        if (cause === "moved") return "points.moved";
        return isTakenBack ? "points.takenBack" : "points.goal";
    }

    function why(): string | undefined {
        if (cause === "moved") return t(isTakenBack ? "points.cause.movedOut" : "points.cause.movedIn");
        if (cause) return t(`points.cause.${cause}`, { steps });
        if (!isTakenBack) return t(`points.reason.${reason}`);
        // A goal that was taken back before causes were kept is given none.
        return reason === "workout" ? t("points.cause.workout_deleted") : undefined;
    }

    return (
        <Row
            icon={isTakenBack ? "rotate-left" : ICONS[reason]}
            iconColor={isTakenBack ? "muted" : reason === "achievement" ? "medal" : "primary"}
            label={title ?? t(goalLabel())}
            detail={[formatDate(date, "short"), why()].filter(Boolean).join(" · ")}
            right={<Text variant="strong">{signed(amount)}</Text>}
        />
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        alignItems: "center",
    },
    // About a month's height, so that the list asks only for the months that come into view.
    loading: { height: 400, justifyContent: "center" },
});
