import { listPrograms } from "@fitness/core/content/programs";
import type { Workout } from "@fitness/core/contract/content";
import { workoutSequence } from "@fitness/core/schedule/sessions";
import type { PlainDate } from "@fitness/core/time/dates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/general/icon";
import { Row, Rows } from "@/components/general/row";
import { Select } from "@/components/general/select";
import { Sheet } from "@/components/general/sheet";
import { Text } from "@/components/general/text";
import { describeEquipment, factLine } from "@/components/programs/describe";
import { WorkoutsNotFetched } from "@/components/programs/workouts_not_fetched";
import { planWorkout } from "@/components/schedule/day_actions";
import { useLastDefined } from "@/components/schedule/use_last_defined";
import { useProgramRuns } from "@/components/schedule/use_program_runs";
import { useContent } from "@/state/hooks";
import { useWholeCatalogue } from "@/state/use_whole_catalogue";
import { formatDate } from "@/util/format";
import { useAsPlayed } from "@/components/programs/use_as_played";

/** Plans any one workout for a day. It is open while it has a date. */
export function SingleWorkoutSheet({ date, onClose }: { date: PlainDate | undefined; onClose: () => void }) {
    const { t } = useTranslation("calendar");
    const shown = useLastDefined(date);
    if (!shown) return null;
    return (
        <Sheet open={date !== undefined} onClose={onClose} title={t("single.title")}>
            <Text color="muted">{t("single.message", { date: formatDate(shown, "long") })}</Text>
            <WorkoutChoices onChoose={async (workout) => (await planWorkout(workout, shown)) && onClose()} />
        </Sheet>
    );
}

function WorkoutChoices({ onChoose }: { onChoose: (workout: Workout) => void }) {
    const { t } = useTranslation(["calendar", "programs"]);
    const { programs, workouts, exercises } = useContent();
    const [chosenId, setChosenId] = useState(useProgramRuns()[0]?.schedule.programId);
    const offered = listPrograms(programs.values());
    const program = offered.find(({ id }) => id === chosenId) ?? offered[0];
    const asPlayed = useAsPlayed();
    const choices = program ? [...new Set(workoutSequence(program, workouts.values()))].map(asPlayed) : [];
    useWholeCatalogue(choices.length === 0);
    if (!program) return <Text>{t("programs:none.title")}</Text>;
    return (
        <Rows>
            <Select
                label={t("single.program")}
                options={offered.map(({ id, title }) => ({ value: id, label: title }))}
                value={program.id}
                onChange={setChosenId}
            />
            {choices.length === 0 && <WorkoutsNotFetched />}
            {choices.map((workout, position) => (
                <Row
                    key={workout.id}
                    label={workout.title}
                    detail={factLine(
                        t("programs:week", { week: Math.floor(position / program.sessionsPerWeek) + 1 }),
                        t("programs:minutes", { count: workout.durationMin }),
                        describeEquipment([workout], exercises),
                    )}
                    right={<Icon name="circle-plus" size={20} color="primary" />}
                    onPress={() => onChoose(workout)}
                />
            ))}
        </Rows>
    );
}
