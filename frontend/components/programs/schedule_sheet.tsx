import type { Program, Workout } from "@fitness/core/contract/content";
import type { PlainDate } from "@fitness/core/time/dates";
import { router } from "expo-router";
import { useState } from "react";
import { keptByReplace } from "@fitness/core/schedule/preview";
import { useTranslation } from "react-i18next";
import { PlanSheet, type Plan } from "@/components/schedule/plan_sheet";
import { Button } from "@/components/general/button";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { toast } from "@/components/general/toast";
import { phone } from "@/state/current_account";
import { useAccount, useRows, useToday, useUser } from "@/state/hooks";
import { codeOf } from "@/util/failure";

type Props = { open: boolean; onClose: () => void; program: Program; sequence: readonly Workout[] };

export function ScheduleSheet({ open, onClose, program, sequence }: Props) {
    const { t } = useTranslation(["programs", "common"]);
    const account = useAccount();
    const sessions = useRows("sessions");
    const today = useToday();
    const defaults = { startDate: today, weekdays: useUser().preferredWeekdays };
    const { id: programId, title } = program;

    const [asking, setAsking] = useState<{ plan: Plan; date: PlainDate }>();

    function close() {
        setAsking(undefined);
        onClose();
    }

    async function schedule(plan: Plan, date: PlainDate, replace?: boolean): Promise<void> {
        try {
            await account.write("POST /schedules", { id: phone.newId(), programId, ...plan, replace });
        } catch (error) {
            return codeOf(error) === "already_scheduled" ? setAsking({ plan, date }) : showFailure(error);
        }
        close();
        router.dismissTo({ pathname: "/train", params: { date } });
        toast(t("sheet.saved", { title }));
    }

    const question = asking && {
        title: t("sheet.again", { title }),
        content: (
            <>
                <Text>{t("sheet.againMessage")}</Text>
                <Button label={t("sheet.replace")} onPress={() => schedule(asking.plan, asking.date, true)} />
                <Button
                    variant="outline"
                    label={t("sheet.keepBoth")}
                    onPress={() => schedule(asking.plan, asking.date, false)}
                />
                <Button variant="text" label={t("common:cancel")} onPress={() => setAsking(undefined)} />
            </>
        ),
    };
    return (
        <PlanSheet
            open={open}
            onClose={close}
            title={t("sheet.title")}
            saveLabel={t("sheet.save")}
            entries={sequence}
            sessionsPerWeek={program.sessionsPerWeek}
            others={keptByReplace(sessions, programId, today)}
            defaults={defaults}
            onSave={schedule}
            question={question}
        />
    );
}
