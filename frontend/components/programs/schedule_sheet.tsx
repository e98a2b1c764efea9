import type { Program, Workout } from "@fitness/core/contract/content";
import { router } from "expo-router";
import { keptByReplace } from "@fitness/core/schedule/preview";
import { useTranslation } from "react-i18next";
import { PlanSheet, type Plan } from "@/components/schedule/plan_sheet";
import { ask } from "@/util/ask";
import { toast } from "@/components/general/toast";
import { phone } from "@/state/current_account";
import { useAccount, useRows, useToday, useUser } from "@/state/hooks";
import { codeOf } from "@/util/failure";

type Props = { open: boolean; onClose: () => void; program: Program; sequence: readonly Workout[] };

export function ScheduleSheet({ open, onClose, program, sequence }: Props) {
    const { t } = useTranslation("programs");
    const account = useAccount();
    const sessions = useRows("sessions");
    const today = useToday();
    const defaults = { startDate: today, weekdays: useUser().preferredWeekdays };
    const { id: programId, title } = program;

    /** False when she backs out of the question. */
    async function schedule(plan: Plan, replace?: boolean): Promise<boolean> {
        try {
            await account.write("POST /schedules", { id: phone.newId(), programId, ...plan, replace });
            return true;
        } catch (error) {
            if (codeOf(error) !== "already_scheduled") throw error;
            const answer = await ask({
                title: t("sheet.again", { title }),
                message: t("sheet.againMessage"),
                choices: [
                    { label: t("sheet.replace"), value: true },
                    { label: t("sheet.keepBoth"), value: false },
                ],
            });
            return answer !== undefined && schedule(plan, answer);
        }
    }

    return (
        <PlanSheet
            open={open}
            onClose={onClose}
            title={t("sheet.title")}
            saveLabel={t("sheet.save")}
            entries={sequence}
            sessionsPerWeek={program.sessionsPerWeek}
            others={keptByReplace(sessions, programId, today)}
            defaults={defaults}
            onSave={async (plan, date) => {
                if (!(await schedule(plan))) return;
                onClose();
                router.dismissTo({ pathname: "/train", params: { date } });
                toast(t("sheet.saved", { title }));
            }}
        />
    );
}
