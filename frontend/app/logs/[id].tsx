import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showFailure } from "@/components/general/show_failure";
import { toast } from "@/components/general/toast";
import { confirmDeletion } from "@/components/record/confirm_deletion";
import { LogNotShown } from "@/components/record/log_not_shown";
import { LogView } from "@/components/record/log_view";
import { changeLog, useLog, type LogDetail } from "@/components/record/use_log";
import { useAccount } from "@/state/hooks";

export default function Log() {
    const { t } = useTranslation("record");
    const { id } = useLocalSearchParams<{ id: string }>();
    const account = useAccount();
    const { detail, ...read } = useLog(id);
    // It stays on screen until she has left.
    const [deleting, setDeleting] = useState<LogDetail>();
    const shown = deleting ?? detail;
    if (!shown) return <LogNotShown {...read} failedTitle={t("log.notLoaded")} />;

    async function remove(target: LogDetail) {
        if (!(await confirmDeletion(account, target.log))) return;
        setDeleting(target);
        try {
            await changeLog(account, "DELETE /logs/:id", { id });
        } catch (error) {
            setDeleting(undefined);
            return showFailure(error);
        }
        toast(t("delete.done"));
        if (router.canGoBack()) router.back();
        else router.replace("/logs");
    }

    return <LogView detail={shown} deleting={deleting !== undefined} onDelete={() => remove(shown)} />;
}
