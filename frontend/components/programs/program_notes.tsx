import type { Program, Workout } from "@fitness/core/contract/content";
import { herVersionOf } from "@fitness/core/training/her_version";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { Card } from "@/components/general/card";
import { Text } from "@/components/general/text";
import { useContent, useMember } from "@/state/hooks";

/** What she should know before she schedules a program: when to start, and whether it fits her. */
export function ProgramNotes({ program, sequence }: { program: Program; sequence: readonly Workout[] }) {
    const { t } = useTranslation("programs");
    const her = useMember((data) => data);
    const content = useContent();
    const unfit = sequence.filter((workout) => !herVersionOf(workout, her, content).fits).length;
    return (
        <>
            {unfit > 0 && <Banner tone="danger" message={t("fit.programUnfit", { count: unfit })} />}
            {program.startNote && (
                <Card title={t("whenToStart")}>
                    <Text>{program.startNote}</Text>
                </Card>
            )}
        </>
    );
}
