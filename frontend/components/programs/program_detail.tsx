import { runsOfProgram } from "@fitness/core/schedule/program_runs";
import type { Program } from "@fitness/core/contract/content";
import { minutesRange } from "@fitness/core/content/programs";
import { workoutSequence } from "@fitness/core/schedule/sessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useProgramRuns } from "@/components/schedule/use_program_runs";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { useContent } from "@/state/hooks";
import { useWholeCatalogue } from "@/state/use_whole_catalogue";
import { describeEquipment, describeProgram } from "./describe";
import { Picture } from "./picture";
import { ProgramWeeks } from "./program_weeks";
import { RunCard } from "./run_card";
import { ScheduleSheet } from "./schedule_sheet";
import { WorkoutsNotFetched } from "./workouts_not_fetched";

export function ProgramDetail({ program }: { program: Program }) {
    const { t } = useTranslation("programs");
    const { workouts, exercises } = useContent();
    const runs = runsOfProgram(useProgramRuns(), program.id);
    const [scheduling, setScheduling] = useState(false);
    const sequence = workoutSequence(program, workouts.values());
    const isWhole = useWholeCatalogue(sequence.length === 0);
    const minutes = minutesRange(sequence);
    const running = runs.find((run) => run.state === "running");
    return (
        <Screen
            back="/train/programs"
            title={program.title}
            subtitle={describeProgram(program)}
            footer={
                program.published &&
                sequence.length > 0 && (
                    <Button
                        variant={running ? "outline" : "primary"}
                        label={t(running ? "scheduleAgain" : "schedule")}
                        onPress={() => setScheduling(true)}
                    />
                )
            }
        >
            {runs.map((run) => (
                <RunCard key={run.schedule.id} run={run} />
            ))}
            {program.coverUrl && <Picture url={program.coverUrl} style={{ aspectRatio: 2 }} />}
            {program.description ? <Text>{program.description}</Text> : null}
            {minutes && (
                <Card>
                    <Rows>
                        <Row label={t("facts.sessions")} value={sequence.length} />
                        <Row
                            label={t("facts.length")}
                            value={
                                minutes.min < minutes.max
                                    ? t("minutesRange", { ...minutes })
                                    : t("minutes", { count: minutes.min })
                            }
                        />
                        <Row label={t("facts.equipment")} value={describeEquipment(sequence, exercises)} />
                    </Rows>
                </Card>
            )}
            {!isWhole && sequence.length === 0 && <WorkoutsNotFetched />}
            <ProgramWeeks program={program} sequence={sequence} run={running} />
            <ScheduleSheet
                open={scheduling}
                onClose={() => setScheduling(false)}
                program={program}
                sequence={sequence}
            />
        </Screen>
    );
}
