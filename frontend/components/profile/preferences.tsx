import type { Settings } from "@fitness/core/contract/user";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { TimeField } from "@/components/general/date_field";
import { showFailure } from "@/components/general/show_failure";
import { SwitchRow } from "@/components/general/switch_row";
import { useListing } from "@/components/leaderboard/use_listing";
import { notifier } from "@/services/notifier";
import { exactAlarmsNeedAsking } from "@/services/notifier/exact_alarms";
import { useAccount, useUser } from "@/state/hooks";
import { onForeground } from "@/util/foreground";
import { settingsAction } from "@/components/general/settings_action";
import { ExactAlarmsRow } from "./exact_alarms_row";
import { LeaderboardSwitch, UnitsSelect } from "./preference_rows";
import { WeekStartSelect } from "./week_start_select";
import { RowCard } from "@/components/general/row_card";

const FIRST_REMINDER_TIME = "08:00";
/** Her profile holds no time while reminders are off, so the phone remembers the last one. */
const LAST_TIME_KEY = "reminder-time";

/** The settings that take effect as she touches them. */
export function Preferences() {
    const { t } = useTranslation(["profile", "leaderboard"]);
    const account = useAccount();
    const user = useUser();
    const listing = useListing();
    const { cache } = account.storage;
    const [allowed, setAllowed] = useState(true);
    // She may have changed it in the system's settings meanwhile.
    useEffect(() => onForeground(() => void notifier.isAllowed().then(setAllowed, console.warn)), []);
    const change = (settings: Partial<Settings>) => account.write("PATCH /me", settings).catch(showFailure);

    async function switchReminders(on: boolean) {
        if (!on) {
            await Promise.all([
                cache.write(LAST_TIME_KEY, user.reminderTime),
                change({ reminderTime: null }),
            ]);
            return;
        }
        // Asked first, so that the reminders which the change plans are allowed.
        setAllowed(await notifier.requestPermission());
        await change({ reminderTime: (await cache.read<string>(LAST_TIME_KEY)) ?? FIRST_REMINDER_TIME });
    }

    return (
        <>
            <RowCard>
                <UnitsSelect value={user.unitSystem} onChange={(unitSystem) => change({ unitSystem })} />
                <WeekStartSelect />
                <LeaderboardSwitch
                    detail={
                        listing === "leaving" || listing === "barred"
                            ? t(`leaderboard:listing.${listing}`)
                            : undefined
                    }
                    disabled={listing === "barred"}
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
            {user.reminderTime !== null && !allowed && (
                <Banner icon="bell-slash" message={t("reminders.denied")} action={settingsAction()} />
            )}
        </>
    );
}
