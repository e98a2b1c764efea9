import type { ProgramRun } from "@fitness/core/schedule/program_runs";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/general/button";
import { PictureCard } from "@/components/general/picture_card";
import { recapAddress } from "@/components/schedule/recap_address";
import type { ButtonVariant } from "@/styles/button_variant";
import { useCover } from "./use_cover";

type Props = { run: ProgramRun; variant: ButtonVariant; onDismiss: () => void };

export function FinishedCard({ run: { schedule, done }, variant, onDismiss }: Props) {
    const { t } = useTranslation("home");
    return (
        <PictureCard
            coverUrl={useCover(schedule.programId)}
            title={t("finished.title", { title: schedule.programTitle })}
            detail={t("finished.message", { count: done })}
        >
            <Button
                variant={variant}
                label={t("finished.seeRecap")}
                onPress={() => router.push(recapAddress(schedule.id))}
            />
            <Button variant="text" label={t("notNow")} onPress={onDismiss} />
        </PictureCard>
    );
}
