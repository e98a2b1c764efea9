import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { Text } from "@/components/general/text";
import { openPrograms } from "@/components/programs/links";

type Props = { running: readonly ProgramRun[]; onShift: (scheduleId: string) => void };

export function ProgramButtons({ running, onShift }: Props) {
    const { t } = useTranslation(["calendar", "programs"]);
    const planned = running.length > 0;
    return (
        <>
            {running.map(({ schedule }) => (
                <Button
                    key={schedule.id}
                    variant="outline"
                    label={t("shift.open", { title: schedule.programTitle })}
                    onPress={() => onShift(schedule.id)}
                />
            ))}
            <Button label={t(planned ? "programs:browse" : "empty.action")} onPress={openPrograms} />
            <Text variant="caption" center>
                {t(planned ? "drag.hint" : "empty.message")}
            </Text>
        </>
    );
}
