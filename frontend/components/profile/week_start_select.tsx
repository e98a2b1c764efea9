import { WEEK_STARTS, type WeekStart } from "@fitness/core/time/dates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { UnreachableError } from "@/api/errors";
import { Select } from "@/components/general/select";
import { toast } from "@/components/general/toast";
import { useAccount, useUser } from "@/state/hooks";
import { messageOf } from "@/util/failure";
import { weekdayName } from "@/util/format";

export function WeekStartSelect() {
    const { t } = useTranslation("profile");
    const account = useAccount();
    const { weekStartsOn } = useUser();
    const [saving, setSaving] = useState<WeekStart>();
    const [error, setError] = useState<string>();

    async function change(day: WeekStart) {
        setSaving(day);
        setError(undefined);
        try {
            // Not queued: only the server holds all the weeks that must be judged again.
            await account.call("PATCH /me", { weekStartsOn: day });
            const isShown = await account.sync();
            toast(t(isShown ? "weekStart.saved" : "weekStart.savedNotShown", { day: weekdayName(day) }));
        } catch (failure) {
            setError(failure instanceof UnreachableError ? t("weekStart.offline") : messageOf(failure));
        }
        setSaving(undefined);
    }

    return (
        <Select
            label={t("weekStart.label")}
            options={WEEK_STARTS.map((value) => ({ value, label: weekdayName(value) }))}
            value={saving ?? weekStartsOn}
            onChange={change}
            error={error}
        />
    );
}
