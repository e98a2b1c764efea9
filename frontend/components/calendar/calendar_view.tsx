import type { ScheduledSession } from "@fitness/core/contract/training";
import { shiftMonth, startOfMonth, type PlainDate } from "@fitness/core/time/dates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { useHasAccess, useToday } from "@/state/hooks";
import { moveSession } from "@/components/schedule/actions";
import { DayCard } from "./day_card";
import { Legend } from "./legend";
import { MonthGrid } from "./month_grid";
import { MonthHeader } from "./month_header";
import { MonthSummary } from "./month_summary";
import { MoveSheet } from "./move_sheet";
import { ProgramButtons } from "./program_buttons";
import { ShiftSheet } from "@/components/schedule/shift_sheet";
import { useMonth } from "./use_month";
import { useProgramRuns } from "@/components/schedule/use_program_runs";

/** Without a `date` it follows today. `shift` names the schedule whose "Shift the rest" is open. */
export type CalendarPlace = { date?: PlainDate; shift?: string };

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
    const { slots, state, refresh } = useMonth(month);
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

    const programButtons = <ProgramButtons running={running} onShift={(id) => onChange({ shift: id })} />;
    return (
        <>
            <MonthHeader month={month} onTurn={turn} />
            <MonthGrid
                slots={slots}
                selected={selected}
                canMove={hasAccess}
                onSelect={select}
                onTurn={turn}
                onMove={move}
            />
            <Legend days={days} />
            <MonthSummary days={days} state={state} refresh={refresh} />
            {month !== startOfMonth(today) && (
                <Button
                    variant="outline"
                    icon="calendar-day"
                    label={t("backToToday")}
                    onPress={() => select(today)}
                />
            )}
            {/* On an empty calendar the way to fill it comes first. */}
            {hasAccess && runs.length === 0 && programButtons}
            {selectedDay && (
                <DayCard
                    day={selectedDay}
                    complete={state === "ready"}
                    onDoToday={(session) => move(session, today)}
                    onChooseDay={setMoving}
                />
            )}
            {hasAccess && (
                <>
                    {runs.length > 0 && programButtons}
                    <MoveSheet session={moving} onMove={move} onClose={() => setMoving(undefined)} />
                    <ShiftSheet
                        run={running.find((run) => run.schedule.id === shift)}
                        onClose={(firstDate) => onChange({ shift: undefined, date: firstDate ?? date })}
                    />
                </>
            )}
        </>
    );
}
