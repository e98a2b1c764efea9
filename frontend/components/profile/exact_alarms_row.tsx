import { useTranslation } from "react-i18next";
import { Row } from "@/components/general/row";
import { showFailure } from "@/components/general/show_failure";
import { openExactAlarmSettings } from "@/services/notifier/exact_alarms";

export function ExactAlarmsRow() {
    const { t } = useTranslation("reminders");
    return (
        <Row
            label={t("exactAlarms.label")}
            detail={t("exactAlarms.why")}
            onPress={() => openExactAlarmSettings().catch(showFailure)}
        />
    );
}
