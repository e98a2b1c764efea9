import { runsOfProgram, type ProgramRun } from "@fitness/core/schedule/program_runs";
import type { Program } from "@fitness/core/contract/content";
import { workoutSequence } from "@fitness/core/schedule/sessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describePlan } from "@/components/schedule/describe_run";
import { useProgramRuns } from "@/components/schedule/use_program_runs";
import { Button } from "@/components/general/button";
import { ChipGroup } from "@/components/general/chip_group";
import { PictureCard } from "@/components/general/picture_card";
import { Screen } from "@/components/general/screen";
import { Text } from "@/components/general/text";
import { useContent, useUser } from "@/state/hooks";
import { useWholeCatalogue } from "@/state/use_whole_catalogue";
import { describeEquipment, describeKind, describeMinutes, describePace, factLine } from "./describe";
import { ProgramWeeks, RunWeeks } from "./program_weeks";
import { RunCard } from "./run_card";
import { ScheduleSheet } from "./schedule_sheet";
import { WorkoutsNotFetched } from "./workouts_not_fetched";
import { ProgramNotes } from "./program_notes";
import { useAsPlayed } from "./use_as_played";

function paceOf({ total, schedule: { sessionsPerWeek } }: ProgramRun) {
    return { weeks: Math.ceil(total / sessionsPerWeek), sessionsPerWeek };
}

/** While she follows the program it shows her own sessions, those of `scheduleId` if she follows it twice. */
export function ProgramDetail({ program, scheduleId }: { program: Program; scheduleId?: string }) {
    const { t } = useTranslation(["programs", "calendar"]);
    const { workouts, exercises } = useContent();
    const runs = runsOfProgram(useProgramRuns(), program.id);
    const [scheduling, setScheduling] = useState(false);
    const sequence = workoutSequence(program, workouts.values());
    const hers = sequence.map(useAsPlayed());
    const isWhole = useWholeCatalogue(sequence.length === 0);
    const { weekStartsOn } = useUser();
    const [chosenId, setChosenId] = useState(scheduleId);
    const running = runs.filter(({ state }) => state === "running");
    const run = running.find(({ schedule }) => schedule.id === chosenId) ?? running[0];
    const latest = run ?? runs[0];
    return (
        <Screen
            back="/train/programs"
            footer={
                program.published &&
                sequence.length > 0 && (
                    <Button
                        variant={run ? "outline" : "primary"}
                        label={t(run ? "scheduleAgain" : "schedule")}
                        onPress={() => setScheduling(true)}
                    />
                )
            }
        >
            <PictureCard
                coverUrl={program.coverUrl}
                lead={describeKind(program)}
                title={program.title}
                level={1}
                detail={[
                    describePace(run ? paceOf(run) : program),
                    sequence.length > 0 &&
                        factLine(describeMinutes(hers), describeEquipment(hers, exercises)),
                ]
                    .filter(Boolean)
                    .join("\n")}
            />
            <ProgramNotes program={program} sequence={sequence} />
            {running.length > 1 && (
                <ChipGroup
                    label={t("calendar:run.which")}
                    options={running.map(({ schedule }) => ({
                        value: schedule.id,
                        label: describePlan(schedule, weekStartsOn),
                    }))}
                    value={run?.schedule.id}
                    onChange={setChosenId}
                />
            )}
            {latest && <RunCard key={latest.schedule.id} run={latest} />}
            {program.description ? <Text>{program.description}</Text> : null}
            {!run && !isWhole && sequence.length === 0 && <WorkoutsNotFetched />}
            {run ? <RunWeeks run={run} /> : <ProgramWeeks program={program} sequence={hers} />}
            <ScheduleSheet
                open={scheduling}
                onClose={() => setScheduling(false)}
                program={program}
                sequence={sequence}
            />
        </Screen>
    );
}
