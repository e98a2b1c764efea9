import type { Settings } from "@fitness/core/contract/user";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { TimeField } from "@/components/general/date_field";
import { showFailure } from "@/components/general/show_failure";
import { SwitchRow } from "@/components/general/switch_row";
import { notifier } from "@/services/notifier";
import { exactAlarmsNeedAsking } from "@/services/notifier/exact_alarms";
import { useAccount, useUser } from "@/state/hooks";
import { settingsAction } from "@/components/general/settings_action";
import { ExactAlarmsRow } from "./exact_alarms_row";
import { LeaderboardSwitch, UnitsSelect } from "./preference_rows";
import { WeekStartSelect } from "./week_start_select";
import { RowCard } from "@/components/general/row_card";

const FIRST_REMINDER_TIME = "08:00";

/** The settings that take effect as she touches them. */
export function Preferences() {
    const { t } = useTranslation("profile");
    const account = useAccount();
    const user = useUser();
    const [denied, setDenied] = useState(false);
    const change = (settings: Partial<Settings>) => account.write("PATCH /me", settings).catch(showFailure);

    async function switchReminders(on: boolean) {
        // Asked first, so that the reminders which the change plans are allowed.
        setDenied(on && !(await notifier.requestPermission()));
        await change({ reminderTime: on ? FIRST_REMINDER_TIME : null });
    }

    return (
        <>
            <RowCard>
                <UnitsSelect value={user.unitSystem} onChange={(unitSystem) => change({ unitSystem })} />
                <WeekStartSelect />
                <LeaderboardSwitch
                    value={user.leaderboardOptIn}
                    onChange={(leaderboardOptIn) => change({ leaderboardOptIn })}
                />
                <SwitchRow
                    label={t("reminders.label")}
                    value={user.reminderTime !== null}
                    onChange={(on) => switchReminders(on).catch(showFailure)}
                />
                {user.reminderTime !== null && (
                    <TimeField
                        label={t("reminders.time")}
                        value={user.reminderTime}
                        onChange={(reminderTime) => change({ reminderTime })}
                    />
                )}
                {exactAlarmsNeedAsking() && <ExactAlarmsRow />}
            </RowCard>
            {denied && <Banner icon="bell-slash" message={t("reminders.denied")} action={settingsAction()} />}
        </>
    );
}
