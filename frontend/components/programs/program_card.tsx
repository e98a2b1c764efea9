import type { Program, Workout } from "@fitness/core/contract/content";
import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { workoutSequence } from "@fitness/core/schedule/sessions";
import { useTranslation } from "react-i18next";
import { PictureCard } from "@/components/general/picture_card";
import { useContent } from "@/state/hooks";
import { describeEquipment, describeKind, describeMinutes, describePace, factLine } from "./describe";
import { openProgram } from "./links";
import { useAsPlayed } from "./use_as_played";

/** `workouts` are the program's own. There are none while the phone has yet to fetch them. */
type Props = { program: Program; workouts: readonly Workout[]; run?: ProgramRun; isHerPlan: boolean };

export function ProgramCard({ program, workouts, run, isHerPlan }: Props) {
    const { t } = useTranslation("programs");
    const { exercises } = useContent();
    const sequence = [...new Set(workoutSequence(program, workouts))].map(useAsPlayed());
    const lines = [
        describeKind(program),
        describePace(program),
        sequence.length > 0 && factLine(describeMinutes(sequence), describeEquipment(sequence, exercises)),
    ];
    return (
        <PictureCard
            coverUrl={program.coverUrl}
            title={program.title}
            detail={lines.filter(Boolean).join("\n")}
            tag={factLine(
                isHerPlan && t("herPlan"),
                run && run.state !== "ended" && t(`run.tag.${run.state}`),
            )}
            onPress={() => openProgram(program.id)}
        />
    );
}
