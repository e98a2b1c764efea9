import { useTranslation } from "react-i18next";
import { notifier } from "@/services/notifier";
import { exactAlarmsNeedAsking, openExactAlarmSettings } from "@/services/notifier/exact_alarms";
import { useAccount, useUser } from "@/state/hooks";
import { ask } from "@/util/ask";
import { PermissionStep } from "./permission_step";

/** Early enough to plan the day round a workout. */
const FIRST_REMINDER_TIME = "08:00";

export function RemindersStep({ onDone }: { onDone: () => void }) {
    const { t } = useTranslation(["activity", "reminders"]);
    const account = useAccount();
    const { reminderTime } = useUser();
    const time = reminderTime ?? FIRST_REMINDER_TIME;

    async function offerExactAlarms() {
        const wanted = await ask({
            title: t("reminders:exactAlarms.title"),
            message: t("reminders:exactAlarms.why"),
            choices: [{ label: t("reminders:exactAlarms.open"), value: true }],
            cancel: t("permissions.notNow"),
        });
        if (wanted) await openExactAlarmSettings();
    }

    async function request() {
        if (!(await notifier.requestPermission())) return;
        await account.write("PATCH /me", { reminderTime: time });
        if (exactAlarmsNeedAsking()) await offerExactAlarms();
    }

    return (
        <PermissionStep
            title={t("permissions.reminders.title")}
            subtitle={t("permissions.reminders.subtitle")}
            reasons={[
                { icon: "dumbbell", ...t("permissions.reminders.workout", { returnObjects: true, time }) },
                { icon: "stopwatch", ...t("permissions.reminders.rest", { returnObjects: true }) },
                { icon: "bell", ...t("permissions.reminders.trial", { returnObjects: true }) },
            ]}
            otherwise={t("permissions.reminders.otherwise")}
            action={t("permissions.reminders.action")}
            request={request}
            onDone={onDone}
        />
    );
}
