import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { shiftStart } from "@fitness/core/schedule/shifts";
import type { PlainDate } from "@fitness/core/time/dates";
import { useTranslation } from "react-i18next";
import { useRows, useToday } from "@/state/hooks";
import { shiftRun } from "./actions";
import { PlanSheet } from "./plan_sheet";
import { useLastDefined } from "./use_last_defined";
import { useRunName } from "./use_run_name";

/** Open while it has a run. After a shift, `onClose` gets the day that the program carries on from. */
type Props = { run: ProgramRun | undefined; onClose: (firstDate?: PlainDate) => void };

export function ShiftSheet({ run, onClose }: Props) {
    const { t } = useTranslation("calendar");
    const sessions = useRows("sessions");
    const today = useToday();
    const nameOf = useRunName();
    const shown = useLastDefined(run);
    if (!shown) return null;

    const { schedule, remaining } = shown;
    const moving = new Set(remaining.map((session) => session.id));
    return (
        <PlanSheet
            open={run !== undefined}
            onClose={() => onClose()}
            title={t("shift.title")}
            message={t("shift.message", { title: nameOf(schedule) })}
            saveLabel={t("shift.save", { count: remaining.length })}
            entries={remaining}
            sessionsPerWeek={schedule.sessionsPerWeek}
            others={sessions.filter((session) => !moving.has(session.id))}
            defaults={{ startDate: shiftStart(shown, today), weekdays: schedule.weekdays }}
            onSave={async (plan, firstDate) => {
                if (await shiftRun(shown, plan, firstDate)) onClose(firstDate);
            }}
        />
    );
}
