import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { LogForm } from "@/components/record/log_form";
import { LogNotShown } from "@/components/record/log_not_shown";
import { useLog, type LogDetail } from "@/components/record/use_log";

export default function EditLog() {
    const { t } = useTranslation("record");
    const { id = "" } = useLocalSearchParams<{ id?: string }>();
    const { detail, fetching, ...read } = useLog(id);
    const [opened, setOpened] = useState<LogDetail>();
    // Saving from an outdated copy would undo another phone's correction.
    const isCurrent = detail && (!detail.isOlder || !(fetching || read.error));
    if (!opened && isCurrent) setOpened(detail);
    return opened ? <LogForm detail={opened} /> : <LogNotShown {...read} failedTitle={t("edit.notLoaded")} />;
}
