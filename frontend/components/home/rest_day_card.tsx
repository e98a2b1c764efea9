import type { FreeDay } from "@fitness/core/home/cards";
import { restDayRoutine } from "@fitness/core/home/rest_day";
import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import type { PlainDate } from "@fitness/core/time/dates";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "@/components/general/button";
import { PictureCard } from "@/components/general/picture_card";
import { previewWorkout, startWorkout } from "@/components/programs/links";
import { useRunName } from "@/components/schedule/use_run_name";
import { useContent, useMember, useTable, useToday, useUser } from "@/state/hooks";
import type { ButtonVariant } from "@/styles/button_variant";
import { describeNext, StillOpenRow } from "./free_day";
import { useOpenCalendar } from "./links";
import { useCover } from "./use_cover";
import { useStreak } from "./use_streak";

type Props = {
    day: FreeDay;
    variant: ButtonVariant;
    /** Given while she is on a break. */
    pausedRuns?: ProgramRun[];
    onLogOutside: (date: PlainDate) => void;
};

export function RestDayCard({ day: { next, missed }, variant, pausedRuns, onLogOutside }: Props) {
    const { t } = useTranslation("home");
    const today = useToday();
    const user = useUser();
    const content = useContent();
    const standingSwaps = useTable("standingSwaps");
    const openCalendar = useOpenCalendar();
    const nameOf = useRunName();
    const routine = useMemo(
        () => restDayRoutine({ user, tables: { standingSwaps } }, content, today),
        [user, standingSwaps, content, today],
    );
    const goalMet = useMember((data) => data.tables.days[today]?.goalMet);
    const effect = useStreak().current > 0 ? "keeps" : "starts";
    return (
        <PictureCard
            coverUrl={useCover((routine?.workout ?? next)?.programId)}
            lead={describeNext(next, today)}
            title={t(pausedRuns ? "rest.break" : "rest.title")}
            detail={
                goalMet
                    ? t("rest.met")
                    : t(`rest.${effect}`, { what: t(routine ? "rest.easy" : "rest.outside") })
            }
            onPress={routine && (() => previewWorkout(routine.workout.id))}
        >
            <ButtonRow>
                {routine && (
                    <Button
                        variant={variant}
                        label={t("rest.stretch", { minutes: routine.minutes })}
                        onPress={() => startWorkout(routine.workout.id)}
                    />
                )}
                <Button
                    variant={routine ? "outline" : variant}
                    label={t("rest.log")}
                    onPress={() => onLogOutside(today)}
                />
            </ButtonRow>
            {pausedRuns?.map(({ schedule }) => (
                <Button
                    key={schedule.id}
                    variant="text"
                    label={t("rest.comeBack", { title: nameOf(schedule) })}
                    onPress={() => openCalendar({ shift: schedule.id })}
                />
            ))}
            {missed && <StillOpenRow session={missed} />}
        </PictureCard>
    );
}
