import type { Exercise } from "@fitness/core/contract/content";
import { useTranslation } from "react-i18next";
import { Row, Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { useMember } from "@/state/hooks";
import { formatDate } from "@/util/format";
import { Cue } from "./cue";
import { cueLines, effortText, setsText, useWeightUnit } from "./words";

export function ExerciseDetails({ exercise }: { exercise: Exercise }) {
    const { t } = useTranslation("workout");
    const unit = useWeightUnit();
    const record = useMember((data) => data.tables.records[exercise.id]);
    const best = record && effortText(record.best, unit);
    return (
        <>
            {cueLines(exercise.cues).map((line, index) => (
                <Cue key={index} line={line} />
            ))}
            <Text variant="subheading">{t("details.history")}</Text>
            {record ? (
                <Rows>
                    {best ? (
                        <Row
                            icon="trophy"
                            iconColor="medal"
                            label={t("details.best")}
                            detail={formatDate(record.best.date, "withYear")}
                            value={best}
                        />
                    ) : null}
                    {record.recent.map(({ date, startedAt, sets }) => (
                        <Row key={startedAt} label={formatDate(date, "short")} value={setsText(sets, unit)} />
                    ))}
                </Rows>
            ) : (
                <Text color="muted">{t("details.empty")}</Text>
            )}
        </>
    );
}
