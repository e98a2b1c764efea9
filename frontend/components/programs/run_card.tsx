import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { endProgram } from "@/components/schedule/actions";
import { describePlan } from "@/components/schedule/describe_run";
import { recapAddress } from "@/components/schedule/recap_address";
import { ShiftSheet } from "@/components/schedule/shift_sheet";
import { Button, ButtonRow } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { ProgressBar } from "@/components/general/progress_bar";
import { Row } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { useUser } from "@/state/hooks";
import { formatDate } from "@/util/format";
import { previewWorkout } from "./links";

/** Her progress through a program, and the ways to change its plan. */
export function RunCard({ run }: { run: ProgramRun }) {
    const { t } = useTranslation(["programs", "calendar", "celebration"]);
    const [shifting, setShifting] = useState(false);
    const { weekStartsOn } = useUser();
    const { schedule, state, done, total, next } = run;
    const progress = t("run.done", { done, total });
    if (state === "ended" && done === 0) return null;
    return (
        <Card title={t(`run.${state}`)}>
            {state === "running" && <Text variant="caption">{describePlan(schedule, weekStartsOn)}</Text>}
            <Text>{progress}</Text>
            <ProgressBar progress={done / total} label={progress} />
            {next && (
                <Row
                    label={t("run.next", { title: next.title })}
                    value={formatDate(next.date, "short")}
                    onPress={() => previewWorkout(next.workoutId, next.id)}
                />
            )}
            {state === "finished" && (
                <Button
                    variant="outline"
                    label={t("celebration:recap.open")}
                    onPress={() => router.push(recapAddress(schedule.id))}
                />
            )}
            {state === "running" && (
                <ButtonRow>
                    <Button
                        variant="outline"
                        label={t("calendar:shift.title")}
                        onPress={() => setShifting(true)}
                    />
                    <Button
                        variant="danger"
                        label={t("calendar:end.action")}
                        onPress={() => endProgram(schedule)}
                    />
                </ButtonRow>
            )}
            <ShiftSheet run={shifting ? run : undefined} onClose={() => setShifting(false)} />
        </Card>
    );
}
