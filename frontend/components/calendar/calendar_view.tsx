import type { ScheduledSession } from "@fitness/core/contract/training";
import { shiftMonth, startOfMonth, type PlainDate } from "@fitness/core/time/dates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Text } from "@/components/general/text";
import { openPrograms } from "@/components/programs/links";
import { useHasAccess, useToday } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { moveSession } from "@/components/schedule/actions";
import { DayCard } from "./day_card";
import { Legend } from "./legend";
import { MonthGrid } from "./month_grid";
import { MonthSummary } from "./month_summary";
import { MoveSheet } from "./move_sheet";
import { PeriodHeader } from "./period_header";
import { RunningPrograms } from "./running_programs";
import { ShiftSheet } from "@/components/schedule/shift_sheet";
import type { CalendarPlace } from "./use_calendar_place";
import { useMonth } from "./use_month";
import { useProgramRuns } from "@/components/schedule/use_program_runs";

export function CalendarView({
    date,
    shift,
    onChange,
}: CalendarPlace & { onChange: (change: CalendarPlace) => void }) {
    const { t } = useTranslation("calendar");
    const today = useToday();
    const hasAccess = useHasAccess();
    const runs = useProgramRuns();
    const running = runs.filter((run) => run.state === "running");
    const [moving, setMoving] = useState<ScheduledSession>();
    const selected = date ?? today;
    const month = startOfMonth(selected);
    const { slots, slotsOf, pointsEvents, state, refresh } = useMonth(month);
    const days = slots.filter((day) => day !== null);
    const selectedDay = days.find((day) => day.date === selected);

    const select = (day: PlainDate) => onChange({ date: day === today ? undefined : day });

    function turn(months: number) {
        const first = shiftMonth(month, months);
        select(first === startOfMonth(today) ? today : first);
    }

    async function move(session: ScheduledSession, day: PlainDate) {
        const moved = await moveSession(session, day);
        if (moved) select(day);
        return moved;
    }

    const invitation = hasAccess && running.length === 0 && (
        <>
            <Button label={t("empty.action")} onPress={openPrograms} />
            <Text variant="caption" center>
                {t("empty.message")}
            </Text>
        </>
    );
    return (
        <>
            <PeriodHeader
                title={formatDate(month, "month")}
                previous={{ label: t("previousMonth"), onPress: () => turn(-1) }}
                next={{ label: t("nextMonth"), onPress: () => turn(1) }}
            />
            <MonthGrid
                slots={slots}
                slotsOf={slotsOf}
                selected={selected}
                canMove={hasAccess}
                onSelect={select}
                onTurn={turn}
                onMove={move}
            />
            <MonthSummary days={days} state={state} refresh={refresh} />
            {month !== startOfMonth(today) && (
                <Button
                    variant="text"
                    icon="calendar-day"
                    label={t("backToToday")}
                    onPress={() => select(today)}
                    style={{ marginVertical: -spacing.sm }}
                />
            )}
            {/* On an empty calendar the way to fill it comes first. */}
            {runs.length === 0 && invitation}
            {selectedDay && (
                <DayCard
                    day={selectedDay}
                    pointsEvents={pointsEvents}
                    runs={runs}
                    complete={state === "ready"}
                    onDoToday={(session) => move(session, today)}
                    onChooseDay={setMoving}
                />
            )}
            {runs.length > 0 && invitation}
            {hasAccess && (
                <>
                    <RunningPrograms running={running} onShift={(id) => onChange({ shift: id })} />
                    <MoveSheet session={moving} onMove={move} onClose={() => setMoving(undefined)} />
                    <ShiftSheet
                        run={running.find((run) => run.schedule.id === shift)}
                        onClose={(firstDate) => onChange({ shift: undefined, date: firstDate ?? date })}
                    />
                </>
            )}
            <Legend days={days} />
            {hasAccess && running.length > 0 && (
                <Text variant="small" center>
                    {t("drag.hint")}
                </Text>
            )}
        </>
    );
}
