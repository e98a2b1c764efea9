import { exercisesLeftOut, exercisesNamed } from "@fitness/core/training/exercises_to_add";
import { herVersionOf } from "@fitness/core/training/her_version";
import type { LoggedExercise } from "@fitness/core/training/log_detail";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { ExerciseThumbnail } from "@/components/general/exercise_thumbnail";
import { Icon } from "@/components/general/icon";
import { Row, Rows } from "@/components/general/row";
import { Sheet } from "@/components/general/sheet";
import { Text } from "@/components/general/text";
import { TextField } from "@/components/general/text_field";
import { useContent, useTable, useUser } from "@/state/hooks";
import { useWholeCatalogue } from "@/state/use_whole_catalogue";

const MOST_FOUND = 20;

type Props = {
    workoutId: string;
    logged: readonly LoggedExercise[];
    onAdd: (exercise: LoggedExercise) => void;
};

/** Adds to a finished workout one of its exercises that has no sets, or any other. */
export function AddExercise({ onAdd, ...log }: Props) {
    const { t } = useTranslation("record");
    const [open, setOpen] = useState(false);

    function add(exercise: LoggedExercise) {
        setOpen(false);
        onAdd(exercise);
    }

    return (
        <>
            <Button
                variant="outline"
                icon="plus"
                label={t("edit.addExercise")}
                onPress={() => setOpen(true)}
            />
            <Sheet open={open} onClose={() => setOpen(false)} title={t("edit.addExercise")}>
                <Choices {...log} onAdd={add} />
            </Sheet>
        </>
    );
}

function Choices({ workoutId, logged: current, onAdd }: Props) {
    const { t } = useTranslation("record");
    const [user, standingSwaps, content] = [useUser(), useTable("standingSwaps"), useContent()];
    const [text, setText] = useState("");
    // Her choice must not change the list while it slides away.
    const [logged] = useState(current);
    const workout = content.workouts.get(workoutId);
    useWholeCatalogue(!workout);

    const searching = text.trim() !== "";
    const items = workout ? herVersionOf(workout, { user, tables: { standingSwaps } }, content).items : [];
    const choices = searching
        ? exercisesNamed(text, logged, content.exercises).slice(0, MOST_FOUND)
        : exercisesLeftOut(logged, items, content.exercises);
    return (
        <>
            <TextField label={t("edit.search")} keypad="search" value={text} onChangeText={setText} />
            {choices.length === 0 && (
                <Text color="muted">{t(searching ? "edit.noMatch" : "edit.allLogged")}</Text>
            )}
            {choices.length > 0 && !searching && <Text variant="caption">{t("edit.notLogged")}</Text>}
            <Rows>
                {choices.map((exercise) => (
                    <Row
                        key={`${exercise.exerciseId}:${exercise.timed}`}
                        label={exercise.name}
                        left={<ExerciseThumbnail exerciseId={exercise.exerciseId} />}
                        right={<Icon name="circle-plus" size={20} color="primary" />}
                        onPress={() => onAdd(exercise)}
                    />
                ))}
            </Rows>
        </>
    );
}
