import type { FreeDay } from "@fitness/core/home/cards";
import { useTranslation } from "react-i18next";
import { PictureCard } from "@/components/general/picture_card";
import { Rows } from "@/components/general/row";
import { previewWorkout } from "@/components/programs/links";
import { useToday } from "@/state/hooks";
import { describeNext, StillOpenRow } from "./free_day";
import { useTodaysRows } from "./todays_record";
import { useCover } from "./use_cover";

export function DoneCard({ day: { next, missed } }: { day: FreeDay }) {
    const { t } = useTranslation("home");
    const rows = useTodaysRows();
    return (
        <PictureCard
            coverUrl={useCover((next ?? missed)?.programId)}
            lead={describeNext(next, useToday())}
            title={t("done.title")}
            detail={next ? t("done.thenNext", { title: next.title }) : t("done.message")}
            onPress={next && (() => previewWorkout(next.workoutId, next.id))}
        >
            <Rows>
                {rows}
                {missed && <StillOpenRow session={missed} />}
            </Rows>
        </PictureCard>
    );
}
