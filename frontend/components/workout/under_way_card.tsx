import { countsOf, itemAt, type ActiveWorkout } from "@fitness/core/player/active_workout";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PictureCard } from "@/components/general/picture_card";
import { useContent } from "@/state/hooks";

export function UnderWayCard({ active, children }: { active: ActiveWorkout; children: ReactNode }) {
    const { t } = useTranslation("workout");
    const { programs, workouts } = useContent();
    const { exercise, sets } = itemAt(active);
    const place = t(sets > 1 ? "underWay.atSet" : "underWay.at", {
        name: exercise.name,
        set: active.set + 1,
        sets,
    });
    return (
        <PictureCard
            coverUrl={programs.get(workouts.get(active.workoutId)?.programId ?? "")?.coverUrl ?? null}
            thumbnailUrl={exercise.thumbnailUrl ?? undefined}
            lead={t("underWay.title")}
            title={active.title}
            detail={t("doneCount", countsOf(active)) + (active.phase === "review" ? "" : ` · ${place}`)}
        >
            {children}
        </PictureCard>
    );
}
