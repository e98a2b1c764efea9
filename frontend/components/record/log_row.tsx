import type { WorkoutLog } from "@fitness/core/contract/training";
import { trainedMinutes } from "@fitness/core/training/sets";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/general/row";
import { openLog } from "./links";

export function LogRow({ log, when }: { log: WorkoutLog; when: string }) {
    const { t } = useTranslation("record");
    const isPartial = log.outcome === "partial";
    return (
        <Row
            icon={isPartial ? "circle-half-stroke" : "circle-check"}
            iconColor="primary"
            label={log.title}
            detail={isPartial ? `${when} · ${t("log.partial")}` : when}
            value={t("log.row", { minutes: trainedMinutes(log.activeSeconds) })}
            onPress={() => openLog(log.id)}
        />
    );
}
