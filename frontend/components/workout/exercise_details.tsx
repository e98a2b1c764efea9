import type { Exercise } from "@fitness/core/contract/content";
import { bestOf, historyOf } from "@fitness/core/training/records";
import { useTranslation } from "react-i18next";
import { Row, Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { useRows } from "@/state/hooks";
import { formatDate } from "@/util/format";
import { Cue } from "./cue";
import { cueLines, effortText, setsText, useWeightUnit } from "./words";

const RECENT_WORKOUTS = 3;

export function ExerciseDetails({ exercise }: { exercise: Exercise }) {
    const { t } = useTranslation("workout");
    const unit = useWeightUnit();
    const history = historyOf(useRows("exerciseLogs"), exercise.id);
    const best = bestOf(history);
    return (
        <>
            {cueLines(exercise.cues).map((line, index) => (
                <Cue key={index} line={line} />
            ))}
            <Text variant="subheading">{t("details.history")}</Text>
            {history.length > 0 ? (
                <Rows>
                    {best ? (
                        <Row
                            icon="trophy"
                            iconColor="medal"
                            label={t("details.best")}
                            detail={formatDate(best.date, "withYear")}
                            value={effortText(best, unit)}
                        />
                    ) : null}
                    {history
                        .slice(-RECENT_WORKOUTS)
                        .reverse()
                        .map(({ id, date, sets }) => (
                            <Row key={id} label={formatDate(date, "short")} value={setsText(sets, unit)} />
                        ))}
                </Rows>
            ) : (
                <Text color="muted">{t("details.empty")}</Text>
            )}
        </>
    );
}
